import Big from 'big.js';
import {formatDate, formatDecimal} from '../common/format.js';
import {
  calculateTotalDistance,
  formatDistance,
  roundDistance,
} from './distance.js';

const MIN_COMPARABLE_TRIP_COUNT = 3;
const OUTLIER_RATIO = 0.2;
const OUTLIER_MARGINS = {km: 2, mi: 1.24};

function isDistanceOutlier({distance, routeTripCount, medianDistance}, unit) {
  if (routeTripCount < MIN_COMPARABLE_TRIP_COUNT) {
    return false;
  }
  const excess = Big(distance).minus(medianDistance);
  return (
    excess.gt(OUTLIER_MARGINS[unit]) &&
    excess.gt(Big(medianDistance).times(OUTLIER_RATIO))
  );
}

const describeLeg = ({fromPlace, toPlace}) => `from ${fromPlace} to ${toPlace}`;

function buildOutlierWarning({distanceUnit, isRoundTrip}, legs) {
  const outliers = legs.filter(leg => isDistanceOutlier(leg, distanceUnit));
  const formatTotal = distance =>
    formatDistance(
      roundDistance(calculateTotalDistance(distance, isRoundTrip)),
      distanceUnit,
    );
  const hasStops = legs.length > 1;
  return (
    outliers.length > 0 && {
      code: 'distance_outlier',
      title: 'Longer than usual',
      label: hasStops
        ? 'A leg is longer than usual'
        : `Usually ${formatTotal(outliers[0].medianDistance)}`,
      message: outliers
        .map(
          leg =>
            `The ${formatDecimal(leg.routeTripCount)} approved trips ${hasStops ? describeLeg(leg) : 'on this route'} were about ${formatTotal(leg.medianDistance)}${isRoundTrip ? ' there and back' : ''}. This one is ${formatTotal(leg.distance)}.`,
        )
        .join(' '),
    }
  );
}

function buildDuplicateWarning({date}, legs) {
  const duplicates = legs.filter(leg => leg.isDuplicate);
  return (
    duplicates.length > 0 && {
      code: 'duplicate_trip',
      title: 'Possible duplicate',
      label: 'Same trip that day',
      message: `Another trip ${[...new Set(duplicates.map(describeLeg))].join(' and ')} was already submitted for ${formatDate(date)}.`,
    }
  );
}

/**
 * `history` describes the owner's other records: `hasOdometerOverlap`,
 * `isOnLeave`, and `legs`. Each of those is a result of `listRouteLegs` with
 * `isDuplicate`, and the `routeTripCount` and `medianDistance` of the approved
 * legs between the same two places.
 */
export function listMileageWarnings(trip, history) {
  return [
    buildDuplicateWarning(trip, history.legs),
    buildOutlierWarning(trip, history.legs),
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
