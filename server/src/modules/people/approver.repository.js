import sql from 'sql-template-tag';

/**
 * The approver of the `employee` row in scope: their supervisor, else the
 * earliest-added other HR administrator who can sign in, else themselves.
 */
export const APPROVER_ID = sql`coalesce(
  employee.supervisor_id,
  (
    SELECT administrator.id FROM employee administrator
    WHERE administrator.company_id = employee.company_id AND administrator.id <> employee.id
      AND administrator.role = 'hr' AND administrator.active AND administrator.password_hash IS NOT NULL
    ORDER BY administrator.created_at, administrator.id LIMIT 1
  ),
  employee.id
)`;

/** Runs in a company transaction, so no submission reads an outdated approver. */
export async function reassignPendingRequests(transaction, companyId) {
  await transaction.queryRows(sql`
    UPDATE request SET approver_id = ${APPROVER_ID}
    FROM employee
    WHERE request.company_id = ${companyId} AND request.status = 'pending'
      AND employee.id = request.employee_id AND request.approver_id <> ${APPROVER_ID}`);
}
