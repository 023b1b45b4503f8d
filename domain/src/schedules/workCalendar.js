// A `workCalendar` is `{getSchedule(date), holidayDates}`: one person's schedule on
// any date, and an array of the company's holidays.
import {isWorkDay} from './schedule.js';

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
