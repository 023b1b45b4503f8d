import sql from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {buildViewerCondition} from '../access/requestPolicy.repository.js';

/** Adds whether the target `isVisible` to the caller, who may decide its cancellation without that. */
export async function findTarget(
  database,
  context,
  {companyId, targetRequestId},
) {
  const [target] = await database.queryJsonRows(sql`
    SELECT ${context.requestRegistry.columns}, ${buildViewerCondition(context)} IS TRUE AS "isVisible"
    FROM request WHERE company_id = ${companyId} AND id = ${targetRequestId}`);
  return target;
}

export function findPendingCancellations(
  database,
  {requestRegistry, actor},
  targetIds,
) {
  return database.queryJsonRows(sql`
    SELECT ${requestRegistry.columns} FROM request
    WHERE company_id = ${actor.companyId} AND target_request_id = ANY (${targetIds}::uuid[]) AND status = 'pending'`);
}

/** Returns the cancellations of `target` that the caller may see, oldest first. */
export function findVisibleCancellations(context, {id, companyId}) {
  return context.database.queryRows(sql`
    SELECT date AS "startDate", ${listColumns('request', ['id', 'status', 'endDate', 'days', 'reason'])}
    FROM request
    WHERE company_id = ${companyId} AND target_request_id = ${id} AND ${buildViewerCondition(context)}
    ORDER BY created_at, id`);
}

/** Returns the result of `callback`, and undoes what it wrote in `transaction`. */
export async function runAndRollBack(transaction, callback) {
  await transaction.queryRows(sql`SAVEPOINT preview`);
  const result = await callback();
  await transaction.queryRows(sql`ROLLBACK TO SAVEPOINT preview`);
  return result;
}
