// What attendance says about the date of a `subject` request.
import {buildAbsenceWarning} from '@tallyday/domain/attendance/absenceWarning';
import {buildStatusInput} from '@tallyday/domain/attendance/status';
import sql, {raw} from 'sql-template-tag';
import {
  listColumns,
  selectJsonRow,
  selectJsonRows,
  selectTimestamp,
} from '../../lib/sqlFragments.js';
import {
  ATTENDANCE_CALENDAR,
  parseAttendanceCalendar,
} from './attendanceCalendar.repository.js';
import {LEAVE_PART} from './timesheets.repository.js';

// Without a recent punch, the person does not use the clock, and a missing one means nothing.
const HAS_RECENT_PUNCH = sql`EXISTS (
  SELECT FROM attendance_day
  WHERE employee_id = subject.employee_id AND date BETWEEN subject.date - 30 AND subject.date - 1)`;

/** The part of the date that approved leave covers, or null. */
export const SUBJECT_LEAVE_PART = sql`(
  SELECT ${LEAVE_PART} FROM leave_day WHERE employee_id = subject.employee_id AND date = subject.date AND is_approved)`;

/** The punches of the work dates up to `marginDays` from the date. Needs `sortPunches`. */
export function selectSubjectPunches(marginDays) {
  const startDate = raw(`subject.date - ${marginDays}`);
  const endDate = raw(`subject.date + ${marginDays}`);
  // The index is on `device_time`. Its bounds contain the work dates in any zone.
  return selectJsonRows(sql`
    SELECT ${listColumns('attendance_record', ['kind', 'isKindStated', 'isDuplicate', 'workDate'])},
      ${selectTimestamp('device_time')} AS timestamp, false AS "isVoided"
    FROM attendance_record
    WHERE employee_id = subject.employee_id AND voided_by_id IS NULL AND work_date BETWEEN ${startDate} AND ${endDate}
      AND device_time BETWEEN ${startDate} - 2 AND ${endDate} + 7
    ORDER BY device_time, sequence_number`);
}

export function findRequestPunches(database, {id, companyId}) {
  return database.queryRow(sql`
    SELECT ${selectSubjectPunches(0)} AS punches, ${HAS_RECENT_PUNCH} AS "hasRecentPunch"
    FROM request subject WHERE company_id = ${companyId} AND id = ${id}`);
}

/** A warning check; see requests/warnings.service.js. */
export const absenceCheck = {
  columns: sql`${selectJsonRow(sql`
    SELECT ${ATTENDANCE_CALENDAR} AS "attendanceCalendar", ${SUBJECT_LEAVE_PART} AS "leavePart",
      EXISTS (SELECT FROM holiday WHERE company_id = company.id AND date = subject.date) AS "isHoliday"
    WHERE NOT EXISTS (SELECT FROM attendance_day WHERE employee_id = employee.id AND date = subject.date)
      AND ${HAS_RECENT_PUNCH}`)} AS "unpunchedDay"`,
  listWarnings: ({date, unpunchedDay: day}) => [
    day &&
      buildAbsenceWarning(
        date,
        buildStatusInput(parseAttendanceCalendar(day), date, day),
      ),
  ],
};
