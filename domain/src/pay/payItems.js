import {getMonth} from '../common/dates.js';
import {REQUEST_TYPE_DESCRIPTORS} from '../requests/requestTypes.js';

/**
 * The request types that affect pay. The `pay` of each has:
 * - `lineField` and `label`: its amount on a line and on the payslip.
 * - `isDeduction` or `isReimbursement`, unless that amount is an earning.
 * - `createItemBuilder(input)`: given the input of `calculatePayLine`, returns a
 *   function from a source to its item's fields, or to null if it has no effect.
 * - `calculateAmounts(items, {basis, base, currencyDigits})`: returns line fields.
 * - `describeItems(items)` and, optionally, `getNote(line)`: payslip text.
 */
export const PAYABLE_TYPES = REQUEST_TYPE_DESCRIPTORS.filter(({pay}) => pay);

export function filterItemsByType(items, type) {
  return items.filter(item => item.type === type);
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
