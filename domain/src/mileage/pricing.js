import Big from 'big.js';
import {isInRange} from '../common/dates.js';
import {sumDecimals, sumField} from '../common/decimal.js';
import {roundMoney} from '../common/money.js';

/** The distance that is priced, and that counts towards the tiers. */
export function getClaimedDistance({distance, commuteDistance}) {
  return Big(distance)
    .minus(commuteDistance ?? 0)
    .toNumber();
}

function splitByTier(distance, tiers, priorDistance) {
  const endDistance = sumDecimals([priorDistance, distance]);
  return tiers.flatMap(({upTo, rate}, index) => {
    const above = index === 0 ? 0 : tiers[index - 1].upTo;
    const partDistance = Big(Math.min(endDistance, upTo ?? Infinity))
      .minus(Math.max(priorDistance, above))
      .toNumber();
    return partDistance > 0 ? [{distance: partDistance, rate, above}] : [];
  });
}

/**
 * Prices a `trip` of `{distance, commuteDistance?, expenses?}`, whose claimed
 * distance is positive, after `priorDistance` in the same period. Each of the
 * `rateParts` is the `{distance, rate}` in the tier that starts `above` a distance.
 */
export function priceTrip(trip, {tiers, priorDistance = 0, currencyDigits}) {
  const rateParts = splitByTier(getClaimedDistance(trip), tiers, priorDistance);
  const distanceAmount = roundMoney(
    rateParts.reduce(
      (total, {distance, rate}) => total.plus(Big(distance).times(rate)),
      Big(0),
    ),
    currencyDigits,
  );
  return {
    rate: rateParts[0].rate,
    rateParts,
    amount: sumDecimals([distanceAmount, sumExpenses(trip)]),
  };
}

/** Sums the `expenses` of a trip, or only those of `kind`. */
export function sumExpenses({expenses = []}, kind) {
  return sumField(
    expenses.filter(expense => !kind || expense.kind === kind),
    'amount',
  );
}

/** The part of a priced trip's `amount` that pays for its distance. */
export function getDistanceAmount(trip) {
  return Big(trip.amount).minus(sumExpenses(trip)).toNumber();
}

/** Sums the claimed distance of the `entries` that are dated in `period`. */
export function sumPeriodDistance(entries, period) {
  return sumDecimals(
    entries.filter(({date}) => isInRange(period, date)).map(getClaimedDistance),
  );
}

function isSameSplit(leftParts, rightParts) {
  const serializeParts = parts =>
    parts.map(({distance, above}) => `${distance}/${above}`).join();
  return serializeParts(leftParts) === serializeParts(rightParts);
}

/**
 * `entries` are one person's opening distances, then their counted trips in
 * submission order, for one vehicle type. A trip with a `tariff`, the `{tiers,
 * startDate, endDate}` that it was submitted under, is priced again. Returns
 * `{trip, price}` for each whose parts differ.
 */
export function repriceTrips(entries, currencyDigits) {
  const countersByPeriod = new Map();
  return entries.flatMap((trip, index) => {
    if (!trip.tariff) {
      return [];
    }
    const {tiers, startDate, endDate} = trip.tariff;
    const periodKey = startDate + endDate;
    const counter = countersByPeriod.get(periodKey) ?? {index: 0, distance: 0};
    const priorDistance = sumDecimals([
      counter.distance,
      sumPeriodDistance(entries.slice(counter.index, index), trip.tariff),
    ]);
    countersByPeriod.set(periodKey, {index, distance: priorDistance});
    const price = priceTrip(trip, {tiers, priorDistance, currencyDigits});
    return isSameSplit(price.rateParts, trip.rateParts) ? [] : [{trip, price}];
  });
}

/** Adds the other priced fields to a record that has only the `km` and `rate` of a plain trip. */
export function expandPlainTrip(record) {
  const {km, rate} = record;
  return {
    distance: km,
    distanceUnit: 'km',
    rateParts: rate == null ? [] : [{distance: km, rate, above: 0}],
    commuteDistance: null,
    expenses: [],
    legs: [],
    ...record,
  };
}
