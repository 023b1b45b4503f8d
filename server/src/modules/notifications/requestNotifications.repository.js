import sql from 'sql-template-tag';
import {createId} from '../../lib/ids.js';
import {buildInsert} from '../../lib/sqlFragments.js';
import {selectDelegateId} from '../access/requestPolicy.repository.js';

/**
 * Inserts any number of `{employeeId, recipientRole?, ownerId?, kind, refId, title, body}`,
 * where `refId` is a request. With the `recipientRole` `approver`, today's delegate of
 * `employeeId` gets a copy unless they are the `ownerId`, and both follow the request.
 */
export function buildNotificationInsert(context, notifications) {
  const rows = notifications.map(notification => ({
    id: createId(),
    ...notification,
  }));
  const delegateId = selectDelegateId(
    context,
    sql`"employeeId"`,
    sql`"ownerId"`,
  );
  return sql`
    INSERT INTO notification (id, company_id, employee_id, recipient_role, kind, ref_id, title, body, created_at)
    SELECT id, ${context.actor.companyId}, recipient.*, kind, "refId", title, body, ${context.now}
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS item(id uuid, "employeeId" uuid, "recipientRole" text, "ownerId" uuid, kind text, "refId" uuid, title text, body text),
      LATERAL (
        SELECT "employeeId", "recipientRole"
        UNION ALL SELECT delegate_id, 'delegate' FROM (${delegateId}) delegate WHERE "recipientRole" = 'approver'
      ) recipient (employee_id, role)`;
}

export async function insertRequestNotifications(
  transaction,
  context,
  notifications,
) {
  await transaction.queryRows(buildNotificationInsert(context, notifications));
}

/** Marks as read those about a request that is no longer pending. */
export function buildDeciderNotificationUpdate({id, companyId}) {
  return sql`
    UPDATE notification SET read = true
    WHERE company_id = ${companyId} AND ref_id = ${id} AND recipient_role IS NOT NULL AND NOT read`;
}

/** For requests that have passed to another approver. */
export async function deleteDeciderNotifications(
  transaction,
  companyId,
  requestIds,
) {
  await transaction.queryRows(sql`
    DELETE FROM notification
    WHERE company_id = ${companyId} AND ref_id = ANY (${requestIds}::uuid[]) AND recipient_role IS NOT NULL`);
}

/** Deletes the notification of an earlier call with `bulkId`, and returns its `{requestCount, totalAmount}`. */
export function deleteBulkNotification(
  transaction,
  {actor, now},
  {employeeId, bulkId},
) {
  return transaction.queryRow(sql`
    DELETE FROM notification
    WHERE company_id = ${actor.companyId} AND employee_id = ${employeeId}
      AND created_at > ${now}::timestamptz - interval '1 day' AND bulk_id = ${bulkId}
    RETURNING request_count AS "requestCount", total_amount AS "totalAmount"`);
}

export async function insertBulkNotification(
  transaction,
  {actor, now},
  notification,
) {
  await transaction.queryRows(
    buildInsert('notification', {
      ...notification,
      id: createId(),
      companyId: actor.companyId,
      createdAt: now,
    }),
  );
}
