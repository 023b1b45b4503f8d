import {addRules} from '@tallyday/domain/common/validation';
import {holidaySchema} from '@tallyday/domain/settings/settings';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {DateInput} from '../forms/DateInput';
import {FormInput} from '../forms/FormInput';
import {FormSheet} from '../forms/FormSheet';

/** Edits the name and date of `holiday`, which cannot move to one of `takenDates`. */
export function HolidayCorrectionSheet({holiday, takenDates, onSave, onClose}) {
  const form = useValidatedForm({
    defaultValues: {name: holiday.name, date: holiday.date},
    schema: addRules(holidaySchema, ({date}) =>
      takenDates.includes(date)
        ? {date: 'Another holiday has this date. Change that one first.'}
        : null,
    ),
    onSubmit: onSave,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Correct holiday"
      submitLabel="Use this"
      offlineMessage="Adding the holidays needs a connection."
      onClose={onClose}>
      <FormInput form={form} name="name" label="Name" />
      <DateInput form={form} name="date" label="Date" />
    </FormSheet>
  );
}
