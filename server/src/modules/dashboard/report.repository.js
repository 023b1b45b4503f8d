import sql from 'sql-template-tag';
import {selectPunchedDays} from './exceptions.repository.js';
import {buildEmployeeCondition} from './scope.repository.js';

/** The condition on `employee` for the people in `scope` who were employed, or punched, in `range`. */
export function buildReportCondition(scope, {startDate, endDate}) {
  return sql`${buildEmployeeCondition(scope)} AND (
    EXISTS (
      SELECT FROM jsonb_to_recordset(employment_periods) AS period("startDate" date, "endDate" date)
      WHERE greatest("startDate", ${startDate}) <= least("endDate", ${endDate})
    ) OR (
      SELECT true FROM attendance_day
      WHERE employee_id = employee.id AND date BETWEEN ${startDate} AND ${endDate} LIMIT 1
    ))`;
}

export function excludeEmployees(condition, employeeIds) {
  return sql`${condition} AND employee.id NOT IN (SELECT unnest(${employeeIds}::uuid[]))`;
}

export async function sumWorkedMinutes(database, scope, range) {
  const {total} = await database.queryRow(sql`
    SELECT coalesce(sum(worked_minutes), 0) AS total FROM (${selectPunchedDays(scope, range)}) punched_day`);
  return total;
}

/** Returns the approved `hours` of each `employeeId` and `date` in `range`. */
export function findOvertimeHours(database, companyId, employeeIds, range) {
  return database.queryRows(sql`
    SELECT employee_id AS "employeeId", date, sum(hours) AS hours FROM request
    WHERE company_id = ${companyId} AND employee_id = ANY (${employeeIds}::uuid[])
      AND status = 'approved' AND type = 'overtime' AND date BETWEEN ${range.startDate} AND ${range.endDate}
    GROUP BY employee_id, date`);
}
