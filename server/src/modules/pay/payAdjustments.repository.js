import {ADJUSTMENT_FIELDS} from '@tallyday/domain/pay/adjustment';
import sql, {empty} from 'sql-template-tag';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';

const COLUMNS = listColumns('pay_adjustment', [
  'id',
  'employeeId',
  ...ADJUSTMENT_FIELDS,
]);

export function findAdjustment(database, companyId, adjustmentId) {
  return database.queryRow(sql`
    SELECT ${COLUMNS} FROM pay_adjustment WHERE company_id = ${companyId} AND id = ${adjustmentId}`);
}

export function findAdjustments(database, companyId, query) {
  const {employeeId, month, cursor, limit} = query;
  return database.queryRows(sql`
    SELECT ${COLUMNS} FROM pay_adjustment WHERE company_id = ${companyId}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${month ? sql`AND ${month} BETWEEN month AND coalesce(end_month, month)` : empty}
      ${cursor ? sql`AND id < ${cursor[0]}` : empty}
    ORDER BY id DESC LIMIT ${limit + 1}`);
}

export function insertAdjustment(transaction, adjustment) {
  return transaction.queryRow(
    sql`${buildInsert('pay_adjustment', adjustment)} RETURNING ${COLUMNS}`,
  );
}

export function updateAdjustment(transaction, companyId, adjustmentId, values) {
  return transaction.queryRow(sql`
    UPDATE pay_adjustment SET ${listAssignments(values, ADJUSTMENT_FIELDS)}
    WHERE company_id = ${companyId} AND id = ${adjustmentId} RETURNING ${COLUMNS}`);
}

export async function deleteAdjustment(transaction, companyId, adjustmentId) {
  await transaction.queryRows(sql`
    DELETE FROM pay_adjustment WHERE company_id = ${companyId} AND id = ${adjustmentId}`);
}
