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
import {Banner} from '../ui/Banner';
import {DateInput} from '../forms/DateInput';
import {FormInput} from '../forms/FormInput';
import {SwitchRow} from '../forms/SwitchRow';
import {TimeInput} from '../forms/TimeInput';
import {ListSection} from '../ui/ListSection';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {Stack} from '../ui/Stack';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {useWorkCalendar} from '../../hooks/schedules/useWorkCalendar';
import {formatHours} from '../../utils/overtime/overtimeText';

const DAY_KIND_LABELS = {
  weekday: 'Weekday',
  restDay: 'Rest day',
  holiday: 'Holiday',
};

export function OvertimeForm({descriptor}) {
  const {settings} = useRefreshedProfile();
  const {today, zone} = useCompanyClock();
  const workCalendar = useWorkCalendar();
  const form = useRequestForm({
    descriptor,
    getValues: overtime => ({
      date: overtime.date ?? today,
      startTime: overtime.startTime ?? workCalendar.getSchedule(today).workEnd,
      endTime: overtime.endTime ?? null,
      endsNextDay: overtime.endsNextDay ?? false,
      reason: overtime.reason ?? '',
    }),
    getSchema: ({isDraft}) =>
      isDraft ? overtimeDraftSchema : createOvertimeSchema({zone}),
  });
  const values = useWatch({control: form.control});
  const {hours, isCapped} = values.endTime
    ? calculateOvertimeHours(getOvertimeInterval(values, zone))
    : {};
  const dayKind = getDayKind(workCalendar, values.date);
  const multiplier = getOvertimeMultiplier(values, {
    companyTerms: settings.terms,
    workCalendar,
  });

  function updateEndsNextDay() {
    const {startTime, endTime} = form.getValues();
    form.setValues({endsNextDay: endTime !== null && endTime < startTime});
  }

  return (
    <RequestFormLayout
      form={form}
      title="Log overtime"
      total={hours > 0 && formatHours(hours)}
      caption={`${DAY_KIND_LABELS[dayKind]} rate, ${formatDecimal(multiplier)}×`}>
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
