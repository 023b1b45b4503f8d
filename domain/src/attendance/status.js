// The status of a date is a function of its `facts`, which calendars build for
// one person and the dashboard for a group of people:
//   arrival       an `ARRIVAL` value, or null with no punch
//   scheduledEnd  the result of `getScheduledEnd`
//   leavePart     'full', 'first' or 'second' for approved leave, else null
//   isHoliday, isTracked
import {isTrackedOn} from '../employment.js';
import {getScheduledInterval, isWorkDay} from '../schedule.js';
import {getSchedule, getScheduledEnd} from './calendar.js';
import {getEpochMinute} from './punches.js';

// These values are stored. They exclude holidays and leave, which change later.
const ARRIVAL = {onTime: 0, afterStart: 1, afterMidpoint: 2};

/** Counts the minutes from the end of the grace period to the timestamp `firstIn`. */
export function countMinutesAfterGrace(calendar, date, firstIn, leavePart) {
  const schedule = getSchedule(calendar, date);
  const {start, end} = getScheduledInterval(calendar.zone, schedule, date);
  const expectedStart = leavePart === 'first' ? (start + end) / 2 : start;
  return (
    getEpochMinute(firstIn) -
    getEpochMinute(expectedStart) -
    schedule.graceMinutes
  );
}

/** Returns the `arrival` fact; a null `firstIn` gives null. */
export function classifyArrival(calendar, date, firstIn) {
  if (firstIn === null) {
    return null;
  }
  if (
    countMinutesAfterGrace(calendar, date, firstIn, null) <= 0 ||
    !isWorkDay(getSchedule(calendar, date), date)
  ) {
    return ARRIVAL.onTime;
  }
  return countMinutesAfterGrace(calendar, date, firstIn, 'first') > 0
    ? ARRIVAL.afterMidpoint
    : ARRIVAL.afterStart;
}

export function buildFacts(
  calendar,
  date,
  {isHoliday, arrival = null, leavePart = null},
) {
  return {
    arrival,
    scheduledEnd: getScheduledEnd(calendar, date),
    leavePart,
    isHoliday,
    isTracked: isTrackedOn(calendar, date),
  };
}

function isExcused({isHoliday, leavePart}) {
  return isHoliday || leavePart === 'full';
}

function isLate(facts) {
  const threshold =
    facts.leavePart === 'first' ? ARRIVAL.afterMidpoint : ARRIVAL.afterStart;
  return facts.arrival >= threshold && !isExcused(facts);
}

/** Returns whether the person is expected at work for any part of the date. */
export function isDue(facts) {
  return facts.scheduledEnd !== null && !isExcused(facts);
}

export function getStatus(facts, now) {
  if (facts.arrival !== null) {
    return isLate(facts) ? 'late' : 'present';
  }
  if (facts.isHoliday) {
    return facts.isTracked ? 'holiday' : null;
  }
  if (facts.scheduledEnd === null) {
    return null;
  }
  if (facts.leavePart !== null) {
    return 'leave';
  }
  return now >= facts.scheduledEnd ? 'absent' : null;
}
