import {getYear} from '../common/dates.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {formatMonth, formatMonthName} from '../common/format.js';
import {calculateEarnings} from './earnings.js';
import {recalculateFromBaseline} from './baselineLine.js';
import {EARNED_PARTS, getPayDescriptor, getSignedAmount} from './payItems.js';

const EMPTY_LINE = {
  ...Object.fromEntries(EARNED_PARTS.map(({lineField}) => [lineField, 0])),
  items: [],
};

/** "June", with the year added when it differs from that of `currentMonth`. */
export function formatMonthNear(month, currentMonth) {
  return getYear(month) === getYear(currentMonth)
    ? formatMonthName(month)
    : formatMonth(month);
}

function wasPaidElsewhere({employee, period}) {
  const {lastMonthPaidElsewhere} = employee;
  return (
    lastMonthPaidElsewhere !== null && period.month <= lastMonthPaidElsewhere
  );
}

/**
 * Returns the earned amounts and the `items` of a locked month by today's inputs.
 * `input` is that of `calculateEarnings`, with the `lockedLine` and, for a month
 * that version 1.0.0 locked, the `baseline`. Either may be null.
 */
export function recalculateLockedLine(input) {
  if (wasPaidElsewhere(input)) {
    return EMPTY_LINE;
  }
  return input.baseline
    ? recalculateFromBaseline(input, input.lockedLine ?? EMPTY_LINE)
    : calculateEarnings(input);
}

/** Returns the ids of the requests among a locked line's `sources` that `recalculatedLine` no longer pays. */
export function listReversedIds(sources, recalculatedLine) {
  const paidIds = new Set(recalculatedLine.items.map(item => item.requestId));
  return sources
    .filter(({type}) => !getPayDescriptor(type).isDeduction)
    .map(({requestId}) => requestId)
    .filter(requestId => !paidIds.has(requestId));
}

// A company-wide change is recorded for everyone, also where it alters no amount.
function listRelevantChanges(changes, parts) {
  const relevantChanges = changes.filter(
    ({lineFields}) =>
      !lineFields || parts.some(({field}) => lineFields.includes(field)),
  );
  return relevantChanges.length > 0 ? relevantChanges : changes;
}

/**
 * Returns the correction that the run of `runMonth` pays for the locked `month`,
 * or null if nothing is due. `earlierParts` are the `parts` of its locked
 * corrections, and `changes` what has changed since, oldest first.
 */
export function buildCorrection(
  {month, lockedLine, earlierParts, changes},
  recalculatedLine,
  runMonth,
) {
  const parts = EARNED_PARTS.map(part => ({
    field: part.lineField,
    amount: sumDecimals([
      getSignedAmount(recalculatedLine, part),
      -getSignedAmount(lockedLine ?? EMPTY_LINE, part),
      ...earlierParts
        .filter(({field}) => field === part.lineField)
        .map(({amount}) => -amount),
    ]),
  })).filter(({amount}) => amount !== 0);
  const amount = sumField(parts, 'amount');
  if (amount === 0) {
    return null;
  }
  const relevantChanges = listRelevantChanges(changes, parts);
  const reasons = [...new Set(relevantChanges.map(({reason}) => reason))];
  return {
    month,
    amount,
    description: `Correction for ${formatMonthNear(month, runMonth)}: ${reasons.join(', ')}`,
    reasons,
    parts,
    changes: relevantChanges.map(({reason, description, actorName, date}) => ({
      reason,
      description,
      actorName,
      date,
    })),
  };
}
