import {mergeObjects} from '@tallyday/domain/common/collections';
import {listRouteLegs} from '@tallyday/domain/mileage/legs';
import {priceTrip} from '@tallyday/domain/mileage/pricing';
import {getRateTable, isTiered} from '@tallyday/domain/mileage/rates';
import {normalizePlace} from '@tallyday/domain/mileage/route';
import {findTripErrors} from '@tallyday/domain/mileage/trip';
import {
  getFirstVehicleTypeId,
  getTierPeriod,
} from '@tallyday/domain/mileage/vehicleType';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {hashText} from '../../lib/hash.js';
import {saveLegs} from './legs.repository.js';
import {repricePeriod} from './repricing.service.js';
import {findPeriodTotals, findPricingInput} from './tiers.repository.js';

/** The statuses of trips that count towards totals and tiers. */
export const COUNTED_STATUSES = ['pending', 'approved'];

export function listKeyedLegs(trip) {
  return listRouteLegs(trip).map(leg => ({
    ...leg,
    fromKey: normalizePlace(leg.fromPlace),
    toKey: normalizePlace(leg.toPlace),
  }));
}

/** Returns the keys by which trips through the same places are one route. */
export function getRouteKeys(trip) {
  const legs = listKeyedLegs(trip);
  const toKeys = legs.map(leg => leg.toKey);
  return {
    fromKey: legs[0].fromKey,
    // The names of 20 stops would not fit an index entry.
    toKey: trip.hasStops
      ? hashText(toKeys.join('\n')).toString('hex')
      : toKeys[0],
  };
}

/** Returns the fields that a submission adds to the `entered` trip. */
export async function prepareTrip(transaction, {actor, today}, entered) {
  const {currencyDigits} = actor;
  const vehicleTypeId =
    entered.vehicleTypeId ?? getFirstVehicleTypeId(entered.companyId);
  const trip = {...entered, vehicleTypeId};
  const vehicleType = await findPricingInput(transaction, trip);
  const tiers = vehicleType && getRateTable(vehicleType.terms, trip.date);
  assertNoFieldErrors(findTripErrors(trip, {today, tiers, currencyDigits}));
  const period = getTierPeriod(vehicleType, trip.date);
  const [{distance: priorDistance}] = isTiered(tiers)
    ? await findPeriodTotals(transaction, trip, [{vehicleTypeId, ...period}])
    : [{distance: 0}];
  const price = priceTrip(trip, {tiers, priorDistance, currencyDigits});
  return mergeObjects(getRouteKeys(trip), price, {
    vehicleTypeId,
    vehicleTypeName: vehicleType.name,
    tariff: isTiered(tiers) ? {tiers, ...period} : null,
    submissionNumber: vehicleType.submissionNumber,
  });
}

/** A trip that is rejected, withdrawn or cancelled leaves the count of its period. */
export async function applyTripTransition(transaction, context, trip) {
  if (trip.status === 'draft') {
    return;
  }
  await Promise.all([
    trip.hasStops && saveLegs(transaction, trip, listKeyedLegs(trip)),
    !COUNTED_STATUSES.includes(trip.status) &&
      repricePeriod(transaction, context, trip, `trip_${trip.status}`),
  ]);
}
