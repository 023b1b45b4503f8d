import sql from 'sql-template-tag';
import {MAIL_CATEGORIES} from './mailPolicy.js';

/** For a query on `employee`: 'queued', 'sent', 'not_delivered', or null without an invitation. */
export const INVITATION_STATUS = sql`(
  SELECT CASE WHEN status IN ('sent', 'not_delivered') THEN status ELSE 'queued' END
  FROM mail_message
  WHERE employee_id = employee.id AND category = 'invitation' AND topic IS NOT NULL
)`;

export function findSendingMessage(database, {companyId, id}) {
  return database.queryRow(sql`
    SELECT content, attempt_count AS "attemptCount" FROM mail_message
    WHERE company_id = ${companyId} AND id = ${id} AND status = 'sending'`);
}

/** A message without a topic is deleted, since nothing would replace its row. */
export async function endDelivery(database, {companyId, id}, status) {
  await database.queryRows(sql`
    WITH message AS (
      SELECT id, topic FROM mail_message WHERE company_id = ${companyId} AND id = ${id} FOR UPDATE
    ), deleted AS (
      DELETE FROM mail_message WHERE id = (SELECT id FROM message WHERE topic IS NULL)
    )
    UPDATE mail_message SET status = ${status}, content = NULL
    WHERE id = (SELECT id FROM message WHERE topic IS NOT NULL)`);
}

// graphile-worker compares `run_at` with the database's clock.
export async function deferMessage(database, {companyId, id}, delaySeconds) {
  await database.queryRows(sql`
    WITH deferred AS (
      UPDATE mail_message SET status = 'deferred', attempt_count = attempt_count + 1
      WHERE company_id = ${companyId} AND id = ${id}
    )
    SELECT FROM graphile_worker.add_job(
      'resumeMail', ${JSON.stringify({companyId, id})}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      priority => ${MAIL_CATEGORIES.invitation.priority}
    )`);
}

export async function resumeMessage(database, {companyId, id}) {
  await database.queryRows(sql`
    UPDATE mail_message SET status = 'waiting'
    WHERE company_id = ${companyId} AND id = ${id} AND status = 'deferred'`);
}
