import {
  applyCorrection,
  getPunchKindName,
} from '@tallyday/domain/attendance/correction';
import {previewChangedDays} from '@tallyday/domain/attendance/dayPreview';
import {
  formatDateNear,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {
  TIME_FIELDS,
  useCorrectionForm,
} from '../../hooks/attendance/useCorrectionForm';
import {useFormField} from '../../hooks/forms/useFormField';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {SwitchRow} from '../forms/SwitchRow';
import {TimeInput} from '../forms/TimeInput';
import {ListSection} from '../ui/ListSection';
import {SectionHeading} from '../ui/SectionHeading';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Stack} from '../ui/Stack';
import {CorrectionSheet} from './CorrectionSheet';

const MODES = [
  {value: 'in', label: 'Clock-in'},
  {value: 'out', label: 'Clock-out'},
  {value: 'both', label: 'Both'},
];

const TIME_LABELS = {inTime: 'Clocked in', outTime: 'Clocked out'};

/**
 * Corrects `date` in `timesheet`, `{attendanceCalendar, punches}`: directly for
 * `employeeId`, or without one as the caller's request.
 */
export function CorrectDaySheet({
  timesheet,
  date,
  employeeId,
  onClose,
  onDone = onClose,
}) {
  const {now, today} = useCompanyClock();
  const {attendanceCalendar, punches} = timesheet;
  const {form, correction, replacements} = useCorrectionForm({
    workDay: {...timesheet, date},
    employeeId,
    onDone,
  });
  const mode = useFormField(form, 'mode');
  const correctedPunches = correction
    ? applyCorrection(attendanceCalendar, punches, correction)
    : punches;
  return (
    <CorrectionSheet
      form={form}
      isRequest={!employeeId}
      title={employeeId ? 'Add a missed punch' : 'Ask for a correction'}
      submitLabel={employeeId ? 'Add punch' : 'Send'}
      resultingDays={previewChangedDays(timesheet, correctedPunches, now)}
      onClose={onClose}>
      <Stack>
        <SectionHeading title={`Missed on ${formatDateNear(date, today)}`} />
        <SegmentedControl
          label="Missed punch"
          options={MODES}
          value={mode.value}
          isDisabled={mode.isReadOnly}
          onChange={mode.setValue}
        />
      </Stack>
      <Stack isRow gap="md" align="flex-start">
        {TIME_FIELDS[mode.value].map(name => (
          <TimeInput
            key={name}
            isStretched
            form={form}
            name={name}
            label={TIME_LABELS[name]}
          />
        ))}
      </Stack>
      <ListSection>
        {replacements.map(({name, punch}) => (
          <SwitchRow
            key={name}
            form={form}
            name={name}
            label={`Replace the ${formatInstantTime(punch.deviceTime)} ${getPunchKindName(punch.kind)}`}
          />
        ))}
      </ListSection>
    </CorrectionSheet>
  );
}
