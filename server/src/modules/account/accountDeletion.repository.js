import sql from 'sql-template-tag';
import {buildAdministratorCondition} from '../access/access.repository.js';

export async function markAccountDeleted(transaction, companyId, employeeId) {
  await transaction.queryRows(sql`
    UPDATE employee SET has_deleted_account = true WHERE company_id = ${companyId} AND id = ${employeeId}`);
}

export async function findAdministratorIds(database, companyId) {
  const rows = await database.queryRows(sql`
    SELECT id FROM employee
    WHERE company_id = ${companyId} AND ${buildAdministratorCondition()}`);
  return rows.map(row => row.id);
}
