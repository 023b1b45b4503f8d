// An `attendanceCalendar` holds what decides when one person is due at work: the company's
// `zone`, and the person's `scheduleHistory`, a result of `resolveScheduleHistory`,
// `employmentPeriods`, `accessGaps` and `addedDate`.
import {millisecondsInHour} from 'date-fns/constants';
import {isTrackedOn} from '../people/employment.js';
import {getScheduledInterval, isWorkDay} from '../schedules/schedule.js';
import {findEffectiveEntry} from '../terms/history.js';

const CUT_OFF_LEAD_MS = 3 * millisecondsInHour;

export function getSchedule({scheduleHistory}, date) {
  return findEffectiveEntry(scheduleHistory, date);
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
