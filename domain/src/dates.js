// Dates are `YYYY-MM-DD` strings and months `YYYY-MM` strings, which compare
// correctly with `<`. Arithmetic runs in UTC, so no result depends on the time
// zone of the process.
import {millisecondsInDay, minutesInHour} from 'date-fns/constants';

export function padDigits(value, digitCount = 2) {
  return String(value).padStart(digitCount, '0');
}

/** A month view formats hundreds of dates, and `toISOString` is several times slower. */
export function formatUtcDate(timestamp) {
  const date = new Date(timestamp);
  return `${padDigits(date.getUTCFullYear(), 4)}-${padDigits(date.getUTCMonth() + 1)}-${padDigits(date.getUTCDate())}`;
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns every date from `startDate` to `endDate`, both included. */
export function listDates(startDate, endDate) {
  return Array.from(
    {length: countDaysBetween(startDate, endDate) + 1},
    (_, index) => addDays(startDate, index),
  );
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month, monthCount) {
  const monthIndex = Number(month.slice(5)) - 1 + monthCount;
  return getMonth(formatUtcDate(Date.UTC(getYear(month), monthIndex)));
}

/** Returns the first and the last date of `month`. */
export function getMonthRange(month) {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}

/** Converts `HH:mm` to minutes after midnight. */
export function getMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));
}
