// Who approves, may decide and may see a request. Each rule is an SQL expression,
// so that single reads, queues and counts apply the same one.
import sql, {empty} from 'sql-template-tag';
import {isAdministrator} from './policy.js';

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

/** The current supervisor of the owner of the `request` row in scope. */
export const OWNER_SUPERVISOR_ID = sql`(SELECT supervisor_id FROM employee WHERE id = request.employee_id)`;

/** The approver decides the `request` row in scope; so may HR, unless it is their own. */
export function buildDeciderCondition({actor}) {
  return sql`(request.approver_id = ${actor.id}
    ${isAdministrator(actor) ? sql`OR request.employee_id <> ${actor.id}` : empty})`;
}

/** A draft is private. Others are also seen by HR, the supervisor and whoever decides or decided them. */
export function buildViewerCondition(context) {
  const {actor} = context;
  return sql`(request.employee_id = ${actor.id} OR request.status <> 'draft' AND (
    ${isAdministrator(actor)} OR ${actor.id} IN (request.decided_by_id, ${OWNER_SUPERVISOR_ID})
    OR request.status = 'pending' AND ${buildDeciderCondition(context)}))`;
}

/**
 * Builds a FROM item, `request`, with the caller's queue for the `assigned` or
 * the `company` scope. `suffix` continues the WHERE clause of each index scan.
 */
export function buildQueueSource(context, scope, suffix = empty) {
  const {actor} = context;
  const selectPending = condition => sql`(
    SELECT * FROM request WHERE status = 'pending' AND ${condition} AND ${buildDeciderCondition(context)} ${suffix}
  ) request`;

  if (!isAdministrator(actor)) {
    return selectPending(sql`true`);
  }
  if (scope === 'company') {
    return selectPending(sql`company_id = ${actor.companyId}`);
  }
  // A request from someone with no supervisor is always assigned to an HR
  // administrator, so only their queues are read.
  return sql`(
    SELECT id FROM employee
    WHERE company_id = ${actor.companyId} AND role = 'hr' AND active AND password_hash IS NOT NULL
  ) administrator, LATERAL ${selectPending(sql`
    approver_id = administrator.id AND (approver_id = ${actor.id} OR ${OWNER_SUPERVISOR_ID} IS NULL)`)}`;
}
