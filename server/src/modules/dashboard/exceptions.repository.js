// An exception is a person's date that HR should check before locking pay. Its `kind`
// is `absence`, `missingPunch` or `workedLeave`: a punch on a full day of leave.
import sql, {empty} from 'sql-template-tag';
import {selectJsonRows} from '../../lib/sqlFragments.js';
import {createAttendanceCalendar} from '../attendance/attendanceCalendar.repository.js';
import {
  buildOwnerCondition,
  COHORT_KEY,
  listCompanyColumns,
  selectApprovedLeave,
  selectCohorts,
  selectPeople,
} from './scope.repository.js';

export function selectPunchedDays(scope, {startDate, endDate}) {
  return sql`
    SELECT * FROM attendance_day
    WHERE ${buildOwnerCondition(scope)} AND date BETWEEN ${startDate} AND ${endDate}`;
}

function selectIncompleteDays(scope, range, now) {
  return sql`
    SELECT employee_id, date, unpaired_count + (open_until <= ${now} IS TRUE)::integer AS count
    FROM (${selectPunchedDays(scope, range)}) punched_day
    WHERE open_until <= ${now} OR unpaired_count > 0`;
}

/** Maps the id of each active person with a missing punch in `range` to its dates, latest first. */
export async function findMissingPunchDates({database, now}, scope, range) {
  const rows = await database.queryRows(sql`
    SELECT employee_id AS id, json_agg(date ORDER BY date DESC) AS dates
    FROM (${selectIncompleteDays(scope, range, now)}) incomplete_day
    GROUP BY employee_id HAVING (SELECT active FROM employee WHERE id = employee_id)`);
  return new Map(rows.map(({id, dates}) => [id, dates]));
}

/** Returns the `cohortKey`, `attendanceCalendar` and `holidayDates` of each cohort in `range`. */
export async function findCohorts(database, scope, range) {
  const company = await database.queryRow(sql`
    SELECT ${listCompanyColumns(range)}, ${selectJsonRows(selectCohorts(scope, range))} AS cohorts
    FROM company WHERE id = ${scope.companyId}`);
  return company.cohorts.map(cohort => ({
    cohortKey: cohort.cohortKey,
    attendanceCalendar: createAttendanceCalendar(company, cohort),
    holidayDates: company.holidayDates,
  }));
}

// `source` is `{scope, range, now, cohortDates}`, the last with each cohort's `listAbsenceDates`.
// Set operations are always hashed or sorted, whatever the statistics of the month.
function selectExceptions({scope, range, now, cohortDates}) {
  const punchedDays = sql`SELECT employee_id, date FROM (${selectPunchedDays(scope, range)}) punched_day`;
  const leaveDays = sql`
    SELECT employee_id, date FROM (${selectApprovedLeave(scope, range)}) approved_leave WHERE part = 'full'`;
  const dueDays = sql`
    SELECT employee_id, unnest(dates) AS date
    FROM (SELECT employee_id, ${COHORT_KEY} FROM (${selectPeople(scope, range)}) person) member
    JOIN json_to_recordset(${JSON.stringify(cohortDates)}) AS cohort("cohortKey" text, dates date[]) USING ("cohortKey")`;
  return sql`
    SELECT 'absence' AS kind, *, 1 AS count FROM (${dueDays} EXCEPT (${punchedDays} UNION ALL ${leaveDays})) absence
    UNION ALL SELECT 'missingPunch', * FROM (${selectIncompleteDays(scope, range, now)}) incomplete_day
    UNION ALL SELECT 'workedLeave', *, 1 FROM (${leaveDays} INTERSECT ${punchedDays}) worked_leave`;
}

/** Returns `{kind, count, employeeIds}` for each kind that occurs. */
export function summarizeExceptions(database, source) {
  return database.queryRows(sql`
    SELECT kind, sum(count) AS count, array_agg(DISTINCT employee_id) AS "employeeIds"
    FROM (${selectExceptions(source)}) exception GROUP BY kind`);
}

/** Lists exceptions by name and date. `kind` is an optional filter. */
export function findExceptions(database, source, {kind, cursor, limit}) {
  const sortKeys = sql`lower(employee.name), employee.id, date, kind`;
  return database.queryRows(sql`
    SELECT kind, date, employee.id AS "employeeId", employee.name AS "employeeName",
      ARRAY(
        SELECT request_id FROM leave_day WHERE employee_id = employee.id AND date = exception.date AND is_approved
        ORDER BY part
      ) AS "leaveRequestIds"
    FROM (${selectExceptions(source)}) exception
    JOIN employee ON employee.company_id = ${source.scope.companyId} AND employee.id = employee_id
      ${kind ? sql`AND kind = ${kind}` : empty}
      ${cursor ? sql`AND (${sortKeys}) > (lower(${cursor[0]}), ${cursor[1]}, ${cursor[2]}, ${cursor[3]})` : empty}
    ORDER BY ${sortKeys} LIMIT ${limit + 1}`);
}
