import sql, {empty} from 'sql-template-tag';
import {createId} from '../../lib/ids.js';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';

const RUN_COLUMNS = listColumns('pay_run', [
  'id',
  'companyId',
  'month',
  'status',
  'version',
  'employeeCount',
  'netTotal',
  'createdAt',
  'lockedAt',
]);

export function findPayRun(database, companyId, payRunId) {
  return database.queryRow(sql`
    SELECT ${RUN_COLUMNS} FROM pay_run WHERE company_id = ${companyId} AND id = ${payRunId}`);
}

export function findPayRuns(database, companyId, {month, cursor, limit}) {
  return database.queryRows(sql`
    SELECT ${RUN_COLUMNS} FROM pay_run WHERE company_id = ${companyId}
      ${month ? sql`AND month = ${month}` : empty}
      ${cursor ? sql`AND month < ${cursor[0]}` : empty}
    ORDER BY month DESC LIMIT ${limit + 1}`);
}

export async function findDraftMonths(database, companyId) {
  const rows = await database.queryRows(sql`
    SELECT month FROM pay_run WHERE company_id = ${companyId} AND status = 'draft'`);
  return rows.map(row => row.month);
}

/** Creates the draft of `month`, or replaces its `companyFields` and adds 1 to its version. */
export function upsertDraftRun(
  transaction,
  companyId,
  month,
  companyFields,
  now,
) {
  const insert = buildInsert('pay_run', {
    id: createId(),
    companyId,
    month,
    status: 'draft',
    version: 1,
    employeeCount: 0,
    netTotal: 0,
    createdAt: now,
    ...companyFields,
  });
  return transaction.queryRow(sql`
    ${insert} ON CONFLICT (company_id, month)
    DO UPDATE SET version = pay_run.version + 1, ${listAssignments(companyFields)}
    RETURNING ${RUN_COLUMNS}`);
}

export function updateRunTotals(transaction, {id, companyId}, totals) {
  return transaction.queryRow(sql`
    UPDATE pay_run SET ${listAssignments(totals)} WHERE company_id = ${companyId} AND id = ${id}
    RETURNING ${RUN_COLUMNS}`);
}

export async function deletePayRun(transaction, {id, companyId}) {
  await transaction.queryRows(
    sql`DELETE FROM pay_run WHERE company_id = ${companyId} AND id = ${id}`,
  );
}

export function markRunLocked(transaction, companyId, payRunId, now) {
  return transaction.queryRow(sql`
    UPDATE pay_run SET status = 'locked', locked_at = ${now}
    WHERE company_id = ${companyId} AND id = ${payRunId}
    RETURNING ${RUN_COLUMNS}`);
}

export async function countPendingRequests(database, companyId, endDate) {
  const {count} = await database.queryRow(sql`
    SELECT count(*) FROM request
    WHERE company_id = ${companyId} AND status = 'pending' AND date <= ${endDate}`);
  return count;
}
