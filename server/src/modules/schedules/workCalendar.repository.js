import {
  PERSONAL_SCHEDULE_FIELDS,
  resolveScheduleHistory,
  SCHEDULE_FIELDS,
} from '@tallyday/domain/schedules/schedule';
import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import sql from 'sql-template-tag';
import {selectTerms} from '../terms/terms.repository.js';

/** Returns an employee's `workCalendar`, with the holidays of an inclusive range. */
export async function findWorkCalendar(
  database,
  companyId,
  employeeId,
  {startDate, endDate},
) {
  const {companyTerms, employeeTerms, holidayDates} =
    await database.queryRow(sql`
    SELECT ${selectTerms('company', SCHEDULE_FIELDS)} AS "companyTerms",
      ${selectTerms('employee', PERSONAL_SCHEDULE_FIELDS)} AS "employeeTerms",
      to_json(ARRAY(
        SELECT date FROM holiday WHERE company_id = company.id AND date BETWEEN ${startDate} AND ${endDate}
      )) AS "holidayDates"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE company.id = ${companyId} AND employee.id = ${employeeId}`);
  return createWorkCalendar({
    holidayDates,
    scheduleHistory: resolveScheduleHistory(companyTerms, employeeTerms),
  });
}
