import Big from 'big.js';
import {formatDate, formatDecimal} from '../common/format.js';
import {
  calculateOneWayKm,
  calculateTotalKm,
  DISTANCE_DIGITS,
  formatKm,
} from './trip.js';

const MIN_COMPARABLE_TRIP_COUNT = 3;
const OUTLIER_RATIO = 0.2;
const OUTLIER_MARGIN_KM = 2;

function isDistanceOutlier({km, isRoundTrip}, {routeTripCount, medianKm}) {
  if (routeTripCount < MIN_COMPARABLE_TRIP_COUNT) {
    return false;
  }
  const excessKm = Big(calculateOneWayKm(km, isRoundTrip)).minus(medianKm);
  return (
    excessKm.gt(OUTLIER_MARGIN_KM) &&
    excessKm.gt(Big(medianKm).times(OUTLIER_RATIO))
  );
}

function buildOutlierWarning({km, isRoundTrip}, {routeTripCount, medianKm}) {
  const usualDistance = formatKm(
    Big(calculateTotalKm(medianKm, isRoundTrip)).round(DISTANCE_DIGITS),
  );
  return {
    code: 'distance_outlier',
    title: 'Longer than usual',
    label: `Usually ${usualDistance}`,
    message: `The ${formatDecimal(routeTripCount)} approved trips on this route were about ${usualDistance}${isRoundTrip ? ' there and back' : ''}. This one is ${formatKm(km)}.`,
  };
}

/**
 * `history` describes the owner's other records: `isDuplicate`,
 * `hasOdometerOverlap`, `isOnLeave`, and the `routeTripCount` and one-way
 * `medianKm` of the approved trips between the same two places.
 */
export function listMileageWarnings(trip, history) {
  return [
    history.isDuplicate && {
      code: 'duplicate_trip',
      title: 'Possible duplicate',
      label: 'Same trip that day',
      message: `Another trip from ${trip.fromPlace} to ${trip.toPlace} was already submitted for ${formatDate(trip.date)}.`,
    },
    isDistanceOutlier(trip, history) && buildOutlierWarning(trip, history),
    history.hasOdometerOverlap && {
      code: 'odometer_overlap',
      title: 'Odometer readings overlap',
      label: 'Odometer overlap',
      message: `Another trip already covers some of the readings from ${formatDecimal(trip.odometerStart)} to ${formatDecimal(trip.odometerEnd)}.`,
    },
    history.isOnLeave && {
      code: 'on_leave',
      title: 'On a day of leave',
      label: 'On leave that day',
      message: `${formatDate(trip.date)} is a full day of approved leave.`,
    },
  ].filter(Boolean);
}
