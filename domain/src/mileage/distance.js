import Big from 'big.js';
import {z} from 'zod';
import {formatDecimal} from '../common/format.js';
import {roundQuotient} from '../common/money.js';
import {createDecimalSchema} from '../common/validation.js';

export const DISTANCE_DIGITS = 2;
export const MAX_TRIP_KM = 1000;

const MAX_ODOMETER_READING = 99_999_999;
const METRES_PER_UNIT = {km: 1000, mi: 1609.344};

export const distanceUnitSchema = z.enum(
  Object.keys(METRES_PER_UNIT),
  'Choose km or mi.',
);

/** A distance or an odometer reading. `options` are those of `createDecimalSchema`. */
export function createDistanceSchema(options) {
  return createDecimalSchema({
    fractionDigits: DISTANCE_DIGITS,
    max: MAX_ODOMETER_READING,
    ...options,
  });
}

export function convertDistance(distance, fromUnit, toUnit) {
  return roundQuotient(
    Big(distance).times(METRES_PER_UNIT[fromUnit]),
    METRES_PER_UNIT[toUnit],
    DISTANCE_DIGITS,
  );
}

/** Converts a measured distance to `unit`, with one decimal. */
export function convertMetres(metres, unit) {
  return roundQuotient(metres, METRES_PER_UNIT[unit], 1);
}

/** "12.5 km". */
export function formatDistance(distance, unit) {
  return `${formatDecimal(distance)} ${unit}`;
}

export function calculateTotalDistance(oneWayDistance, isRoundTrip) {
  return isRoundTrip ? Big(oneWayDistance).times(2).toNumber() : oneWayDistance;
}

export function calculateOneWayDistance(totalDistance, isRoundTrip) {
  return isRoundTrip ? Big(totalDistance).div(2).toNumber() : totalDistance;
}

export function calculateOdometerDistance({odometerStart, odometerEnd}) {
  return Big(odometerEnd).minus(odometerStart).toNumber();
}

export function roundDistance(distance) {
  return Big(distance).round(DISTANCE_DIGITS).toNumber();
}
