// Writes the result of `deriveChanges` in one statement. Each part joins the
// `guard` CTE, which holds the company id, or no row if nothing may be written.
import sql, {empty, join, raw} from 'sql-template-tag';
import {getColumnName} from '../../lib/sqlFragments.js';
import {RECORD_FIELDS} from './timesheets.repository.js';

const INSERTED_FIELDS = [
  ...RECORD_FIELDS,
  'calendarDate',
  'scheduledDate',
  'nearestSiteId',
  'bodyHash',
];
const INSERTED_COLUMNS = raw(INSERTED_FIELDS.map(getColumnName).join(', '));

function buildPunchUpdate(punches) {
  return sql`, updated_punch AS (
    UPDATE attendance_record SET work_date = item."workDate", kind = item.kind, is_duplicate = item."isDuplicate",
      calendar_date = item."calendarDate", scheduled_date = item."scheduledDate"
    FROM guard, json_to_recordset(${JSON.stringify(punches)}) AS item(
      id uuid, "workDate" date, kind text, "isDuplicate" boolean, "calendarDate" date, "scheduledDate" date)
    WHERE attendance_record.company_id = guard.company_id AND attendance_record.id = item.id)`;
}

function buildDayUpsert(days) {
  return sql`, upserted_day AS (
    INSERT INTO attendance_day (company_id, employee_id, date, terms, arrival, worked_minutes, unpaired_count,
      first_in, last_punch_time, open_since, open_until, scheduled_end)
    SELECT company_id, "employeeId", date, terms, arrival, "workedMinutes", "unpairedCount",
      to_timestamp("firstIn" / 1000), to_timestamp("lastPunchTime" / 1000), to_timestamp("openSince" / 1000),
      to_timestamp("openUntil" / 1000), to_timestamp("scheduledEnd" / 1000)
    FROM guard, json_to_recordset(${JSON.stringify(days)}) AS item(
      "employeeId" uuid, date date, terms jsonb, arrival smallint, "workedMinutes" integer, "unpairedCount" smallint,
      "firstIn" float8, "lastPunchTime" float8, "openSince" float8, "openUntil" float8, "scheduledEnd" float8)
    ON CONFLICT (employee_id, date) DO UPDATE SET terms = excluded.terms, arrival = excluded.arrival,
      worked_minutes = excluded.worked_minutes, unpaired_count = excluded.unpaired_count,
      first_in = excluded.first_in, last_punch_time = excluded.last_punch_time, open_since = excluded.open_since,
      open_until = excluded.open_until, scheduled_end = excluded.scheduled_end)`;
}

function buildDayDeletion(days) {
  return sql`, deleted_day AS (
    DELETE FROM attendance_day
    USING guard, json_to_recordset(${JSON.stringify(days)}) AS item("employeeId" uuid, date date)
    WHERE attendance_day.company_id = guard.company_id
      AND attendance_day.employee_id = item."employeeId" AND attendance_day.date = item.date)`;
}

function buildChanges({changedPunches, changedDays, emptyDays}) {
  return sql`
    ${changedPunches.length > 0 ? buildPunchUpdate(changedPunches) : empty}
    ${changedDays.length > 0 ? buildDayUpsert(changedDays) : empty}
    ${emptyDays.length > 0 ? buildDayDeletion(emptyDays) : empty}`;
}

/** `transaction` must hold `lockAttendance` for every employee in `changes`. */
export async function saveChanges(transaction, companyId, changes) {
  await transaction.queryRows(sql`
    WITH guard AS (SELECT ${companyId}::uuid AS company_id) ${buildChanges(changes)}
    SELECT FROM guard`);
}

/**
 * Inserts `record` and saves `changes` if the employee's attendance is still at
 * `revision`. Otherwise writes nothing and returns false.
 */
export async function insertRecord(
  database,
  companyId,
  {record, changes, revision},
) {
  const rows = await database.queryRows(sql`
    WITH guard AS (
      INSERT INTO attendance_revision (employee_id, revision) VALUES (${record.employeeId}, ${revision + 1})
      ON CONFLICT (employee_id) DO UPDATE SET revision = excluded.revision
        WHERE attendance_revision.revision = excluded.revision - 1
      RETURNING ${companyId}::uuid AS company_id
    ), inserted_record AS (
      INSERT INTO attendance_record (
        company_id, sequence_number, device_time, server_time, added_by_id, added_reason, ${INSERTED_COLUMNS})
      SELECT company_id, ${revision}, ${new Date(record.timestamp)}, ${new Date(record.serverTimestamp)},
        ${record.addition?.actorId}, ${record.addition?.reason},
        ${join(INSERTED_FIELDS.map(field => record[field]))}
      FROM guard
    ) ${buildChanges(changes)}
    SELECT FROM guard`);
  return rows.length > 0;
}
