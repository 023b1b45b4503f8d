import {calculateMonthTotals} from '@tallyday/domain/attendance/totals';
import {getMonth} from '@tallyday/domain/common/dates';
import {
  formatCount,
  formatDuration,
  formatMonthName,
  getFirstName,
} from '@tallyday/domain/common/format';
import {RecentDays} from '../../components/attendance/RecentDays';
import {LeaveBalancePanel} from '../../components/leave/LeaveBalancePanel';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {PersonHeading} from '../../components/people/PersonHeading';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {RequestRow} from '../../components/requests/RequestRow';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedList, useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {attendanceEndpoints} from '../../services/attendance.service';
import {requestEndpoints} from '../../services/requests.service';

const RECENT_REQUEST_COUNT = 3;

function describeMonth({month, attendanceDays}) {
  const {presentCount, workedMinutes} = calculateMonthTotals(attendanceDays);
  return `${formatCount(presentCount, 'day')} present in ${formatMonthName(month)}\n${formatDuration(workedMinutes)} worked`;
}

export function TeamMemberScreen({navigation, route}) {
  const {employeeId} = route.params;
  const {today} = useCompanyClock();
  const attendanceQuery = useCachedQuery(
    attendanceEndpoints.getAttendanceMonth,
    {employeeId, month: getMonth(today)},
  );
  const balancesQuery = useCachedQuery(requestEndpoints.listLeaveBalances, {
    employeeId,
  });
  const requestList = useCachedList(requestEndpoints.listRequests, {
    employeeId,
    limit: RECENT_REQUEST_COUNT,
  });

  function renderRequests(employeeName) {
    const openAllRequests = () =>
      navigation.push('TeamRequests', {
        title: `${getFirstName(employeeName)}'s requests`,
        filters: {employeeId},
      });
    const hasRequests = requestList.items.length > 0;
    return (
      <ListSection
        title="Recent requests"
        action={hasRequests && {label: 'See all', onPress: openAllRequests}}>
        {requestList.items.map(request => (
          <RequestRow key={request.id} request={request} />
        ))}
        {!hasRequests && (
          <ListRow
            icon="file-text"
            title="Nothing submitted yet"
            titleColor="secondary"
          />
        )}
      </ListSection>
    );
  }

  return (
    <ScreenLayout
      title="Team member"
      onRefresh={() =>
        Promise.all(
          [attendanceQuery, balancesQuery, requestList].map(query =>
            query.refetch(),
          ),
        )
      }>
      <QueryBoundary query={attendanceQuery}>
        {attendance => (
          <>
            <PersonHeading
              name={attendance.employeeName}
              subtitle={describeMonth(attendance)}
            />
            <RecentDays employeeId={employeeId} attendance={attendance} />
            <QueryBoundary query={balancesQuery} hasBanner={false}>
              {({items}) => <LeaveBalancePanel balances={items} />}
            </QueryBoundary>
            <QueryBoundary query={requestList} hasBanner={false}>
              {() => renderRequests(attendance.employeeName)}
            </QueryBoundary>
            <ListSection>
              <ListRow
                icon="map"
                title="Mileage log"
                subtitle="Trips and totals by month"
                onPress={() => navigation.navigate('MileageLog', {employeeId})}
              />
            </ListSection>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
