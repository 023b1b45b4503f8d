import {punchKindSchema} from '@tallyday/domain/attendance/punchInput';
import {getUploadUrl} from '@tallyday/domain/uploads/upload';
import {z} from 'zod';
import {dateField, idField, instantField} from '../../lib/routeSchemas.js';
import {requestReferenceSchema} from '../requests/requestReference.schemas.js';

const nullableText = z.string().nullable();

export const LOCATION_FIELDS = {
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  siteId: idField.nullable(),
  siteName: nullableText,
  nearestSiteName: nullableText,
  siteDistanceM: z.int().nullable(),
  outsideSite: z.boolean(),
  isApproximate: z.boolean(),
  isMocked: z.boolean(),
};

export const recordSchema = z.object({
  id: idField,
  employeeId: idField,
  kind: punchKindSchema,
  isKindStated: z.boolean(),
  isDuplicate: z.boolean(),
  workDate: dateField,
  deviceTime: instantField,
  serverTime: instantField,
  ...LOCATION_FIELDS,
  noLocation: z.boolean(),
  isDelayed: z.boolean(),
  clockOffsetMinutes: z.int().nullable(),
  isVoided: z.boolean(),
  note: nullableText,
  photoUrl: nullableText,
  correctedById: idField.nullable(),
  correctedByName: nullableText,
  correctionReason: nullableText,
  addedByName: nullableText,
  addedReason: nullableText,
  idempotencyKey: nullableText,
});

export const daySchema = z.object({
  date: dateField,
  status: z.enum(['present', 'late', 'absent', 'leave', 'holiday']).nullable(),
  firstIn: instantField.nullable(),
  lastOut: instantField.nullable(),
  workedMinutes: z.int(),
  lateMinutes: z.int(),
  isMissingClockOut: z.boolean(),
  missingPunchCount: z.int(),
  holidayName: nullableText,
  leaveTypeName: nullableText,
  leavePart: z.enum(['full', 'first', 'second']).nullable(),
  records: z.array(recordSchema),
});

export const punchListSchema = z.array(
  z.object({kind: punchKindSchema, deviceTime: instantField}),
);

export const utcOffsetsSchema = z.array(
  z.object({startTime: z.string(), offsetMinutes: z.number()}),
);

export const CORRECTION_FIELDS = {
  deviceTime: instantField.nullable(),
  kind: punchKindSchema.nullable(),
  replacesRecordId: idField.nullable(),
  clockOutTime: instantField.nullable(),
  clockOutReplacesRecordId: idField.nullable(),
};

export const pendingCorrectionsSchema = z.array(
  requestReferenceSchema.extend({date: dateField, ...CORRECTION_FIELDS}),
);

export function presentLocation(location) {
  return {
    lat: location.lat ?? null,
    lng: location.lng ?? null,
    accuracyM: location.accuracyM ?? null,
    siteId: location.siteId ?? null,
    siteName: location.siteName ?? null,
    nearestSiteName: location.nearestSiteName ?? null,
    siteDistanceM: location.siteDistanceM ?? null,
    outsideSite: location.outsideSite ?? false,
    isApproximate: location.isApproximate ?? false,
    isMocked: location.isMocked ?? false,
  };
}

/** The `corrected…` fields describe the latest correction: the voiding, else the addition. */
export function presentRecord(record, zone) {
  const correction = record.voiding ?? record.addition;
  return {
    id: record.id,
    employeeId: record.employeeId,
    kind: record.kind,
    isKindStated: record.isKindStated,
    isDuplicate: record.isDuplicate,
    workDate: record.workDate,
    deviceTime: zone.formatInstant(record.timestamp),
    serverTime: zone.formatInstant(record.serverTimestamp),
    noLocation: record.noLocation,
    isDelayed: record.isDelayed,
    clockOffsetMinutes: record.clockOffsetMinutes ?? null,
    isVoided: record.isVoided,
    note: record.note ?? null,
    photoUrl: getUploadUrl(record.photoId),
    correctedById: correction?.actorId ?? null,
    correctedByName: correction?.actorName ?? null,
    correctionReason: correction?.reason ?? null,
    addedByName: record.addition?.actorName ?? null,
    addedReason: record.addition?.reason ?? null,
    idempotencyKey: record.idempotencyKey,
    ...presentLocation(record),
  };
}

export function presentDay(day, zone) {
  return {
    ...day,
    records: day.records.map(record => presentRecord(record, zone)),
  };
}
