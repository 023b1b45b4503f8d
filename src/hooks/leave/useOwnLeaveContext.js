import {getYear} from '@tallyday/domain/common/dates';
import {chargeBalances} from '@tallyday/domain/leave/balances';
import {
  listLeaveDays,
  sumLeaveDaysByYear,
} from '@tallyday/domain/leave/leaveDays';
import {accountEndpoints} from '../../services/account.service';
import {useCachedQuery} from '../common/useCachedQuery';
import {useProfile} from '../profile/useProfile';
import {useQueuedRequests} from '../requests/useQueuedRequests';
import {useWorkCalendar} from '../schedules/useWorkCalendar';
import {useLeaveBalances} from './useLeaveBalances';

/** Returns the caller's `leaveContext` of `findLeaveErrors` for `leave`, counting the requests queued on this phone. */
export function useOwnLeaveContext(leave) {
  const {employee} = useProfile();
  const workCalendar = useWorkCalendar();
  // Home's snapshot has this year's balances, so they are there offline too.
  const homeQuery = useCachedQuery(accountEndpoints.getHome);
  const queuedLeaves = useQueuedRequests(
    'leave',
    homeQuery,
    homeQuery.data?.latestLeaveRequests,
  )
    .filter(({status}) => status === 'pending')
    .map(queued => ({
      ...queued,
      leaveDays: listLeaveDays(queued, workCalendar),
    }));
  const storedBalances = useLeaveBalances({
    startYear: getYear(leave.startDate),
    endYear: Math.max(
      ...[leave, ...queuedLeaves].map(({endDate}) => getYear(endDate)),
    ),
    knownBalances: homeQuery.data?.leaveBalances,
  });
  return {
    employee,
    workCalendar,
    bookedDays: queuedLeaves.flatMap(({leaveDays}) => leaveDays),
    balances: queuedLeaves.reduce(
      (balances, {leaveTypeId, leaveDays}) =>
        chargeBalances(balances, leaveTypeId, sumLeaveDaysByYear(leaveDays)),
      storedBalances,
    ),
  };
}
