import {z} from 'zod';
import {
  createOptionalSchema,
  createOptionalTextSchema,
  createTextSchema,
  flagSchema,
  MAX_NAME_LENGTH,
  timeSchema,
} from '../common/validation.js';
import {latitudeSchema, longitudeSchema} from '../settings/settings.js';
import {calculateOneWayDistance, createDistanceSchema} from './distance.js';

export const MAX_LEG_COUNT = 20;
export const DISTANCE_MESSAGE = 'Enter the distance.';

const MAX_GAP_MINUTES = 1440;
const LEG_MESSAGE = 'Give each stop a name and a distance.';

// What the phone measured, if the leg comes from a recorded drive.
const recordingFields = {
  recordedDistance: createDistanceSchema().nullish(),
  startTime: timeSchema.nullish(),
  endTime: timeSchema.nullish(),
  endPoint: z.object({lat: latitudeSchema, lng: longitudeSchema}).nullish(),
  gapMinutes: z.int().min(0).max(MAX_GAP_MINUTES).nullish(),
  hasPoorSignal: flagSchema.nullish(),
  // The leg then starts at a place that the trip does not list.
  isAfterDeletedLeg: flagSchema.nullish(),
};

function createLegsSchema(fields) {
  return z
    .array(z.object({...fields, ...recordingFields}, LEG_MESSAGE), LEG_MESSAGE)
    .max(MAX_LEG_COUNT, `Add at most ${MAX_LEG_COUNT} stops.`)
    .nullish()
    .transform(legs => legs ?? []);
}

export const draftLegsSchema = createLegsSchema({
  toPlace: createOptionalTextSchema(MAX_NAME_LENGTH),
  distance: createOptionalSchema(createDistanceSchema()),
});

export const legsSchema = createLegsSchema({
  toPlace: createTextSchema(MAX_NAME_LENGTH, 'Name this stop.'),
  distance: createDistanceSchema({
    isPositive: true,
    requiredMessage: DISTANCE_MESSAGE,
  }),
});

/** Returns each leg between two listed places of a submitted `trip` as `{fromPlace, toPlace, distance}`, one way. */
export function listRouteLegs(trip) {
  const {fromPlace, toPlace, legs} = trip;
  if (legs.length === 0) {
    const distance = calculateOneWayDistance(trip.distance, trip.isRoundTrip);
    return [{fromPlace, toPlace, distance}];
  }
  return legs
    .map((leg, index) => ({
      fromPlace: index === 0 ? fromPlace : legs[index - 1].toPlace,
      toPlace: leg.toPlace,
      distance: leg.distance,
    }))
    .filter((_, index) => index === 0 || !legs[index].isAfterDeletedLeg);
}

/** Returns a leg for another trip. Its `distance` from the previous stop is null if unknown. */
export function omitRecording({toPlace, distance, isAfterDeletedLeg}) {
  return {toPlace, distance: isAfterDeletedLeg ? null : distance};
}

export function isRecordedLeg(leg) {
  return leg.recordedDistance != null;
}
