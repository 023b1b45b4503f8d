import {
  PERSONAL_SCHEDULE_FIELDS,
  resolveScheduleHistory,
} from '@tallyday/domain/schedules/schedule';
import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import sql, {empty} from 'sql-template-tag';
import {selectJsonRows} from '../../lib/sqlFragments.js';
import {selectTerms} from '../terms/terms.repository.js';

/**
 * Maps each of `employeeIds` to their `calendar`: `{companyTerms, employee,
 * workCalendar}`, with the holidays of an inclusive range, which may have no end.
 */
export async function findCalendars(
  database,
  companyId,
  employeeIds,
  {startDate, endDate},
) {
  const {companyTerms, holidayDates, employees} = await database.queryRow(sql`
    SELECT terms AS "companyTerms",
      to_json(ARRAY(
        SELECT date FROM holiday WHERE company_id = company.id AND date >= ${startDate}
          ${endDate ? sql`AND date <= ${endDate}` : empty}
      )) AS "holidayDates",
      ${selectJsonRows(sql`
        SELECT id, ${selectTerms('employee', PERSONAL_SCHEDULE_FIELDS)} AS terms,
          employment_periods AS "employmentPeriods"
        FROM employee WHERE company_id = company.id AND id = ANY (${employeeIds}::uuid[])`)} AS employees
    FROM company WHERE id = ${companyId}`);
  return new Map(
    employees.map(employee => {
      const scheduleHistory = resolveScheduleHistory(
        companyTerms,
        employee.terms,
      );
      const workCalendar = createWorkCalendar({scheduleHistory, holidayDates});
      return [employee.id, {companyTerms, employee, workCalendar}];
    }),
  );
}
