import sql from 'sql-template-tag';

export async function markAccountDeleted(transaction, companyId, employeeId) {
  await transaction.queryRows(sql`
    UPDATE employee SET has_deleted_account = true WHERE company_id = ${companyId} AND id = ${employeeId}`);
}

export async function findAdministratorIds(database, companyId) {
  const rows = await database.queryRows(sql`
    SELECT id FROM employee
    WHERE company_id = ${companyId} AND role = 'hr' AND active AND password_hash IS NOT NULL`);
  return rows.map(row => row.id);
}
