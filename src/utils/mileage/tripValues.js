// The mileage form holds the one-way distance as text; the API takes the total.
import {hasAtMostDigits} from '@tallyday/domain/common/decimal';
import {
  calculateOdometerKm,
  calculateOneWayKm,
  calculateTotalKm,
  DISTANCE_DIGITS,
  normalizePlace,
} from '@tallyday/domain/mileage/trip';
import {formatDecimalInput, parseDecimalFields} from '../forms/formValues';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the form values of a route or an earlier trip. */
export function getRouteValues({fromPlace, toPlace, km, isRoundTrip, purpose}) {
  const oneWayKm = km == null ? null : calculateOneWayKm(km, isRoundTrip);
  // Half of 84.05 km has more decimals than the field takes, so the total is shown.
  const isHalvable =
    oneWayKm === null || hasAtMostDigits(oneWayKm, DISTANCE_DIGITS);
  return {
    fromPlace: fromPlace ?? '',
    toPlace: toPlace ?? '',
    purpose: purpose ?? '',
    isRoundTrip: Boolean(isRoundTrip) && isHalvable,
    km: formatDecimalInput(isHalvable ? oneWayKm : km),
    usesOdometer: false,
  };
}

export function getTripValues(trip, today) {
  const usesOdometer = trip.odometerStart != null || trip.odometerEnd != null;
  return {
    ...getRouteValues(usesOdometer ? {...trip, km: null} : trip),
    date: trip.date ?? today,
    usesOdometer,
    odometerStart: formatDecimalInput(trip.odometerStart),
    odometerEnd: formatDecimalInput(trip.odometerEnd),
  };
}

/** Converts form values to the API's fields: `{values, errors}`. */
export function convertTripValues(formValues) {
  if (formValues.usesOdometer) {
    return parseDecimalFields(
      {...formValues, km: null},
      {odometerStart: DISTANCE_DIGITS, odometerEnd: DISTANCE_DIGITS},
    );
  }
  const {values, errors} = parseDecimalFields(formValues, {
    km: DISTANCE_DIGITS,
  });
  const km = values.km && calculateTotalKm(values.km, values.isRoundTrip);
  return {
    values: {...values, km, odometerStart: null, odometerEnd: null},
    errors,
  };
}

/** Returns the total distance entered so far, or null. */
export function getEnteredKm(formValues) {
  const {km, odometerStart, odometerEnd} = convertTripValues(formValues).values;
  const totalKm =
    odometerStart === null || odometerEnd === null
      ? km
      : calculateOdometerKm(odometerStart, odometerEnd);
  return totalKm > 0 ? totalKm : null;
}

/** The same trip again, today. */
export function buildRepeatTrip(trip) {
  return {...trip, date: null, odometerStart: null, odometerEnd: null};
}

/** A trip that starts where, and on the day that, `trip` ended. */
export function buildNextLeg({type, date, toPlace, odometerEnd}) {
  return {
    type,
    date,
    fromPlace: toPlace,
    odometerStart: odometerEnd,
  };
}

/** Returns the distinct `places` that contain `text` without being it. */
export function filterPlaces(places, text) {
  const typedKey = normalizePlace(text);
  const keys = places.map(normalizePlace);
  return places
    .filter(
      (_, index) =>
        keys[index] !== typedKey &&
        keys[index].includes(typedKey) &&
        keys.indexOf(keys[index]) === index,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
