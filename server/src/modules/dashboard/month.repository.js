import sql, {join, raw} from 'sql-template-tag';
import {
  selectJsonRow,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {createAttendanceCalendar} from '../attendance/attendanceCalendar.repository.js';
import {
  buildOwnerCondition,
  COHORT_COLUMNS,
  COHORT_KEY,
  listCompanyColumns,
  selectApprovedLeave,
  selectCohorts,
  selectPeople,
} from './scope.repository.js';

function selectPunchGroups(scope, {startDate, endDate}) {
  return sql`
    SELECT date, ${selectTimestamp('scheduled_end')} AS "scheduledEnd", arrival, count(*) AS "employeeCount"
    FROM attendance_day
    WHERE ${buildOwnerCondition(scope)} AND date BETWEEN ${startDate} AND ${endDate}
    GROUP BY date, scheduled_end, arrival`;
}

function selectCohortLeave(scope, range) {
  return sql`
    SELECT ${COHORT_KEY}, json_agg(json_build_array(date, part, arrival, count)) AS "leaveGroups"
    FROM (
      SELECT ${COHORT_COLUMNS}, date, part, count(*), (
        SELECT arrival FROM attendance_day
        WHERE employee_id = approved_leave.employee_id AND date = approved_leave.date
      ) AS arrival
      FROM (${selectApprovedLeave(scope, range)}) approved_leave
      JOIN (${selectPeople(scope, range)}) person USING (employee_id)
      GROUP BY ${COHORT_COLUMNS}, date, part, arrival
    ) leave_group GROUP BY ${COHORT_COLUMNS}`;
}

function selectRequestTotals(handlers, scope, {startDate, endDate}) {
  const totals = handlers
    .filter(({monthTotal}) => monthTotal)
    .map(
      ({type, monthTotal: {field, column}}) => sql`(
      SELECT coalesce(sum(${raw(column)}), 0) FROM request
      WHERE ${buildOwnerCondition(scope)} AND status = 'approved' AND type = ${type}
        AND date BETWEEN ${startDate} AND ${endDate}
    ) AS "${raw(field)}"`,
    );
  return sql`SELECT ${join(totals)}`;
}

function selectPendingCount(scope) {
  return sql`SELECT count(*) FROM request WHERE ${buildOwnerCondition(scope)} AND status = 'pending'`;
}

/**
 * Returns the first argument of `countDailyStatuses` for `elapsedRange`, the
 * `requestTotals` of `monthRange`, and `pendingApprovalCount`.
 */
export async function findMonthGroups(
  {database, requestRegistry},
  scope,
  {monthRange, elapsedRange: range},
) {
  const month = await database.queryRow(sql`
    SELECT ${listCompanyColumns(range)},
      ${selectJsonRows(selectCohorts(scope, range))} AS cohorts,
      ${selectJsonRows(selectPunchGroups(scope, range))} AS "punchGroups",
      ${selectJsonRows(selectCohortLeave(scope, range))} AS "cohortLeave",
      ${selectJsonRow(selectRequestTotals(requestRegistry.handlers, scope, monthRange))} AS "requestTotals",
      (${selectPendingCount(scope)}) AS "pendingApprovalCount"
    FROM company WHERE id = ${scope.companyId}`);
  const leaveGroupsByKey = new Map(
    month.cohortLeave.map(row => [row.cohortKey, row.leaveGroups]),
  );
  for (const cohort of month.cohorts) {
    cohort.attendanceCalendar = createAttendanceCalendar(month, cohort);
    cohort.leaveGroups = leaveGroupsByKey.get(cohort.cohortKey) ?? [];
  }
  return month;
}
