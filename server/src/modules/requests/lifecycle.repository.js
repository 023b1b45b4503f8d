import sql, {empty} from 'sql-template-tag';
import {getLockKey} from '../../lib/locks.js';
import {buildInsert, listAssignments} from '../../lib/sqlFragments.js';
import {buildNotificationInsert} from '../notifications/notifications.repository.js';
import {APPROVER_ID} from '../people/approver.repository.js';
import {
  buildNameLookup,
  REQUEST_FIELDS,
} from './requestFragments.repository.js';

const WRITABLE_FIELDS = [...REQUEST_FIELDS, 'fromKey', 'toKey', 'bodyHash'];

/** Inserts version 1 of a request, and updates the row for a later version. */
function buildRequestWrite(companyId, fields) {
  const record = {companyId};
  for (const field of WRITABLE_FIELDS) {
    if (fields[field] !== undefined) {
      record[field] = fields[field];
    }
  }
  return fields.version === 1
    ? buildInsert('request', record)
    : sql`UPDATE request SET ${listAssignments(record)} WHERE company_id = ${companyId} AND id = ${fields.id}`;
}

/**
 * Builds the CTEs of a status change: `saved`, the row of `requestWrite`, then
 * its notification, if any, for `recipientId`, an expression over `saved`. A null
 * recipient gets none.
 */
function buildTransition(
  companyId,
  requestWrite,
  {now, notification},
  recipientId,
) {
  const notificationInsert =
    notification &&
    buildNotificationInsert(
      companyId,
      {employeeId: recipientId, refId: sql`id`, ...notification},
      now,
    );
  return sql`
    WITH saved AS (
      ${requestWrite} RETURNING id, employee_id, approver_id
    ) ${notification ? sql`, notified AS (${notificationInsert} FROM saved WHERE ${recipientId} IS NOT NULL)` : empty}`;
}

export async function saveDraft(transaction, companyId, fields) {
  await transaction.queryRows(buildRequestWrite(companyId, fields));
}

export async function removeDraft(transaction, companyId, requestId) {
  await transaction.queryRows(sql`
    DELETE FROM request WHERE company_id = ${companyId} AND id = ${requestId}`);
}

/** Assigns and notifies the approver. Returns `{approverId, approverName}`. */
export function saveSubmission(transaction, companyId, fields, transition) {
  const requestWrite = buildRequestWrite(companyId, {
    approverId: sql`(SELECT ${APPROVER_ID} FROM employee WHERE id = ${fields.employeeId})`,
    ...fields,
    warnings: JSON.stringify(fields.warnings),
  });
  return transaction.queryRow(sql`
    ${buildTransition(companyId, requestWrite, transition, sql`nullif(approver_id, employee_id)`)}
    SELECT approver_id AS "approverId", ${buildNameLookup('employee', 'saved.approver_id')} AS "approverName"
    FROM saved`);
}

/**
 * Stores the final status of `request` and notifies its owner. Returns false,
 * with nothing written, if the version or the approver changed since the read.
 * The shared company lock is that of `runEmployeeTransaction`: it keeps the
 * statement from committing during a change to people or the lock of a pay run.
 */
export async function saveOutcome(database, companyId, request, transition) {
  const requestWrite = sql`
    UPDATE request SET ${listAssignments(request, ['status', 'version', 'comment', 'decidedById', 'decidedAt', 'withdrawnAt'])}
    FROM pg_advisory_xact_lock_shared(${getLockKey(companyId)})
    WHERE company_id = ${companyId} AND id = ${request.id}
      AND version = ${request.version - 1} AND approver_id = ${request.approverId}`;
  const saved = await database.queryRow(sql`
    ${buildTransition(companyId, requestWrite, transition, sql`employee_id`)}
    SELECT id FROM saved`);
  return saved !== undefined;
}
