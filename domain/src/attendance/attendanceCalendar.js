// An `attendanceCalendar` holds what decides when one person is due at work: the company's
// `zone`, and the person's `scheduleHistory`, a result of `resolveScheduleHistory`,
// `employmentPeriods`, `accessGaps` and `addedDate`. The optional `storedTerms` maps
// each work date that has a punch to the `getDayTerms` of its first one.
import {millisecondsInHour} from 'date-fns/constants';
import {isTrackedOn} from '../people/employment.js';
import {getScheduledInterval, isWorkDay} from '../schedules/schedule.js';
import {findEffectiveEntry} from '../terms/history.js';

export const CUT_OFF_LEAD_MS = 3 * millisecondsInHour;

export function getSchedule({scheduleHistory, storedTerms}, date) {
  return storedTerms?.[date] ?? findEffectiveEntry(scheduleHistory, date);
}

export function buildDayTerms(zone, schedule, date) {
  const {workStart, workEnd, workDays, graceMinutes} = schedule;
  const {start, end} = getScheduledInterval(zone, schedule, date);
  return {workStart, workEnd, workDays, graceMinutes, start, end};
}

/** Returns the schedule of `date`, with the timestamps at which its hours `start` and `end`. */
export function getDayTerms(attendanceCalendar, date) {
  const schedule = getSchedule(attendanceCalendar, date);
  return 'start' in schedule
    ? schedule
    : buildDayTerms(attendanceCalendar.zone, schedule, date);
}

/** Returns the timestamp from which the schedule assigns a punch to `date`. */
export function getCutOff(attendanceCalendar, date) {
  return getDayTerms(attendanceCalendar, date).start - CUT_OFF_LEAD_MS;
}

/**
 * Returns the `start` and `end` of the scheduled hours of `date`, or null on a
 * rest day or an untracked date. Holidays and leave are not considered.
 */
export function getDueInterval(attendanceCalendar, date) {
  return isWorkDay(getSchedule(attendanceCalendar, date), date) &&
    isTrackedOn(attendanceCalendar, date)
    ? getDayTerms(attendanceCalendar, date)
    : null;
}
