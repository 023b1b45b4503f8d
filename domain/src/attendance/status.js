// The status of a date is a function of its `statusInput`, which calendars build for
// one person and the dashboard for a group of people:
//   arrival    an `ARRIVAL` value, or null with no punch
//   leavePart  'full', 'first' or 'second' for approved leave, else null
//   scheduledStart, scheduledEnd  those of `getDueInterval`, or null
//   isHoliday, isTracked
import {isTrackedOn} from '../people/employment.js';
import {isWorkDay} from '../schedules/schedule.js';
import {
  getDayTerms,
  getDueInterval,
  getSchedule,
} from './attendanceCalendar.js';
import {getEpochMinute} from './punches.js';

// These values are stored. They exclude holidays and leave, which change later.
const ARRIVAL = {onTime: 0, afterStart: 1, afterMidpoint: 2};

const getMidpoint = (start, end) => (start + end) / 2;

/** Counts the minutes from the end of the grace period to the timestamp `firstIn`. */
export function countMinutesAfterGrace(
  attendanceCalendar,
  date,
  firstIn,
  leavePart,
) {
  const {start, end, graceMinutes} = getDayTerms(attendanceCalendar, date);
  const expectedStart = leavePart === 'first' ? getMidpoint(start, end) : start;
  return getEpochMinute(firstIn) - getEpochMinute(expectedStart) - graceMinutes;
}

/** Returns the `arrival` of a result of `summarizePunches`. A missing clock-in is not late. */
export function classifyArrival(attendanceCalendar, date, {firstIn, lastOut}) {
  if (firstIn === null) {
    return lastOut === null ? null : ARRIVAL.onTime;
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
  const dueInterval = getDueInterval(attendanceCalendar, date);
  return {
    arrival,
    scheduledStart: dueInterval?.start ?? null,
    scheduledEnd: dueInterval?.end ?? null,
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

function isInDueHalf({leavePart, scheduledStart, scheduledEnd}, now) {
  const midpoint = getMidpoint(scheduledStart, scheduledEnd);
  return leavePart === 'first'
    ? now >= midpoint
    : now >= scheduledStart && now < midpoint;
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
  if (statusInput.leavePart === 'full') {
    return 'leave';
  }
  if (now >= statusInput.scheduledEnd) {
    return 'absent';
  }
  return statusInput.leavePart === null || isInDueHalf(statusInput, now)
    ? null
    : 'leave';
}
