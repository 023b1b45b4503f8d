import sql, {empty} from 'sql-template-tag';
import {
  listColumns,
  selectJsonRow,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {
  ATTENDANCE_CALENDAR,
  createAttendanceCalendar,
} from './attendanceCalendar.repository.js';

const PUNCH_COLUMNS = sql`
  ${selectTimestamp('device_time')} AS timestamp, work_date AS "workDate", kind`;

const FIRST_IN = sql`(
  SELECT ${selectTimestamp('first_in')} FROM attendance_day
  WHERE employee_id = employee.id AND date = work_date)`;

const SITES = selectJsonRows(sql`
  SELECT ${listColumns('work_site', ['id', 'name', 'lat', 'lng', 'radiusM'])}
  FROM work_site WHERE company_id = company.id AND NOT is_archived`);

// A punch log is the input of `deriveChanges`: an employee's `punches` from
// `startTime` onward, and the `precedingPunch` that is not voided.
function listPunchLogColumns(startTime) {
  // The subquery hides the value from the planner, which would otherwise plan
  // every call anew, at several times the cost of running it.
  const boundary = sql`(SELECT ${startTime}::timestamptz)`;
  return sql`
    employee.id AS "employeeId", ${ATTENDANCE_CALENDAR} AS "attendanceCalendar",
    ${selectJsonRow(sql`
      SELECT ${PUNCH_COLUMNS}, ${FIRST_IN} AS "firstIn" FROM attendance_record
      WHERE employee_id = employee.id AND device_time < ${boundary} AND voided_by_id IS NULL
      ORDER BY device_time DESC, sequence_number DESC LIMIT 1`)} AS "precedingPunch",
    ${selectJsonRows(sql`
      SELECT id, ${PUNCH_COLUMNS}, voided_by_id IS NOT NULL AS "isVoided" FROM attendance_record
      WHERE employee_id = employee.id AND device_time >= ${boundary}
      ORDER BY device_time, sequence_number`)} AS punches`;
}

/**
 * Reads a punch log with its `revision`, the company's `sites` and the
 * `repeatedId` of the record that has `idempotencyKey`, all in one snapshot.
 */
export async function findPunchLog(
  database,
  companyId,
  {employeeId, startTime, idempotencyKey},
) {
  const {log} = await database.queryRow(sql`
    SELECT ${selectJsonRow(sql`
      SELECT ${listPunchLogColumns(startTime.toISOString())}, ${SITES} AS sites,
        coalesce((SELECT revision FROM attendance_revision WHERE employee_id = employee.id), 0) AS revision,
        (
          SELECT id FROM attendance_record WHERE employee_id = employee.id AND idempotency_key = ${idempotencyKey}
        ) AS "repeatedId"
      FROM employee JOIN company ON company.id = employee.company_id
      WHERE employee.company_id = ${companyId} AND employee.id = ${employeeId}`)} AS log`);
  return {
    ...log,
    attendanceCalendar: createAttendanceCalendar(log.attendanceCalendar),
  };
}

/** Without a `startTime`, each log holds all of the employee's punches. */
export async function findPunchLogs(
  transaction,
  companyId,
  employeeIds,
  startTime = '-infinity',
) {
  const logs = await transaction.queryRows(sql`
    SELECT ${listPunchLogColumns(startTime)}
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE employee.company_id = ${companyId} AND employee.id = ANY (${employeeIds}::uuid[])`);
  return logs.map(log => ({
    ...log,
    attendanceCalendar: createAttendanceCalendar(log.attendanceCalendar),
  }));
}

/**
 * Blocks other writes to the attendance of `employeeId`, or without it of the
 * whole company, until `transaction` ends. Returns the locked employee ids.
 */
export async function lockAttendance(transaction, companyId, employeeId) {
  const rows = await transaction.queryRows(sql`
    INSERT INTO attendance_revision (employee_id, revision)
    SELECT id, 1 FROM employee
    WHERE company_id = ${companyId} ${employeeId ? sql`AND id = ${employeeId}` : empty}
    ON CONFLICT (employee_id) DO UPDATE SET revision = attendance_revision.revision + 1
    RETURNING employee_id AS id`);
  return rows.map(row => row.id);
}

/** Returns false if the record was already voided. */
export async function markRecordVoided(
  transaction,
  companyId,
  {id, voidedById, voidedReason},
) {
  const rows = await transaction.queryRows(sql`
    UPDATE attendance_record SET voided_by_id = ${voidedById}, voided_reason = ${voidedReason}
    WHERE company_id = ${companyId} AND id = ${id} AND voided_by_id IS NULL
    RETURNING id`);
  return rows.length > 0;
}
