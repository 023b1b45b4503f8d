// A history is the values of one field: `[{effectiveDate, value}]` in date order.
// A value holds until the next one, and the first is dated `EARLIEST_DATE`.
//
// An entry with `supersededAt` was replaced for everything recorded since. It
// applies only to a reader whose `asOf` is less: the `termsVersion` of a request
// or, for a time zone, a timestamp.
import {MIN_YEAR} from '../common/validation.js';

export const EARLIEST_DATE = `${MIN_YEAR}-01-01`;

const isCurrent = entry => entry.supersededAt === undefined;

export function createHistory(value) {
  return [{effectiveDate: EARLIEST_DATE, value}];
}

export function listCurrentEntries(history) {
  return history.filter(isCurrent);
}

/** Returns the entry in force on `date`; the first covers all earlier dates. */
export function findEffectiveEntry(history, date, asOf = Infinity) {
  return (
    history.findLast(
      entry =>
        entry.effectiveDate <= date &&
        (isCurrent(entry) || asOf < entry.supersededAt),
    ) ?? history[0]
  );
}

/**
 * Puts `entry` in force, for every `asOf`, until the first current entry after
 * `endDate`. It replaces the entries in between.
 */
export function setDatedValue(history, entry, endDate = entry.effectiveDate) {
  const nextIndex = history.findIndex(
    candidate => candidate.effectiveDate > endDate && isCurrent(candidate),
  );
  return [
    ...history.filter(({effectiveDate}) => effectiveDate < entry.effectiveDate),
    entry,
    ...(nextIndex < 0 ? [] : history.slice(nextIndex)),
  ];
}

/** Puts `value` in force on every date up to `endDate`, for an `asOf` of `supersededAt` or more. */
export function supersedeValues(history, {value, endDate, supersededAt}) {
  return [
    ...createHistory(value),
    ...history.map(entry =>
      isCurrent(entry) && entry.effectiveDate <= endDate
        ? {...entry, supersededAt}
        : entry,
    ),
  ];
}

/** Returns the entries that can be removed: the current ones after the first. */
export function listDatedEntries(history) {
  return listCurrentEntries(history).slice(1);
}

/** Returns null if `listDatedEntries` has no entry of `effectiveDate`. */
export function removeDatedValue(history, effectiveDate) {
  const removedEntry = listDatedEntries(history).find(
    entry => entry.effectiveDate === effectiveDate,
  );
  return removedEntry ? history.filter(entry => entry !== removedEntry) : null;
}
