// A span is the part of one pending or approved leave within some dates. It names
// no leave type, which can be sensitive.
import sql, {empty} from 'sql-template-tag';
import {selectJsonRows} from '../../lib/sqlFragments.js';
import {LEAVE_DAY_LENGTH} from './leaveBalances.repository.js';

/** `condition` selects from `leave_day` and its `employee`. */
function selectSpans(condition) {
  return sql`
    SELECT request_id AS id, employee.id AS "employeeId", employee.name AS "employeeName",
      employee.supervisor_id AS "supervisorId", NOT is_approved AS "isPending",
      min(date) AS "startDate", max(date) AS "endDate", sum(${LEAVE_DAY_LENGTH}) AS days
    FROM employee JOIN leave_day ON leave_day.employee_id = employee.id
    WHERE ${condition} GROUP BY request_id, employee.id, is_approved`;
}

const IS_OVERLAPPING = sql`employee.id <> owner.id AND date BETWEEN request.date AND request.end_date AND EXISTS (
  SELECT FROM leave_day own WHERE own.request_id = request.id AND own.date = leave_day.date
    AND (own.part = leave_day.part OR 'full' IN (own.part, leave_day.part)))`;

/**
 * The spans that overlap the leave of the `request` row in scope, of people with its
 * owner's supervisor or, like the owner, with none. Each case has its own index.
 */
export const OVERLAPPING_SPANS = selectJsonRows(sql`
  SELECT span.* FROM employee owner, LATERAL (
    ${selectSpans(sql`employee.supervisor_id = owner.supervisor_id AND ${IS_OVERLAPPING}`)}
    UNION ALL
    ${selectSpans(sql`owner.supervisor_id IS NULL AND employee.supervisor_id IS NULL
      AND leave_day.company_id = owner.company_id AND ${IS_OVERLAPPING}`)}
  ) span
  WHERE owner.id = request.employee_id ORDER BY "startDate", lower("employeeName"), span.id`);

export async function findOverlappingSpans(database, {id, companyId}) {
  const {spans} = await database.queryRow(sql`
    SELECT ${OVERLAPPING_SPANS} AS spans FROM request WHERE company_id = ${companyId} AND id = ${id}`);
  return spans;
}

/**
 * Returns a page of the leave that meets a range, from `startDate` to its own end,
 * of the reports of `supervisorId`, or of the company if that is null.
 */
export function findTeamSpans(
  database,
  {companyId, supervisorId},
  {startDate, endDate, cursor, limit},
) {
  const spans = selectSpans(sql`date >= ${startDate} AND request_id IN (
    SELECT request_id FROM leave_day JOIN employee ON employee.id = employee_id
    WHERE leave_day.company_id = ${companyId} AND date BETWEEN ${startDate} AND ${endDate} AND active
      ${supervisorId ? sql`AND supervisor_id = ${supervisorId}` : empty})`);
  return database.queryRows(sql`
    SELECT * FROM (${spans}) span
    ${cursor ? sql`WHERE ("startDate", id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY "startDate", id LIMIT ${limit + 1}`);
}
