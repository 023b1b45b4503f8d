import {buildDay} from '@tallyday/domain/attendance/day';
import {countDailyStatuses} from '@tallyday/domain/attendance/groupCounts';
import {calculateMonthTotals} from '@tallyday/domain/attendance/totals';
import {
  getMonth,
  getMonthRange,
  listDates,
} from '@tallyday/domain/common/dates';
import {sumField} from '@tallyday/domain/common/decimal';
import {buildPage} from '../../lib/pagination.js';
import {findTimesheets} from '../attendance/timesheets.repository.js';
import {getTeamScope} from './dashboard.service.js';
import {summarizeExceptions} from './exceptions.repository.js';
import {getExceptionCounts, loadExceptionSource} from './exceptions.service.js';
import {findMonthGroups} from './month.repository.js';
import {
  buildReportCondition,
  excludeEmployees,
  findOvertimeHours,
  sumWorkedMinutes,
} from './report.repository.js';

/** Returns each of `timesheets` with its `days` in `range`, which also have `overtimeHours`. */
export async function addReportDays({database, actor, now}, timesheets, range) {
  const overtimeRows = await findOvertimeHours(
    database,
    actor.companyId,
    timesheets.map(({id}) => id),
    range,
  );
  const hoursByKey = new Map(
    overtimeRows.map(row => [`${row.employeeId} ${row.date}`, row.hours]),
  );
  const dates = listDates(range.startDate, range.endDate);
  return timesheets.map(timesheet => ({
    ...timesheet,
    days: dates.map(date => ({
      overtimeHours: hoursByKey.get(`${timesheet.id} ${date}`) ?? 0,
      ...buildDay(timesheet, date, +now),
    })),
  }));
}

/** Returns the `totals` of everyone in `scope`, and the `reviewIds` of those with an absence or a missing punch. */
async function summarizeMonth(context, scope, range) {
  const {database, now} = context;
  const source = await loadExceptionSource(context, scope, range);
  const [summaries, monthGroups, workedMinutes] = await Promise.all([
    summarizeExceptions(database, source),
    findMonthGroups(context, scope, {monthRange: range, elapsedRange: range}),
    sumWorkedMinutes(database, scope, range),
  ]);
  const dates = listDates(range.startDate, range.endDate);
  return {
    totals: {
      ...countDailyStatuses(monthGroups, dates, +now),
      workedMinutes,
      missingPunchCount: getExceptionCounts(summaries).missingPunch,
    },
    reviewIds: summaries
      .filter(({kind}) => kind !== 'workedLeave')
      .flatMap(({employeeIds}) => employeeIds),
  };
}

/** Returns up to `limit + 1` timesheets after `cursor`: those of `reviewIds` by name, then the others. */
async function findReportPage(
  database,
  {scope, range, reviewIds},
  {cursor, limit},
) {
  const condition = buildReportCondition(scope, range);
  async function findGroup(needsReview, filters) {
    const groupCursor = cursor?.[2] === needsReview ? cursor : undefined;
    const timesheets = await findTimesheets(
      database,
      scope.companyId,
      {cursor: groupCursor, ...filters},
      range,
    );
    return timesheets.map(timesheet => ({...timesheet, needsReview}));
  }
  const reviewGroup =
    cursor?.[2] === false
      ? []
      : await findGroup(true, {condition, employeeIds: reviewIds, limit});
  if (reviewGroup.length > limit) {
    return reviewGroup;
  }
  const otherGroup = await findGroup(false, {
    condition: excludeEmployees(condition, reviewIds),
    limit: limit - reviewGroup.length,
  });
  return [...reviewGroup, ...otherGroup];
}

function presentReportRow({id, name, needsReview, days}) {
  return {
    employeeId: id,
    employeeName: name,
    needsReview,
    ...calculateMonthTotals(days),
    overtimeHours: sumField(days, 'overtimeHours'),
  };
}

export async function getMonthReport(context, query) {
  const {month = getMonth(context.today), limit} = query;
  const scope = await getTeamScope(context);
  const range = getMonthRange(month);
  const {totals, reviewIds} = await summarizeMonth(context, scope, range);
  const timesheets = await findReportPage(
    context.database,
    {scope, range, reviewIds},
    query,
  );
  const page = buildPage(
    await addReportDays(context, timesheets, range),
    limit,
    ({name, id, needsReview}) => [name, id, needsReview],
    presentReportRow,
  );
  return {...page, month, totals};
}
