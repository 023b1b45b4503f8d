import sql, {raw} from 'sql-template-tag';
import {listColumns} from '../../lib/sqlFragments.js';
import {getZone} from '../../lib/timeZones.js';

/** The fields of an employee that their calendar depends on. */
export const EMPLOYEE_CALENDAR_FIELDS = [
  'scheduleOverrides',
  'employmentGaps',
  'joinDate',
  'addedDate',
  'terminationDate',
];

/** Converts a `timestamptz` SQL `expression` to a timestamp in milliseconds. */
export function selectTimestamp(expression) {
  return raw(`(date_part('epoch', ${expression}) * 1000)::bigint`);
}

/** The rows of `query` as one JSON array, in the query's order. */
export function selectJsonRows(query) {
  return sql`array_to_json(ARRAY(SELECT item FROM (${query}) item))`;
}

/** The only row of `query` as a JSON object, or null. */
export function selectJsonRow(query) {
  return sql`(SELECT row_to_json(item) FROM (${query}) item)`;
}

/** The argument of `createCalendar`, for the `employee` and `company` rows in scope. */
export const CALENDAR = selectJsonRow(sql`
  SELECT company.time_zone AS "timeZone", company.schedules AS "companySchedules",
    ${listColumns('employee', EMPLOYEE_CALENDAR_FIELDS)}`);

/** Builds the domain's `calendar` from a row of company fields and one of employee fields. */
export function createCalendar(company, employee = company) {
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
