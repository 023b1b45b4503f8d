// A balance is never stored: it is summed from `leave_day` on each read.
import {getYear} from '@tallyday/domain/common/dates';
import {HALF_DAY_LENGTH} from '@tallyday/domain/leave/leave';
import sql, {empty, raw} from 'sql-template-tag';
import {buildInsert, buildNameCursorCondition} from '../../lib/sqlFragments.js';
import {selectTerm} from '../terms/terms.repository.js';

/** The days that the `leave_day` row in scope takes. */
export const LEAVE_DAY_LENGTH = raw(
  `CASE leave_day.part WHEN 'full' THEN 1 ELSE ${HALF_DAY_LENGTH} END`,
);

/** Holds unless the date of the `leave_day` row in scope has become a holiday. */
export function buildChargedCondition(companyId) {
  return sql`leave_day.date NOT IN (SELECT date FROM holiday WHERE company_id = ${companyId})`;
}

/**
 * Builds a FROM item with each `leave_type` and its `balance`. `employeeId` and
 * `year` are values or SQL expressions.
 */
function buildBalanceSource(companyId, employeeId, year) {
  return sql`leave_type, LATERAL (
    SELECT *, entitled - taken - pending AS available FROM (
      SELECT
        coalesce((
          SELECT entitled FROM leave_entitlement
          WHERE employee_id = ${employeeId} AND leave_type_id = leave_type.id AND year = ${year}
        ), ${selectTerm('leave_type', 'yearlyDays', sql`make_date(${year}, 1, 1)`)}::numeric) AS entitled,
        coalesce(sum(${LEAVE_DAY_LENGTH}) FILTER (WHERE is_approved), 0) AS taken,
        coalesce(sum(${LEAVE_DAY_LENGTH}) FILTER (WHERE NOT is_approved), 0) AS pending
      FROM leave_day
      WHERE employee_id = ${employeeId} AND leave_type_id = leave_type.id
        AND date BETWEEN make_date(${year}, 1, 1) AND make_date(${year}, 12, 31)
        AND ${buildChargedCondition(companyId)}
    ) usage
  ) balance`;
}

/** `available` for the leave `request` row in scope, in the year of its first date. */
export function selectLeaveDaysLeft(companyId) {
  return sql`(
    SELECT balance.available
    FROM ${buildBalanceSource(companyId, sql`request.employee_id`, sql`date_part('year', request.date)::integer`)}
    WHERE leave_type.id = request.leave_type_id
  )`;
}

/** Returns the balance of each leave type by name; without a `limit`, of all. */
export function findLeaveBalances(
  database,
  companyId,
  employeeId,
  year,
  {leaveTypeId, cursor, limit} = {},
) {
  return database.queryRows(sql`
    SELECT leave_type.id AS "leaveTypeId", leave_type.name, ${year}::integer AS year, balance.*
    FROM ${buildBalanceSource(companyId, employeeId, year)}
    WHERE leave_type.company_id = ${companyId} AND NOT leave_type.is_archived
      ${leaveTypeId ? sql`AND leave_type.id = ${leaveTypeId}` : empty}
      ${buildNameCursorCondition('leave_type', cursor)}
    ORDER BY lower(leave_type.name), leave_type.id ${limit ? sql`LIMIT ${limit + 1}` : empty}`);
}

/** Returns the balances of each year that one of `dates` is in. */
export async function findBalancesForDates(
  database,
  companyId,
  employeeId,
  dates,
) {
  const balances = [];
  for (const year of new Set(dates.map(getYear))) {
    balances.push(
      ...(await findLeaveBalances(database, companyId, employeeId, year)),
    );
  }
  return balances;
}

/** An `entitled` of null restores the leave type's `yearlyDays`. */
export async function saveEntitlement(transaction, companyId, entitlement) {
  const {employeeId, leaveTypeId, year, entitled} = entitlement;
  await transaction.queryRows(
    entitled === null
      ? sql`
        DELETE FROM leave_entitlement
        WHERE company_id = ${companyId} AND employee_id = ${employeeId}
          AND leave_type_id = ${leaveTypeId} AND year = ${year}`
      : sql`
        ${buildInsert('leave_entitlement', {...entitlement, companyId})}
        ON CONFLICT (employee_id, leave_type_id, year) DO UPDATE SET entitled = excluded.entitled`,
  );
}
