import Big from 'big.js';
import {getMonth} from '../dates.js';
import {sumDecimals} from '../decimal.js';
import {isEmployedOn} from '../employment.js';

export function filterItemsByType(items, type) {
  return items.filter(item => item.type === type);
}

export function sumItemField(items, field) {
  return sumDecimals(items.map(item => item[field]));
}

function affectsPay(employee, {type, date, isPaid, isHoliday}) {
  return (
    type !== 'leave' || (!isPaid && !isHoliday && isEmployedOn(employee, date))
  );
}

/** Creates a function that charges a claim to its month's cap and returns the paid part. */
function createClaimAllocator(monthlyClaimCap, paidClaimsByMonth) {
  const paidTotals = {...paidClaimsByMonth};
  return ({date, amount}) => {
    if (monthlyClaimCap === null) {
      return amount;
    }
    const month = getMonth(date);
    const paidTotal = Big(paidTotals[month] ?? 0);
    const remainingCap = Big(monthlyClaimCap).minus(paidTotal).toNumber();
    const paidAmount = Math.max(0, Math.min(amount, remainingCap));
    paidTotals[month] = paidTotal.plus(paidAmount);
    return paidAmount;
  };
}

/** Returns the `sources` that affect pay, with `isCarriedOver` and a claim's `paidAmount`. */
export function buildPayItems({
  period,
  company,
  employee,
  sources,
  paidClaimsByMonth,
}) {
  const allocateClaim = createClaimAllocator(
    company.monthlyClaimCap,
    paidClaimsByMonth,
  );
  return sources
    .filter(source => affectsPay(employee, source))
    .map(({isPaid, isHoliday, ...item}) => {
      item.isCarriedOver = getMonth(item.date) < period.month;
      if (item.type === 'claim') {
        item.paidAmount = allocateClaim(item);
      }
      return item;
    });
}
