import {useCompanyClock} from '../../hooks/useCompanyClock';
import {formatRelativeDate} from '../../utils/relativeDate';
import {listCountMetrics} from '../../utils/statusCounts';
import {ListSection} from '../ListSection';
import {MetricPanel} from '../MetricPanel';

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
