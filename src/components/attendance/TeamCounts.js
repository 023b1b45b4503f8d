import {formatCount} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {formatRelativeDate} from '../../utils/common/relativeDate';
import {listCountMetrics} from '../../utils/attendance/statusCounts';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

/** Today's counts. "Absent" takes the place of "Not in yet" once everyone's hours have ended. */
export function TeamCounts({summary, missingPunchPeopleCount, onSelectStatus}) {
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
      {missingPunchPeopleCount > 0 && (
        <ListRow
          icon="clock"
          iconTone="warning"
          title={`${formatCount(missingPunchPeopleCount, 'person has', 'people have')} a missing punch`}
          onPress={() => onSelectStatus('missingPunch')}
        />
      )}
    </ListSection>
  );
}
