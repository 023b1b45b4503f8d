import {getMonthRange, listDates} from '../common/dates.js';
import {isEmployedOn} from '../people/employment.js';
import {isWorkDay, resolveSchedule} from '../schedules/schedule.js';

/** Returns `{month, dates}`, which every line of a run shares. */
export function createPayPeriod(month) {
  const {startDate, endDate} = getMonthRange(month);
  return {month, dates: listDates(startDate, endDate)};
}

/**
 * Returns `{employedDays, totalDays}`, counted in scheduled work days with
 * holidays included, or null if `employee` is employed on all of them.
 */
export function calculateProration(period, company, employee) {
  const countWorkDays = dates =>
    dates.filter(date =>
      isWorkDay(resolveSchedule(company.terms, employee.terms, date), date),
    ).length;
  const unemployedDays = countWorkDays(
    period.dates.filter(date => !isEmployedOn(employee, date)),
  );
  if (unemployedDays === 0) {
    return null;
  }
  const totalDays = countWorkDays(period.dates);
  return {employedDays: totalDays - unemployedDays, totalDays};
}
