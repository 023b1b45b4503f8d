import {useFormField} from '../../hooks/forms/useFormField';
import {OptionSheet} from '../ui/OptionSheet';
import {PickerButton} from './PickerButton';

/**
 * The field `name` of `form`, picked in an `OptionSheet`. `valueText` names a
 * value that is not among the loaded `options`.
 */
export function OptionPicker({
  form,
  name,
  label,
  options,
  valueText,
  query,
  onSearch,
  onSelect,
  ...buttonProps
}) {
  const field = useFormField(form, name);
  return (
    <PickerButton
      {...buttonProps}
      field={field}
      label={label}
      icon="chevron-down"
      text={
        options.find(option => option.value === field.value)?.label ?? valueText
      }
      renderPicker={close => (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          query={query}
          onSearch={onSearch}
          onSelect={(value, option) => {
            field.setValue(value);
            onSelect?.(value, option);
          }}
          onClose={() => {
            onSearch?.('');
            close();
          }}
        />
      )}
    />
  );
}
