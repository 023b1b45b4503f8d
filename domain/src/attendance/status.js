// The status of a date is a function of its `statusInput`, which calendars build for
// one person and the dashboard for a group of people:
//   arrival       an `ARRIVAL` value, or null with no punch
//   scheduledEnd  the result of `getScheduledEnd`
//   leavePart     'full', 'first' or 'second' for approved leave, else null
//   isHoliday, isTracked
import {isTrackedOn} from '../people/employment.js';
import {getScheduledInterval, isWorkDay} from '../schedules/schedule.js';
import {getSchedule, getScheduledEnd} from './attendanceCalendar.js';
import {getEpochMinute} from './punches.js';

// These values are stored. They exclude holidays and leave, which change later.
const ARRIVAL = {onTime: 0, afterStart: 1, afterMidpoint: 2};

/** Counts the minutes from the end of the grace period to the timestamp `firstIn`. */
export function countMinutesAfterGrace(
  attendanceCalendar,
  date,
  firstIn,
  leavePart,
) {
  const schedule = getSchedule(attendanceCalendar, date);
  const {start, end} = getScheduledInterval(
    attendanceCalendar.zone,
    schedule,
    date,
  );
  const expectedStart = leavePart === 'first' ? (start + end) / 2 : start;
  return (
    getEpochMinute(firstIn) -
    getEpochMinute(expectedStart) -
    schedule.graceMinutes
  );
}

/** Returns the `arrival` value; a null `firstIn` gives null. */
export function classifyArrival(attendanceCalendar, date, firstIn) {
  if (firstIn === null) {
    return null;
  }
  if (
    countMinutesAfterGrace(attendanceCalendar, date, firstIn, null) <= 0 ||
    !isWorkDay(getSchedule(attendanceCalendar, date), date)
  ) {
    return ARRIVAL.onTime;
  }
  return countMinutesAfterGrace(attendanceCalendar, date, firstIn, 'first') > 0
    ? ARRIVAL.afterMidpoint
    : ARRIVAL.afterStart;
}

export function buildStatusInput(
  attendanceCalendar,
  date,
  {isHoliday, arrival = null, leavePart = null},
) {
  return {
    arrival,
    scheduledEnd: getScheduledEnd(attendanceCalendar, date),
    leavePart,
    isHoliday,
    isTracked: isTrackedOn(attendanceCalendar, date),
  };
}

function isExcused({isHoliday, leavePart}) {
  return isHoliday || leavePart === 'full';
}

function isLate(statusInput) {
  const threshold =
    statusInput.leavePart === 'first'
      ? ARRIVAL.afterMidpoint
      : ARRIVAL.afterStart;
  return statusInput.arrival >= threshold && !isExcused(statusInput);
}

/** Returns whether the person is expected at work for any part of the date. */
export function isDue(statusInput) {
  return statusInput.scheduledEnd !== null && !isExcused(statusInput);
}

export function getStatus(statusInput, now) {
  if (statusInput.arrival !== null) {
    return isLate(statusInput) ? 'late' : 'present';
  }
  if (statusInput.isHoliday) {
    return statusInput.isTracked ? 'holiday' : null;
  }
  if (statusInput.scheduledEnd === null) {
    return null;
  }
  if (statusInput.leavePart !== null) {
    return 'leave';
  }
  return now >= statusInput.scheduledEnd ? 'absent' : null;
}
