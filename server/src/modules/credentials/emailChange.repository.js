import sql from 'sql-template-tag';

export async function replaceEmailChange(
  transaction,
  companyId,
  {employeeId, email, codeHash, expiresAt},
) {
  await transaction.queryRows(sql`
    INSERT INTO email_change (employee_id, company_id, email, code_hash, expires_at)
    VALUES (${employeeId}, ${companyId}, ${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (employee_id)
    DO UPDATE SET email = excluded.email, code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

export function findEmailChange(database, companyId, employeeId, now) {
  return database.queryRow(sql`
    SELECT email, code_hash AS "codeHash", expires_at AS "expiresAt" FROM email_change
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND expires_at > ${now}`);
}
