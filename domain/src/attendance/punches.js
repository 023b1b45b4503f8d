// A punch is `{timestamp, isVoided}`; derivation adds `workDate` and `kind`.
// Both depend only on the calendar and on the previous punch that is not voided.
import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {addDays} from '../common/dates.js';
import {isOvernight} from '../schedules/schedule.js';
import {getCutOff, getSchedule} from './attendanceCalendar.js';

/** The longest time for which an "in" extends its work date past midnight. */
export const MAX_OPEN_INTERVAL_MS = 16 * millisecondsInHour;

export function getEpochMinute(timestamp) {
  return Math.floor(timestamp / millisecondsInMinute);
}

export function excludeVoided(punches) {
  return punches.filter(punch => !punch.isVoided);
}

/** Kinds alternate within a work date. `previousKind` is undefined for its first punch. */
export function getNextPunchKind(previousKind) {
  return previousKind === 'in' ? 'out' : 'in';
}

/** Returns the work date of a punch at `timestamp`; `previousPunch` is optional. */
export function getWorkDate(attendanceCalendar, timestamp, previousPunch) {
  const date = attendanceCalendar.zone.getDate(timestamp);
  if (timestamp >= getCutOff(attendanceCalendar, date)) {
    const nextDate = addDays(date, 1);
    return timestamp >= getCutOff(attendanceCalendar, nextDate)
      ? nextDate
      : date;
  }
  const previousDate = addDays(date, -1);
  const isPreviousDateOpen =
    previousPunch?.workDate === previousDate &&
    previousPunch.kind === 'in' &&
    timestamp - previousPunch.timestamp <= MAX_OPEN_INTERVAL_MS;
  return isPreviousDateOpen ||
    isOvernight(getSchedule(attendanceCalendar, previousDate))
    ? previousDate
    : date;
}

/** Returns a person's "today" from their derived `punches`, in time order. */
export function getCurrentWorkDate(attendanceCalendar, punches, now) {
  const date = attendanceCalendar.zone.getDate(now);
  const earlierPunches = punches.filter(punch => punch.workDate < date);
  return getWorkDate(
    attendanceCalendar,
    +now,
    excludeVoided(earlierPunches).at(-1),
  );
}

/**
 * Returns `punches` in time order, each with its `workDate` and `kind`. Equal
 * timestamps keep their input order, voided last. A voided punch gets the values
 * that it would have if restored, and affects no other punch.
 * `precedingPunch` is the derived punch before all of `punches`, if any.
 */
export function derivePunches(attendanceCalendar, punches, precedingPunch) {
  let previousPunch = precedingPunch;
  return [...punches]
    .sort(
      (left, right) =>
        left.timestamp - right.timestamp || left.isVoided - right.isVoided,
    )
    .map(punch => {
      const workDate = getWorkDate(
        attendanceCalendar,
        punch.timestamp,
        previousPunch,
      );
      const kind = getNextPunchKind(
        previousPunch?.workDate === workDate ? previousPunch.kind : undefined,
      );
      const derivedPunch = {...punch, workDate, kind};
      if (!punch.isVoided) {
        previousPunch = derivedPunch;
      }
      return derivedPunch;
    });
}

/**
 * Summarizes the derived `punches` of one work date. `firstIn`, `lastOut` and
 * `openSince`, the "in" that has no "out", are timestamps or null.
 */
export function summarizePunches(punches) {
  let firstIn = null;
  let lastOut = null;
  let openSince = null;
  let workedMinutes = 0;
  const countedPunches = excludeVoided(punches);
  for (const {kind, timestamp} of countedPunches) {
    if (kind === 'in') {
      firstIn ??= timestamp;
      openSince = timestamp;
    } else {
      workedMinutes += getEpochMinute(timestamp) - getEpochMinute(openSince);
      lastOut = timestamp;
      openSince = null;
    }
  }
  const nextPunchKind = getNextPunchKind(countedPunches.at(-1)?.kind);
  return {firstIn, lastOut, openSince, workedMinutes, nextPunchKind};
}
