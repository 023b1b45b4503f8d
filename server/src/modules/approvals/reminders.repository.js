import sql from 'sql-template-tag';
import {buildAdministratorCondition} from '../access/access.repository.js';
import {selectUnavailableIds} from '../access/requestPolicy.repository.js';
import {buildSignInCondition} from '../terms/terms.repository.js';

export function findReminderSetting(database, {id, companyId}) {
  return database.queryRow(sql`
    SELECT NOT EXISTS (
      SELECT FROM approval_reminder WHERE company_id = ${companyId} AND employee_id = ${id} AND NOT is_enabled
    ) AS "isEnabled"`);
}

export async function upsertReminderSetting(
  database,
  {id, companyId},
  isEnabled,
) {
  await database.queryRows(sql`
    INSERT INTO approval_reminder (employee_id, company_id, is_enabled) VALUES (${id}, ${companyId}, ${isEnabled})
    ON CONFLICT (employee_id) DO UPDATE SET is_enabled = excluded.is_enabled`);
}

/** Returns the ids of everyone, in any company, whose queue can hold a request from before `cutoff`. */
export async function findReminderCandidateIds(database, cutoff) {
  const candidates = await database.queryRows(sql`
    WITH queue AS (
      SELECT DISTINCT company_id, approver_id FROM request WHERE status = 'pending' AND submitted_at < ${cutoff}
    )
    SELECT approver_id AS id FROM queue
    UNION SELECT delegate_id FROM delegation WHERE employee_id IN (SELECT approver_id FROM queue)
    UNION SELECT id FROM employee
    WHERE company_id IN (SELECT company_id FROM queue) AND ${buildAdministratorCondition()}`);
  return candidates.map(({id}) => id);
}

/** Returns the actor's `{email, companyName}`, unless they are unavailable, opted out or were reminded today. */
export function findReminderRecipient(context) {
  const {database, actor, today} = context;
  return database.queryRow(sql`
    SELECT employee.email, company.name AS "companyName"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE employee.id = ${actor.id} AND ${buildSignInCondition(today)}
      AND employee.id NOT IN (${selectUnavailableIds(context)})
      AND NOT EXISTS (
        SELECT FROM approval_reminder WHERE employee_id = employee.id AND (NOT is_enabled OR sent_date >= ${today})
      )`);
}

/** Records today's reminder of the actor. Of concurrent calls, only one returns true. */
export async function recordReminder(transaction, {actor, today}) {
  const reminder = await transaction.queryRow(sql`
    INSERT INTO approval_reminder AS reminder (employee_id, company_id, sent_date)
    VALUES (${actor.id}, ${actor.companyId}, ${today})
    ON CONFLICT (employee_id) DO UPDATE SET sent_date = excluded.sent_date
    WHERE reminder.sent_date IS NULL OR reminder.sent_date < excluded.sent_date
    RETURNING employee_id`);
  return reminder !== undefined;
}
