import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {z} from 'zod';
import {findNearestSite} from '../common/geo.js';
import {latitudeSchema, longitudeSchema} from '../settings/settings.js';
import {uploadUrlSchema} from '../uploads/upload.js';
import {
  createIdSchema,
  createOptionalTextSchema,
  createTextSchema,
  idempotencyKeySchema,
  instantSchema,
  MAX_NOTE_LENGTH,
} from '../common/validation.js';

const MAX_PUNCH_AGE_MS = millisecondsInDay;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

export const UNKNOWN_EMPLOYEE_MESSAGE = 'Choose a person in your company.';

export const punchSchema = z
  .object({
    deviceTime: instantSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    photoUrl: uploadUrlSchema.nullish(),
    idempotencyKey: idempotencyKeySchema,
  })
  .superRefine(({lat, lng}, context) => {
    if ((lat == null) !== (lng == null)) {
      context.addIssue({
        code: 'custom',
        path: [lat == null ? 'lat' : 'lng'],
        message: 'A location needs both a latitude and a longitude.',
      });
    }
  });

export const voidSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH, 'Enter a reason.'),
});

export const correctionSchema = voidSchema.extend({
  employeeId: createIdSchema(UNKNOWN_EMPLOYEE_MESSAGE),
  deviceTime: instantSchema,
  idempotencyKey: idempotencyKeySchema,
});

/** Returns the message that refuses a punch's `deviceTime` at `now`, or null. */
export function findPunchTimeError(deviceTime, now) {
  if (now - deviceTime > MAX_PUNCH_AGE_MS) {
    return 'This punch is more than 24 hours old. Ask your supervisor or HR to add it.';
  }
  return deviceTime - now > CLOCK_TOLERANCE_MS
    ? "Your phone's clock is ahead. Set it to automatic and try again."
    : null;
}

/** Returns the message that refuses a correction's `deviceTime` at `now`, or null. */
export function findCorrectionTimeError(deviceTime, now) {
  return deviceTime > now ? 'Choose a time that has passed.' : null;
}

export function isPunchDelayed(deviceTime, serverTime) {
  return serverTime - deviceTime > CLOCK_TOLERANCE_MS;
}

/** Returns the `site` that contains a punch, or null, and its location badges. */
export function locatePunch(sites, {lat, lng}) {
  if (lat == null) {
    return {site: null, noLocation: true, outsideSite: false};
  }
  const {nearest, containing} = findNearestSite(sites, {lat, lng});
  return {
    site: containing?.site ?? null,
    noLocation: false,
    outsideSite: nearest !== null && containing === null,
  };
}
