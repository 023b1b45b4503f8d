// Builds a correction from what its sheet asks: the `mode`, which is 'in', 'out' or
// 'both', and `inTime` and `outTime` as `HH:mm`. `workDay` is `{attendanceCalendar,
// punches, date}`, with the sorted, derived punches around the work date `date`.
import {addDays} from '../common/dates.js';
import {getDayTerms} from './attendanceCalendar.js';
import {applyCorrection} from './correction.js';
import {summarizeWorkDate} from './day.js';
import {findScheduledDate, MAX_OPEN_INTERVAL_MS} from './derivation.js';
import {DUPLICATE_WINDOW_MS, getEpochMinute} from './punches.js';

function summarizeWorkDay({attendanceCalendar, punches, date}) {
  const summary = summarizeWorkDate(attendanceCalendar, punches, date);
  const {unpairedPunches, openPunch} = summary;
  const findUnpaired = kind =>
    [...unpairedPunches, openPunch].find(punch => punch?.kind === kind);
  return {
    ...summary,
    unpairedIn: findUnpaired('in'),
    unpairedOut: findUnpaired('out'),
  };
}

/** Returns the likeliest `{mode, inTime, outTime}` at `now`, with times from the schedule. */
export function suggestCorrectionTimes(workDay, now) {
  const {attendanceCalendar, date} = workDay;
  const {workStart, workEnd, start, end} = getDayTerms(
    attendanceCalendar,
    date,
  );
  const {firstIn, unpairedIn, unpairedOut} = summarizeWorkDay(workDay);
  const times = {inTime: workStart, outTime: workEnd};
  if (unpairedOut) {
    const isAfterFirstIn = firstIn !== null && firstIn < unpairedOut.timestamp;
    // Without its "in", an "out" after the end of a night has the next work date.
    const inTimestamp = resolveInTimestamp(
      workDay,
      workStart,
      unpairedOut.timestamp,
    );
    const isStartLikely =
      !isAfterFirstIn &&
      unpairedOut.timestamp - inTimestamp <= MAX_OPEN_INTERVAL_MS;
    return {...times, mode: 'in', inTime: isStartLikely ? workStart : null};
  }
  if (!unpairedIn) {
    return {...times, mode: firstIn ? 'out' : end > now ? 'in' : 'both'};
  }
  // A day that begins around the end of its hours began with a missed clock-in.
  if (Math.abs(firstIn - end) <= (end - start) / 4) {
    const outTime = attendanceCalendar.zone.getTime(firstIn);
    return {...times, mode: 'both', outTime};
  }
  if (end > now) {
    return {...times, mode: 'in', inTime: firstIn > start ? workStart : null};
  }
  const outTime = end > unpairedIn.timestamp ? workEnd : null;
  return {...times, mode: 'out', outTime};
}

function listOccurrences({attendanceCalendar: {zone}, date}, time) {
  return [-1, 0, 1, 2].map(dayCount =>
    zone.getTimestamp(addDays(date, dayCount), time),
  );
}

function resolveInTimestamp(workDay, time, outTimestamp) {
  const {attendanceCalendar, date} = workDay;
  const {zone} = attendanceCalendar;
  const occurrences = listOccurrences(workDay, time);
  const isScheduled = timestamp =>
    findScheduledDate(
      attendanceCalendar,
      timestamp,
      zone.getDate(timestamp),
    ) === date;
  return (
    occurrences.findLast(timestamp => timestamp < outTimestamp) ??
    occurrences.find(isScheduled) ??
    zone.getTimestamp(date, time)
  );
}

function resolveTimes(workDay, {mode, inTime, outTime}) {
  const {attendanceCalendar, date} = workDay;
  const {formatInstant} = attendanceCalendar.zone;
  const {firstIn, unpairedIn, unpairedOut} = summarizeWorkDay(workDay);
  const formatOutAfter = inTimestamp =>
    formatInstant(
      listOccurrences(workDay, outTime).find(
        timestamp => timestamp > inTimestamp,
      ),
    );
  if (mode === 'out') {
    const {start} = getDayTerms(attendanceCalendar, date);
    const inTimestamp = unpairedIn?.timestamp ?? firstIn ?? start;
    return {kind: 'out', deviceTime: formatOutAfter(inTimestamp)};
  }
  const outTimestamp = mode === 'in' ? unpairedOut?.timestamp : undefined;
  const inTimestamp = resolveInTimestamp(workDay, inTime, outTimestamp);
  return {
    kind: 'in',
    deviceTime: formatInstant(inTimestamp),
    clockOutTime: mode === 'both' ? formatOutAfter(inTimestamp) : undefined,
  };
}

/** Returns a stored punch of the same kind and work date beside the proposed punch of `kind`. */
function findAdjacentPunch({attendanceCalendar, punches}, correction, kind) {
  const sequence = applyCorrection(
    attendanceCalendar,
    punches.filter(punch => !punch.isDuplicate),
    correction,
  ).filter(punch => !punch.isVoided);
  const index = sequence.findIndex(
    punch => punch.isProposed && punch.kind === kind,
  );
  const {workDate} = sequence[index];
  // The correction itself can move its neighbour to another date, or from one.
  const hasWorkDate = ({id}) =>
    [...punches, ...sequence].some(
      punch => punch.id === id && punch.workDate === workDate,
    );
  return [sequence[index + 1], sequence[index - 1]].find(
    punch => punch?.kind === kind && hasWorkDate(punch),
  );
}

/** Returns an "in" that was tapped in place of the clock-out at `outTimestamp`. */
function findMistakenClockIn(workDay, outTimestamp) {
  const {records, unpairedIn} = summarizeWorkDay(workDay);
  return Math.abs(unpairedIn?.timestamp - outTimestamp) <= DUPLICATE_WINDOW_MS
    ? unpairedIn
    : records.find(
        ({kind, isVoided, timestamp}) =>
          kind === 'in' &&
          !isVoided &&
          getEpochMinute(timestamp) === getEpochMinute(outTimestamp),
      );
}

/**
 * Returns the `correction` for `times`, without replacements, and the stored punch
 * that each replacement field should void, if any, as `replacements`.
 */
export function proposeCorrection(workDay, times) {
  const correction = resolveTimes(workDay, times);
  const {kind, clockOutTime} = correction;
  const adjacentPunch = findAdjacentPunch(workDay, correction, kind);
  if (!clockOutTime) {
    return {correction, replacements: {replacesRecordId: adjacentPunch}};
  }
  const replacedIn =
    adjacentPunch ?? findMistakenClockIn(workDay, Date.parse(clockOutTime));
  const replacedOut = findAdjacentPunch(
    workDay,
    {...correction, replacesRecordId: replacedIn?.id},
    'out',
  );
  return {
    correction,
    replacements: {
      replacesRecordId: replacedIn,
      clockOutReplacesRecordId: replacedOut,
    },
  };
}
