import {getMonth} from '@tallyday/domain/common/dates';
import {
  formatCount,
  formatMoney,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {
  formatExpenses,
  formatRateParts,
  formatTripPrice,
} from '@tallyday/domain/mileage/priceText';
import {expandPlainTrip, priceTrip} from '@tallyday/domain/mileage/pricing';
import {createFlatTable} from '@tallyday/domain/mileage/rates';
import {formatRoute} from '@tallyday/domain/mileage/route';
import {getFirstVehicleTypeId} from '@tallyday/domain/mileage/vehicleType';
import {joinDetails} from '../../utils/common/text';
import {
  formatOdometer,
  formatRatedDistance,
  formatRouteTitle,
  formatTripDistance,
  hasSinglePart,
  summarizeRecording,
} from '../../utils/mileage/tripText';
import {
  AMOUNT_TOTAL,
  formatRequestAmount,
} from '../../utils/requests/requestAmount';
import {MileageForm} from './MileageForm';
import {TripAmounts} from './TripAmounts';
import {TripShortcuts} from './TripShortcuts';
import {TripStops} from './TripStops';

const REPRICING_CAUSES = {
  trip_rejected: 'An earlier trip was rejected',
  trip_withdrawn: 'An earlier trip was withdrawn',
  trip_cancelled: 'An earlier trip was cancelled',
  opening_distance: 'The opening distance changed',
};

// A stored body that has only `km` is a plain trip at the company's flat rate.
function getQueuedFields(body, {company, settings}) {
  const trip = expandPlainTrip(body);
  const tiers = createFlatTable(settings.mileageRate);
  const isUnpriced = !body.distanceUnit && tiers && body.km > 0;
  return {
    vehicleTypeId: getFirstVehicleTypeId(company.id),
    ...trip,
    ...(isUnpriced && priceTrip(trip, {...company, tiers})),
  };
}

function listPriceDetails(trip, company) {
  const {distanceUnit, commuteDistance} = trip;
  return [
    trip.distance > 0 && formatRatedDistance(trip, company),
    commuteDistance > 0 &&
      `${formatDistance(commuteDistance, distanceUnit)} commute not claimed`,
    trip.status !== 'draft' && formatExpenses(trip, company),
  ];
}

function describeFields(trip, {company, formatDay}) {
  const {distanceUnit, commuteDistance} = trip;
  const distanceText = formatTripDistance(trip, distanceUnit);
  return {
    caption: hasSinglePart(trip)
      ? formatRateParts(trip, company)
      : joinDetails(distanceText, formatExpenses(trip, company)),
    fields: {
      Date: formatDay(trip.date),
      Route: trip.legs.length === 0 && formatRoute(trip),
      Vehicle:
        trip.vehicleTypeId !== getFirstVehicleTypeId(company.id) &&
        trip.vehicleTypeName,
      Distance: distanceText,
      'Less commute':
        commuteDistance > 0 && formatDistance(commuteDistance, distanceUnit),
      Odometer: formatOdometer(trip),
      Purpose: trip.purpose,
    },
  };
}

export const mileageDescriptor = {
  type: 'mileage',
  sortOrder: 10,
  label: 'Mileage',
  noun: 'Trip',
  icon: 'navigation',
  filterLabel: 'Mileage',
  newRequestHint: 'A trip in your own vehicle',
  fieldsTitle: 'Trip',
  attachmentNoun: 'Receipt',
  Form: MileageForm,
  LeadingSections: TripStops,
  DetailSections: TripAmounts,
  OwnerShortcuts: TripShortcuts,
  getListRoute: ({date}) => ['MileageLog', {month: getMonth(date)}],
  getQueuedFields,
  summarizeRequest(trip, {company, formatDay}) {
    const amountText = formatRequestAmount(trip, company);
    return {
      title: trip.fromPlace || trip.toPlace ? formatRouteTitle(trip) : 'Trip',
      details: [formatDay(trip.date), ...listPriceDetails(trip, company)],
      pendingBadge: summarizeRecording(trip),
      // The server prices a trip when it arrives.
      quantity: amountText && trip.outboxEntry ? `≈ ${amountText}` : amountText,
    };
  },
  describeFields,
  describeOwner: ({monthSoFar: totals, distanceUnit}) =>
    totals &&
    `${formatMonthName(totals.month)} so far: ${formatCount(totals.tripCount, 'trip')} · ${formatDistance(totals.distance, distanceUnit)}`,
  eventDescribers: {
    repriced: ({details}, trip, {company}) => ({
      icon: 'refresh-cw',
      title: `Repriced from ${formatMoney(details.oldAmount, company)} to ${formatMoney(details.newAmount, company)}`,
      badges: [{label: REPRICING_CAUSES[details.cause]}].filter(
        ({label}) => label,
      ),
    }),
  },
  describePayItem: (item, line) => ({
    value: formatMoney(item.amount, line),
    detail: formatTripPrice(expandPlainTrip(item), line),
  }),
  approvalTotal: AMOUNT_TOTAL,
  dashboardTotal: {
    label: 'Mileage',
    formatTotal: ({mileageTotal}, company) =>
      formatMoney(mileageTotal, company),
  },
};
