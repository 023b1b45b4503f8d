// A schedule is the company's `workStart`, `workEnd`, `workDays` and `graceMinutes`
// on one date. A person's terms override the first three, unless they are null.
import {minutesInDay} from 'date-fns/constants';
import {z} from 'zod';
import {addDays, getIsoWeekday, getMinuteOfDay} from '../common/dates.js';
import {getTerm, listEffectiveDates} from '../terms/terms.js';

export const PERSONAL_SCHEDULE_FIELDS = ['workStart', 'workEnd', 'workDays'];
export const SCHEDULE_FIELDS = [...PERSONAL_SCHEDULE_FIELDS, 'graceMinutes'];

const WORK_DAYS_MESSAGE = 'Choose at least one day of the week.';

export const workDaysSchema = z
  .array(z.literal([1, 2, 3, 4, 5, 6, 7], WORK_DAYS_MESSAGE), WORK_DAYS_MESSAGE)
  .min(1, WORK_DAYS_MESSAGE)
  .transform(weekdays => [...new Set(weekdays)].sort());

export function applyScheduleOverride(companySchedule, override) {
  return {
    workStart: override.workStart ?? companySchedule.workStart,
    workEnd: override.workEnd ?? companySchedule.workEnd,
    workDays: override.workDays ?? companySchedule.workDays,
    graceMinutes: companySchedule.graceMinutes,
  };
}

function getScheduleValues(terms, fields, date) {
  return Object.fromEntries(
    fields.map(field => [field, getTerm(terms, field, date)]),
  );
}

/** Returns an employee's schedule on `date`. */
export function resolveSchedule(companyTerms, employeeTerms, date) {
  return applyScheduleOverride(
    getScheduleValues(companyTerms, SCHEDULE_FIELDS, date),
    getScheduleValues(employeeTerms, PERSONAL_SCHEDULE_FIELDS, date),
  );
}

/** Returns each of an employee's schedules with its `effectiveDate`, for `findEffectiveEntry`. */
export function resolveScheduleHistory(companyTerms, employeeTerms) {
  return listEffectiveDates([companyTerms, employeeTerms], SCHEDULE_FIELDS).map(
    effectiveDate => ({
      effectiveDate,
      ...resolveSchedule(companyTerms, employeeTerms, effectiveDate),
    }),
  );
}

export function isOvernight(schedule) {
  return schedule.workEnd < schedule.workStart;
}

export function isWorkDay(schedule, date) {
  return schedule.workDays.includes(getIsoWeekday(date));
}

export function getScheduledMinutes({workStart, workEnd}) {
  const difference = getMinuteOfDay(workEnd) - getMinuteOfDay(workStart);
  return (difference + minutesInDay) % minutesInDay;
}

/** Returns the timestamps at which the scheduled hours of `date` start and end. */
export function getScheduledInterval(zone, schedule, date) {
  const endDate = isOvernight(schedule) ? addDays(date, 1) : date;
  return {
    start: zone.getTimestamp(date, schedule.workStart),
    end: zone.getTimestamp(endDate, schedule.workEnd),
  };
}

/** Returns the scheduled minutes of `date` less the break. */
export function getDailyWorkMinutes(companyTerms, employeeTerms, date) {
  return (
    getScheduledMinutes(resolveSchedule(companyTerms, employeeTerms, date)) -
    getTerm(companyTerms, 'breakMinutes', date)
  );
}

/** Pay divides by `getDailyWorkMinutes`, so that must be positive from `startDate` on. */
export function hasWorkingTimeFrom(companyTerms, employeeTerms, startDate) {
  const laterDates = listEffectiveDates(
    [companyTerms, employeeTerms],
    ['workStart', 'workEnd', 'breakMinutes'],
  ).filter(date => date > startDate);
  return [startDate, ...laterDates].every(
    date => getDailyWorkMinutes(companyTerms, employeeTerms, date) > 0,
  );
}
