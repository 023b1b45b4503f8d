import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {z} from 'zod';
import {formatDateWithYear} from '../common/format.js';
import {
  addRules,
  idempotencyKeySchema,
  instantSchema,
  optionalFlagSchema,
  optionalNoteSchema,
} from '../common/validation.js';
import {getEmploymentDates, isEmployedOn} from '../people/employment.js';
import {latitudeSchema, longitudeSchema} from '../settings/settings.js';
import {uploadUrlSchema} from '../uploads/upload.js';

const MAX_PUNCH_AGE_MS = millisecondsInDay;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;
const ACCURACY_MESSAGE = 'Send the accuracy as 0 or more metres.';

/** The number of records, voided ones included, at which a work date takes no further punch. */
export const MAX_DAILY_PUNCH_COUNT = 50;

export const punchKindSchema = z.enum(['in', 'out'], 'Choose in or out.');

/** What the phone records beside the time, which a correction request can carry too. */
export const PUNCH_EVIDENCE_FIELDS = {
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  accuracyM: z.number(ACCURACY_MESSAGE).min(0, ACCURACY_MESSAGE).nullish(),
  isMocked: optionalFlagSchema,
  note: optionalNoteSchema,
};

export function findCoordinateErrors({lat, lng}) {
  if ((lat == null) === (lng == null)) {
    return null;
  }
  const field = lat == null ? 'lat' : 'lng';
  return {[field]: 'A location needs both a latitude and a longitude.'};
}

export const punchSchema = addRules(
  z.object({
    deviceTime: instantSchema,
    kind: punchKindSchema.nullish(),
    ...PUNCH_EVIDENCE_FIELDS,
    photoUrl: uploadUrlSchema.nullish(),
    sentAt: instantSchema.nullish(),
    idempotencyKey: idempotencyKeySchema,
  }),
  findCoordinateErrors,
);

/** Returns the `{reason, message}` that refuses a punch's `deviceTime` at `now`, or null. */
export function findPunchTimeError(deviceTime, now) {
  if (now - deviceTime > MAX_PUNCH_AGE_MS) {
    return {
      reason: 'punch_too_old',
      message:
        'This punch is more than 24 hours old. Ask your supervisor or HR to add it.',
    };
  }
  if (deviceTime - now > CLOCK_TOLERANCE_MS) {
    return {
      reason: 'clock_ahead',
      message:
        "Your phone's clock is ahead. Set it to automatic and try again.",
    };
  }
  return null;
}

/** Returns the message that refuses a derived punch outside the person's employment, or null. */
export function findEmploymentError(employee, {workDate, calendarDate}) {
  if (
    isEmployedOn(employee, workDate) ||
    isEmployedOn(employee, calendarDate)
  ) {
    return null;
  }
  const {joinDate} = getEmploymentDates(employee);
  return workDate < joinDate
    ? `This is before the join date, ${formatDateWithYear(joinDate)}.`
    : `${formatDateWithYear(workDate)} is outside the dates of employment.`;
}

/** Returns the minutes by which the phone's clock was ahead, or null if it was right or `sentAt` is missing. */
export function getClockOffsetMinutes(sentAt, serverTime) {
  return sentAt && Math.abs(sentAt - serverTime) > CLOCK_TOLERANCE_MS
    ? Math.round((sentAt - serverTime) / millisecondsInMinute)
    : null;
}

export function isPunchDelayed(deviceTime, serverTime) {
  return serverTime - deviceTime > CLOCK_TOLERANCE_MS;
}
