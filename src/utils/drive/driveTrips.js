import {sumDecimals} from '@tallyday/domain/common/decimal';
import {hasPoorSignal} from '@tallyday/domain/mileage/drive';
import {secondsInMinute} from 'date-fns/constants';

const MAX_LEG_COUNT = 20;
const COORDINATE_DIGITS = 5;

export function isRecording(drive) {
  return drive?.endReason === null;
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
  for (let index = 0; index < legs.length; index += MAX_LEG_COUNT) {
    trips.push({
      entryId: `${id}-${index}`,
      origin: legs[index - 1]?.endPoint ?? origin,
      legs: legs.slice(index, index + MAX_LEG_COUNT),
    });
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
