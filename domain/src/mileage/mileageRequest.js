import {formatMoney} from '../common/format.js';
import {mileagePay} from './mileagePay.js';
import {formatRoute, mileageDraftSchema, mileageFieldsSchema} from './trip.js';

export const mileageRequest = {
  type: 'mileage',
  sortOrder: 10,
  label: 'Trip',
  describeRequest: (trip, currency) =>
    `${formatRoute(trip)}, ${formatMoney(trip.amount, currency)}`,
  getSchemas: () => ({
    draft: mileageDraftSchema,
    submission: mileageFieldsSchema,
  }),
  cancellation: {noun: 'trip'},
  pay: mileagePay,
};
