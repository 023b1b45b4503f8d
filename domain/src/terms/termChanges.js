import {isSameValue} from '../audit/fieldChanges.js';
import {addDays} from '../common/dates.js';
import {getFieldTiming, resolveEffectiveDate} from './fieldTiming.js';
import {
  EARLIEST_DATE,
  findEffectiveEntry,
  removeDatedValue,
  setDatedValue,
  supersedeValues,
} from './history.js';
import {getTerm} from './terms.js';

// The value also replaces those dated up to today, so that it is the one in
// force. Restoring the preceding value leaves no entry.
function setUndatedValue(history, entry, today) {
  const {effectiveDate, value} = entry;
  const endDate = effectiveDate > today ? effectiveDate : today;
  const newHistory = setDatedValue(history, entry, endDate);
  const isRestored =
    effectiveDate > EARLIEST_DATE &&
    isSameValue(
      findEffectiveEntry(history, addDays(effectiveDate, -1)).value,
      value,
    );
  return isRestored ? removeDatedValue(newHistory, effectiveDate) : newHistory;
}

function updateHistory(history, change, changeContext) {
  const {field, effectiveDate, newValue: value} = change;
  const {today, timestamp, nextTermsVersion} = changeContext;
  if (effectiveDate === null) {
    const supersededAt = nextTermsVersion;
    return supersedeValues(history, {value, endDate: today, supersededAt});
  }
  if (getFieldTiming(field) === 'instant' && effectiveDate > EARLIEST_DATE) {
    const supersededAt = timestamp;
    return supersedeValues(history, {value, endDate: today, supersededAt});
  }
  return changeContext.effectiveDate
    ? setDatedValue(history, {effectiveDate, value})
    : setUndatedValue(history, {effectiveDate, value}, today);
}

/**
 * Applies those of `values` that are fields of `terms`, and returns `{terms,
 * fieldChanges}`. `changeContext` is that of `resolveEffectiveDate`, with the
 * current `timestamp` and the company's `nextTermsVersion`. Without an
 * `effectiveDate`, the value in force is no change, so a client can send back what it read.
 */
export function applyTermChanges(terms, values, changeContext) {
  const {today} = changeContext;
  const newTerms = {...terms};
  const fieldChanges = [];
  for (const field of Object.keys(values)) {
    const newValue = values[field];
    if (!terms[field] || newValue === undefined) {
      continue;
    }
    const effectiveDate = resolveEffectiveDate(field, changeContext);
    const isDated = Boolean(changeContext.effectiveDate);
    const oldValueDate =
      isDated || effectiveDate > today ? effectiveDate : today;
    const oldValue = getTerm(terms, field, oldValueDate);
    const change = {field, oldValue, newValue, effectiveDate, isDated};
    const history = updateHistory(terms[field], change, changeContext);
    const isUnchanged =
      isSameHistory(history, terms[field]) ||
      (!isDated && isSameValue(newValue, oldValue));
    if (!isUnchanged) {
      newTerms[field] = history;
      fieldChanges.push(change);
    }
  }
  return {terms: newTerms, fieldChanges};
}

// jsonb does not keep the order of an entry's keys.
function isSameHistory(left, right) {
  const listPairs = history =>
    history.map(({effectiveDate, value}) => [effectiveDate, value]);
  return isSameValue(listPairs(left), listPairs(right));
}

/** Returns `{terms, fieldChanges}`, or null if `field` has no removable value of `effectiveDate`. */
export function removeTerm(terms, {field, effectiveDate}) {
  const history = terms[field] && removeDatedValue(terms[field], effectiveDate);
  if (!history) {
    return null;
  }
  const change = {
    field,
    oldValue: getTerm(terms, field, effectiveDate),
    newValue: findEffectiveEntry(history, effectiveDate).value,
    effectiveDate,
    isDated: true,
    isRemoval: true,
  };
  return {terms: {...terms, [field]: history}, fieldChanges: [change]};
}

const findEarliestDate = dates => dates.filter(Boolean).sort()[0] ?? null;

/** Returns the earliest date from which `fieldChanges` changes one of `fields`, or null. */
export function findStartDate(fieldChanges, fields) {
  return findEarliestDate(
    fieldChanges
      .filter(({field}) => fields.includes(field))
      .map(change => change.effectiveDate),
  );
}

/**
 * Returns the `changedFields` of `fieldChanges`, and as `startDate` the earliest
 * of their dates and `otherDates`, or null if no date is affected.
 */
export function summarizeChanges(fieldChanges, otherDates = []) {
  const changedFields = fieldChanges.map(change => change.field);
  const startDate = findEarliestDate([
    findStartDate(fieldChanges, changedFields),
    ...otherDates,
  ]);
  return {changedFields, startDate};
}
