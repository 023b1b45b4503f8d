// A leave day is `{date, part}`, where `part` is `full`, `first` or `second`.
import {getYear, isInRange, listDates} from '../common/dates.js';
import {sumDecimals} from '../common/decimal.js';
import {isEmployedOn} from '../people/employment.js';
import {isWorkingDate} from '../schedules/workCalendar.js';

/** The days that one half of a date takes from a balance. */
export const HALF_DAY_LENGTH = 0.5;
export const HALF_DAY_PARTS = ['first', 'second'];

const listHalves = part => (part === 'full' ? HALF_DAY_PARTS : [part]);

/** Returns the leave days that the entered fields ask for: one for each working date. */
export function listLeaveDays(leave, workCalendar) {
  const part = leave.halfDay ? leave.halfDayPart : 'full';
  return listDates(leave.startDate, leave.endDate)
    .filter(date => isWorkingDate(workCalendar, date))
    .map(date => ({date, part}));
}

export function sumLeaveDays(leaveDays) {
  return sumDecimals(
    leaveDays.map(({part}) => listHalves(part).length * HALF_DAY_LENGTH),
  );
}

/** Returns `{year, days}` for each year of `leaveDays`, which are in date order. */
export function sumLeaveDaysByYear(leaveDays) {
  const years = new Set(leaveDays.map(({date}) => getYear(date)));
  return Array.from(years, year => ({
    year,
    days: sumLeaveDays(leaveDays.filter(({date}) => getYear(date) === year)),
  }));
}

function listFreeHalves({date, part}, bookedDays) {
  const bookedHalves = bookedDays
    .filter(bookedDay => bookedDay.date === date)
    .flatMap(bookedDay => listHalves(bookedDay.part));
  return listHalves(part).filter(half => !bookedHalves.includes(half));
}

/** Returns the first of `leaveDays` that shares half a day with `bookedDays`. */
export function findOverlappingDay(leaveDays, bookedDays) {
  return leaveDays.find(
    day => listFreeHalves(day, bookedDays).length < listHalves(day.part).length,
  );
}

/**
 * Returns the new leave days of each of one person's stored `leaves`, which have
 * their `leaveDays` and `cancelledRanges`. Only dates for which `isDateChanged`
 * holds are allocated again. Half a day that several ask for goes to the first.
 */
export function reallocateLeaveDays(leaves, calendar, isDateChanged) {
  const {workCalendar, employee} = calendar;
  const bookedDays = [];
  return leaves.map(leave => {
    const newDays = listLeaveDays(leave, workCalendar)
      .filter(
        ({date}) =>
          isDateChanged(date) &&
          isEmployedOn(employee, date) &&
          !leave.cancelledRanges.some(range => isInRange(range, date)),
      )
      .flatMap(day => {
        const halves = listFreeHalves(day, bookedDays);
        return halves.length > 1 ? day : halves.map(part => ({...day, part}));
      });
    bookedDays.push(...newDays);
    return [
      ...leave.leaveDays.filter(({date}) => !isDateChanged(date)),
      ...newDays,
    ];
  });
}
