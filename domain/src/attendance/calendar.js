// A `calendar` holds what decides when one person is due at work: the company's
// `zone` and `companySchedules`, and the person's `scheduleOverrides`,
// `joinDate`, `addedDate`, `terminationDate` and `employmentGaps`.
import {millisecondsInHour} from 'date-fns/constants';
import {isTrackedOn} from '../employment.js';
import {getScheduledInterval, isWorkDay, resolveSchedule} from '../schedule.js';

const CUT_OFF_LEAD_MS = 3 * millisecondsInHour;

export function getSchedule({companySchedules, scheduleOverrides}, date) {
  return resolveSchedule(companySchedules, scheduleOverrides, date);
}

/** Returns the timestamp from which a punch cannot belong to a date before `date`. */
export function getCutOff(calendar, date) {
  const {workStart} = getSchedule(calendar, date);
  return calendar.zone.getTimestamp(date, workStart) - CUT_OFF_LEAD_MS;
}

/**
 * Returns the timestamp at which the scheduled hours of `date` end, or null on a
 * rest day or an untracked date. Holidays and leave are not considered.
 */
export function getScheduledEnd(calendar, date) {
  const schedule = getSchedule(calendar, date);
  return isTrackedOn(calendar, date) && isWorkDay(schedule, date)
    ? getScheduledInterval(calendar.zone, schedule, date).end
    : null;
}
