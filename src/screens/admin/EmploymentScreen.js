import {addDays} from '@tallyday/domain/common/dates';
import {findFirstDifferentDate} from '@tallyday/domain/people/employment';
import {createPersonChangesSchema} from '@tallyday/domain/people/person';
import {useFieldArray, useWatch} from 'react-hook-form';
import {DateInput} from '../../components/forms/DateInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {SuccessorPicker} from '../../components/people/SupervisorPicker';
import {LockedMonthBanner} from '../../components/terms/LockedMonthBanner';
import {ActionButton} from '../../components/ui/ActionButton';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {Stack} from '../../components/ui/Stack';
import {useRecordForm} from '../../hooks/forms/useRecordForm';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {peopleEndpoints} from '../../services/people.service';

function PeriodCard({form, index, isEndClearable, onRemove}) {
  const name = `employmentPeriods.${index}`;
  return (
    <Card>
      <Stack gap="lg" padding="lg">
        <DateInput
          form={form}
          name={`${name}.startDate`}
          label={index === 0 ? 'Join date' : 'Returned on'}
          action={onRemove && {label: 'Remove period', onPress: onRemove}}
        />
        <DateInput
          form={form}
          name={`${name}.endDate`}
          label="Last day"
          placeholder="Still employed"
          action={
            isEndClearable && {
              label: 'Remove last day',
              onPress: () => form.setValues({[`${name}.endDate`]: null}),
            }
          }
        />
      </Stack>
    </Card>
  );
}

/** Corrects the employment periods of the `person` param. */
export function EmploymentScreen({route}) {
  const {person} = route.params;
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  const form = useRecordForm({
    record: person,
    defaultValues: {
      employmentPeriods: person.employmentPeriods,
      successorId: person.successorId,
    },
    schema: createPersonChangesSchema(company.currencyDigits),
    onSubmit: fields => savePerson({id: person.id, ...fields}).unwrap(),
    getSuccessMessage: () => 'Employment saved',
  });
  const fieldOptions = {control: form.control, name: 'employmentPeriods'};
  const {fields, append, remove} = useFieldArray(fieldOptions);
  const periods = useWatch(fieldOptions);
  const lastDay = periods.at(-1).endDate;

  function addPeriod() {
    append({
      startDate: lastDay < today ? today : addDays(lastDay, 1),
      endDate: null,
    });
  }

  function removePeriod(index) {
    remove(index);
    form.clearErrors();
  }

  return (
    <FormScreen form={form} title="Employment">
      <AppText color="secondary">
        {`${person.name} is paid for the dates of each period. Other dates are unpaid and are not absences.`}
      </AppText>
      {fields.map(({id}, index) => (
        <PeriodCard
          key={id}
          form={form}
          index={index}
          isEndClearable={
            person.active && index === fields.length - 1 && lastDay !== null
          }
          onRemove={fields.length > 1 && (() => removePeriod(index))}
        />
      ))}
      {lastDay && (
        <ActionButton
          variant="secondary"
          icon="plus"
          label="Add period"
          onPress={addPeriod}
        />
      )}
      {lastDay && person.isSupervisor && (
        <SuccessorPicker form={form} person={person} />
      )}
      <LockedMonthBanner
        date={findFirstDifferentDate(person.employmentPeriods, periods)}
      />
    </FormScreen>
  );
}
