import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {addDays, getYear, listDates} from '../common/dates.js';

const LISTED_TYPES = ['public', 'bank', 'optional'];

// The hour allows for a day on which the clocks go forward.
const countWholeDays = ({start, end}) =>
  Math.floor((end - start + millisecondsInHour) / millisecondsInDay);

/**
 * Converts the `holidays` of date-holidays, which can last several days or share
 * one, to one `{date, name, isDayOff}` for each date in `year`. `isDayOff` is false
 * for a bank holiday, an optional one and a part of a day.
 */
export function listHolidayDates(holidays, year) {
  const entriesByDate = new Map();
  for (const holiday of holidays.filter(({type}) =>
    LISTED_TYPES.includes(type),
  )) {
    const dayCount = countWholeDays(holiday);
    const isDayOff = holiday.type === 'public' && dayCount > 0;
    const startDate = holiday.date.slice(0, 10);
    const endDate = addDays(startDate, Math.max(dayCount - 1, 0));
    for (const date of listDates(startDate, endDate)) {
      if (getYear(date) === year && !entriesByDate.get(date)?.isDayOff) {
        entriesByDate.set(date, {date, name: holiday.name, isDayOff});
      }
    }
  }
  return [...entriesByDate.keys()].sort().map(date => entriesByDate.get(date));
}
