import sql from 'sql-template-tag';
import {MAIL_CATEGORIES} from './mailPolicy.js';

/** Locks the company's queue, and returns its `{invitationCount}` on `date`, unless the company is deleted. */
export function lockMailQuota(transaction, companyId, date) {
  return transaction.queryRow(sql`
    INSERT INTO mail_quota SELECT id, ${date}, 0 FROM company WHERE id = ${companyId}
    ON CONFLICT (company_id) DO UPDATE SET
      date = greatest(mail_quota.date, excluded.date),
      invitation_count = CASE WHEN excluded.date > mail_quota.date THEN 0 ELSE mail_quota.invitation_count END
    RETURNING invitation_count AS "invitationCount"`);
}

/** A message in progress keeps its row, which counts against the company's share until its job ends. */
export async function cancelMessages(
  transaction,
  companyId,
  topic,
  employeeIds,
) {
  await transaction.queryRows(sql`
    WITH message AS (
      SELECT id, status = 'sending' AS is_sending FROM mail_message
      WHERE company_id = ${companyId} AND employee_id = ANY (${employeeIds}::uuid[]) AND topic = ${topic}
      FOR UPDATE
    ), deleted AS (
      DELETE FROM mail_message WHERE id IN (SELECT id FROM message WHERE NOT is_sending)
    )
    UPDATE mail_message SET topic = NULL, content = NULL
    WHERE id IN (SELECT id FROM message WHERE is_sending)`);
}

export async function countWaitingMessages(transaction, companyId, category) {
  const {count} = await transaction.queryRow(sql`
    SELECT count(*) FROM mail_message
    WHERE company_id = ${companyId} AND category = ${category} AND status = 'waiting'`);
  return count;
}

export async function insertMessages(
  transaction,
  {companyId, category, topic},
  messages,
) {
  await transaction.queryRows(sql`
    INSERT INTO mail_message (id, company_id, employee_id, category, topic, status, content)
    SELECT id, ${companyId}, "employeeId", ${category}, ${topic}, 'waiting', content
    FROM json_to_recordset(${JSON.stringify(messages)}) message (id uuid, "employeeId" uuid, content json)`);
}

export async function countSendingMessages(transaction, companyId) {
  const {count} = await transaction.queryRow(sql`
    SELECT count(*) FROM mail_message WHERE company_id = ${companyId} AND status = 'sending'`);
  return count;
}

/** Returns the first waiting messages of each category, oldest first. */
export function lockNextMessages(transaction, companyId) {
  return transaction.queryRows(sql`
    SELECT message.* FROM unnest(${Object.keys(MAIL_CATEGORIES)}::text[]) category_name, LATERAL (
      SELECT id, category, attempt_count AS "attemptCount" FROM mail_message
      WHERE company_id = ${companyId} AND category = category_name AND status = 'waiting'
      ORDER BY id LIMIT ${MAIL_CATEGORIES.account.maxSendingCount} FOR UPDATE SKIP LOCKED
    ) message ORDER BY id`);
}

/** Gives each of `messages` its job, and adds `invitationCount` to the company's quota. */
export async function startMessages(
  transaction,
  companyId,
  messages,
  invitationCount,
) {
  await transaction.queryRows(sql`
    WITH quota AS (
      UPDATE mail_quota SET invitation_count = invitation_count + ${invitationCount}
      WHERE company_id = ${companyId}
    ), started AS (
      UPDATE mail_message SET status = 'sending'
      WHERE company_id = ${companyId} AND id = ANY (${messages.map(({id}) => id)}::uuid[])
    )
    SELECT FROM json_to_recordset(${JSON.stringify(messages)}) message (id uuid, priority integer),
      graphile_worker.add_job(
        'sendMail', json_build_object('id', message.id, 'companyId', ${companyId}::uuid), priority => message.priority
      )`);
}

export async function findCompanyIdsWithWaitingMail(database) {
  const rows = await database.queryRows(sql`
    SELECT DISTINCT company_id AS id FROM mail_message WHERE status = 'waiting'`);
  return rows.map(({id}) => id);
}
