import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {formatRelativeDate} from '../../utils/common/relativeDate';
import {listCountMetrics} from '../../utils/attendance/statusCounts';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

/** Today's counts. "Absent" takes the place of "Not in yet" once everyone's hours have ended. */
export function TeamCounts({summary, onSelectStatus}) {
  const {today} = useCompanyClock();
  const hasAbsences = summary.absentCount > 0;
  const statuses = [
    'present',
    'late',
    'leave',
    (summary.notClockedInCount > 0 || !hasAbsences) && 'notClockedIn',
    hasAbsences && 'absent',
  ].filter(Boolean);
  return (
    <ListSection title={formatRelativeDate(summary.date, today)}>
      <MetricPanel
        metrics={listCountMetrics(summary, statuses, onSelectStatus)}
      />
    </ListSection>
  );
}
