// Derivation has two steps. `getCalendarFields` reads the calendar, and its result is
// stored with the punch, so a later schedule or time zone cannot move it. The work
// date and the kind then follow from those fields and the earlier punches alone.
import {millisecondsInHour} from 'date-fns/constants';
import {mergeObjects} from '../common/collections.js';
import {addDays} from '../common/dates.js';
import {isOvernight} from '../schedules/schedule.js';
import {getCutOff, getDayTerms, getSchedule} from './attendanceCalendar.js';
import {findOpenPunch, isRepetition, sortPunches} from './punches.js';

/** The longest time after an "out" at which an "in" continues its work date. */
export const MAX_BREAK_MS = 3 * millisecondsInHour;

/** The longest time for which an "in" of an earlier date is presumed to be a shift in progress. */
export const MAX_OPEN_INTERVAL_MS = 16 * millisecondsInHour;

/** Returns the date whose hours, from its cut-off, contain `timestamp`, or null. Their end contains only an "out". */
export function findScheduledDate(
  attendanceCalendar,
  timestamp,
  calendarDate,
  kind = 'in',
) {
  const isWithinEnd = ({end}) =>
    kind === 'out' ? timestamp <= end : timestamp < end;
  return (
    [addDays(calendarDate, 1), calendarDate, addDays(calendarDate, -1)].find(
      date =>
        timestamp >= getCutOff(attendanceCalendar, date) &&
        isWithinEnd(getDayTerms(attendanceCalendar, date)),
    ) ?? null
  );
}

// For a punch without a stated kind, a date lasts until the next one's cut-off.
function findCutOffDate(attendanceCalendar, timestamp, calendarDate) {
  if (timestamp >= getCutOff(attendanceCalendar, calendarDate)) {
    const nextDate = addDays(calendarDate, 1);
    return timestamp >= getCutOff(attendanceCalendar, nextDate)
      ? nextDate
      : calendarDate;
  }
  const previousDate = addDays(calendarDate, -1);
  return isOvernight(getSchedule(attendanceCalendar, previousDate))
    ? previousDate
    : null;
}

function getCalendarFields(
  attendanceCalendar,
  {timestamp, kind, isKindStated},
) {
  const calendarDate = attendanceCalendar.zone.getDate(timestamp);
  const findDate = isKindStated ? findScheduledDate : findCutOffDate;
  return {
    calendarDate,
    scheduledDate: findDate(attendanceCalendar, timestamp, calendarDate, kind),
  };
}

function getStatedWorkDate(punch, earlierPunches) {
  const {kind, timestamp, scheduledDate, calendarDate} = punch;
  const previousPunch = earlierPunches.at(-1);
  if (
    isRepetition(previousPunch, punch) ||
    (kind === 'out' && findOpenPunch(earlierPunches, timestamp))
  ) {
    return previousPunch.workDate;
  }
  const isAfterBreak =
    previousPunch?.kind === 'out' &&
    timestamp - previousPunch.timestamp <= MAX_BREAK_MS;
  return (
    scheduledDate ?? (isAfterBreak ? previousPunch.workDate : calendarDate)
  );
}

function derivePunch(punch, earlierPunches) {
  if (punch.isKindStated) {
    const workDate = getStatedWorkDate(punch, earlierPunches);
    return mergeObjects(punch, {workDate});
  }
  const {timestamp, scheduledDate, calendarDate} = punch;
  const previousPunch = earlierPunches.at(-1);
  const openDate = previousPunch?.kind === 'in' ? previousPunch.workDate : null;
  const isPreviousDateOpen =
    openDate === addDays(calendarDate, -1) &&
    timestamp - previousPunch.timestamp <= MAX_OPEN_INTERVAL_MS;
  const workDate =
    scheduledDate ?? (isPreviousDateOpen ? openDate : calendarDate);
  return {...punch, workDate, kind: workDate === openDate ? 'out' : 'in'};
}

/**
 * Returns `punches` in the order of `sortPunches`, each with its `workDate`, `kind`
 * and `isDuplicate`. Those before `startTimestamp` are already derived. A voided
 * punch gets the date and kind that it would have if restored, and affects no other.
 */
export function derivePunches(
  attendanceCalendar,
  punches,
  startTimestamp = -Infinity,
) {
  const addCalendarFields = punch =>
    punch.calendarDate
      ? punch
      : mergeObjects(punch, getCalendarFields(attendanceCalendar, punch));
  const earlierPunches = [];
  const duplicates = new Set();
  return sortPunches(punches)
    .map(inputPunch => {
      const punch =
        inputPunch.timestamp < startTimestamp
          ? inputPunch
          : derivePunch(addCalendarFields(inputPunch), earlierPunches);
      if (!punch.isVoided) {
        const previousPunch = earlierPunches.at(-1);
        if (isRepetition(previousPunch, punch)) {
          duplicates.add(punch.kind === 'in' ? punch : previousPunch);
        }
        earlierPunches.push(punch);
      }
      return punch;
    })
    .map(punch => mergeObjects(punch, {isDuplicate: duplicates.has(punch)}));
}

/** Returns the derived `punches` with `addedPunches`, and with those in `voidedIds` voided. */
export function applyPunchChanges(
  attendanceCalendar,
  punches,
  {addedPunches, voidedIds = []},
) {
  const isNewlyVoided = punch => voidedIds.includes(punch.id);
  const changedPunches = [...addedPunches, ...punches.filter(isNewlyVoided)];
  return derivePunches(
    attendanceCalendar,
    punches
      .map(punch => (isNewlyVoided(punch) ? {...punch, isVoided: true} : punch))
      .concat(addedPunches),
    Math.min(...changedPunches.map(punch => punch.timestamp)),
  );
}
