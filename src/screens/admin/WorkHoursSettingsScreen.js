import {WeekdayInput} from '../../components/forms/WeekdayInput';
import {DecimalInput} from '../../components/forms/DecimalInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {WorkHoursInputs} from '../../components/forms/WorkHoursInputs';
import {EffectiveDateInput} from '../../components/terms/EffectiveDateInput';
import {useProfile} from '../../hooks/profile/useProfile';
import {useSettingsForm} from '../../hooks/settings/useSettingsForm';
import {formatDecimalInput} from '../../utils/forms/formValues';

export function WorkHoursSettingsScreen() {
  const {workDays, workStart, workEnd, breakMinutes, graceMinutes} =
    useProfile().settings;
  const form = useSettingsForm({
    defaultValues: {
      workDays,
      workStart,
      workEnd,
      breakMinutes: formatDecimalInput(breakMinutes),
      graceMinutes: formatDecimalInput(graceMinutes),
    },
    decimalDigits: {breakMinutes: 0, graceMinutes: 0},
    successMessage: 'Work hours saved',
  });
  return (
    <FormScreen form={form} title="Work hours">
      <WeekdayInput form={form} />
      <WorkHoursInputs form={form} />
      <DecimalInput
        form={form}
        name="breakMinutes"
        label="Break"
        unit="min"
        inputMode="numeric"
        hint="Taken off the day’s hours to work out the hourly rate."
      />
      <DecimalInput
        form={form}
        name="graceMinutes"
        label="Grace period"
        unit="min"
        inputMode="numeric"
        hint="Clocking in this long after the start is still on time."
      />
      <EffectiveDateInput form={form} />
    </FormScreen>
  );
}
