// `leave_day` has a row for each date that pending or approved leave takes now.
import {addDays} from '@tallyday/domain/common/dates';
import {MAX_LEAVE_RANGE_DAYS} from '@tallyday/domain/leave/leave';
import sql, {empty} from 'sql-template-tag';
import {listColumns, selectJsonRows} from '../../lib/sqlFragments.js';
import {buildCountedCondition} from '../requests/requestFragments.repository.js';

/** Returns a person's leave days in an inclusive range, in order; with a `requestId`, those of that request. */
export function findLeaveDays(
  database,
  {companyId, employeeId, requestId},
  {startDate, endDate},
) {
  return database.queryRows(sql`
    SELECT date, part FROM leave_day
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND date BETWEEN ${startDate} AND ${endDate}
      ${requestId ? sql`AND request_id = ${requestId}` : empty}
    ORDER BY date`);
}

/**
 * Returns the `leaves` of `reallocateLeaveDays` whose range meets that of `scope`,
 * which `buildCountedCondition` describes: approved ones first, then the earliest submitted.
 */
export function findCountedLeave(transaction, companyId, scope) {
  const startDate = addDays(scope.startDate, -MAX_LEAVE_RANGE_DAYS);
  return transaction.queryRows(sql`
    SELECT date AS "startDate", coalesce(cancelled_ranges, '[]') AS "cancelledRanges",
      ${listColumns('request', ['id', 'employeeId', 'leaveTypeId', 'status', 'endDate', 'halfDay', 'halfDayPart', 'days'])},
      ${selectJsonRows(sql`SELECT date, part FROM leave_day WHERE request_id = request.id`)} AS "leaveDays"
    FROM request
    WHERE ${buildCountedCondition(companyId, 'leave', {...scope, startDate})} AND end_date >= ${scope.startDate}
    ORDER BY status <> 'approved', submitted_at, id`);
}

function selectDays(leaves) {
  const rows = leaves.flatMap(
    ({id, employeeId, leaveTypeId, status, leaveDays}) =>
      leaveDays.map(day => ({...day, id, employeeId, leaveTypeId, status})),
  );
  return sql`json_to_recordset(${JSON.stringify(rows)})
    AS item (id uuid, "employeeId" uuid, "leaveTypeId" uuid, status text, date date, part text)`;
}

/** Inserts the `leaveDays` of each of `leaves`. */
export async function insertLeaveDays(transaction, companyId, leaves) {
  await transaction.queryRows(sql`
    INSERT INTO leave_day (company_id, request_id, employee_id, leave_type_id, date, part, is_approved)
    SELECT ${companyId}, id, "employeeId", "leaveTypeId", date, part, status = 'approved' FROM ${selectDays(leaves)}`);
}

/** Deletes the `leaveDays` of each of `leaves`. */
export async function deleteLeaveDays(transaction, companyId, leaves) {
  await transaction.queryRows(sql`
    DELETE FROM leave_day USING ${selectDays(leaves)}
    WHERE company_id = ${companyId} AND request_id = item.id AND leave_day.date = item.date`);
}

export async function approveLeaveDays(transaction, {id, companyId}) {
  await transaction.queryRows(sql`
    UPDATE leave_day SET is_approved = true WHERE company_id = ${companyId} AND request_id = ${id}`);
}
