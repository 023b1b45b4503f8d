import {getMonth} from '../common/dates.js';
import {sumDecimals} from '../common/decimal.js';
import {REQUEST_TYPE_DESCRIPTORS} from '../requests/requestTypes.js';

/**
 * The request types that affect pay. The `pay` of each has:
 * - `lineField` and `label`: its amount on a line and on the payslip.
 * - `isDeduction` or `isReimbursement`, unless that amount is an earning.
 * - `rateField`, if the salary prices it: `dailyRate` or `hourlyRate`.
 * - `isTakenWithoutItem`, if a lock also takes a request that has no item, so
 *   that an item which it gains later is a correction.
 * - `createItemBuilder(input)`: given the input of `calculateEarnings`, returns a
 *   function from a source to its item's fields, or to null if it has no effect.
 * - `calculateAmounts(items, {getBasis, base, workingDates, currencyDigits})`: returns line fields.
 * - `describeItems(items)` and, optionally, `getNote(line)`: payslip text.
 */
export const PAYABLE_TYPES = REQUEST_TYPE_DESCRIPTORS.filter(({pay}) => pay);

/** The `{lineField, label, isDeduction}` of each amount that a month earns by itself. */
export const EARNED_PARTS = [
  {lineField: 'base', label: 'Base pay'},
  {lineField: 'allowances', label: 'Allowances'},
  ...PAYABLE_TYPES.map(({pay}) => pay),
];

export function getPayDescriptor(type) {
  return PAYABLE_TYPES.find(descriptor => descriptor.type === type).pay;
}

/** Returns what `part` of `amounts` adds to the net. */
export function getSignedAmount(amounts, {lineField, isDeduction}) {
  return isDeduction ? 0 - amounts[lineField] : amounts[lineField];
}

export function sumEarnedAmounts(amounts) {
  return sumDecimals(EARNED_PARTS.map(part => getSignedAmount(amounts, part)));
}

export function filterItemsByType(items, type) {
  return items.filter(item => item.type === type);
}

/** Identifies an item or a source: a leave request has one per date. */
export function getItemKey({requestId, date}) {
  return `${requestId}:${date}`;
}

/** Returns an item for each of `input.sources` that affects pay. */
export function buildPayItems(input) {
  const itemBuilders = new Map(
    PAYABLE_TYPES.map(({type, pay}) => [type, pay.createItemBuilder(input)]),
  );
  return input.sources.flatMap(source => {
    const {requestId, type, date} = source;
    const fields = itemBuilders.get(type)(source);
    const isCarriedOver = getMonth(date) < input.period.month;
    return fields ? [{requestId, type, date, isCarriedOver, ...fields}] : [];
  });
}

/** Returns the line fields of every type. `pricing` goes to its `calculateAmounts`. */
export function calculateItemAmounts(items, pricing) {
  return Object.assign(
    {},
    ...PAYABLE_TYPES.map(({type, pay}) =>
      pay.calculateAmounts(filterItemsByType(items, type), pricing),
    ),
  );
}
