// An account is looked up by e-mail address or code, before the company is known.
import sql from 'sql-template-tag';

export function findActivatedAccount(database, email) {
  return database.queryRow(sql`
    SELECT id AS "employeeId", company_id AS "companyId", email, password_hash AS "passwordHash"
    FROM employee WHERE email = ${email} AND active AND password_hash IS NOT NULL`);
}

/** Returns false if the address, the password or `active` changed since `account` was read. */
export async function lockUnchangedAccount(
  transaction,
  {employeeId, email, passwordHash},
) {
  const employee = await transaction.queryRow(sql`
    SELECT id FROM employee
    WHERE id = ${employeeId} AND email = ${email} AND password_hash = ${passwordHash} AND active FOR SHARE`);
  return employee !== undefined;
}

/** Prefers the activated account of `email`, then its latest invitation. Only HR sends a first one. */
export function findRecoverableAccount(database, email) {
  return database.queryRow(sql`
    SELECT employee.id AS "employeeId", employee.company_id AS "companyId"
    FROM employee
    LEFT JOIN account_code ON account_code.employee_id = employee.id
    WHERE email = ${email} AND active AND (password_hash IS NOT NULL OR code_hash IS NOT NULL)
    ORDER BY password_hash IS NULL, account_code.expires_at DESC NULLS LAST, employee.id DESC
    LIMIT 1`);
}

export function findAccountByCode(database, codeHash, now) {
  return database.queryRow(sql`
    SELECT employee_id AS "employeeId", company_id AS "companyId",
      (SELECT email FROM employee WHERE id = employee_id)
    FROM account_code WHERE code_hash = ${codeHash} AND expires_at > ${now}`);
}

export async function replaceAccountCode(
  transaction,
  companyId,
  {employeeId, codeHash, expiresAt},
) {
  await transaction.queryRows(sql`
    INSERT INTO account_code (employee_id, company_id, code_hash, expires_at)
    VALUES (${employeeId}, ${companyId}, ${codeHash}, ${expiresAt})
    ON CONFLICT (employee_id)
    DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

export async function deleteAccountCode(transaction, companyId, employeeId) {
  await transaction.queryRows(sql`
    DELETE FROM account_code WHERE company_id = ${companyId} AND employee_id = ${employeeId}`);
}

export async function updatePasswordHash(
  transaction,
  companyId,
  employeeId,
  passwordHash,
) {
  await transaction.queryRows(sql`
    UPDATE employee SET password_hash = ${passwordHash}
    WHERE company_id = ${companyId} AND id = ${employeeId}`);
}
