import {useServices} from '../../hooks/common/useServices';
import {PickerButton} from './PickerButton';

/** A `PickerButton` that opens the platform's picker in `mode` 'date' or 'time'. */
export function DateTimeButton({
  field,
  label,
  mode,
  initialValue,
  minimum,
  maximum,
  onChange,
  ...buttonProps
}) {
  const {Picker} = useServices().platform.dateTimePicker;
  return (
    <PickerButton
      {...buttonProps}
      field={field}
      label={label}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      renderPicker={close => (
        <Picker
          mode={mode}
          title={label}
          value={field.value ?? initialValue}
          minimum={minimum}
          maximum={maximum}
          onCancel={close}
          onConfirm={value => {
            close();
            field.setValue(value);
            onChange?.(value);
          }}
        />
      )}
    />
  );
}
