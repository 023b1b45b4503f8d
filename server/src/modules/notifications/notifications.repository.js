import sql, {empty} from 'sql-template-tag';
import {createId} from '../../lib/ids.js';
import {listColumns} from '../../lib/sqlFragments.js';
import {buildViewerCondition} from '../access/requestPolicy.repository.js';

const NOTIFICATION_COLUMNS = listColumns('notification', [
  'id',
  'employeeId',
  'kind',
  'refId',
  'refDate',
  'title',
  'body',
  'requestCount',
  'read',
  'createdAt',
]);

/** Inserts any number of `{employeeId, kind, refId, refDate?, title, body}` in one statement. */
export async function insertNotifications(
  transaction,
  companyId,
  notifications,
  now,
) {
  const rows = notifications.map(notification => ({
    id: createId(),
    ...notification,
  }));
  await transaction.queryRows(sql`
    INSERT INTO notification (id, company_id, employee_id, kind, ref_id, ref_date, title, body, created_at)
    SELECT id, ${companyId}, "employeeId", kind, "refId", "refDate", title, body, ${now}
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS item(id uuid, "employeeId" uuid, kind text, "refId" uuid, "refDate" date, title text, body text)`);
}

/** Selects the caller's `notification` rows. A delegate's copy shows only while its request does. */
export function buildInboxCondition(context) {
  const {actor} = context;
  return sql`notification.company_id = ${actor.companyId} AND notification.employee_id = ${actor.id}
    AND (recipient_role IS DISTINCT FROM 'delegate'
      OR (SELECT ${buildViewerCondition(context)} FROM request WHERE request.id = notification.ref_id))`;
}

export function findNotifications(context, {cursor, limit}) {
  return context.database.queryRows(sql`
    SELECT ${NOTIFICATION_COLUMNS} FROM notification
    WHERE ${buildInboxCondition(context)}
      ${cursor ? sql`AND (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
}

export async function updateReadFlags(database, companyId, employeeId, ids) {
  await database.queryRows(sql`
    UPDATE notification SET read = true
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND NOT read
      ${ids ? sql`AND id = ANY (${ids}::uuid[])` : empty}`);
}
