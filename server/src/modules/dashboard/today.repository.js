import {MAX_OPEN_INTERVAL_MS} from '@tallyday/domain/attendance/punches';
import {getTodayRange} from '@tallyday/domain/attendance/day';
import sql, {empty} from 'sql-template-tag';
import {selectJsonRows, selectTimestamp} from '../../lib/sqlFragments.js';
import {createAttendanceCalendar} from '../attendance/attendanceCalendar.repository.js';
import {
  buildEmployeeCondition,
  buildOwnerCondition,
  JOIN_COHORT_CALENDAR,
  listCompanyColumns,
  selectApprovedLeave,
} from './scope.repository.js';

/**
 * Returns the first argument of `countTodayStatuses` for the active people in
 * `scope`. With `includeIds`, each group also has its `employeeIds`.
 */
export async function findTodayGroups(
  database,
  scope,
  {today, now, includeIds = false},
) {
  const range = getTodayRange(today);
  const {startDate, endDate} = range;
  const selectDays = date => sql`
    SELECT employee_id, arrival, open_since FROM attendance_day
    WHERE ${buildOwnerCondition(scope)} AND date = ${date}`;
  // Table statistics never include the current date, so a LEFT JOIN can be
  // planned as a quadratic nested loop. A FULL JOIN is always hashed or merged;
  // its rows with no active employee match no calendar.
  const cohorts = sql`
    SELECT calendar_hash, tracking_start, count(*) AS employee_count, (array_agg(employee_id))[1] AS sample_employee_id,
      ARRAY[previous_day.arrival, current_day.arrival, next_day.arrival] AS arrivals,
      coalesce(leave_parts, '{}') AS leave_parts, max(previous_day.open_since) AS open_since
      ${includeIds ? sql`, array_agg(employee_id) AS employee_ids` : empty}
    FROM (
      SELECT id AS employee_id, calendar_hash, greatest(join_date, added_date, ${startDate}) AS tracking_start
      FROM employee WHERE ${buildEmployeeCondition(scope)} AND active
    ) person
    FULL JOIN (${selectDays(startDate)}) previous_day USING (employee_id)
    FULL JOIN (${selectDays(today)}) current_day USING (employee_id)
    FULL JOIN (${selectDays(endDate)}) next_day USING (employee_id)
    FULL JOIN (
      SELECT employee_id, ARRAY[
        min(part) FILTER (WHERE date = ${startDate}),
        min(part) FILTER (WHERE date = ${today}),
        min(part) FILTER (WHERE date = ${endDate})
      ] AS leave_parts
      FROM (${selectApprovedLeave(scope, range)}) approved_leave GROUP BY employee_id
    ) person_leave USING (employee_id)
    GROUP BY calendar_hash, tracking_start, previous_day.arrival, current_day.arrival, next_day.arrival,
      leave_parts, previous_day.open_since >= ${new Date(now - MAX_OPEN_INTERVAL_MS)}`;
  const company = await database.queryRow(sql`
    SELECT ${listCompanyColumns(range)},
      ${selectJsonRows(sql`
        SELECT attendance_calendar.*, employee_count AS "employeeCount",
          arrivals, leave_parts AS "leaveParts", ${selectTimestamp('open_since')} AS "openSince"
          ${includeIds ? sql`, employee_ids AS "employeeIds"` : empty}
        FROM (${cohorts}) cohort ${JOIN_COHORT_CALENDAR}`)} AS groups
    FROM company WHERE id = ${scope.companyId}`);
  const {groups, holidayDates} = company;
  for (const group of groups) {
    group.attendanceCalendar = createAttendanceCalendar(company, group);
  }
  return {groups, holidayDates};
}
