// The `terms` of a company, a person or a leave type map each dated field to its history.
import {mapValues} from '../common/collections.js';
import {
  createHistory,
  findEffectiveEntry,
  listCurrentEntries,
} from './history.js';

/** Creates terms in which each of `values` covers all dates. */
export function createTerms(values) {
  return mapValues(values, createHistory);
}

/** Returns the value of `field` on `date`. history.js describes the optional `asOf`. */
export function getTerm(terms, field, date, asOf) {
  return findEffectiveEntry(terms[field], date, asOf).value;
}

/** Returns the value of every field on `date`. */
export function getTerms(terms, date, asOf) {
  return mapValues(
    terms,
    history => findEffectiveEntry(history, date, asOf).value,
  );
}

export function omitSupersededEntries(terms) {
  return mapValues(terms, listCurrentEntries);
}

/** Returns, in order, each date on which one of `fields` gets a value in one of `termsList`. */
export function listEffectiveDates(termsList, fields) {
  const entries = termsList.flatMap(terms =>
    fields.flatMap(field => terms[field] ?? []),
  );
  return [...new Set(entries.map(entry => entry.effectiveDate))].sort();
}
