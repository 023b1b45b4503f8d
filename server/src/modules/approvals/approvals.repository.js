import {REQUEST_TYPES} from '@tallyday/domain/requests/lifecycle';
import sql, {empty, join, raw} from 'sql-template-tag';
import {isAdministrator} from '../access/visibility.js';
import {selectLeaveDaysLeft} from '../leave/leaveBalances.repository.js';
import {
  buildLimitClause,
  REQUEST_COLUMNS,
} from '../requests/requestFragments.repository.js';

const TYPE_COUNTS = join(
  REQUEST_TYPES.map(type =>
    raw(`'${type}', count(*) FILTER (WHERE request.type = '${type}')`),
  ),
);

/**
 * Builds a FROM item, `request`, with the queue of `actor`. `suffix` continues
 * the WHERE clause of each index scan.
 */
function buildQueueSource(actor, scope, suffix = empty) {
  const selectPending = condition =>
    sql`(SELECT * FROM request WHERE status = 'pending' AND ${condition} ${suffix}) request`;

  if (!isAdministrator(actor)) {
    return selectPending(sql`approver_id = ${actor.id}`);
  }
  if (scope === 'company') {
    return selectPending(sql`
      company_id = ${actor.companyId} AND (employee_id <> ${actor.id} OR approver_id = employee_id)`);
  }
  // A request from someone with no supervisor is always assigned to an HR
  // administrator, so only their queues are read.
  return sql`(
    SELECT id FROM employee
    WHERE company_id = ${actor.companyId} AND role = 'hr' AND active AND password_hash IS NOT NULL
  ) administrator, LATERAL ${selectPending(sql`
    approver_id = administrator.id AND CASE ${actor.id}::uuid
      WHEN approver_id THEN true
      WHEN employee_id THEN false
      ELSE (SELECT supervisor_id IS NULL FROM employee WHERE id = request.employee_id)
    END`)}`;
}

export function findApprovalQueue(
  database,
  actor,
  {scope, type, cursor, limit},
) {
  const orderClause = sql`ORDER BY request.submitted_at, request.id`;
  // The inner limit is a parameter, which makes the planner read the index in
  // order even when it expects a short queue.
  const source = buildQueueSource(
    actor,
    scope,
    sql`${type ? sql`AND type = ${type}` : empty}
      ${cursor ? sql`AND (submitted_at, id) > (${cursor[0]}, ${cursor[1]})` : empty}
      ${orderClause} LIMIT ${limit + 1}`,
  );
  return database.queryJsonRows(sql`
    SELECT ${REQUEST_COLUMNS}, CASE request.type WHEN 'leave' THEN ${selectLeaveDaysLeft(actor.companyId)} END AS "leaveDaysLeft"
    FROM ${source} ${orderClause} ${buildLimitClause(limit)}`);
}

/**
 * Returns `{totalCount, oldestSubmittedAt, countsByType}` for the `assigned` or
 * `company` scope. `oldestSubmittedAt` is a Date, or null for an empty queue.
 */
export function summarizeApprovalQueue(database, actor, scope) {
  return database.queryRow(sql`
    SELECT count(*) AS "totalCount", min(request.submitted_at) AS "oldestSubmittedAt",
      json_build_object(${TYPE_COUNTS}) AS "countsByType"
    FROM ${buildQueueSource(actor, scope)}`);
}
