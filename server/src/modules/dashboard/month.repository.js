import sql, {join, raw} from 'sql-template-tag';
import {
  selectJsonRow,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {createAttendanceCalendar} from '../attendance/attendanceCalendar.repository.js';
import {
  buildEmployeeCondition,
  buildOwnerCondition,
  JOIN_COHORT_CALENDAR,
  listCompanyColumns,
  selectApprovedLeave,
} from './scope.repository.js';

// A cohort is the people whose calendars are equal within the range.
const COHORT_COLUMNS = sql`calendar_hash, tracking_start`;
const COHORT_KEY = sql`concat_ws(' ', ${COHORT_COLUMNS}) AS "cohortKey"`;

function selectPeople(scope, {startDate}) {
  return sql`
    SELECT id AS employee_id, calendar_hash, greatest(join_date, added_date, ${startDate}) AS tracking_start
    FROM employee
    WHERE ${buildEmployeeCondition(scope)} AND (active OR termination_date >= ${startDate})`;
}

function selectCohorts(scope, range) {
  return sql`
    SELECT ${COHORT_KEY}, attendance_calendar.*, count AS "employeeCount"
    FROM (
      SELECT ${COHORT_COLUMNS}, count(*), (array_agg(employee_id))[1] AS sample_employee_id
      FROM (${selectPeople(scope, range)}) person GROUP BY ${COHORT_COLUMNS}
    ) cohort ${JOIN_COHORT_CALENDAR}`;
}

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
 * Returns the first argument of `countDailyStatuses` for `monthRange` up to
 * `today`, the whole month's `requestTotals`, and `pendingApprovalCount`.
 */
export async function findMonthGroups(
  {database, requestRegistry, today},
  scope,
  monthRange,
) {
  const range = {startDate: monthRange.startDate, endDate: today};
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
