// A trip's length can be given as `legs`, odometer readings, `distance` or `km`.
import {sumDecimals} from '../common/decimal.js';
import {
  calculateOdometerDistance,
  convertDistance,
  formatDistance,
  MAX_TRIP_KM,
} from './distance.js';
import {DISTANCE_MESSAGE} from './legs.js';

function setDistance(trip, distance, unit) {
  const km = distance === null ? null : convertDistance(distance, unit, 'km');
  return {...trip, distance, km};
}

/** Fills in `distance`, `km` and `toPlace` from the legs or from each other. */
export function deriveDistanceFields(trip, unit) {
  const {legs, distance = null, km = null} = trip;
  if (legs.length > 0) {
    return setDistance(
      {...trip, toPlace: legs.at(-1).toPlace},
      sumDecimals(legs.map(leg => leg.distance ?? 0)),
      unit,
    );
  }
  return km === null
    ? setDistance(trip, distance, unit)
    : {...trip, distance: distance ?? convertDistance(km, 'km', unit)};
}

/** `deriveDistanceFields` for a trip without `findDistanceErrors`, which may have only readings. */
export function resolveDistance(trip, unit) {
  const derivedTrip = deriveDistanceFields(trip, unit);
  return derivedTrip.distance === null
    ? setDistance(trip, calculateOdometerDistance(trip), unit)
    : derivedTrip;
}

/** Returns the field that the caller used for the length. */
function getDistanceField({legs, distance, km}) {
  if (legs.length > 0) {
    return 'legs';
  }
  return distance != null || (distance === null && km === undefined)
    ? 'distance'
    : 'km';
}

function findExcessError(field, distance, unit) {
  const maxDistance = convertDistance(MAX_TRIP_KM, 'km', unit);
  return distance > maxDistance
    ? {
        [field]: `This trip comes to ${formatDistance(distance, unit)}. The most for one trip is ${formatDistance(maxDistance, unit)}.`,
      }
    : null;
}

function findOdometerErrors(trip, field, unit) {
  if (trip.odometerStart === null) {
    return {odometerStart: 'Enter the reading at the start.'};
  }
  if (trip.odometerEnd === null) {
    return {odometerEnd: 'Enter the reading at the end.'};
  }
  const distance = calculateOdometerDistance(trip);
  if (distance <= 0) {
    return {odometerEnd: 'Enter a higher reading than at the start.'};
  }
  const isConsistent = trip.distance === null || trip.distance === distance;
  const message = `The odometer readings come to ${formatDistance(distance, unit)}.`;
  return (
    findExcessError('odometerEnd', distance, unit) ??
    (isConsistent ? null : {[field]: message})
  );
}

function hasMatchingKm({distance, km}, unit) {
  return (
    distance == null ||
    km == null ||
    km === convertDistance(distance, unit, 'km') ||
    distance === convertDistance(km, 'km', unit)
  );
}

/** Returns the errors by field, or null. */
export function findDistanceErrors(input, unit) {
  const field = getDistanceField(input);
  // Also with legs, which replace both: a mismatch shows that they are in another unit.
  if (!hasMatchingKm(input, unit)) {
    return {
      [field]: `${formatDistance(input.distance, unit)} and ${formatDistance(input.km, 'km')} differ. Enter the distance in ${unit}.`,
    };
  }
  const trip = deriveDistanceFields(input, unit);
  if (trip.isRoundTrip && trip.legs.length > 0) {
    return {isRoundTrip: 'Add the way back as a stop instead.'};
  }
  if (trip.odometerStart !== null || trip.odometerEnd !== null) {
    return findOdometerErrors(trip, field, unit);
  }
  if (!trip.distance) {
    return {
      [field]: trip.distance === null ? DISTANCE_MESSAGE : 'Enter more than 0.',
    };
  }
  return (
    findExcessError(field, trip.distance, unit) ??
    findExcessError(field, trip.km, 'km')
  );
}
