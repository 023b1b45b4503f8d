import sql from 'sql-template-tag';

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
