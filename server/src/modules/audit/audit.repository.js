import sql, {empty} from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';

const EVENT_COLUMNS = listColumns('audit_event', [
  'id',
  'sequenceNumber',
  'createdAt',
  'actorId',
  'employeeId',
  'action',
  'subjectType',
  'subjectId',
  'subjectName',
  'changes',
]);

/**
 * Appends `events` to the audit log with one statement. An event has:
 * - `action`: a verb in the past tense, such as `added`, `changed`, `removed` or `locked`.
 * - `subjectType`: a noun that HR reads, such as `person`, `leave type` or `pay run`.
 * - optionally `subjectId`, `subjectName`, the `employeeId` whose History lists
 *   it, and `changes`, a result of `listFieldChanges`.
 */
export async function recordAuditEvents(transaction, context, events) {
  if (events.length === 0) {
    return;
  }
  const {actor, now, isAutomatic} = context;
  await transaction.queryRows(sql`
    INSERT INTO audit_event (
      company_id, actor_id, created_at, employee_id, action, subject_type, subject_id, subject_name, changes)
    SELECT ${actor.companyId}, ${isAutomatic ? null : actor.id}, ${now},
      "employeeId", action, "subjectType", "subjectId", "subjectName", coalesce(changes, '[]')
    FROM json_to_recordset(${JSON.stringify(events)}) AS event (
      "employeeId" uuid, action text, "subjectType" text, "subjectId" uuid, "subjectName" text, changes jsonb)`);
}

export function findAuditEvents(
  database,
  companyId,
  {employeeId, cursor, limit},
) {
  return database.queryRows(sql`
    SELECT ${EVENT_COLUMNS},
      (SELECT name FROM employee WHERE id = audit_event.actor_id) AS "actorName",
      (SELECT name FROM employee WHERE id = audit_event.employee_id) AS "employeeName"
    FROM audit_event
    WHERE company_id = ${companyId}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${cursor ? sql`AND sequence_number < ${cursor[0]}` : empty}
    ORDER BY sequence_number DESC LIMIT ${limit + 1}`);
}

export async function findNamesById(database, companyId, employeeIds) {
  const rows = await database.queryRows(sql`
    SELECT id, name FROM employee WHERE company_id = ${companyId} AND id = ANY (${employeeIds}::uuid[])`);
  return Object.fromEntries(rows.map(({id, name}) => [id, name]));
}
