import {
  PERSONAL_SCHEDULE_FIELDS,
  resolveScheduleHistory,
  SCHEDULE_FIELDS,
} from '@tallyday/domain/schedules/schedule';
import sql from 'sql-template-tag';
import {listColumns, selectJsonRow} from '../../lib/sqlFragments.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {selectTerms} from '../terms/terms.repository.js';

/** The terms of a company that calendars depend on. */
export const COMPANY_CALENDAR_FIELDS = [...SCHEDULE_FIELDS, 'timeZone'];

export const COMPANY_CALENDAR_COLUMNS = sql`${selectTerms('company', COMPANY_CALENDAR_FIELDS)} AS "companyTerms"`;

export const EMPLOYEE_CALENDAR_COLUMNS = sql`
  ${selectTerms('employee', PERSONAL_SCHEDULE_FIELDS)} AS "employeeTerms",
  ${listColumns('employee', ['employmentPeriods', 'accessGaps', 'addedDate'])}`;

/** The argument of `createAttendanceCalendar`, for the `employee` and `company` rows in scope. */
export const ATTENDANCE_CALENDAR = selectJsonRow(
  sql`SELECT ${COMPANY_CALENDAR_COLUMNS}, ${EMPLOYEE_CALENDAR_COLUMNS}`,
);

/** Builds the domain's `attendanceCalendar` from a row of company columns and one of employee columns. */
export function createAttendanceCalendar(company, employee = company) {
  const {companyTerms} = company;
  const {employeeTerms, employmentPeriods, accessGaps, addedDate} = employee;
  return {
    zone: getCompanyZone(companyTerms.timeZone),
    scheduleHistory: resolveScheduleHistory(companyTerms, employeeTerms),
    employmentPeriods,
    accessGaps,
    addedDate,
  };
}

/** The `storedTerms` of the `employee` row in scope, for the days that meet `dateCondition`. */
export function selectStoredTerms(dateCondition) {
  return sql`(
    SELECT coalesce(json_object_agg(date, attendance_day.terms), '{}') FROM attendance_day
    WHERE employee_id = employee.id AND ${dateCondition} AND attendance_day.terms IS NOT NULL
  ) AS "storedTerms"`;
}

/** Builds one person's calendar from the columns of `ATTENDANCE_CALENDAR` and `selectStoredTerms`. */
export function parseAttendanceCalendar({attendanceCalendar, storedTerms}) {
  return {storedTerms, ...createAttendanceCalendar(attendanceCalendar)};
}
