// Today's rules and inputs need not reproduce a line that version 1.0.0 locked.
// Such a line therefore keeps its locked amounts, and moves only by what has
// changed since its `baseline`: the inputs as they were at the upgrade.
import {isSameValue} from '../audit/fieldChanges.js';
import {sumDecimals} from '../common/decimal.js';
import {calculateEarnings} from './earnings.js';
import {
  buildPayItems,
  calculateItemAmounts,
  getItemKey,
  PAYABLE_TYPES,
} from './payItems.js';

const indexByKey = entries =>
  new Map(entries.map(entry => [getItemKey(entry), entry]));

// A category or a leave type can be renamed.
const isSameItem = (left, right) =>
  isSameValue({...left, description: null}, {...right, description: null});

function buildBaselineInput(input, lockedLine) {
  const {period, company, baseline} = input;
  const sources = indexByKey(input.sources);
  // A cancelled claim has no source now, but used its share of the cap then.
  const requestSources = lockedLine.items
    .filter(item => item.type !== 'leave')
    .filter(item => item.type === 'claim' || sources.has(getItemKey(item)))
    .map(item => ({...sources.get(getItemKey(item)), ...item}));
  return {
    period,
    company: {...company, terms: baseline.companyTerms},
    employee: {
      terms: baseline.employeeTerms,
      employmentPeriods: baseline.employmentPeriods,
    },
    holidayDates: baseline.holidayDates,
    sources: [...requestSources, ...baseline.leaveSources],
    earlierClaimsByMonth: baseline.earlierClaimsByMonth,
  };
}

/** A three-way merge: an item keeps its locked outcome unless it has changed since the baseline. */
function mergeItems(input, baselineInput, lockedLine) {
  const lockedItems = indexByKey(lockedLine.items);
  const baselineItems = indexByKey(buildPayItems(baselineInput));
  const items = indexByKey(buildPayItems(input));
  const baselineSources = indexByKey(baselineInput.sources);
  const sources = indexByKey(input.sources);
  const hasChanged = key =>
    !isSameItem(items.get(key), baselineItems.get(key)) ||
    (baselineSources.has(key) && !sources.has(key));
  return [...new Set([...lockedItems.keys(), ...items.keys()])]
    .flatMap(key => (hasChanged(key) ? items : lockedItems).get(key) ?? [])
    .filter(item => !input.baseline.cancelledIds.includes(item.requestId));
}

/** Returns the part of `change` that leads toward `difference`: the median of them and 0. */
function limitChange(change, difference) {
  return [0, change, difference].sort((left, right) => left - right)[1];
}

export function recalculateFromBaseline(input, lockedLine) {
  const baselineInput = buildBaselineInput(input, lockedLine);
  const items = mergeItems(input, baselineInput, lockedLine);
  const itemsByKey = indexByKey(items);
  const remainingItems = lockedLine.items.filter(item =>
    itemsByKey.has(getItemKey(item)),
  );
  const current = calculateEarnings(input, items);
  const baseline = calculateEarnings(baselineInput, remainingItems);
  const withCurrentEmployment = calculateEarnings(
    {
      ...baselineInput,
      employee: {...input.employee, terms: baselineInput.employee.terms},
    },
    [],
  );
  // A removed item is taken back at the price that was paid for it.
  const remaining = calculateItemAmounts(remainingItems, {
    getBasis: () => lockedLine,
    base: lockedLine.base,
    workingDates: [],
    currencyDigits: input.company.currencyDigits,
  });

  const line = {items};
  const setAmount = (field, summands) => {
    line[field] = Math.max(0, sumDecimals(summands));
  };
  for (const field of ['base', 'allowances']) {
    const amount = withCurrentEmployment[field];
    // The dates may have been edited between the lock and the upgrade. No day is
    // paid twice, and none is taken back that was not paid.
    const employmentChange = limitChange(
      sumDecimals([amount, -baseline[field]]),
      sumDecimals([amount, -lockedLine[field]]),
    );
    setAmount(field, [
      lockedLine[field],
      employmentChange,
      current[field],
      -amount,
    ]);
  }
  for (const {pay} of PAYABLE_TYPES) {
    const field = pay.lineField;
    setAmount(field, [remaining[field], current[field], -baseline[field]]);
  }
  return line;
}
