import {LeaveSpanRow} from '../../components/leave/LeaveSpanRow';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {leaveEndpoints} from '../../services/leave.service';

export function UpcomingLeaveScreen() {
  const {today} = useCompanyClock();
  const list = useCachedList(leaveEndpoints.listUpcomingLeave);
  return (
    <ScreenLayout title="Next two weeks" isScrollable={false}>
      <PagedList
        list={list}
        getGroupTitle={({startDate}) =>
          startDate > today ? 'Coming up' : 'From today'
        }
        renderItem={span => <LeaveSpanRow span={span} />}
        emptyState={
          <EmptyPlaceholder
            icon="sun"
            title="No one is off"
            message="Approved and pending leave in the next two weeks shows here."
          />
        }
      />
    </ScreenLayout>
  );
}
