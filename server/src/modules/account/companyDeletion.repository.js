import sql from 'sql-template-tag';

/** One named queue runs one job at a time, so purges never take every worker. */
const PURGE_QUEUE_NAME = 'company_purge';

export async function markCompanyDeleted(transaction, companyId) {
  const employeeIds = sql`SELECT id FROM employee WHERE company_id = ${companyId}`;
  const statements = [
    sql`INSERT INTO deleted_company (id) VALUES (${companyId})`,
    // Without the references between people, any batch of them can be deleted.
    // Leavers become inactive, so that no departure writes during the purge.
    sql`UPDATE employee SET password_hash = NULL, supervisor_id = NULL, successor_id = NULL,
        active = termination_date IS NULL
      WHERE company_id = ${companyId}`,
    sql`DELETE FROM session WHERE employee_id IN (${employeeIds})`,
    sql`DELETE FROM account_code WHERE employee_id IN (${employeeIds})`,
    sql`DELETE FROM mail_message WHERE employee_id IN (${employeeIds})`,
    sql`SELECT 1 FROM graphile_worker.add_job('purgeDeletedCompanies', queue_name => ${PURGE_QUEUE_NAME})`,
  ];
  await Promise.all(
    statements.map(statement => transaction.queryRows(statement)),
  );
}

export async function findDeletedCompanyIds(database) {
  const rows = await database.queryRows(sql`SELECT id FROM deleted_company`);
  return rows.map(row => row.id);
}

export async function deleteDeletionMarker(database, companyId) {
  await database.queryRows(
    sql`DELETE FROM deleted_company WHERE id = ${companyId}`,
  );
}
