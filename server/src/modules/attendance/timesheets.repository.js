import {sortPunches} from '@tallyday/domain/attendance/punches';
import {addDays} from '@tallyday/domain/common/dates';
import sql, {empty, raw} from 'sql-template-tag';
import {
  buildNameCursorCondition,
  buildSearchCondition,
  listColumns,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {APPROVER_ID} from '../access/requestPolicy.repository.js';
import {buildNameLookup} from '../requests/requestFragments.repository.js';
import {
  ATTENDANCE_CALENDAR,
  parseAttendanceCalendar,
  selectStoredTerms,
} from './attendanceCalendar.repository.js';

/** Aggregates the `leave_day` rows of one person and date: two halves are a full day. */
export const LEAVE_PART = sql`CASE WHEN count(*) > 1 THEN 'full' ELSE min(part) END`;

function selectCorrection(columnPrefix) {
  const actorId = raw(`attendance_record.${columnPrefix}_by_id`);
  return sql`CASE WHEN ${actorId} IS NOT NULL THEN json_build_object(
    'actorId', ${actorId},
    'actorName', (SELECT name FROM employee actor WHERE actor.id = ${actorId}),
    'reason', ${raw(`${columnPrefix}_reason`)}) END`;
}

/** The fields of a record that are its columns. */
export const RECORD_FIELDS = [
  'id',
  'employeeId',
  'kind',
  'isKindStated',
  'isDuplicate',
  'workDate',
  'lat',
  'lng',
  'accuracyM',
  'siteId',
  'siteDistanceM',
  'noLocation',
  'outsideSite',
  'isApproximate',
  'isMocked',
  'isDelayed',
  'clockOffsetMinutes',
  'note',
  'photoId',
  'idempotencyKey',
];

const RECORD_COLUMNS = sql`
  ${listColumns('attendance_record', RECORD_FIELDS)},
  ${selectTimestamp('device_time')} AS timestamp,
  ${selectTimestamp('server_time')} AS "serverTimestamp",
  voided_by_id IS NOT NULL AS "isVoided",
  ${buildNameLookup('work_site', 'site_id')} AS "siteName",
  ${buildNameLookup('work_site', 'nearest_site_id')} AS "nearestSiteName",
  ${selectCorrection('added')} AS addition,
  ${selectCorrection('voided')} AS voiding`;

/** `employeeClause` continues the WHERE clause that selects the employees. */
function selectTimesheets(companyId, {startDate, endDate}, employeeClause) {
  // The index is on `device_time`. These bounds contain the work dates in any zone.
  // A punch of the following date shows that the last date's clock-out is missing.
  const startTime = `${addDays(startDate, -1)}T00:00Z`;
  const endTime = `${addDays(endDate, 7)}T00:00Z`;
  return sql`
    SELECT employee.id, employee.name, employee.staff_number AS "staffNumber", employee.supervisor_id AS "supervisorId",
      ${APPROVER_ID} AS "approverId", ${ATTENDANCE_CALENDAR} AS "attendanceCalendar",
      ${selectJsonRows(sql`
        SELECT ${RECORD_COLUMNS} FROM attendance_record
        WHERE employee_id = employee.id AND device_time BETWEEN ${startTime} AND ${endTime}
          AND work_date BETWEEN ${startDate} AND ${addDays(endDate, 1)}
        ORDER BY device_time, sequence_number`)} AS punches,
      ${selectStoredTerms(sql`date BETWEEN ${startDate} AND ${endDate}`)},
      ${selectJsonRows(sql`
        SELECT id, idempotency_key AS "idempotencyKey", date, correction.*
        FROM request, jsonb_to_record(punch_correction) AS correction(
          kind text, "deviceTime" text, "replacesRecordId" text, "clockOutTime" text, "clockOutReplacesRecordId" text)
        WHERE employee_id = employee.id AND status = 'pending' AND type = 'punch_correction'
          AND date BETWEEN ${startDate} AND ${endDate}
        ORDER BY date, id`)} AS "pendingCorrections",
      ${selectJsonRows(sql`
        SELECT date, name FROM holiday
        WHERE company_id = company.id AND date BETWEEN ${startDate} AND ${endDate}`)} AS holidays,
      ${selectJsonRows(sql`
        SELECT date, ${LEAVE_PART} AS part,
          string_agg(DISTINCT (SELECT name FROM leave_type WHERE id = leave_type_id), ', ') AS "leaveTypeName",
          max((SELECT max(date) FROM leave_day requested WHERE requested.request_id = leave_day.request_id)) AS "endDate"
        FROM leave_day
        WHERE employee_id = employee.id AND is_approved AND date BETWEEN ${startDate} AND ${endDate}
        GROUP BY date`)} AS "leaveDays"
    FROM (SELECT * FROM employee WHERE company_id = ${companyId} ${employeeClause}) employee
    JOIN company ON company.id = employee.company_id`;
}

function parseTimesheet(row) {
  return {
    ...row,
    attendanceCalendar: parseAttendanceCalendar(row),
    punches: sortPunches(row.punches),
  };
}

/** Returns the domain's `timesheet` with the employee's identity, or undefined. */
export async function findTimesheet(database, companyId, employeeId, range) {
  const row = await database.queryRow(
    selectTimesheets(companyId, range, sql`AND id = ${employeeId}`),
  );
  return row && parseTimesheet(row);
}

/** Lists by name the people who meet the SQL `condition`. `employeeIds` is an optional filter. */
export async function findTimesheets(
  database,
  companyId,
  {condition, employeeIds, search, cursor, limit},
  range,
) {
  const pageClause = sql`
    AND ${condition}
      ${employeeIds ? sql`AND employee.id = ANY (${employeeIds}::uuid[])` : empty}
      ${buildSearchCondition(sql`employee.name`, search)}
      ${buildNameCursorCondition('employee', cursor)}
    ORDER BY lower(employee.name), employee.id LIMIT ${limit + 1}`;
  const rows = await database.queryRows(sql`
    ${selectTimesheets(companyId, range, pageClause)} ORDER BY lower(employee.name), employee.id`);
  return rows.map(parseTimesheet);
}

export function findRecord(database, companyId, recordId) {
  return database.queryRow(sql`
    SELECT ${RECORD_COLUMNS}, body_hash AS "bodyHash" FROM attendance_record
    WHERE company_id = ${companyId} AND id = ${recordId}`);
}

export function findEmployeeApprover(database, companyId, employeeId) {
  return database.queryRow(sql`
    SELECT id, supervisor_id AS "supervisorId", ${APPROVER_ID} AS "approverId"
    FROM employee WHERE company_id = ${companyId} AND id = ${employeeId}`);
}
