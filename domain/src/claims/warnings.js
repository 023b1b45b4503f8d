import {getMonth} from '../common/dates.js';
import {formatDate, formatMoney, formatMonthName} from '../common/format.js';

/** `monthTotal` sums the owner's pending and approved claims of the month, including `claim`. */
export function listClaimWarnings(
  {date, amount},
  {monthTotal, monthlyClaimCap, isDuplicate, currency},
) {
  return [
    monthlyClaimCap !== null &&
      monthTotal > monthlyClaimCap && {
        code: 'over_monthly_cap',
        title: 'Over the monthly cap',
        label: 'Over monthly cap',
        message: `This brings claims for ${formatMonthName(getMonth(date))} to ${formatMoney(monthTotal, currency)}. Anything above ${formatMoney(monthlyClaimCap, currency)} is not paid.`,
      },
    isDuplicate && {
      code: 'duplicate_claim',
      title: 'Possible duplicate',
      label: 'Same claim that day',
      message: `Another claim of ${formatMoney(amount, currency)} in this category was submitted for ${formatDate(date)}.`,
    },
  ].filter(Boolean);
}
