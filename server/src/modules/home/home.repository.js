import sql from 'sql-template-tag';

export function findPersonalSummary(database, companyId, employeeId) {
  const isOwnRow = sql`company_id = ${companyId} AND employee_id = ${employeeId}`;
  return database.queryRow(sql`
    SELECT
      (SELECT count(*) FROM request WHERE ${isOwnRow} AND status = 'pending') AS "pendingRequestCount",
      (SELECT count(*) FROM notification WHERE ${isOwnRow} AND NOT read) AS "unreadNotificationCount",
      (
        SELECT max(month) FROM pay_run
        WHERE status = 'locked' AND id IN (SELECT pay_run_id FROM pay_line WHERE ${isOwnRow})
      ) AS "latestPayslipMonth"`);
}
