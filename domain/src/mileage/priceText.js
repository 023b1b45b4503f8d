import {formatMoney} from '../common/format.js';
import {formatDistance} from './distance.js';
import {sumExpenses} from './pricing.js';

const EXPENSE_NOUNS = {toll: 'tolls', parking: 'parking'};

/** "20 km × RM 0.85, then 11.5 km × RM 0.75 above 500 km". */
export function formatRateParts({rateParts, distanceUnit}, currency) {
  return rateParts
    .map(({distance, rate, above}) => {
      const product = `${formatDistance(distance, distanceUnit)} × ${formatMoney(rate, currency)}`;
      return above > 0
        ? `${product} above ${formatDistance(above, distanceUnit)}`
        : product;
    })
    .join(', then ');
}

/** "RM 6.10 tolls and parking", or null without expenses. */
export function formatExpenses(trip, currency) {
  const nouns = Object.keys(EXPENSE_NOUNS)
    .filter(kind => sumExpenses(trip, kind) > 0)
    .map(kind => EXPENSE_NOUNS[kind]);
  return nouns.length === 0
    ? null
    : `${formatMoney(sumExpenses(trip), currency)} ${nouns.join(' and ')}`;
}

/** "31.5 km × RM 0.60 + RM 6.10 tolls and parking". */
export function formatTripPrice(trip, currency) {
  return [formatRateParts(trip, currency), formatExpenses(trip, currency)]
    .filter(Boolean)
    .join(' + ');
}

/** "RM 0.60 / km", "RM 0.85 / km up to 500 km, then RM 0.75". */
export function formatRateTable(tiers, company) {
  const {distanceUnit} = company;
  return tiers
    .map(({upTo, rate}, index) =>
      [
        formatMoney(rate, company),
        index === 0 && `/ ${distanceUnit}`,
        upTo !== null && `up to ${formatDistance(upTo, distanceUnit)}`,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join(', then ');
}
