import {
  getClockThresholds,
  getTodayRange,
} from '@tallyday/domain/attendance/clockState';
import sql, {empty, raw} from 'sql-template-tag';
import {selectJsonRows} from '../../lib/sqlFragments.js';
import {createAttendanceCalendar} from '../attendance/attendanceCalendar.repository.js';
import {
  buildActiveEmployeeCondition,
  buildOwnerCondition,
  JOIN_COHORT_CALENDAR,
  listCompanyColumns,
  selectApprovedLeave,
} from './scope.repository.js';

/** The `column` of whichever of a person's three days has their last punch. */
function selectFromLatestDay(column) {
  return raw(`CASE greatest(previous_day.last_punch_time, current_day.last_punch_time, next_day.last_punch_time)
    WHEN next_day.last_punch_time THEN next_day.${column}
    WHEN current_day.last_punch_time THEN current_day.${column}
    ELSE previous_day.${column} END`);
}

/**
 * Returns the first argument of `countTodayStatuses` for the active people in
 * `scope`. With `includeIds`, each group also has its `employeeIds`.
 */
export async function findTodayGroups(
  {database, zone, today, now},
  scope,
  {includeIds = false} = {},
) {
  const range = getTodayRange(today);
  const {startDate, endDate} = range;
  const {earliestIn, earliestOut} = getClockThresholds(zone, now);
  const selectDays = date => sql`
    SELECT employee_id, arrival, last_punch_time,
      CASE WHEN open_since >= ${new Date(earliestIn)} THEN date END AS clocked_in_date,
      CASE WHEN open_since IS NULL AND last_punch_time >= ${new Date(earliestOut)} THEN date END AS break_date
    FROM attendance_day
    WHERE ${buildOwnerCondition(scope)} AND date = ${date}`;
  // Table statistics never include the current date, so a LEFT JOIN can be
  // planned as a quadratic nested loop. A FULL JOIN is always hashed or merged;
  // its rows with no active employee match no calendar.
  const statusGroups = sql`
    SELECT calendar_hash, tracking_start, count(*) AS employee_count, (array_agg(employee_id))[1] AS sample_employee_id,
      ARRAY[previous_day.arrival, current_day.arrival, next_day.arrival] AS arrivals,
      coalesce(leave_parts, '{}') AS leave_parts,
      ${selectFromLatestDay('clocked_in_date')} AS "clockedInDate",
      ${selectFromLatestDay('break_date')} AS "breakDate"
      ${includeIds ? sql`, array_agg(employee_id) AS employee_ids` : empty}
    FROM (
      SELECT id AS employee_id, calendar_hash, greatest(join_date, added_date, ${startDate}) AS tracking_start
      FROM employee WHERE ${buildActiveEmployeeCondition(scope)}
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
      leave_parts, "clockedInDate", "breakDate"`;
  const company = await database.queryRow(sql`
    SELECT ${listCompanyColumns(range)},
      ${selectJsonRows(sql`
        SELECT attendance_calendar.*, groups FROM (
          SELECT calendar_hash, (array_agg(sample_employee_id))[1] AS sample_employee_id, json_agg(json_build_object(
            'employeeCount', employee_count, 'arrivals', arrivals, 'leaveParts', leave_parts,
            'clockedInDate', "clockedInDate", 'breakDate', "breakDate"
            ${includeIds ? sql`, 'employeeIds', employee_ids` : empty}
          )) AS groups
          FROM (${statusGroups}) status_group GROUP BY calendar_hash, tracking_start
        ) cohort ${JOIN_COHORT_CALENDAR}`)} AS cohorts
    FROM company WHERE id = ${scope.companyId}`);
  const groups = company.cohorts.flatMap(cohort => {
    const attendanceCalendar = createAttendanceCalendar(company, cohort);
    return cohort.groups.map(group => ({attendanceCalendar, ...group}));
  });
  return {groups, holidayDates: company.holidayDates};
}
