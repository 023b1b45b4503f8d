import {millisecondsInHour} from 'date-fns/constants';
import {
  getScheduledInterval,
  isWorkDay,
  resolveSchedule,
} from '../schedules/schedule.js';
import {getEmploymentDates, hasAccessOn} from './employment.js';

// Covers a late clock-out, and a phone that finds its signal on the way home.
const LAST_SHIFT_GRACE_MS = 3 * millisecondsInHour;

/**
 * Access ends at midnight after the last day, or `LAST_SHIFT_GRACE_MS` after
 * that day's scheduled hours if that is later.
 */
export function hasAccessAt(person, {companyTerms, zone}, now) {
  if (!person.active) {
    return false;
  }
  if (hasAccessOn(person, zone.getDate(now))) {
    return true;
  }
  const lastDay = getEmploymentDates(person).terminationDate;
  const schedule = resolveSchedule(companyTerms, person.terms, lastDay);
  return (
    isWorkDay(schedule, lastDay) &&
    now <
      getScheduledInterval(zone, schedule, lastDay).end + LAST_SHIFT_GRACE_MS
  );
}
