// An `attendanceCalendar` holds what decides when one person is due at work: the company's
// `zone` and `companySchedules`, and the person's `scheduleOverrides`,
// `joinDate`, `addedDate`, `terminationDate` and `employmentGaps`.
import {millisecondsInHour} from 'date-fns/constants';
import {isTrackedOn} from '../people/employment.js';
import {
  getScheduledInterval,
  isWorkDay,
  resolveSchedule,
} from '../schedules/schedule.js';

const CUT_OFF_LEAD_MS = 3 * millisecondsInHour;

export function getSchedule({companySchedules, scheduleOverrides}, date) {
  return resolveSchedule(companySchedules, scheduleOverrides, date);
}

/** Returns the timestamp from which a punch cannot belong to a date before `date`. */
export function getCutOff(attendanceCalendar, date) {
  const {workStart} = getSchedule(attendanceCalendar, date);
  return (
    attendanceCalendar.zone.getTimestamp(date, workStart) - CUT_OFF_LEAD_MS
  );
}

/**
 * Returns the timestamp at which the scheduled hours of `date` end, or null on a
 * rest day or an untracked date. Holidays and leave are not considered.
 */
export function getScheduledEnd(attendanceCalendar, date) {
  const schedule = getSchedule(attendanceCalendar, date);
  return isTrackedOn(attendanceCalendar, date) && isWorkDay(schedule, date)
    ? getScheduledInterval(attendanceCalendar.zone, schedule, date).end
    : null;
}
