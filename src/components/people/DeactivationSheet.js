import {createPersonChangesSchema} from '@tallyday/domain/people/person';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {AppText} from '../ui/AppText';
import {DateInput} from '../forms/DateInput';
import {FormSheet} from '../forms/FormSheet';

export function DeactivationSheet({person, onClose}) {
  const {company, employee} = useProfile();
  const {today} = useCompanyClock();
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  // A `terminationDate` on a future `joinDate` would pay a day never worked.
  const hasJoined = person.joinDate <= today;
  const form = useValidatedForm({
    defaultValues: hasJoined ? {terminationDate: today} : {},
    schema: createPersonChangesSchema(company.currencyDigits),
    onSubmit: fields =>
      savePerson({id: person.id, active: false, ...fields}).unwrap(),
    onSuccess() {
      onClose();
      showSuccessToast(`${person.name} is deactivated`);
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Deactivate ${person.name}?`}
      submitLabel="Deactivate"
      submitVariant="destructive"
      onClose={onClose}>
      <AppText color="secondary">
        {person.id === employee.id
          ? 'You are signed out at once. Only another HR administrator can reactivate you.'
          : 'They lose access at once, and their history stays. Anyone who reports to them is left without a supervisor.'}
      </AppText>
      {hasJoined && (
        <DateInput
          form={form}
          name="terminationDate"
          label="Last day"
          hint="Pay and attendance count up to and including this day."
          minimum={person.joinDate}
        />
      )}
    </FormSheet>
  );
}
