import {
  createPersonSchema,
  PAY_TERM_FIELDS,
} from '@tallyday/domain/people/person';
import {PERSONAL_SCHEDULE_FIELDS} from '@tallyday/domain/schedules/schedule';
import {z} from 'zod';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRecordForm} from '../../hooks/forms/useRecordForm';
import {peopleEndpoints} from '../../services/people.service';
import {
  formatDecimalInput,
  withDecimalFields,
} from '../../utils/forms/formValues';
import {FormScreen} from '../forms/FormScreen';
import {FormGroup} from '../forms/FormGroup';
import {MoneyInput} from '../forms/MoneyInput';
import {EffectiveDateInput} from '../terms/EffectiveDateInput';
import {JoinDateInput} from './JoinDateInput';
import {NameInputs} from './NameInputs';
import {PersonalScheduleInputs} from './PersonalScheduleInputs';
import {PersonEmailInput} from './PersonEmailInput';
import {RoleInput} from './RoleInput';
import {SupervisorPicker} from './SupervisorPicker';

function getDefaultValues(person = {}, {currencyDigits, today}) {
  const formatAmount = amount =>
    formatDecimalInput(amount || null, currencyDigits);
  return {
    name: person.name ?? '',
    email: person.email ?? '',
    staffNumber: person.staffNumber ?? '',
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
  const decimalDigits = {
    baseSalary: currencyDigits,
    monthlyAllowances: currencyDigits,
  };
  const form = useRecordForm({
    record: person,
    // Pay is sent last, so that a refusal of anything else has saved nothing.
    termFields: {
      scheduleDate: PERSONAL_SCHEDULE_FIELDS,
      payDate: PAY_TERM_FIELDS,
    },
    decimalDigits,
    defaultValues: getDefaultValues(person, {currencyDigits, today}),
    schema: z.preprocess(
      fillBlankAmounts,
      withDecimalFields(createPersonSchema(currencyDigits), decimalDigits),
    ),
    onSubmit: fields => savePerson({id: person?.id, ...fields}).unwrap(),
    getSuccessMessage: ({email, active, isActivated}) =>
      active && !isActivated && email !== person?.email
        ? `Sending an invitation to ${email}`
        : 'Changes saved',
  });
  const renderFromRow = name =>
    person && (
      <EffectiveDateInput
        form={form}
        name={name}
        addedDate={person.addedDate}
        fillBlankValues={fillBlankAmounts}
      />
    );
  const zeroText = formatDecimalInput(0, currencyDigits);
  return (
    <FormScreen
      form={form}
      title={person ? 'Edit person' : 'Add person'}
      submitLabel={person ? 'Save' : 'Send invitation'}>
      <NameInputs form={form} />
      <PersonEmailInput form={form} />
      <RoleInput form={form} />
      <SupervisorPicker
        form={form}
        name="supervisorId"
        label="Supervisor"
        excludedId={person?.id}
        initialName={person?.supervisorName}
      />
      <JoinDateInput form={form} />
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
        {renderFromRow('payDate')}
      </FormGroup>
      <FormGroup
        title="Schedule"
        description="Change only what differs from the company’s hours.">
        <PersonalScheduleInputs form={form} />
        {renderFromRow('scheduleDate')}
      </FormGroup>
    </FormScreen>
  );
}
