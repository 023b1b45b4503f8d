import {sumDecimals} from '@tallyday/domain/common/decimal';
import {MAX_TRIP_KM} from '@tallyday/domain/mileage/distance';
import {getDriveDistance, hasPoorSignal} from '@tallyday/domain/drive/drive';
import {MAX_LEG_COUNT} from '@tallyday/domain/mileage/legs';
import {secondsInMinute} from 'date-fns/constants';

// Rounding can lengthen each leg by less than 0.1 km.
const MAX_TRIP_M = (MAX_TRIP_KM - MAX_LEG_COUNT * 0.1) * 1000;
const COORDINATE_DIGITS = 5;

export function isRecording(drive) {
  return drive?.endReason === null;
}

function canAddLeg(trip, leg) {
  return (
    trip.legs.length < MAX_LEG_COUNT &&
    getDriveDistance(trip) + leg.distanceM <= MAX_TRIP_M
  );
}

/**
 * Splits a finished `drive` into trips, each `{entryId, origin, legs}`, and returns
 * those that neither the server nor `outboxEntries` hold. The fixed `entryId` lets a
 * trip be sent only once.
 */
export function listUnsentTrips(drive, outboxEntries = []) {
  if (!drive?.endReason) {
    return [];
  }
  const {id, origin, legs, sentEntryIds} = drive;
  const trips = [];
  for (const [index, leg] of legs.entries()) {
    if (index === 0 || !canAddLeg(trips.at(-1), leg)) {
      trips.push({
        entryId: `${id}-${index}`,
        origin: legs[index - 1]?.endPoint ?? origin,
        legs: [],
      });
    }
    trips.at(-1).legs.push(leg);
  }
  const submittedIds = [
    ...sentEntryIds,
    ...outboxEntries.map(entry => entry.id),
  ];
  return trips.filter(({entryId}) => !submittedIds.includes(entryId));
}

export function isDrivePending(drive, outboxEntries) {
  return isRecording(drive) || listUnsentTrips(drive, outboxEntries).length > 0;
}

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DIGITS));

/** Converts a recorded `leg` to a leg of the API. The second argument is `useDriveContext()`. */
export function convertLeg(leg, {zone, convertDistance, findName}) {
  const distance = convertDistance(leg.distanceM);
  const gapMinutes = Math.round(leg.gapSeconds / secondsInMinute);
  return {
    toPlace: findName(leg.endPoint) ?? '',
    distance,
    recordedDistance: distance,
    startTime: zone.getTime(leg.startedAtMs),
    endTime: zone.getTime(leg.endedAtMs),
    endPoint: {
      lat: roundCoordinate(leg.endPoint.lat),
      lng: roundCoordinate(leg.endPoint.lng),
    },
    ...(gapMinutes > 0 && {gapMinutes}),
    hasPoorSignal: hasPoorSignal(leg),
  };
}

/** Returns the route of the form that is filled from a `trip` of `listUnsentTrips`. */
export function getTripFormRoute({entryId, origin, legs}, context) {
  const initialFields = {
    date: context.zone.getDate(legs[0].startedAtMs),
    fromPlace: context.findName(origin) ?? '',
    purpose: context.lastPurpose ?? '',
    legs: legs.map(leg => convertLeg(leg, context)),
  };
  return ['RequestForm', {type: 'mileage', entryId, initialFields}];
}

/** Returns the `{origin, legs, openLeg}` of a recording, or of the `trips` left to submit. */
export function getVisibleRoute(drive, trips) {
  return isRecording(drive)
    ? {origin: drive.origin, legs: drive.legs, openLeg: drive.progress.openLeg}
    : {origin: trips[0].origin, legs: trips.flatMap(trip => trip.legs)};
}

/** Adds the legs as they are shown, so that the total equals the form's. */
export function sumRouteDistance({legs, openLeg}, {convertDistance}) {
  return sumDecimals(
    legs.concat(openLeg ?? []).map(leg => convertDistance(leg.distanceM)),
  );
}
