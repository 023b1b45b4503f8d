import Big from 'big.js';
import {z} from 'zod';
import {formatDecimal} from '../common/format.js';
import {roundMoney} from '../common/money.js';
import {
  addFieldIssues,
  addRules,
  createOptionalSchema,
  findFutureDateError,
  optionalFlagSchema,
  optionalNoteSchema,
  createDecimalSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../common/validation.js';

export const DISTANCE_DIGITS = 2;
const MAX_TRIP_KM = 1000;
const MISSING_RATE_MESSAGE =
  'No mileage rate is set yet. HR can add one in Settings.';

const MAX_ODOMETER_READING = 99_999_999;
const DISTANCE_FIELDS = ['km', 'odometerStart', 'odometerEnd'];

/** Returns null until both `km` and `rate` are known. */
export function calculateMileageAmount(km, rate, currencyDigits) {
  return km == null || rate == null
    ? null
    : roundMoney(Big(km).times(rate), currencyDigits);
}

export function calculateTotalKm(oneWayKm, isRoundTrip) {
  return isRoundTrip ? Big(oneWayKm).times(2).toNumber() : oneWayKm;
}

export function calculateOneWayKm(totalKm, isRoundTrip) {
  return isRoundTrip ? Big(totalKm).div(2).toNumber() : totalKm;
}

export function calculateOdometerKm(odometerStart, odometerEnd) {
  return Big(odometerEnd).minus(odometerStart).toNumber();
}

/** Returns a key that is equal for places that differ in case or spacing only. */
export function normalizePlace(place) {
  // Upper case first folds ß and ς. Lower case leaves a combining dot on İ.
  return place
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}

/** "12.5 km". */
export function formatKm(km) {
  return `${formatDecimal(km)} km`;
}

/** "Head office → Port Klang". */
export function formatRoute({fromPlace, toPlace}) {
  return `${fromPlace} → ${toPlace}`;
}

function describeExcessDistance(km) {
  return `This trip comes to ${formatKm(km)}. The most for one trip is ${formatKm(MAX_TRIP_KM)}.`;
}

function findKmErrors({km}) {
  if (km === null) {
    return {km: 'Enter the distance.'};
  }
  if (km === 0) {
    return {km: 'Enter more than 0.'};
  }
  return km > MAX_TRIP_KM ? {km: describeExcessDistance(km)} : null;
}

function findOdometerErrors({km, odometerStart, odometerEnd}) {
  if (odometerStart === null) {
    return {odometerStart: 'Enter the reading at the start.'};
  }
  if (odometerEnd === null) {
    return {odometerEnd: 'Enter the reading at the end.'};
  }
  const odometerKm = calculateOdometerKm(odometerStart, odometerEnd);
  if (odometerKm <= 0) {
    return {odometerEnd: 'Enter a higher reading than at the start.'};
  }
  if (odometerKm > MAX_TRIP_KM) {
    return {odometerEnd: describeExcessDistance(odometerKm)};
  }
  return km === null || km === odometerKm
    ? null
    : {km: `The odometer readings come to ${formatKm(odometerKm)}.`};
}

function checkDistance(trip, context) {
  const hasReading = trip.odometerStart !== null || trip.odometerEnd !== null;
  addFieldIssues(
    context,
    hasReading ? findOdometerErrors(trip) : findKmErrors(trip),
  );
}

function hasParsedDistance({issues}) {
  return issues.every(
    ({path}) => path?.length > 0 && !DISTANCE_FIELDS.includes(path[0]),
  );
}

const distanceSchema = createOptionalSchema(
  createDecimalSchema({
    fractionDigits: DISTANCE_DIGITS,
    max: MAX_ODOMETER_READING,
  }),
);

export const mileageDraftSchema = z.object({
  date: createOptionalSchema(dateSchema),
  fromPlace: createOptionalTextSchema(MAX_NAME_LENGTH),
  toPlace: createOptionalTextSchema(MAX_NAME_LENGTH),
  km: distanceSchema,
  isRoundTrip: optionalFlagSchema,
  odometerStart: distanceSchema,
  odometerEnd: distanceSchema,
  purpose: optionalNoteSchema,
});

/** The checks of a submission that depend on nothing else. Readings fill `km`. */
export const mileageFieldsSchema = mileageDraftSchema
  .extend({
    date: dateSchema,
    fromPlace: createTextSchema(MAX_NAME_LENGTH, 'Enter where you started.'),
    toPlace: createTextSchema(MAX_NAME_LENGTH, 'Enter where you went.'),
    purpose: createTextSchema(MAX_NOTE_LENGTH, 'Say what the trip was for.'),
  })
  .superRefine(checkDistance, {when: hasParsedDistance})
  .transform(trip => ({
    ...trip,
    km: trip.km ?? calculateOdometerKm(trip.odometerStart, trip.odometerEnd),
  }));

/** `rate` is the company's mileage rate, or null. */
export function findTripErrors(trip, {today, rate}) {
  return {
    ...(rate === null && {mileageRate: MISSING_RATE_MESSAGE}),
    ...findFutureDateError(trip.date, today),
  };
}

export function createMileageSchema(options) {
  return addRules(mileageFieldsSchema, trip => findTripErrors(trip, options));
}
