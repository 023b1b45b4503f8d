// A `workCalendar` is `{getSchedule(date), holidayDates}`: one person's schedule on
// any date, and an array of the company's holidays.
import {findEffectiveEntry} from '../terms/history.js';
import {isWorkDay} from './schedule.js';

/** `scheduleHistory` is a result of `resolveScheduleHistory`. */
export function createWorkCalendar({scheduleHistory, holidayDates}) {
  return {
    holidayDates,
    getSchedule: date => findEffectiveEntry(scheduleHistory, date),
  };
}

/** Returns `holiday`, `restDay` or `weekday`. */
export function getDayKind({getSchedule, holidayDates}, date) {
  if (holidayDates.includes(date)) {
    return 'holiday';
  }
  return isWorkDay(getSchedule(date), date) ? 'weekday' : 'restDay';
}

export function isWorkingDate(workCalendar, date) {
  return getDayKind(workCalendar, date) === 'weekday';
}
