import {formatDate, formatDateNear} from '@tallyday/domain/common/format';
import {MAX_YEAR, MIN_YEAR} from '@tallyday/domain/common/validation';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useFormField} from '../../hooks/forms/useFormField';
import {DateTimeButton} from './DateTimeButton';

function describeDate(date, today, pattern) {
  if (pattern) {
    return formatDate(date, pattern);
  }
  return date === today
    ? `Today, ${formatDate(date, 'd MMM')}`
    : formatDateNear(date, today);
}

/** The `YYYY-MM-DD` field `name` of `form`, shown in the date-fns `pattern` if one is given. */
export function DateInput({
  form,
  name,
  pattern,
  minimum = `${MIN_YEAR}-01-01`,
  maximum = `${MAX_YEAR}-12-31`,
  ...buttonProps
}) {
  const field = useFormField(form, name);
  const {today} = useCompanyClock();
  return (
    <DateTimeButton
      text={field.value && describeDate(field.value, today, pattern)}
      {...buttonProps}
      mode="date"
      field={field}
      initialValue={today}
      minimum={minimum}
      maximum={maximum}
    />
  );
}
