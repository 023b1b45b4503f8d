import sql, {empty, raw} from 'sql-template-tag';
import {
  buildDeciderCondition,
  buildDecisionTargetCondition,
  buildViewerCondition,
  OWNER_SUPERVISOR_ID,
} from '../access/requestPolicy.repository.js';
import {buildLimitClause} from './requestFragments.repository.js';

/** The orders of `findRequests`; `field` and `id` are a row's sort keys. */
export const REQUEST_ORDERS = {
  newestFirst: {field: 'createdAt', column: 'created_at', isDescending: true},
  latestDateFirst: {field: 'date', column: 'date', isDescending: true},
  earliestDateFirst: {field: 'date', column: 'date', isDescending: false},
};

export function selectRequestOwnerId(companyId, requestId) {
  return sql`(SELECT employee_id FROM request WHERE company_id = ${companyId} AND id = ${requestId})`;
}

/** Adds the owner's current `supervisorId` and whether the caller `isDecider`, for the access policy. */
export function findRequestsWithRoles(database, context, condition) {
  const {requestRegistry, actor} = context;
  return database.queryJsonRows(sql`
    SELECT ${requestRegistry.columns}, ${OWNER_SUPERVISOR_ID} AS "supervisorId",
      ${buildDeciderCondition(context)} AS "isDecider"
    FROM request WHERE company_id = ${actor.companyId} AND ${condition}`);
}

export async function findVisibleRequest(database, context, requestId) {
  const condition = sql`id = ${requestId} AND ${buildViewerCondition(context)}`;
  return (await findRequestsWithRoles(database, context, condition))[0];
}

export async function findDecisionTarget(database, context, requestId) {
  const condition = sql`id = ${requestId} AND ${buildDecisionTargetCondition(context)}`;
  return (await findRequestsWithRoles(database, context, condition))[0];
}

export function findRequestByKey(
  database,
  {columns},
  {companyId, employeeId, idempotencyKey},
) {
  return database.queryRow(sql`
    SELECT ${columns}, body_hash AS "bodyHash" FROM request
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND idempotency_key = ${idempotencyKey}`);
}

function buildOwnerScope(companyId, {employeeId, supervisorId}) {
  if (!employeeId && !supervisorId) {
    return {
      condition: sql`company_id = scope.id AND status <> 'draft'`,
      ids: sql`SELECT ${companyId}::uuid`,
    };
  }
  return {
    condition: sql`employee_id = scope.id`,
    ids: sql`
      SELECT id FROM employee WHERE company_id = ${companyId}
        AND ${employeeId ? sql`id = ${employeeId}` : sql`supervisor_id = ${supervisorId}`}`,
  };
}

/**
 * Returns the requests of `employeeId`, of the reports of `supervisorId`, or else
 * of the company: more than `limit` if another page follows. It merges one index
 * range for each owner, status and type, so the history's size does not matter.
 */
export function findRequests({database, requestRegistry, actor}, filter) {
  const {statuses, types, startDate, endDate, isPaid, order, cursor} = filter;
  const scope = buildOwnerScope(actor.companyId, filter);
  const sortColumn = raw(order.column);
  const direction = raw(order.isDescending ? 'DESC' : 'ASC');
  const comparison = raw(order.isDescending ? '<' : '>');
  const orderClause = sql`ORDER BY sort_key ${direction}, request_id ${direction}`;
  return database.queryJsonRows(sql`
    SELECT ${requestRegistry.columns}
    FROM (
      SELECT candidate.*
      FROM (${scope.ids}) scope (id),
        unnest(${statuses}::text[]) listed_status,
        unnest(${types}::text[]) listed_type,
        LATERAL (
          SELECT ${sortColumn} AS sort_key, id AS request_id FROM request
          WHERE ${scope.condition} AND status = listed_status AND type = listed_type
            ${startDate ? sql`AND date >= ${startDate}` : empty}
            ${endDate ? sql`AND date <= ${endDate}` : empty}
            ${isPaid === undefined ? empty : sql`AND (pay_run_id IS NOT NULL) = ${isPaid}`}
            ${cursor ? sql`AND (${sortColumn}, id) ${comparison} (${cursor[order.field]}, ${cursor.id})` : empty}
          ${orderClause} ${buildLimitClause(filter.limit)}
        ) candidate
      ${orderClause} ${buildLimitClause(filter.limit)}
    ) page
    JOIN request ON request.id = page.request_id
    ${orderClause}`);
}

export async function findPayslipId(
  database,
  companyId,
  {employeeId, payRunId},
) {
  const payLine = await database.queryRow(sql`
    SELECT id FROM pay_line
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND pay_run_id = ${payRunId}`);
  return payLine?.id ?? null;
}
