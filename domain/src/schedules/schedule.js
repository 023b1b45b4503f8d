// A schedule history is an array of entries in `effectiveDate` order. A company
// entry has `workStart`, `workEnd`, `workDays` and `graceMinutes`; an employee
// entry overrides the first three, and null inherits the company's value.
import {minutesInDay} from 'date-fns/constants';
import {z} from 'zod';
import {addDays, getIsoWeekday, getMinuteOfDay} from '../common/dates.js';

const WORK_DAYS_MESSAGE = 'Choose at least one day of the week.';

export const workDaysSchema = z
  .array(z.literal([1, 2, 3, 4, 5, 6, 7], WORK_DAYS_MESSAGE), WORK_DAYS_MESSAGE)
  .min(1, WORK_DAYS_MESSAGE)
  .transform(weekdays => [...new Set(weekdays)].sort());

/** Returns the entry in force on `date`; the first covers all earlier dates. */
export function findEffectiveEntry(history, date) {
  let index = history.length - 1;
  while (index > 0 && history[index].effectiveDate > date) {
    index -= 1;
  }
  return history[index];
}

/** Returns `history` with `entry` in force from its `effectiveDate` onward. */
export function recordScheduleChange(history, entry) {
  const {effectiveDate, ...values} = entry;
  const earlierEntries = history.filter(
    candidate => candidate.effectiveDate < effectiveDate,
  );
  const previousEntry = earlierEntries.at(-1);
  const isUnchanged =
    previousEntry &&
    Object.keys(values).every(
      key => String(values[key]) === String(previousEntry[key]),
    );
  return isUnchanged ? earlierEntries : [...earlierEntries, entry];
}

export function applyScheduleOverride(companySchedule, override) {
  return {
    workStart: override.workStart ?? companySchedule.workStart,
    workEnd: override.workEnd ?? companySchedule.workEnd,
    workDays: override.workDays ?? companySchedule.workDays,
    graceMinutes: companySchedule.graceMinutes,
  };
}

/** Returns an employee's schedule on `date` from the two histories. */
export function resolveSchedule(companySchedules, scheduleOverrides, date) {
  return applyScheduleOverride(
    findEffectiveEntry(companySchedules, date),
    findEffectiveEntry(scheduleOverrides, date),
  );
}

/** Merges the two histories into one of an employee's resolved schedules. */
export function resolveScheduleHistory(companySchedules, scheduleOverrides) {
  const effectiveDates = new Set(
    [...companySchedules, ...scheduleOverrides].map(
      entry => entry.effectiveDate,
    ),
  );
  return [...effectiveDates].sort().map(effectiveDate => ({
    effectiveDate,
    ...resolveSchedule(companySchedules, scheduleOverrides, effectiveDate),
  }));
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

/** Pay divides by the scheduled time less the break, so that must be positive. */
export function hasWorkingTime(schedule, breakMinutes) {
  return getScheduledMinutes(schedule) > breakMinutes;
}
