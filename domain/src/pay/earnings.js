import {getPayBasis} from './payBasis.js';
import {buildPayItems, calculateItemAmounts} from './payItems.js';
import {calculateMonthlyPay} from './proration.js';

/**
 * Calculates what one employee earns in one month, before corrections,
 * adjustments and shortfalls. `input` has:
 *
 * - `period`: the result of `createPayPeriod`.
 * - `company`, `employee` and `holidayDates`.
 * - `sources`: the approved requests and leave dates that belong to the line,
 *   oldest first, which is the order in which claims consume the cap.
 * - `earlierClaimsByMonth`: the claims that earlier runs took, by month of their date.
 */
export function calculateEarnings(input, items = buildPayItems(input)) {
  const {workingDates, ...monthlyPay} = calculateMonthlyPay(input);
  return {
    ...monthlyPay,
    ...calculateItemAmounts(items, {
      getBasis: date => getPayBasis(input, date),
      base: monthlyPay.base,
      workingDates,
      currencyDigits: input.company.currencyDigits,
    }),
    items,
  };
}
