import {sumField} from '../common/decimal.js';
import {formatCount} from '../common/format.js';
import {formatKm, formatRoute} from './trip.js';

export const mileagePay = {
  lineField: 'mileage',
  label: 'Mileage',
  isReimbursement: true,

  createItemBuilder: () => trip => ({
    description: formatRoute(trip),
    km: trip.km,
    rate: trip.rate,
    amount: trip.amount,
  }),

  calculateAmounts: items => ({mileage: sumField(items, 'amount')}),

  describeItems: items =>
    `${formatCount(items.length, 'trip')} · ${formatKm(sumField(items, 'km'))}`,
};
