import {useFormField} from '../../hooks/forms/useFormField';
import {DateTimeButton} from './DateTimeButton';

/** The `HH:mm` field `name` of `form`; while empty, the picker opens at `initialValue`. */
export function TimeInput({
  form,
  name,
  initialValue = '09:00',
  ...buttonProps
}) {
  const field = useFormField(form, name);
  return (
    <DateTimeButton
      {...buttonProps}
      mode="time"
      field={field}
      initialValue={initialValue}
      text={field.value}
    />
  );
}
