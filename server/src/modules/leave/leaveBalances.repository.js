// A balance is never stored: `calculateBalance` derives it from a ledger on each read.
import {calculateBalance} from '@tallyday/domain/leave/balances';
import {HALF_DAY_LENGTH} from '@tallyday/domain/leave/leaveDays';
import sql, {empty, raw} from 'sql-template-tag';
import {
  buildNameCursorCondition,
  selectJsonRow,
  selectJsonRows,
} from '../../lib/sqlFragments.js';

/** The days that the `leave_day` row in scope takes. */
export const LEAVE_DAY_LENGTH = raw(
  `CASE leave_day.part WHEN 'full' THEN 1 ELSE ${HALF_DAY_LENGTH} END`,
);

const IS_IN_LEDGER = sql`employee_id = employee.id AND leave_type_id = leave_type.id`;

/** Selects the ledger of each `employee` and `leave_type`; a condition can follow. */
function selectLedgers(companyId) {
  return sql`
    SELECT employee.id AS "employeeId", employment_periods AS "employmentPeriods",
      greatest(employee.added_date, leave_type.added_date) AS "addedDate",
      leave_type.id AS "leaveTypeId", leave_type.name, leave_type.terms,
      ${selectJsonRows(sql`
        SELECT extract(year FROM date) AS year,
          coalesce(sum(${LEAVE_DAY_LENGTH}) FILTER (WHERE is_approved), 0) AS taken,
          coalesce(sum(${LEAVE_DAY_LENGTH}) FILTER (WHERE NOT is_approved), 0) AS pending
        FROM leave_day WHERE ${IS_IN_LEDGER} GROUP BY year`)} AS usage,
      ${selectJsonRows(sql`
        SELECT year, entitled, max_carried_over AS "maxCarriedOver"
        FROM leave_entitlement WHERE ${IS_IN_LEDGER}`)} AS entitlements
    FROM employee, leave_type
    WHERE employee.company_id = ${companyId} AND leave_type.company_id = ${companyId}`;
}

/** The ledger of the leave `request` row in scope. */
export function selectRequestLedger(companyId) {
  return selectJsonRow(sql`${selectLedgers(companyId)}
    AND employee.id = request.employee_id AND leave_type.id = request.leave_type_id`);
}

/** Returns a ledger, with its `employeeId`, for each of `employeeIds` and each current leave type. */
export function findLedgers(database, companyId, employeeIds) {
  return database.queryRows(sql`${selectLedgers(companyId)}
    AND employee.id = ANY (${employeeIds}::uuid[]) AND NOT leave_type.is_archived`);
}

/** Returns, for each of `years` (one or a list), the balance of each leave type by name; without a `limit`, of all. */
export async function findLeaveBalances(
  database,
  companyId,
  employeeId,
  years,
  {cursor, limit} = {},
) {
  const ledgers = await database.queryRows(sql`${selectLedgers(companyId)}
      AND employee.id = ${employeeId} AND NOT leave_type.is_archived
      ${buildNameCursorCondition('leave_type', cursor)}
    ORDER BY lower(leave_type.name), leave_type.id ${limit ? sql`LIMIT ${limit + 1}` : empty}`);
  return [...new Set([years].flat())].flatMap(year =>
    ledgers.map(ledger => calculateBalance(ledger, year)),
  );
}

/** Stores any number of `{employeeId, leaveTypeId, year, entitled, maxCarriedOver}`. */
export async function saveEntitlements(transaction, companyId, entitlements) {
  await transaction.queryRows(sql`
    INSERT INTO leave_entitlement (company_id, employee_id, leave_type_id, year, entitled, max_carried_over)
    SELECT ${companyId}, item.* FROM json_to_recordset(${JSON.stringify(entitlements)})
      AS item ("employeeId" uuid, "leaveTypeId" uuid, year integer, entitled numeric, "maxCarriedOver" numeric)
    ON CONFLICT (employee_id, leave_type_id, year)
      DO UPDATE SET entitled = excluded.entitled, max_carried_over = excluded.max_carried_over`);
}

export async function deleteEntitlement(
  transaction,
  companyId,
  {employeeId, leaveTypeId, year},
) {
  await transaction.queryRows(sql`
    DELETE FROM leave_entitlement
    WHERE company_id = ${companyId} AND employee_id = ${employeeId}
      AND leave_type_id = ${leaveTypeId} AND year = ${year}`);
}
