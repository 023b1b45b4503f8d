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

/** Each of `people` has `id`, `companyId`, `codeHash` and `expiresAt`. */
export async function replaceAccountCodes(transaction, people) {
  const listValues = field => people.map(person => person[field]);
  await transaction.queryRows(sql`
    INSERT INTO account_code (employee_id, company_id, code_hash, expires_at)
    SELECT * FROM unnest(${listValues('id')}::uuid[], ${listValues('companyId')}::uuid[],
      ${listValues('codeHash')}::bytea[], ${listValues('expiresAt')}::timestamptz[])
    ON CONFLICT (employee_id)
    DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
}

/** Cancels an employee's invitation or reset code, and their unconfirmed address. */
export async function deleteAccountCodes(transaction, companyId, employeeId) {
  const condition = sql`company_id = ${companyId} AND employee_id = ${employeeId}`;
  await transaction.queryRows(sql`
    WITH deleted_change AS (DELETE FROM email_change WHERE ${condition})
    DELETE FROM account_code WHERE ${condition}`);
}

export async function findPasswordHash(database, companyId, employeeId) {
  const employee = await database.queryRow(sql`
    SELECT password_hash AS "passwordHash" FROM employee WHERE company_id = ${companyId} AND id = ${employeeId}`);
  return employee?.passwordHash;
}

export async function updatePasswordHash(
  transaction,
  companyId,
  employeeId,
  passwordHash,
) {
  await transaction.queryRows(sql`
    UPDATE employee SET password_hash = ${passwordHash}, has_deleted_account = false
    WHERE company_id = ${companyId} AND id = ${employeeId}`);
}
