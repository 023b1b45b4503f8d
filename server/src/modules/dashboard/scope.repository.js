// A `scope` is `{companyId, supervisorId}`: that supervisor's direct reports, or
// the whole company if `supervisorId` is null.
import sql, {empty} from 'sql-template-tag';
import {
  COMPANY_CALENDAR_COLUMNS,
  EMPLOYEE_CALENDAR_COLUMNS,
} from '../attendance/attendanceCalendar.repository.js';
import {LEAVE_PART} from '../attendance/timesheets.repository.js';

/** The condition on `employee` that selects the people in scope. */
export function buildEmployeeCondition({companyId, supervisorId}) {
  return sql`employee.company_id = ${companyId}
    ${supervisorId ? sql`AND employee.supervisor_id = ${supervisorId}` : empty}`;
}

export function buildActiveEmployeeCondition(scope) {
  return sql`${buildEmployeeCondition(scope)} AND employee.active`;
}

/** The condition on a table with `company_id` and `employee_id` that selects the rows in `scope`. */
export function buildOwnerCondition(scope) {
  return scope.supervisorId
    ? sql`employee_id = ANY (ARRAY(SELECT id FROM employee WHERE ${buildEmployeeCondition(scope)}))`
    : sql`company_id = ${scope.companyId}`;
}

/** One row per person and date with approved leave. */
export function selectApprovedLeave(scope, {startDate, endDate}) {
  return sql`
    SELECT date, employee_id, ${LEAVE_PART} AS part FROM leave_day
    WHERE ${buildOwnerCondition(scope)} AND is_approved AND date BETWEEN ${startDate} AND ${endDate}
    GROUP BY date, employee_id`;
}

/** The company's part of every calendar, and its `holidayDates` in the range. */
export function listCompanyColumns({startDate, endDate}) {
  return sql`
    ${COMPANY_CALENDAR_COLUMNS},
    array_to_json(ARRAY(
      SELECT date FROM holiday WHERE company_id = company.id AND date BETWEEN ${startDate} AND ${endDate}
    )) AS "holidayDates"`;
}

/**
 * Joins a `cohort` row to `attendance_calendar`, which its members share, by one
 * primary key lookup of `sample_employee_id`. The LIMIT keeps the planner from
 * making it a join with every company's employees.
 */
export const JOIN_COHORT_CALENDAR = sql`
  CROSS JOIN LATERAL (
    SELECT ${EMPLOYEE_CALENDAR_COLUMNS}
    FROM employee WHERE id = cohort.sample_employee_id AND cohort.calendar_hash IS NOT NULL
    LIMIT 1
  ) attendance_calendar`;

// A cohort is the people whose calendars are equal within the range.
export const COHORT_COLUMNS = sql`calendar_hash, tracking_start`;
export const COHORT_KEY = sql`concat_ws(' ', ${COHORT_COLUMNS}) AS "cohortKey"`;

export function selectPeople(scope, {startDate}) {
  return sql`
    SELECT id AS employee_id, calendar_hash, greatest(join_date, added_date, ${startDate}) AS tracking_start
    FROM employee
    WHERE ${buildEmployeeCondition(scope)} AND (active OR termination_date >= ${startDate})`;
}

export function selectCohorts(scope, range) {
  return sql`
    SELECT ${COHORT_KEY}, attendance_calendar.*, count AS "employeeCount"
    FROM (
      SELECT ${COHORT_COLUMNS}, count(*), (array_agg(employee_id))[1] AS sample_employee_id
      FROM (${selectPeople(scope, range)}) person GROUP BY ${COHORT_COLUMNS}
    ) cohort ${JOIN_COHORT_CALENDAR}`;
}
