import sql, {empty} from 'sql-template-tag';
import {createId} from '../../lib/ids.js';
import {listColumns} from '../../lib/sqlFragments.js';

const NOTIFICATION_COLUMNS = listColumns('notification', [
  'id',
  'employeeId',
  'kind',
  'refId',
  'refDate',
  'title',
  'body',
  'read',
  'createdAt',
]);

const INSERT_NOTIFICATION = sql`
  INSERT INTO notification (id, company_id, employee_id, kind, ref_id, ref_date, title, body, created_at)`;

/**
 * Builds `INSERT … SELECT <values>` for one notification. Inside a CTE, append
 * `FROM <cte>` to insert it only if that CTE returned a row.
 */
export function buildNotificationInsert(companyId, notification, now) {
  const {employeeId, kind, refId, refDate = null, title, body} = notification;
  return sql`${INSERT_NOTIFICATION}
    SELECT ${createId()}, ${companyId}, ${employeeId}, ${kind}, ${refId}, ${refDate}, ${title}, ${body}, ${now}`;
}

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
  await transaction.queryRows(sql`${INSERT_NOTIFICATION}
    SELECT id, ${companyId}, "employeeId", kind, "refId", "refDate", title, body, ${now}
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS item(id uuid, "employeeId" uuid, kind text, "refId" uuid, "refDate" date, title text, body text)`);
}

export function findNotifications(
  database,
  companyId,
  employeeId,
  {cursor, limit},
) {
  return database.queryRows(sql`
    SELECT ${NOTIFICATION_COLUMNS} FROM notification
    WHERE company_id = ${companyId} AND employee_id = ${employeeId}
      ${cursor ? sql`AND (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
}

export async function updateReadFlags(database, companyId, employeeId, ids) {
  await database.queryRows(sql`
    UPDATE notification SET read = true
    WHERE company_id = ${companyId} AND employee_id = ${employeeId} AND NOT read
      ${ids ? sql`AND id = ANY (${ids}::uuid[])` : empty}`);
}
