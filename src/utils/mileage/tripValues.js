// The trip form's values. Every trip is a list of `legs` here, and numbers are text
// as typed. A leg's `distance` is one way, and null until the driver types one.
import {hasAtMostDigits} from '@tallyday/domain/common/decimal';
import {
  calculateOneWayDistance,
  DISTANCE_DIGITS,
} from '@tallyday/domain/mileage/distance';
import {isRecordedLeg, omitRecording} from '@tallyday/domain/mileage/legs';
import {formatDecimalInput} from '../forms/formValues';

export const EMPTY_LEG = {toPlace: '', distance: null, recording: null};

function formatOptionalInput(value) {
  return value == null ? null : formatDecimalInput(value);
}

/** Whether `values` are a trip from one place to another that was not recorded. */
export function isDirectTrip({legs}) {
  return legs.length === 1 && !legs[0].recording;
}

function getLegValues({toPlace, distance, ...recording}) {
  return {
    toPlace: toPlace ?? '',
    distance: formatOptionalInput(distance),
    recording: isRecordedLeg(recording) ? recording : null,
  };
}

function getRouteValues(trip) {
  const {toPlace, distance = null, isRoundTrip} = trip;
  const fromPlace = trip.fromPlace ?? '';
  if (trip.legs?.length > 0) {
    return {fromPlace, isRoundTrip: false, legs: trip.legs.map(getLegValues)};
  }
  const oneWayDistance =
    distance && calculateOneWayDistance(distance, isRoundTrip);
  // Half of 84.05 km has more decimals than the field takes, so the total is shown.
  const isHalvable = hasAtMostDigits(oneWayDistance ?? 0, DISTANCE_DIGITS);
  return {
    fromPlace,
    isRoundTrip: Boolean(isRoundTrip) && isHalvable,
    legs: [
      getLegValues({toPlace, distance: isHalvable ? oneWayDistance : distance}),
    ],
  };
}

/** Returns the form values for the API's fields of `trip`, any of which may be missing. */
export function getTripValues(trip, {today, currencyDigits}) {
  const usesOdometer = trip.odometerStart != null || trip.odometerEnd != null;
  const distance = usesOdometer ? null : (trip.distance ?? trip.km);
  return {
    ...getRouteValues({...trip, distance}),
    date: trip.date ?? today,
    vehicleTypeId: trip.vehicleTypeId ?? null,
    usesOdometer,
    odometerStart: formatDecimalInput(trip.odometerStart),
    odometerEnd: formatDecimalInput(trip.odometerEnd),
    purpose: trip.purpose ?? '',
    commuteDistance: formatOptionalInput(trip.commuteDistance),
    expenses: (trip.expenses ?? []).map(({kind, amount}) => ({
      kind,
      amount: formatDecimalInput(amount, currencyDigits),
    })),
    attachments: trip.photos ?? [],
  };
}

/**
 * Returns the values that a tap on a recent `route` sets. What the driver typed
 * stays; what the `previousRoute` filled in is replaced.
 */
export function getRecentRouteValues(route, values, previousRoute) {
  const hasTypedPurpose =
    values.purpose.trim() !== '' && values.purpose !== previousRoute?.purpose;
  const hasTypedCommute =
    values.commuteDistance !==
    formatOptionalInput(previousRoute?.commuteDistance);
  return {
    ...getRouteValues(route),
    ...(!hasTypedPurpose && {purpose: route.purpose}),
    ...(!hasTypedCommute && {
      commuteDistance: formatOptionalInput(route.commuteDistance),
    }),
  };
}

// A recorded leg was really driven, so the next keeps its distance. After a typed one, that is unknown.
function updateNextLeg(leg, removedLeg, isAfterDeletedLeg) {
  if (removedLeg.recording) {
    return {
      ...leg,
      recording: leg.recording && {...leg.recording, isAfterDeletedLeg},
    };
  }
  return removedLeg.toPlace && !leg.recording ? {...leg, distance: null} : leg;
}

/** Returns the values without the leg at `index`. A recorded trip starts where its first remaining leg did. */
export function removeLeg({fromPlace, legs}, index) {
  const [removedLeg, nextLeg, ...laterLegs] = legs.slice(index);
  const nextFromPlace = nextLeg?.recording?.isAfterDeletedLeg
    ? ''
    : removedLeg.toPlace;
  return {
    fromPlace: removedLeg.recording && index === 0 ? nextFromPlace : fromPlace,
    legs: legs
      .slice(0, index)
      .concat(
        nextLeg ? updateNextLeg(nextLeg, removedLeg, index > 0) : [],
        laterLegs,
      ),
  };
}

/** The same route again, today, without the readings, recording and expenses of that day. */
export function buildRepeatTrip(trip) {
  return {
    type: trip.type,
    vehicleTypeId: trip.vehicleTypeId,
    fromPlace: trip.fromPlace,
    toPlace: trip.toPlace,
    legs: trip.legs.map(omitRecording),
    distance: trip.distance,
    isRoundTrip: trip.isRoundTrip,
    commuteDistance: trip.commuteDistance,
    purpose: trip.purpose,
  };
}

/** A trip that starts where, and on the day that, `trip` ended. */
export function buildNextLeg(trip) {
  return {
    type: trip.type,
    date: trip.date,
    vehicleTypeId: trip.vehicleTypeId,
    fromPlace: trip.isRoundTrip ? trip.fromPlace : trip.toPlace,
    odometerStart: trip.odometerEnd,
  };
}
