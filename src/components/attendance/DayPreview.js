import {
  formatDate,
  formatDateNear,
  formatDuration,
  formatInstantTime,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {describePunchKind} from '../../utils/attendance/attendanceLabels';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';

const INCOMPLETE_BADGE = {label: 'A punch is still missing', tone: 'warning'};

function describePunchTime({kind, deviceTime}, workDate) {
  const text = `${describePunchKind(kind).shortLabel} ${formatInstantTime(deviceTime)}`;
  const date = getInstantDate(deviceTime);
  return date === workDate ? text : `${text} on ${formatDate(date, 'EEE')}`;
}

/** A row for a result of the domain's `previewDay`. */
export function DayPreview({day}) {
  const {today} = useCompanyClock();
  const {date, punches, workedMinutes, missingPunchCount} = day;
  return (
    <ListRow
      accessible
      aria-live="polite"
      title={formatDateNear(date, today)}
      subtitle={
        joinDetails(...punches.map(punch => describePunchTime(punch, date))) ||
        'No punches'
      }
      badges={missingPunchCount > 0 ? [INCOMPLETE_BADGE] : []}
      value={formatDuration(workedMinutes)}
    />
  );
}
