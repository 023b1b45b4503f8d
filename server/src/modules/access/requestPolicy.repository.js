// Who approves, may decide and may see a request. Each rule is an SQL expression,
// so that single reads, queues and counts apply the same one.
import sql, {empty} from 'sql-template-tag';
import {buildAdministratorCondition} from './access.repository.js';
import {isAdministrator, listDelegatorIds} from './policy.js';

/**
 * The approver of the `employee` row in scope: their supervisor, else the
 * earliest-added other HR administrator who can sign in, else themselves.
 */
export const APPROVER_ID = sql`coalesce(
  employee.supervisor_id,
  (
    SELECT administrator.id FROM employee administrator
    WHERE administrator.company_id = employee.company_id AND administrator.id <> employee.id
      AND ${buildAdministratorCondition('administrator')}
    ORDER BY administrator.created_at, administrator.id LIMIT 1
  ),
  employee.id
)`;

/** The current supervisor of the owner of the `request` row in scope. */
export const OWNER_SUPERVISOR_ID = sql`(SELECT supervisor_id FROM employee WHERE id = request.employee_id)`;

/** Selects the `delegate_id` who decides today, for `approverId`, a request of `ownerId`. Both are SQL expressions. */
export function selectDelegateId({today}, approverId, ownerId) {
  return sql`
    SELECT delegate_id FROM delegation
    WHERE delegation.employee_id = ${approverId} AND delegate_id <> ${ownerId}
      AND ${today} BETWEEN delegation.start_date AND delegation.end_date
      AND (SELECT active FROM employee WHERE id = delegate_id)`;
}

/** The caller is today's delegate for the `request` row in scope. */
function buildDelegateCondition(context) {
  const delegatorIds = listDelegatorIds(context);
  return delegatorIds.length === 0
    ? sql`false`
    : sql`(request.approver_id = ANY (${delegatorIds}::uuid[]) AND request.employee_id <> ${context.actor.id})`;
}

/** The approver decides the `request` row in scope; so may their delegate and HR, unless it is their own. */
export function buildDeciderCondition(context) {
  const {actor} = context;
  return sql`(request.approver_id = ${actor.id}
    OR ${isAdministrator(actor) ? sql`request.employee_id <> ${actor.id}` : buildDelegateCondition(context)})`;
}

/**
 * A draft is private. Others are also seen by HR and the supervisor, and by a
 * decider if they are pending or that person decided them. A delegate is a decider
 * only on the delegation's dates.
 */
export function buildViewerCondition(context) {
  const {actor} = context;
  return sql`(request.employee_id = ${actor.id} OR request.status <> 'draft' AND (
    ${isAdministrator(actor)} OR ${actor.id} = ${OWNER_SUPERVISOR_ID}
    OR (request.status = 'pending' OR request.decided_by_id = ${actor.id}) AND ${buildDeciderCondition(context)}))`;
}

/** The requests on which a decision gets no 404: a delegate also learns that someone else was first. */
export function buildDecisionTargetCondition(context) {
  return sql`(${buildViewerCondition(context)} OR ${buildDelegateCondition(context)})`;
}

/** Selects the people who cannot sign in, or are on leave for the whole of today. */
export function selectUnavailableIds({actor, today}) {
  return sql`
    SELECT id FROM employee WHERE company_id = ${actor.companyId} AND active AND password_hash IS NULL
    UNION ALL
    SELECT employee_id FROM request leave
    WHERE company_id = ${actor.companyId} AND type = 'leave' AND status = 'approved'
      AND ${today} BETWEEN date AND end_date AND half_day IS NOT TRUE
      AND includes_date(cancelled_ranges, ${today}) IS NOT TRUE`;
}

/** Neither the approver of the `request` row in scope nor a delegate is available today. */
function buildUnattendedCondition(context) {
  const unavailableIds = selectUnavailableIds(context);
  return sql`(request.approver_id IN (${unavailableIds}) AND NOT EXISTS (
    ${selectDelegateId(context, sql`request.approver_id`, sql`request.employee_id`)}
      AND delegate_id NOT IN (${unavailableIds})))`;
}

/**
 * Builds a FROM item, `request`, with the caller's queue for the `assigned` or
 * the `company` scope. `suffix` continues the WHERE clause of each index scan.
 */
export function buildQueueSource(context, scope, suffix = empty) {
  const {actor} = context;
  const approverIds = [actor.id, ...listDelegatorIds(context)];
  const selectPending = condition => sql`(
    SELECT * FROM request WHERE status = 'pending' AND ${condition} AND ${buildDeciderCondition(context)} ${suffix}
  ) request`;

  if (!isAdministrator(actor)) {
    return approverIds.length === 1
      ? selectPending(sql`true`)
      : sql`unnest(${approverIds}::uuid[]) approver (id), LATERAL ${selectPending(sql`approver_id = approver.id`)}`;
  }
  if (scope === 'company') {
    return selectPending(sql`company_id = ${actor.companyId}`);
  }
  // Only the queues that can hold a request for HR are read. One from someone
  // with no supervisor is always assigned to an HR administrator.
  return sql`(
    ${selectUnavailableIds(context)}
    UNION SELECT unnest(${approverIds}::uuid[])
    UNION SELECT id FROM employee
    WHERE company_id = ${actor.companyId} AND ${buildAdministratorCondition()}
  ) approver (id), LATERAL ${selectPending(sql`
    approver_id = approver.id AND (approver_id = ANY (${approverIds}::uuid[])
      OR ${OWNER_SUPERVISOR_ID} IS NULL OR ${buildUnattendedCondition(context)})`)}`;
}
