import {sumField} from '../common/decimal.js';
import {formatCount} from '../common/format.js';
import {formatDistance} from './distance.js';
import {expandPlainTrip} from './pricing.js';
import {formatRoute} from './route.js';

// `km` × `rate` explains the whole amount.
function isPlainTrip({km, distanceUnit, rateParts: [part], expenses}) {
  return (
    distanceUnit === 'km' &&
    part.distance === km &&
    part.above === 0 &&
    expenses.length === 0
  );
}

export const mileagePay = {
  lineField: 'mileage',
  label: 'Mileage',
  isReimbursement: true,

  createItemBuilder: () => source => {
    const trip = expandPlainTrip(source);
    const {distance, distanceUnit, rateParts, expenses} = trip;
    return {
      description: formatRoute(trip),
      km: trip.km,
      rate: trip.rate,
      amount: trip.amount,
      ...(!isPlainTrip(trip) && {distance, distanceUnit, rateParts, expenses}),
    };
  },

  calculateAmounts: items => ({mileage: sumField(items, 'amount')}),

  describeItems(items) {
    const trips = items.map(expandPlainTrip);
    const unit = trips[0]?.distanceUnit ?? 'km';
    return `${formatCount(trips.length, 'trip')} · ${formatDistance(sumField(trips, 'distance'), unit)}`;
  },
};
