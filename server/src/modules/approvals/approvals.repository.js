import {REQUEST_TYPES} from '@tallyday/domain/requests/requestTypes';
import sql, {empty, join, raw} from 'sql-template-tag';
import {buildQueueSource} from '../access/requestPolicy.repository.js';
import {buildLimitClause} from '../requests/requestFragments.repository.js';

const TYPE_COUNTS = join(
  REQUEST_TYPES.map(type =>
    raw(`'${type}', count(*) FILTER (WHERE request.type = '${type}')`),
  ),
);

export function findApprovalQueue(context, {scope, type, cursor, limit}) {
  const {database, requestRegistry} = context;
  const columns = [
    requestRegistry.columns,
    ...requestRegistry
      .listValues('buildQueueColumns')
      .map(buildColumns => buildColumns(context)),
  ];
  const orderClause = sql`ORDER BY request.submitted_at, request.id`;
  // The inner limit is a parameter, which makes the planner read the index in
  // order even when it expects a short queue.
  const source = buildQueueSource(
    context,
    scope,
    sql`${type ? sql`AND type = ${type}` : empty}
      ${cursor ? sql`AND (submitted_at, id) > (${cursor[0]}, ${cursor[1]})` : empty}
      ${orderClause} LIMIT ${limit + 1}`,
  );
  return database.queryJsonRows(sql`
    SELECT ${join(columns)}
    FROM ${source} ${orderClause} ${buildLimitClause(limit)}`);
}

/**
 * Returns `{totalCount, oldestSubmittedAt, countsByType}` for the `assigned` or
 * `company` scope. `oldestSubmittedAt` is a Date, or null for an empty queue.
 */
export function summarizeApprovalQueue(context, scope) {
  return context.database.queryRow(sql`
    SELECT count(*) AS "totalCount", min(request.submitted_at) AS "oldestSubmittedAt",
      json_build_object(${TYPE_COUNTS}) AS "countsByType"
    FROM ${buildQueueSource(context, scope)}`);
}
