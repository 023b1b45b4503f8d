import sql, {raw} from 'sql-template-tag';

/** The `table` row in scope is an HR administrator who can sign in: the predicate of `employee_administrator_index`. */
export function buildAdministratorCondition(table = 'employee') {
  return raw(
    `(${table}.role = 'hr' AND ${table}.active AND ${table}.password_hash IS NOT NULL)`,
  );
}

export function findEmployeeIdentity(database, companyId, employeeId) {
  return database.queryRow(sql`
    SELECT id, name, supervisor_id AS "supervisorId"
    FROM employee WHERE company_id = ${companyId} AND id = ${employeeId}`);
}

export async function hasReports(database, companyId, supervisorId) {
  // Without the index's order, LIMIT 1 is planned as a scan of every employee.
  const report = await database.queryRow(sql`
    SELECT id FROM employee
    WHERE company_id = ${companyId} AND supervisor_id = ${supervisorId} AND active
    ORDER BY lower(name), id LIMIT 1`);
  return report !== undefined;
}
