import {
  countDailyStatuses,
  countTodayStatuses,
} from '@tallyday/domain/attendance/groupCounts';
import {
  getMonth,
  getMonthRange,
  listDates,
} from '@tallyday/domain/common/dates';
import {createCoalescer} from '../../lib/concurrency.js';
import {getTeamSupervisorId} from '../access/policy.js';
import {findMonthGroups} from './month.repository.js';
import {findTodayGroups} from './today.repository.js';

const coalesce = createCoalescer();

/** Returns the `scope` of the caller's team views, or throws a 403. */
export async function getTeamScope(context) {
  return {
    companyId: context.actor.companyId,
    supervisorId: await getTeamSupervisorId(context),
  };
}

export async function summarizeToday(context, scope) {
  const {today, now} = context;
  const todayGroups = await findTodayGroups(context, scope);
  return {date: today, ...countTodayStatuses(todayGroups, today, +now)};
}

async function countFigures(context, scope, month) {
  const {today, now} = context;
  const monthRange = getMonthRange(month);
  const {startDate, endDate} = monthRange;
  const elapsedRange = {startDate, endDate: endDate < today ? endDate : today};
  const [todaySummary, monthGroups] = await Promise.all([
    summarizeToday(context, scope),
    findMonthGroups(context, scope, {monthRange, elapsedRange}),
  ]);
  const dates = listDates(startDate, elapsedRange.endDate);
  return {
    todaySummary,
    monthSummary: {
      ...countDailyStatuses(monthGroups, dates, +now),
      ...monthGroups.requestTotals,
    },
    pendingApprovalCount: monthGroups.pendingApprovalCount,
  };
}

/** However many administrators poll a company's dashboard, it is counted once at a time. */
export async function getDashboard(context, query) {
  const {today} = context;
  const {month = getMonth(today)} = query;
  const scope = await getTeamScope(context);
  const key = [scope.companyId, scope.supervisorId, month, today].join();
  return coalesce(key, () => countFigures(context, scope, month));
}
