import Big from 'big.js';
import {getMonth} from '../common/dates.js';
import {sumDecimals} from '../common/decimal.js';
import {isEmployedOn} from '../people/employment.js';
import {formatRoute} from '../mileage/trip.js';

const DETAIL_BUILDERS = {
  claim: ({catalogName, amount}) => ({description: catalogName, amount}),
  leave: ({catalogName, days}) => ({description: catalogName, days}),
  mileage: trip => ({
    description: formatRoute(trip),
    km: trip.km,
    rate: trip.rate,
    amount: trip.amount,
  }),
  overtime: ({startTime, endTime, hours, multiplier}) => ({
    description: `${startTime}–${endTime}`,
    hours,
    multiplier,
  }),
};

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

/** Returns an item for each of the `sources` that affects pay. */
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
    .map(source => ({
      requestId: source.requestId,
      type: source.type,
      date: source.date,
      isCarriedOver: getMonth(source.date) < period.month,
      ...DETAIL_BUILDERS[source.type](source),
      ...(source.type === 'claim' && {paidAmount: allocateClaim(source)}),
    }));
}
