import {
  countDailyStatuses,
  countTodayStatuses,
} from '@tallyday/domain/attendance/groupCounts';
import {
  getMonth,
  getMonthRange,
  listDates,
} from '@tallyday/domain/common/dates';
import {getTeamSupervisorId} from '../access/policy.js';
import {findMonthGroups} from './month.repository.js';
import {findTodayGroups} from './today.repository.js';

/** Returns the `scope` of the caller's team views, or throws a 403. */
export async function getTeamScope(context) {
  return {
    companyId: context.actor.companyId,
    supervisorId: await getTeamSupervisorId(context),
  };
}

export async function summarizeToday({database, today, now}, scope) {
  const todayGroups = await findTodayGroups(database, scope, {today, now});
  return {date: today, ...countTodayStatuses(todayGroups, today, +now)};
}

export async function getDashboard(context) {
  const {today, now} = context;
  const scope = await getTeamScope(context);
  const monthRange = getMonthRange(getMonth(today));
  const dates = listDates(monthRange.startDate, today);
  const [todaySummary, month] = await Promise.all([
    summarizeToday(context, scope),
    findMonthGroups(context, scope, monthRange),
  ]);
  return {
    todaySummary,
    monthSummary: {
      ...countDailyStatuses(month, dates, +now),
      ...month.requestTotals,
    },
    pendingApprovalCount: month.pendingApprovalCount,
  };
}
