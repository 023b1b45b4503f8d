import {formatDecimal} from '@tallyday/domain/common/format';
import {
  calculateOvertimeHours,
  createOvertimeSchema,
  getOvertimeInterval,
  getOvertimeMultiplier,
  MAX_OVERTIME_HOURS,
  overtimeDraftSchema,
} from '@tallyday/domain/overtime/overtime';
import {getDayKind} from '@tallyday/domain/schedules/workCalendar';
import {useWatch} from 'react-hook-form';
import {Banner} from '../../components/ui/Banner';
import {DateInput} from '../../components/forms/DateInput';
import {FormInput} from '../../components/forms/FormInput';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {TimeInput} from '../../components/forms/TimeInput';
import {ListSection} from '../../components/ui/ListSection';
import {RequestFormLayout} from '../../components/requests/RequestFormLayout';
import {Stack} from '../../components/ui/Stack';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {useWorkCalendar} from '../../hooks/schedules/useWorkCalendar';
import {parseFormValues} from '../../utils/forms/formValues';
import {formatHours} from '../../utils/requests/requestSummary';

const DAY_KIND_LABELS = {
  weekday: 'Weekday',
  restDay: 'Rest day',
  holiday: 'Holiday',
};

export function OvertimeFormScreen() {
  const {settings} = useRefreshedProfile();
  const {today, zone} = useCompanyClock();
  const workCalendar = useWorkCalendar();
  const form = useRequestForm({
    type: 'overtime',
    getValues: overtime => ({
      date: overtime.date ?? today,
      startTime: overtime.startTime ?? workCalendar.getSchedule(today).workEnd,
      endTime: overtime.endTime ?? null,
      endsNextDay: overtime.endsNextDay ?? false,
      reason: overtime.reason ?? '',
    }),
    parseValues: (formValues, {isDraft}) =>
      parseFormValues(
        isDraft ? overtimeDraftSchema : createOvertimeSchema({zone}),
        formValues,
      ),
  });
  const values = useWatch({control: form.control});
  const {hours, isCapped} = values.endTime
    ? calculateOvertimeHours(getOvertimeInterval(values, zone))
    : {};
  const dayKind = getDayKind(workCalendar, values.date);

  function updateEndsNextDay() {
    const {startTime, endTime} = form.getValues();
    form.setValues({endsNextDay: endTime !== null && endTime < startTime});
  }

  return (
    <RequestFormLayout
      form={form}
      title="Log overtime"
      total={hours > 0 && formatHours(hours)}
      caption={`${DAY_KIND_LABELS[dayKind]} rate, ${formatDecimal(getOvertimeMultiplier(settings, dayKind))}×`}>
      <DateInput form={form} name="date" label="Date" />
      <Stack isRow gap="md" align="flex-start">
        <TimeInput
          isStretched
          form={form}
          name="startTime"
          label="Start"
          onChange={updateEndsNextDay}
        />
        <TimeInput
          isStretched
          form={form}
          name="endTime"
          label="End"
          initialValue={values.startTime}
          onChange={updateEndsNextDay}
        />
      </Stack>
      <ListSection footnote="Hours are rounded down to the half hour.">
        <SwitchRow form={form} name="endsNextDay" label="Ends the next day" />
      </ListSection>
      {isCapped && (
        <Banner
          tone="warning"
          title={`Capped at ${MAX_OVERTIME_HOURS} hours`}
          message="Time beyond that is not counted in one request."
        />
      )}
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        placeholder="What you worked on"
        multiline
      />
    </RequestFormLayout>
  );
}
