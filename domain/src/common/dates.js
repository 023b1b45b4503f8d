// Dates are `YYYY-MM-DD` strings and months `YYYY-MM` strings, which compare
// correctly with `<`. Arithmetic runs in UTC, so no result depends on the time
// zone of the process.
import {millisecondsInDay, minutesInHour} from 'date-fns/constants';
import {memoize} from './memoize.js';

// A month view converts the same few dates hundreds of times.

/** Converts a date to its number of days after 1970-01-01. */
export const getEpochDay = memoize(
  date => Date.parse(date) / millisecondsInDay,
);

export const formatEpochDay = memoize(epochDay =>
  new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10),
);

export function addDays(date, dayCount) {
  return formatEpochDay(getEpochDay(date) + dayCount);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate, endDate) {
  const dates = [];
  const endDay = getEpochDay(endDate);
  for (let epochDay = getEpochDay(startDate); epochDay <= endDay; epochDay++) {
    dates.push(formatEpochDay(epochDay));
  }
  return dates;
}

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = memoize(date => new Date(date).getUTCDay() || 7);

/** Both ends of the range are inclusive. */
export function isInRange({startDate, endDate}, date) {
  return date >= startDate && date <= endDate;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month, monthCount) {
  const monthIndex = Number(month.slice(5)) - 1 + monthCount;
  return getMonth(new Date(Date.UTC(getYear(month), monthIndex)).toISOString());
}

/** Returns the first and the last date of `month`. */
export function getMonthRange(month) {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}

/** Converts `HH:mm` to minutes after midnight. */
export const getMinuteOfDay = memoize(
  time => Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5)),
);
