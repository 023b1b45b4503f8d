import {TeamCounts} from '../../components/attendance/TeamCounts';
import {TeamRow} from '../../components/attendance/TeamRow';
import {UpcomingLeaveLink} from '../../components/leave/UpcomingLeaveLink';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SearchInput} from '../../components/ui/SearchInput';
import {TextAction} from '../../components/ui/TextAction';
import {useCachedList, useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useSearchText} from '../../hooks/common/useSearchText';
import {usePollingOptions} from '../../hooks/dashboard/usePolledDashboard';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {leaveEndpoints} from '../../services/leave.service';
import {STATUS_FILTERS} from '../../utils/attendance/statusCounts';

function describeEmptyList(search, statusLabel) {
  if (search) {
    return {
      icon: 'search',
      title: 'No one matches',
      message: statusLabel
        ? 'Check the spelling, or tap Show all.'
        : 'Check the spelling of the name.',
    };
  }
  return statusLabel
    ? {
        icon: 'users',
        title: `${statusLabel}: no one today`,
        message: 'Tap Show all to see the whole team.',
      }
    : {
        icon: 'users',
        title: 'No one in your team yet',
        message: 'HR sets who reports to you.',
      };
}

export function TeamScreen({navigation, route}) {
  const status = route.params?.status;
  const statusLabel = STATUS_FILTERS[status]?.label;
  const {searchText, setSearchText, search} = useSearchText();
  const pollingOptions = usePollingOptions();
  const {listTeam, getDashboard} = dashboardEndpoints;
  const list = useCachedList(listTeam, {status, search}, pollingOptions);
  const countsQuery = useCachedQuery(getDashboard, undefined, pollingOptions);
  const leaveList = useCachedList(leaveEndpoints.listUpcomingLeave);

  function toggleStatus(value) {
    navigation.setParams({status: value === status ? undefined : value});
    countsQuery.refetch();
  }

  return (
    <ScreenLayout
      title="Team"
      isScrollable={false}
      headerAction={
        status && (
          <TextAction label="Show all" onPress={() => toggleStatus(status)} />
        )
      }>
      <PagedList
        list={{
          ...list,
          refetch: () =>
            Promise.all([
              list.refetch(),
              countsQuery.refetch(),
              leaveList.refetch(),
            ]),
        }}
        header={
          <>
            {countsQuery.data && (
              <TeamCounts
                summary={countsQuery.data.todaySummary}
                missingPunchPeopleCount={
                  list.data?.pages[0].missingPunchPeopleCount
                }
                onSelectStatus={toggleStatus}
              />
            )}
            <UpcomingLeaveLink list={leaveList} />
            <SearchInput
              label="Search by name"
              value={searchText}
              onChange={setSearchText}
            />
          </>
        }
        getGroupTitle={() => statusLabel}
        renderItem={member => <TeamRow member={member} />}
        emptyState={
          <EmptyPlaceholder {...describeEmptyList(search, statusLabel)} />
        }
      />
    </ScreenLayout>
  );
}
