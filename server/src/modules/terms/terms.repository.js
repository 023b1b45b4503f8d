// SQL forms of the domain's `getTerm` and `hasAccessOn`. `date` and `asOf` are
// values or SQL expressions.
import sql, {raw} from 'sql-template-tag';

/** The value of `field` in the terms of the `table` row in scope, as text. */
export function selectTerm(table, field, date, asOf = sql`NULL`) {
  return sql`get_term(${raw(`${table}.terms -> '${field}'`)}, ${date}, ${asOf})`;
}

/** The terms of the `table` row in scope, with only the histories of `fields`. */
export function selectTerms(table, fields) {
  const pairs = fields.map(field => `'${field}', ${table}.terms -> '${field}'`);
  return raw(`jsonb_build_object(${pairs.join(', ')})`);
}

/** The person has a password, and access on `date`, which is today or later. */
export function buildSignInCondition(date, table = 'employee') {
  const row = raw(table);
  return sql`(${row}.active AND ${row}.password_hash IS NOT NULL
    AND (${row}.termination_date IS NULL OR ${row}.termination_date >= ${date}))`;
}

export async function findLatestLockedMonth(database, companyId) {
  const {month} = await database.queryRow(sql`
    SELECT max(month) AS month FROM pay_run WHERE company_id = ${companyId} AND status = 'locked'`);
  return month;
}

/** Returns the version that requests submitted after `transaction` will store. */
export async function incrementTermsVersion(transaction, companyId) {
  const {version} = await transaction.queryRow(sql`
    UPDATE company SET terms_version = terms_version + 1 WHERE id = ${companyId}
    RETURNING terms_version AS version`);
  return version;
}

export async function findCompanyCreationTime(database, companyId) {
  const {createdAt} = await database.queryRow(
    sql`SELECT created_at AS "createdAt" FROM company WHERE id = ${companyId}`,
  );
  return createdAt;
}
