import {formatMoney} from '../common/format.js';
import {memoize} from '../common/memoize.js';
import {mileagePay} from './mileagePay.js';
import {getDistanceAmount, sumExpenses} from './pricing.js';
import {formatRoute} from './route.js';
import {createTripDraftSchema, createTripFieldsSchema} from './trip.js';

const getUnitSchemas = memoize(distanceUnit =>
  memoize(currencyDigits => ({
    draft: createTripDraftSchema({currencyDigits, distanceUnit}),
    submission: createTripFieldsSchema({currencyDigits, distanceUnit}),
  })),
);

export const mileageRequest = {
  type: 'mileage',
  sortOrder: 10,
  label: 'Trip',
  describeRequest: (trip, currency) =>
    `${formatRoute(trip)}, ${formatMoney(trip.amount, currency)}`,
  getSchemas: (currencyDigits, distanceUnit = 'km') =>
    getUnitSchemas(distanceUnit)(currencyDigits),
  // Receipts belong to the trip, and one photo can show several.
  needsReview: trip =>
    trip.attachments.length === 0 &&
    sumExpenses(trip) > getDistanceAmount(trip),
  cancellation: {noun: 'trip'},
  pay: mileagePay,
};
