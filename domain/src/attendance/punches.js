// A punch is `{timestamp, isVoided, isKindStated, kind}`. derivation.js adds
// `workDate`, `isDuplicate` and, unless it is stated, `kind`.
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

/** The longest time after an "in" at which an "out" still closes it. */
export const MAX_SHIFT_MS = millisecondsInDay;

export const DUPLICATE_WINDOW_MS = millisecondsInHour;

export function getEpochMinute(timestamp) {
  return Math.floor(timestamp / millisecondsInMinute);
}

/** Converts an API record to a punch. */
export function parseRecord(record) {
  return {...record, timestamp: Date.parse(record.deviceTime)};
}

/** Creates a punch at the Date or ISO `instant`. Without a `kind`, it alternates. */
export function createPunch(instant, kind) {
  return {
    timestamp: +new Date(instant),
    kind,
    isKindStated: Boolean(kind),
    isVoided: false,
  };
}

export function excludeVoided(punches) {
  return punches.filter(punch => !punch.isVoided);
}

/** Whether `punch` states the kind of `previousPunch` again within an hour. Either can be missing. */
export function isRepetition(previousPunch, punch) {
  return Boolean(
    punch?.isKindStated &&
    punch.kind === previousPunch?.kind &&
    punch.timestamp - previousPunch.timestamp <= DUPLICATE_WINDOW_MS,
  );
}

/**
 * Returns the "in" that an "out" at `timestamp` would close, or undefined.
 * `earlierPunches` are in time order and not voided.
 */
export function findOpenPunch(earlierPunches, timestamp) {
  const punch = earlierPunches.findLast(
    (candidate, index) => !isRepetition(earlierPunches[index - 1], candidate),
  );
  return punch?.kind === 'in' && timestamp - punch.timestamp <= MAX_SHIFT_MS
    ? punch
    : undefined;
}

/**
 * Returns `punches` in time order. At one timestamp, a stated kind that continues
 * the sequence precedes the other, voided punches come last, and the rest keep their order.
 */
export function sortPunches(punches) {
  const compareTimes = (left, right) =>
    left.timestamp - right.timestamp || left.isVoided - right.isVoided;
  function breaksSequence({timestamp, kind, isKindStated}) {
    const earlierPunches = excludeVoided(punches)
      .filter(punch => punch.timestamp < timestamp)
      .sort(compareTimes);
    const nextKind = findOpenPunch(earlierPunches, timestamp) ? 'out' : 'in';
    return Boolean(isKindStated) && kind !== nextKind;
  }
  return [...punches].sort(
    (left, right) =>
      compareTimes(left, right) || breaksSequence(left) - breaksSequence(right),
  );
}

/**
 * Pairs the sorted, derived `punches` of one work date. `firstIn` and `lastOut` are
 * timestamps or null. `openPunch` is a last "in" that has no "out" yet, or null,
 * and `unpairedPunches` are the others that lack their counterpart.
 */
export function summarizePunches(punches) {
  let firstIn = null;
  let lastOut = null;
  let openPunch = null;
  let workedMinutes = 0;
  let previousPunch;
  const unpairedPunches = [];
  for (const punch of excludeVoided(punches)) {
    const {kind, timestamp} = punch;
    if (
      openPunch &&
      punch.isKindStated &&
      !isRepetition(previousPunch, punch) &&
      timestamp - openPunch.timestamp > MAX_SHIFT_MS
    ) {
      unpairedPunches.push(openPunch);
      openPunch = null;
    }
    previousPunch = punch;
    if (punch.isDuplicate) {
      continue;
    }
    if (kind === 'in') {
      if (openPunch) {
        unpairedPunches.push(openPunch);
      }
      firstIn ??= timestamp;
      openPunch = punch;
    } else {
      if (openPunch) {
        workedMinutes +=
          getEpochMinute(timestamp) - getEpochMinute(openPunch.timestamp);
      } else {
        unpairedPunches.push(punch);
      }
      lastOut = timestamp;
      openPunch = null;
    }
  }
  return {firstIn, lastOut, openPunch, unpairedPunches, workedMinutes};
}
