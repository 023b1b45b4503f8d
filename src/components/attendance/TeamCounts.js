import {listCountMetrics} from '../../utils/statusCounts';
import {ListSection} from '../ListSection';
import {MetricPanel} from '../MetricPanel';

/** Today's counts. "Absent" takes the place of "Not in yet" once everyone's hours have ended. */
export function TeamCounts({summary, onSelectStatus}) {
  const hasAbsences = summary.absentCount > 0;
  const statuses = [
    'present',
    'late',
    'leave',
    (summary.notClockedInCount > 0 || !hasAbsences) && 'notClockedIn',
    hasAbsences && 'absent',
  ].filter(Boolean);
  return (
    <ListSection title="Today">
      <MetricPanel
        metrics={listCountMetrics(summary, statuses, onSelectStatus)}
      />
    </ListSection>
  );
}
