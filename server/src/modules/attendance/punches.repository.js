import {mergeObjects} from '@tallyday/domain/common/collections';
import {addDays} from '@tallyday/domain/common/dates';
import sql, {empty} from 'sql-template-tag';
import {
  listColumns,
  selectJsonRow,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {
  ATTENDANCE_CALENDAR,
  parseAttendanceCalendar,
  selectStoredTerms,
} from './attendanceCalendar.repository.js';

const PUNCH_COLUMNS = sql`
  ${listColumns('attendance_record', [
    'id',
    'kind',
    'isKindStated',
    'isDuplicate',
    'workDate',
    'calendarDate',
    'scheduledDate',
  ])},
  ${selectTimestamp('device_time')} AS timestamp, voided_by_id IS NOT NULL AS "isVoided"`;

const SITE_COLUMNS = listColumns('work_site', [
  'id',
  'name',
  'lat',
  'lng',
  'radiusM',
]);

function selectSites(companyId) {
  return sql`SELECT ${SITE_COLUMNS} FROM work_site WHERE company_id = ${companyId} AND NOT is_archived`;
}

export function findSites(database, companyId) {
  return database.queryRows(selectSites(companyId));
}

// A punch log is the input of `deriveChanges`. Its `punches` are all those of each
// work date that a change from `startTimestamp` onward can affect: from the day
// before it, or from the date of the preceding punch if that is earlier.
function selectPunchLogs(companyId, {zone, startTimestamp}, columns = empty) {
  // A subquery hides its value from the planner, which would otherwise plan
  // every call anew, at several times the cost of running it.
  const startTime = sql`(SELECT ${new Date(startTimestamp).toISOString()}::timestamptz)`;
  return sql`
    SELECT employee.id AS "employeeId", ${ATTENDANCE_CALENDAR} AS "attendanceCalendar",
      ${selectStoredTerms(sql`date >= start_date`)},
      ${selectJsonRows(sql`
        SELECT ${PUNCH_COLUMNS} FROM attendance_record
        WHERE employee_id = employee.id AND device_time >= (start_date - 1)::timestamp AT TIME ZONE 'UTC'
          AND (work_date >= start_date OR device_time >= ${startTime})
        ORDER BY device_time, sequence_number`)} AS punches ${columns}
    FROM employee JOIN company ON company.id = employee.company_id, LATERAL (
      SELECT least(min(work_date), ${addDays(zone.getDate(startTimestamp), -1)}::date) AS start_date
      FROM (
        SELECT work_date FROM attendance_record
        WHERE employee_id = employee.id AND device_time < ${startTime} AND voided_by_id IS NULL
        ORDER BY device_time DESC FETCH FIRST ROW WITH TIES
      ) preceding_punch
    ) log_start
    WHERE employee.company_id = ${companyId}`;
}

function parsePunchLog(row, {startTimestamp}) {
  const attendanceCalendar = parseAttendanceCalendar(row);
  return mergeObjects(row, {attendanceCalendar, startTimestamp});
}

/**
 * Reads the punch log from `start`, `{zone, startTimestamp}`, with its `revision`, the
 * company's `sites` and the `repeatedId` of the record that has `idempotencyKey`, all in one snapshot.
 */
export async function findPunchLog(
  database,
  companyId,
  {employeeId, idempotencyKey},
  start,
) {
  const columns = sql`, ${selectJsonRows(selectSites(sql`company.id`))} AS sites,
    coalesce((SELECT revision FROM attendance_revision WHERE employee_id = employee.id), 0) AS revision,
    (
      SELECT id FROM attendance_record WHERE employee_id = employee.id AND idempotency_key = ${idempotencyKey}
    ) AS "repeatedId"`;
  const {log} = await database.queryRow(sql`
    SELECT ${selectJsonRow(sql`${selectPunchLogs(companyId, start, columns)} AND employee.id = ${employeeId}`)} AS log`);
  return parsePunchLog(log, start);
}

export async function findPunchLogs(
  transaction,
  companyId,
  employeeIds,
  start,
) {
  const rows = await transaction.queryRows(
    sql`${selectPunchLogs(companyId, start)} AND employee.id = ANY (${employeeIds}::uuid[])`,
  );
  return rows
    .filter(row => row.punches.length > 0)
    .map(row => parsePunchLog(row, start));
}

/**
 * Blocks other writes to the attendance of `employeeIds`, or without them of the
 * whole company, until `transaction` ends. Returns the locked employee ids.
 */
export async function lockAttendance(transaction, companyId, employeeIds) {
  const rows = await transaction.queryRows(sql`
    INSERT INTO attendance_revision (employee_id, revision)
    SELECT id, 1 FROM employee
    WHERE company_id = ${companyId} ${employeeIds ? sql`AND id = ANY (${employeeIds}::uuid[])` : empty}
    ON CONFLICT (employee_id) DO UPDATE SET revision = attendance_revision.revision + 1
    RETURNING employee_id AS id`);
  return rows.map(row => row.id);
}

/** Returns the timestamps of those of `recordIds` that were not yet voided. */
export async function markRecordsVoided(
  transaction,
  companyId,
  {employeeId, recordIds, voidedById, voidedReason},
) {
  const rows = await transaction.queryRows(sql`
    UPDATE attendance_record SET voided_by_id = ${voidedById}, voided_reason = ${voidedReason}
    WHERE company_id = ${companyId} AND employee_id = ${employeeId}
      AND id = ANY (${recordIds}::uuid[]) AND voided_by_id IS NULL
    RETURNING ${selectTimestamp('device_time')} AS timestamp`);
  return rows.map(row => row.timestamp);
}

/** Sets the photo of `owner`'s record unless it has one. Returns its `{photoId}`, or undefined. */
export function setRecordPhoto(transaction, owner, recordId, photoId) {
  return transaction.queryRow(sql`
    UPDATE attendance_record SET photo_id = coalesce(photo_id, ${photoId})
    WHERE company_id = ${owner.companyId} AND employee_id = ${owner.id} AND id = ${recordId}
    RETURNING photo_id AS "photoId"`);
}

/** Returns the `{photoId}`, which can be null, of `owner`'s correction request, or undefined. */
export function findRequestPhoto(transaction, owner, requestId) {
  return transaction.queryRow(sql`
    SELECT (
      SELECT upload_id FROM request_attachment WHERE request_id = request.id ORDER BY position LIMIT 1
    ) AS "photoId"
    FROM request
    WHERE company_id = ${owner.companyId} AND employee_id = ${owner.id} AND id = ${requestId}
      AND type = 'punch_correction'`);
}
