import sql from 'sql-template-tag';
import {listColumns, selectJsonRow} from '../../lib/sqlFragments.js';
import {getZone} from '../../lib/timeZones.js';

/** The fields of an employee that their calendar depends on. */
export const EMPLOYEE_CALENDAR_FIELDS = [
  'scheduleOverrides',
  'employmentGaps',
  'joinDate',
  'addedDate',
  'terminationDate',
];

/** The argument of `createAttendanceCalendar`, for the `employee` and `company` rows in scope. */
export const ATTENDANCE_CALENDAR = selectJsonRow(sql`
  SELECT company.time_zone AS "timeZone", company.schedules AS "companySchedules",
    ${listColumns('employee', EMPLOYEE_CALENDAR_FIELDS)}`);

/** Builds the domain's `attendanceCalendar` from a row of company fields and one of employee fields. */
export function createAttendanceCalendar(company, employee = company) {
  return {
    zone: getZone(company.timeZone),
    companySchedules: company.companySchedules,
    scheduleOverrides: employee.scheduleOverrides,
    employmentGaps: employee.employmentGaps,
    joinDate: employee.joinDate,
    addedDate: employee.addedDate,
    terminationDate: employee.terminationDate,
  };
}
