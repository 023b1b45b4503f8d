import sql from 'sql-template-tag';

/** Returns `{id, supervisorId, active}` of `employeeIds` and of everyone above them. */
export function findReportingLines(database, companyId, employeeIds) {
  return database.queryRows(sql`
    WITH RECURSIVE line AS (
      SELECT id, supervisor_id, active FROM employee
      WHERE company_id = ${companyId} AND id = ANY (${employeeIds}::uuid[])
      UNION
      SELECT employee.id, employee.supervisor_id, employee.active
      FROM employee JOIN line ON employee.id = line.supervisor_id
    )
    SELECT id, supervisor_id AS "supervisorId", active FROM line`);
}
