import {mergeObjects} from '../common/collections.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {MONEY_LIMIT} from '../common/money.js';
import {getEmploymentDates, isEmployedOn} from '../people/employment.js';
import {isAdjustmentDue} from './adjustment.js';
import {calculateEarnings} from './earnings.js';
import {addRates, getPayBasis} from './payBasis.js';
import {getPayDescriptor, sumEarnedAmounts} from './payItems.js';

/** The calculated amounts of a pay line. */
export const PAY_AMOUNT_FIELDS = [
  'base',
  'allowances',
  'overtimePay',
  'claims',
  'claimsOverCap',
  'mileage',
  'unpaidLeaveDeduction',
  'corrections',
  'adjustments',
  'previousShortfall',
  'shortfall',
  'net',
];

/** Lists the basis of each item whose rate is not that of `lineBasis`. */
function listItemRates(input, items, lineBasis) {
  return items.flatMap(({type, date}) => {
    const {rateField} = getPayDescriptor(type);
    const basis = rateField && addRates(getPayBasis(input, date));
    return basis && basis[rateField] !== lineBasis[rateField]
      ? [{type, date, ...basis}]
      : [];
  });
}

/**
 * Calculates one employee's line, or returns null for someone who is not employed
 * in the period and has nothing to settle. `input` is that of `calculateEarnings`, with:
 *
 * - `correctionItems`: results of `buildCorrection`.
 * - `adjustments`: those whose months include the period.
 * - `previousShortfall`: what the latest locked line moved to this one.
 */
export function calculatePayLine(input) {
  const {period, employee, correctionItems, previousShortfall} = input;
  const earnings = calculateEarnings(input);
  const endDate = period.dates.at(-1);
  const lastEmployedDate = period.dates.findLast(date =>
    isEmployedOn(employee, date),
  );
  const adjustmentItems = input.adjustments.filter(adjustment =>
    isAdjustmentDue(adjustment, employee, period.month),
  );
  const hasEntries = [earnings.items, correctionItems, adjustmentItems].some(
    entries => entries.length > 0,
  );
  if (!lastEmployedDate && !hasEntries && previousShortfall === 0) {
    return null;
  }

  const basis = addRates(getPayBasis(input, lastEmployedDate ?? endDate));
  const corrections = sumField(correctionItems, 'amount');
  const adjustments = sumField(adjustmentItems, 'amount');
  const balance = sumDecimals([
    sumEarnedAmounts(earnings),
    corrections,
    adjustments,
    -previousShortfall,
  ]);
  const {terminationDate} = getEmploymentDates(employee);
  return mergeObjects(basis, earnings, {
    itemRates: listItemRates(input, earnings.items, basis),
    corrections,
    correctionItems,
    adjustments,
    adjustmentItems,
    previousShortfall,
    shortfall: Math.max(0, -balance),
    isShortfallOwed:
      balance < 0 && terminationDate !== null && terminationDate <= endDate,
    net: Math.max(0, balance),
  });
}

export function exceedsMoneyLimit(line) {
  return PAY_AMOUNT_FIELDS.some(field => Math.abs(line[field]) >= MONEY_LIMIT);
}
