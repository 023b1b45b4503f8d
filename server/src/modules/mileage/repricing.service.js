import {formatDate, formatMoney} from '@tallyday/domain/common/format';
import {repriceTrips} from '@tallyday/domain/mileage/pricing';
import {formatRoute} from '@tallyday/domain/mileage/route';
import {publishChange} from '../../lib/changes.js';
import {insertRequestEvents} from '../requests/events.repository.js';
import {
  findCountedTrips,
  findOpeningDistances,
  updatePrices,
} from './tiers.repository.js';

/**
 * Prices again the tiered trips whose period contains `scope.date`, after the count
 * of `scope.employeeId` for `scope.vehicleTypeId` has changed. Their `version`
 * stays, and `cause` goes into their timelines. Needs the owner's lock.
 */
export async function repricePeriod(transaction, context, scope, cause) {
  const {actor} = context;
  const [openings, trips] = await Promise.all([
    findOpeningDistances(transaction, scope),
    findCountedTrips(transaction, scope),
  ]);
  const repricings = repriceTrips(
    [...openings, ...trips],
    actor.currencyDigits,
  );
  if (repricings.length === 0) {
    return;
  }
  const changes = repricings.filter(
    ({trip, price}) => price.amount !== trip.amount,
  );
  await Promise.all([
    updatePrices(
      transaction,
      scope.companyId,
      repricings.map(({trip, price}) => ({id: trip.id, ...price})),
    ),
    insertRequestEvents(
      transaction,
      context,
      changes.map(({trip, price}) => ({
        requestId: trip.id,
        kind: 'repriced',
        status: trip.status,
        details: {oldAmount: trip.amount, newAmount: price.amount, cause},
      })),
    ),
  ]);
  await publishChange(
    transaction,
    context,
    'recalculatedRequests',
    changes.map(({trip}) => trip.id),
  );
  const payInputs = changes
    .filter(({trip}) => trip.status === 'approved')
    .map(({trip, price}) => ({
      requestId: trip.id,
      reason: 'mileage rate',
      description: `${formatRoute(trip)}, ${formatDate(trip.date, 'd MMM')}: ${formatMoney(trip.amount, actor)} → ${formatMoney(price.amount, actor)}`,
    }));
  if (payInputs.length > 0) {
    await publishChange(transaction, context, 'payInputs', payInputs);
  }
}
