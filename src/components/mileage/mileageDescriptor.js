import {getMonth} from '@tallyday/domain/common/dates';
import {
  formatCount,
  formatDecimal,
  formatMoney,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {
  calculateMileageAmount,
  formatKm,
  formatRoute,
} from '@tallyday/domain/mileage/trip';
import {
  formatTripDistance,
  formatTripPrice,
} from '../../utils/mileage/tripText';
import {
  AMOUNT_TOTAL,
  formatRequestAmount,
} from '../../utils/requests/requestAmount';
import {MileageForm} from './MileageForm';
import {TripShortcuts} from './TripShortcuts';

export const mileageDescriptor = {
  type: 'mileage',
  sortOrder: 10,
  label: 'Mileage',
  noun: 'Trip',
  icon: 'navigation',
  filterLabel: 'Mileage',
  newRequestHint: 'A trip in your own vehicle',
  fieldsTitle: 'Trip',
  Form: MileageForm,
  OwnerShortcuts: TripShortcuts,
  getListRoute: ({date}) => ['MileageLog', {month: getMonth(date)}],
  getQueuedFields: ({km}, {company, settings}) => ({
    amount: calculateMileageAmount(
      km,
      settings.mileageRate,
      company.currencyDigits,
    ),
  }),
  summarizeRequest(trip, {company, formatDay}) {
    const {fromPlace, toPlace} = trip;
    const amountText = formatRequestAmount(trip, company);
    return {
      title:
        fromPlace || toPlace
          ? formatRoute({fromPlace: fromPlace ?? '…', toPlace: toPlace ?? '…'})
          : 'Trip',
      details: [formatDay(trip.date), trip.km > 0 && formatTripDistance(trip)],
      // The server prices a trip at the rate in force when it arrives.
      quantity: amountText && trip.outboxEntry ? `≈ ${amountText}` : amountText,
    };
  },
  describeFields: (trip, {company, formatDay}) => ({
    caption: formatTripPrice(trip, company),
    fields: {
      Date: formatDay(trip.date),
      Route: formatRoute(trip),
      Distance: formatTripDistance(trip),
      Odometer:
        trip.odometerEnd !== null &&
        `${formatDecimal(trip.odometerStart)} → ${formatDecimal(trip.odometerEnd)}`,
      Purpose: trip.purpose,
    },
  }),
  describeOwner: ({monthSoFar: totals}) =>
    totals &&
    `${formatMonthName(totals.month)} so far: ${formatCount(totals.tripCount, 'trip')} · ${formatKm(totals.km)}`,
  describePayItem: (item, line) => ({
    value: formatMoney(item.amount, line),
    detail: formatTripPrice(item, line),
  }),
  approvalTotal: AMOUNT_TOTAL,
  dashboardTotal: {
    label: 'Mileage',
    formatTotal: ({mileageTotal}, company) =>
      formatMoney(mileageTotal, company),
  },
};
