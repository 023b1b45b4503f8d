import {getUploadUrl} from '@tallyday/domain/uploads/upload';
import {z} from 'zod';
import {dateField, idField, instantField} from '../../lib/routeSchemas.js';

const nullableText = z.string().nullable();

export const punchKindSchema = z.enum(['in', 'out']);

export const recordSchema = z.object({
  id: idField,
  employeeId: idField,
  kind: punchKindSchema,
  workDate: dateField,
  deviceTime: instantField,
  serverTime: instantField,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  siteId: idField.nullable(),
  siteName: nullableText,
  noLocation: z.boolean(),
  outsideSite: z.boolean(),
  isDelayed: z.boolean(),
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
  holidayName: nullableText,
  leaveTypeName: nullableText,
  leavePart: z.enum(['full', 'first', 'second']).nullable(),
  records: z.array(recordSchema),
});

/** The `corrected…` fields describe the latest correction: the voiding, else the addition. */
export function presentRecord(record, zone) {
  const correction = record.voiding ?? record.addition;
  return {
    id: record.id,
    employeeId: record.employeeId,
    kind: record.kind,
    workDate: record.workDate,
    deviceTime: zone.formatInstant(record.timestamp),
    serverTime: zone.formatInstant(record.serverTimestamp),
    lat: record.lat ?? null,
    lng: record.lng ?? null,
    siteId: record.siteId ?? null,
    siteName: record.siteName ?? null,
    noLocation: record.noLocation,
    outsideSite: record.outsideSite,
    isDelayed: record.isDelayed,
    isVoided: record.isVoided,
    note: record.note ?? null,
    photoUrl: getUploadUrl(record.photoId),
    correctedById: correction?.actorId ?? null,
    correctedByName: correction?.actorName ?? null,
    correctionReason: correction?.reason ?? null,
    addedByName: record.addition?.actorName ?? null,
    addedReason: record.addition?.reason ?? null,
    idempotencyKey: record.idempotencyKey,
  };
}

export function presentDay(day, zone) {
  return {
    ...day,
    records: day.records.map(record => presentRecord(record, zone)),
  };
}
