import {addMonths} from '@tallyday/domain/common/dates';
import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatMoney, formatMonthName} from '@tallyday/domain/common/format';
import {EARNED_PARTS, getSignedAmount} from '@tallyday/domain/pay/payItems';

const RUN_PARTS = [
  ...EARNED_PARTS,
  {lineField: 'corrections', label: 'Corrections'},
  {lineField: 'adjustments', label: 'Adjustments'},
  {
    lineField: 'previousShortfall',
    label: 'Last month’s shortfalls',
    isDeduction: true,
  },
  {lineField: 'shortfall', label: 'Shortfalls not covered'},
];

/** Returns the `{label, amount}` parts of a run's `totals`, which add up to its net. */
export function listRunParts(totals) {
  return RUN_PARTS.filter(({lineField}) => totals[lineField]).map(part => ({
    label: part.label,
    amount: getSignedAmount(totals, part),
  }));
}

/** "RM 300.00 more than June", or null if the previous month has no run. */
export function describeMonthChange(
  {month, netTotal, previousNetTotal},
  company,
) {
  if (previousNetTotal === null) {
    return null;
  }
  const monthName = formatMonthName(addMonths(month, -1));
  const change = sumDecimals([netTotal, -previousNetTotal]);
  return change === 0
    ? `The same as ${monthName}`
    : `${formatMoney(Math.abs(change), company)} ${change > 0 ? 'more' : 'less'} than ${monthName}`;
}
