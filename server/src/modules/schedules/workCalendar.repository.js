import {resolveScheduleHistory} from '@tallyday/domain/schedules/schedule';
import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import sql from 'sql-template-tag';

/** Returns an employee's `workCalendar`, with the holidays of an inclusive range. */
export async function findWorkCalendar(
  database,
  companyId,
  employeeId,
  {startDate, endDate},
) {
  const {schedules, overrides, holidayDates} = await database.queryRow(sql`
    SELECT company.schedules, employee.schedule_overrides AS overrides,
      to_json(ARRAY(
        SELECT date FROM holiday WHERE company_id = company.id AND date BETWEEN ${startDate} AND ${endDate}
      )) AS "holidayDates"
    FROM employee JOIN company ON company.id = employee.company_id
    WHERE company.id = ${companyId} AND employee.id = ${employeeId}`);
  return createWorkCalendar({
    holidayDates,
    scheduleHistory: resolveScheduleHistory(schedules, overrides),
  });
}
