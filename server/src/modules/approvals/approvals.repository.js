import {REQUEST_TYPES} from '@tallyday/domain/requests/requestTypes';
import sql, {empty, join, raw} from 'sql-template-tag';
import {buildNameCursorCondition} from '../../lib/sqlFragments.js';
import {
  buildDecisionTargetCondition,
  buildQueueSource,
} from '../access/requestPolicy.repository.js';
import {
  buildLimitClause,
  buildNameLookup,
} from '../requests/requestFragments.repository.js';
import {findRequestsWithRoles} from '../requests/requests.repository.js';

const OLDEST_FIRST = sql`request.submitted_at, request.id`;

const TYPE_COUNTS = join(
  REQUEST_TYPES.map(type =>
    raw(`'${type}', count(*) FILTER (WHERE request.type = '${type}')`),
  ),
);

function listQueueColumns(context) {
  const {requestRegistry} = context;
  return join([
    requestRegistry.columns,
    ...requestRegistry
      .listValues('buildQueueColumns')
      .map(buildColumns => buildColumns(context)),
  ]);
}

/** `buildQueueSource` for the `scope` of `filter`, narrowed by its other properties. */
function buildFilteredSource(context, filter, suffix = empty) {
  const {scope, type: types, approverId, employeeId, submittedBefore} = filter;
  return buildQueueSource(
    context,
    scope,
    sql`${types ? sql`AND type = ANY (${types}::text[])` : empty}
      ${approverId ? sql`AND approver_id = ${approverId}` : empty}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${submittedBefore ? sql`AND submitted_at < ${submittedBefore}` : empty} ${suffix}`,
  );
}

export function findApprovalQueue(context, {cursor, limit, ...filter}) {
  // The inner limit is a parameter, which makes the planner read the index in
  // order even when it expects a short queue.
  const source = buildFilteredSource(
    context,
    filter,
    sql`${cursor ? sql`AND (submitted_at, id) > (${cursor[0]}, ${cursor[1]})` : empty}
      ORDER BY ${OLDEST_FIRST} LIMIT ${limit + 1}`,
  );
  return context.database.queryJsonRows(sql`
    SELECT ${listQueueColumns(context)}
    FROM ${source} ORDER BY ${OLDEST_FIRST} ${buildLimitClause(limit)}`);
}

/** Returns up to `limit + 1` owners of the queue as `{id, name, requestCount}`, by name. */
export function findQueueOwners(context, {cursor, limit, ...filter}) {
  return context.database.queryRows(sql`
    SELECT * FROM (
      SELECT request.employee_id AS id, ${buildNameLookup('employee', 'request.employee_id')} AS name,
        count(*) AS "requestCount"
      FROM ${buildFilteredSource(context, filter)} GROUP BY request.employee_id
    ) owner
    WHERE true ${buildNameCursorCondition('owner', cursor)}
    ORDER BY lower(name), id LIMIT ${limit + 1}`);
}

/** Returns every request of `ownerIds` in the queue: in that order, then oldest first. */
export function findOwnerApprovals(context, filter, ownerIds) {
  const source = buildFilteredSource(
    context,
    filter,
    sql`AND employee_id = ANY (${ownerIds}::uuid[])`,
  );
  return context.database.queryJsonRows(sql`
    SELECT ${listQueueColumns(context)} FROM ${source}
    ORDER BY array_position(${ownerIds}::uuid[], request.employee_id), ${OLDEST_FIRST}`);
}

/**
 * Returns `{totalCount, oldestSubmittedAt, countsByType}` for the `assigned` or
 * `company` scope. `oldestSubmittedAt` is a Date, or null for an empty queue.
 */
export function summarizeApprovalQueue(context, scope, filter) {
  return context.database.queryRow(sql`
    SELECT count(*) AS "totalCount", min(request.submitted_at) AS "oldestSubmittedAt",
      json_build_object(${TYPE_COUNTS}) AS "countsByType"
    FROM ${buildFilteredSource(context, {...filter, scope})}`);
}

/** Returns the approvers of the company's queue, the one with the oldest request first. */
export function findQueueApprovers(context, overdueCutoff) {
  return context.database.queryRows(sql`
    SELECT request.approver_id AS "approverId", ${buildNameLookup('employee', 'request.approver_id')} AS "approverName",
      count(*) AS "requestCount", count(*) FILTER (WHERE submitted_at < ${overdueCutoff}) AS "overdueCount"
    FROM ${buildQueueSource(context, 'company')}
    GROUP BY request.approver_id ORDER BY min(submitted_at), request.approver_id`);
}

/** Returns the requests among `ids` that the caller may try to decide. */
export function findDecisionTargets(database, context, ids) {
  return findRequestsWithRoles(
    database,
    context,
    sql`id = ANY (${ids}::uuid[]) AND ${buildDecisionTargetCondition(context)}`,
  );
}
