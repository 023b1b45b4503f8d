import {createPersonSchema} from '@tallyday/domain/people/person';
import {z} from 'zod';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRecordForm} from '../../hooks/forms/useRecordForm';
import {peopleEndpoints} from '../../services/people.service';
import {
  formatDecimalInput,
  withDecimalFields,
} from '../../utils/forms/formValues';
import {DateInput} from '../forms/DateInput';
import {EmailInput} from '../forms/EmailInput';
import {FormInput} from '../forms/FormInput';
import {FormScreen} from '../forms/FormScreen';
import {FormGroup} from '../forms/FormGroup';
import {MoneyInput} from '../forms/MoneyInput';
import {PersonalScheduleInputs} from './PersonalScheduleInputs';
import {RoleInput} from './RoleInput';
import {SupervisorPicker} from './SupervisorPicker';

function getDefaultValues(person = {}, {currencyDigits, today}) {
  const formatAmount = amount =>
    formatDecimalInput(amount || null, currencyDigits);
  return {
    name: person.name ?? '',
    email: person.email ?? '',
    role: person.role ?? 'staff',
    supervisorId: person.supervisorId ?? null,
    joinDate: person.joinDate ?? today,
    baseSalary: formatAmount(person.baseSalary),
    monthlyAllowances: formatAmount(person.monthlyAllowances),
    workDays: person.workDays ?? null,
    workStart: person.workStart ?? null,
    workEnd: person.workEnd ?? null,
  };
}

function fillBlankAmounts(values) {
  return {
    ...values,
    baseSalary: values.baseSalary.trim() || '0',
    monthlyAllowances: values.monthlyAllowances.trim() || '0',
  };
}

/** The form screen that edits `person`, or without one adds a person. */
export function PersonEditor({person}) {
  const {currencyDigits} = useProfile().company;
  const {today} = useCompanyClock();
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  const form = useRecordForm({
    record: person,
    defaultValues: getDefaultValues(person, {currencyDigits, today}),
    schema: z.preprocess(
      fillBlankAmounts,
      withDecimalFields(createPersonSchema(currencyDigits), {
        baseSalary: currencyDigits,
        monthlyAllowances: currencyDigits,
      }),
    ),
    onSubmit: fields => savePerson({id: person?.id, ...fields}).unwrap(),
    getSuccessMessage: ({email, active, isActivated}) =>
      active && !isActivated && email !== person?.email
        ? `Invitation sent to ${email}`
        : 'Changes saved',
  });
  const zeroText = formatDecimalInput(0, currencyDigits);
  return (
    <FormScreen
      form={form}
      title={person ? 'Edit person' : 'Add person'}
      submitLabel={person ? 'Save' : 'Send invitation'}>
      <FormInput
        form={form}
        name="name"
        label="Name"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailInput form={form} autoComplete="off" />
      <RoleInput form={form} />
      <SupervisorPicker form={form} person={person} />
      <DateInput form={form} name="joinDate" label="Join date" />
      <FormGroup
        title="Monthly pay"
        description="Only this person and HR can see it.">
        <MoneyInput
          form={form}
          name="baseSalary"
          label="Base salary"
          placeholder={zeroText}
        />
        <MoneyInput
          form={form}
          name="monthlyAllowances"
          label="Allowances"
          placeholder={zeroText}
        />
      </FormGroup>
      <FormGroup
        title="Schedule"
        description={
          person
            ? 'A change applies from today. Earlier days keep their status.'
            : 'Change only what differs from the company’s hours.'
        }>
        <PersonalScheduleInputs form={form} />
      </FormGroup>
    </FormScreen>
  );
}
