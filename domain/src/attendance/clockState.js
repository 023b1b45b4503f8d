import {addDays} from '../common/dates.js';
import {
  findScheduledDate,
  MAX_BREAK_MS,
  MAX_OPEN_INTERVAL_MS,
} from './derivation.js';
import {excludeVoided, findOpenPunch} from './punches.js';

/** Returns the range of dates that can be a person's work date on the calendar date `today`. */
export function getTodayRange(today) {
  return {startDate: addDays(today, -1), endDate: addDays(today, 1)};
}

/**
 * Returns the earliest timestamps at which, at `now`, an open "in" still means that
 * the person is clocked in, and a last "out" that they may be on a break.
 */
export function getClockThresholds(zone, now) {
  const midnight = zone.getTimestamp(zone.getDate(now), '00:00');
  return {
    earliestIn: Math.min(midnight, now - MAX_OPEN_INTERVAL_MS),
    earliestOut: now - MAX_BREAK_MS,
  };
}

/**
 * Returns a person's "today": the `clockedInDate`, else the work date of an "in" at
 * `now`. `breakDate` is the work date of a last "out" since `earliestOut`.
 */
export function getCurrentWorkDate(
  attendanceCalendar,
  {clockedInDate, breakDate},
  {today, now},
) {
  return (
    clockedInDate ??
    findScheduledDate(attendanceCalendar, now, today) ??
    breakDate ??
    today
  );
}

/**
 * Returns the state at `now` of a person's sorted, derived `punches`:
 *   date           their current work date
 *   nextPunchKind  the word on the punch button
 *   openPunch      the "in" that an "out" would close, if any
 *   hasKindChoice  whether that is from an earlier date, so either kind may be next
 */
export function getClockState(attendanceCalendar, punches, now) {
  const {zone} = attendanceCalendar;
  const today = zone.getDate(now);
  const {earliestIn, earliestOut} = getClockThresholds(zone, now);
  const earlierPunches = excludeVoided(punches);
  const lastPunch = earlierPunches.at(-1);
  const openPunch = findOpenPunch(earlierPunches, +now);
  const isClockedIn = openPunch?.timestamp >= earliestIn;
  const isOnBreak =
    lastPunch?.kind === 'out' && lastPunch.timestamp >= earliestOut;
  const lastDate =
    lastPunch?.workDate >= getTodayRange(today).startDate
      ? lastPunch.workDate
      : null;
  const recentDates = {
    clockedInDate: isClockedIn ? lastDate : null,
    breakDate: isOnBreak ? lastDate : null,
  };
  return {
    date: getCurrentWorkDate(attendanceCalendar, recentDates, {today, now}),
    nextPunchKind: isClockedIn ? 'out' : 'in',
    openPunch,
    hasKindChoice:
      openPunch !== undefined && zone.getDate(openPunch.timestamp) < today,
  };
}
