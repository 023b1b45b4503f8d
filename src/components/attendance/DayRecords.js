import {formatDateNear, formatDuration} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {
  describeDayStatus,
  describeTimeOff,
} from '../../utils/attendance/attendanceLabels';
import {joinDetails} from '../../utils/common/text';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {PunchRow} from './PunchRow';

/** The status, punches and worked time of `day`. `onVoid` is that of `PunchRow`. */
export function DayRecords({day, onVoid}) {
  const {today} = useCompanyClock();
  const status = describeDayStatus(day);
  const hasPunches = day.records.length > 0;
  return (
    <ListSection
      title={joinDetails(
        formatDateNear(day.date, today),
        day.status === 'late'
          ? `Late by ${formatDuration(day.lateMinutes)}`
          : status?.label,
      )}
      footnote={hasPunches && describeTimeOff(day)}>
      {day.records.map(punch => (
        <PunchRow key={punch.id} punch={punch} onVoid={onVoid} />
      ))}
      {!hasPunches && (
        <ListRow
          icon={status?.icon ?? 'calendar'}
          iconTone={status?.tone}
          title="No punches"
          subtitle={describeTimeOff(day)}
        />
      )}
      {day.workedMinutes > 0 && (
        <KeyValueRow
          label="Time worked"
          value={formatDuration(day.workedMinutes)}
        />
      )}
    </ListSection>
  );
}
