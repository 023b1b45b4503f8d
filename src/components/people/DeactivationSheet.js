import {addDays} from '@tallyday/domain/common/dates';
import {formatDateNear} from '@tallyday/domain/common/format';
import {createPersonChangesSchema} from '@tallyday/domain/people/person';
import {useWatch} from 'react-hook-form';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {DateInput} from '../forms/DateInput';
import {FormSheet} from '../forms/FormSheet';
import {SwitchRow} from '../forms/SwitchRow';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';
import {AppText} from '../ui/AppText';
import {ListSection} from '../ui/ListSection';
import {SuccessorPicker} from './SupervisorPicker';

function describeAccess({isImmediate, isSelf}) {
  if (!isImmediate) {
    return `${isSelf ? 'You' : 'They'} can clock in and send requests until the last day ends.`;
  }
  return isSelf
    ? 'You are signed out at once. Only another HR administrator can reactivate you.'
    : 'They lose access at once, and their history stays.';
}

/** Records that `person` leaves: at once, or after a notice period. */
export function DeactivationSheet({person, onClose}) {
  const {company, employee} = useProfile();
  const {today} = useCompanyClock();
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  // A `terminationDate` on a future `joinDate` would pay a day never worked.
  const hasJoined = person.joinDate <= today;
  const form = useValidatedForm({
    defaultValues: {
      isImmediate: true,
      successorId: person.successorId,
      ...(hasJoined && {terminationDate: person.terminationDate ?? today}),
    },
    schema: createPersonChangesSchema(company.currencyDigits),
    onSubmit: fields =>
      savePerson({
        id: person.id,
        ...fields,
        ...(form.getValues('isImmediate') && {active: false}),
      }).unwrap(),
    onSuccess({name, active, terminationDate: lastDay}) {
      onClose();
      showSuccessToast(
        active
          ? `Last day saved: ${formatDateNear(lastDay, today)}`
          : `${name} is deactivated`,
      );
    },
  });
  const {isImmediate, terminationDate} = useWatch({control: form.control});
  return (
    <FormSheet
      form={form}
      title={`Deactivate ${person.name}?`}
      submitLabel={isImmediate ? 'Deactivate' : 'Save'}
      submitVariant={isImmediate ? 'destructive' : 'primary'}
      onClose={onClose}>
      <AppText color="secondary">
        {describeAccess({isImmediate, isSelf: person.id === employee.id})}
      </AppText>
      {hasJoined && (
        <>
          <DateInput
            form={form}
            name="terminationDate"
            label="Last day"
            hint="They are paid up to and including this day."
            minimum={person.joinDate}
            onChange={date => form.setValues({isImmediate: date <= today})}
          />
          <LockedMonthBanner date={addDays(terminationDate, 1)} />
        </>
      )}
      {terminationDate >= today && (
        <ListSection>
          <SwitchRow
            form={form}
            name="isImmediate"
            label="End access now"
            hint={
              terminationDate > today &&
              'The days left are still paid, and are not absences'
            }
          />
        </ListSection>
      )}
      {person.isSupervisor && <SuccessorPicker form={form} person={person} />}
    </FormSheet>
  );
}
