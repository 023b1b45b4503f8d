// Table and column names come from PostgreSQL's catalog, already quoted.
import sql, {empty, raw} from 'sql-template-tag';

/**
 * Returns each table that holds a company's rows, apart from `company` itself:
 * - `employeeColumn`: a NOT NULL column that identifies an employee, or null.
 * - `hasCompanyColumn`: whether it has `company_id`.
 * - `referencedNames`: the other tables that its foreign keys refer to.
 */
export function findTenantTables(database) {
  return database.queryRows(sql`
    SELECT relation.oid::regclass::text AS name, employee_key.name AS "employeeColumn",
      tenant.attnum IS NOT NULL AS "hasCompanyColumn",
      ARRAY(
        SELECT confrelid::regclass::text FROM pg_constraint
        WHERE conrelid = relation.oid AND contype = 'f' AND confrelid <> conrelid
      ) AS "referencedNames"
    FROM pg_class relation
    LEFT JOIN pg_attribute tenant ON tenant.attrelid = relation.oid AND tenant.attname = 'company_id'
    LEFT JOIN LATERAL (
      SELECT quote_ident(attname) AS name
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
      WHERE conrelid = relation.oid AND attnotnull AND attname <> 'company_id'
        AND 'employee'::regclass = CASE contype WHEN 'p' THEN conrelid ELSE confrelid END
      ORDER BY attnum LIMIT 1
    ) employee_key ON true
    WHERE relkind = 'r' AND relnamespace = (SELECT relnamespace FROM pg_class WHERE oid = 'company'::regclass)
      AND (employee_key.name IS NOT NULL OR tenant.attnum IS NOT NULL)
    ORDER BY relname`);
}

export async function findEmployeeIds(database, companyId) {
  const rows = await database.queryRows(
    sql`SELECT id FROM employee WHERE company_id = ${companyId} ORDER BY id`,
  );
  return rows.map(row => row.id);
}

// Some indexes have `company_id` before the employee's column.
export function buildEmployeeRowDeletion(
  {name, employeeColumn, hasCompanyColumn},
  companyId,
  employeeIds,
) {
  return sql`DELETE FROM ${raw(name)} WHERE ${raw(employeeColumn)} = ANY (${employeeIds}::uuid[])
    ${hasCompanyColumn ? sql`AND company_id = ${companyId}` : empty}`;
}

export function buildCompanyRowDeletion({name}, companyId) {
  return sql`DELETE FROM ${raw(name)} WHERE company_id = ${companyId}`;
}

export async function deleteCompanyRow(database, companyId) {
  await database.queryRows(sql`DELETE FROM company WHERE id = ${companyId}`);
}
