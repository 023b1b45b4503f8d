import {
  findEmploymentError,
  findPunchTimeError,
  getClockOffsetMinutes,
  isPunchDelayed,
  MAX_DAILY_PUNCH_COUNT,
} from '@tallyday/domain/attendance/punchInput';
import {createPunch} from '@tallyday/domain/attendance/punches';
import {locatePunch} from '@tallyday/domain/attendance/punchLocation';
import {mergeObjects} from '@tallyday/domain/common/collections';
import {
  getUploadId,
  UNKNOWN_UPLOAD_MESSAGE,
} from '@tallyday/domain/uploads/upload';
import {
  ApiError,
  ConflictError,
  mapConstraintErrors,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {createId} from '../../lib/ids.js';
import {replaceAttachments} from '../requests/lifecycle.repository.js';
import {presentRecord} from './attendance.schemas.js';
import {insertRecord} from './changes.repository.js';
import {deriveChanges} from './deriveChanges.js';
import {
  findPunchLog,
  findRequestPhoto,
  lockAttendance,
  setRecordPhoto,
} from './punches.repository.js';
import {findRecord} from './timesheets.repository.js';

const DEFAULT_FLAGS = {
  noLocation: false,
  outsideSite: false,
  isApproximate: false,
  isMocked: false,
  isDelayed: false,
};

const rethrowUnknownPhoto = mapConstraintErrors({
  attendance_record_photo_key: {photoUrl: UNKNOWN_UPLOAD_MESSAGE},
});

function findDayError({attendanceCalendar, punches}, punch, dailyLimit) {
  const {workDate, calendarDate} = punch;
  if (
    punches.filter(other => other.workDate === workDate).length >= dailyLimit
  ) {
    return `This day already has ${dailyLimit} punches, which is the limit.`;
  }
  // Only a wrong clock dates a person's own punch before their account, and that loses no punch.
  return calendarDate < attendanceCalendar.addedDate
    ? null
    : findEmploymentError(attendanceCalendar, punch);
}

/**
 * Stores `punch` with one read and one write. Returns `{record, isRepeat}`, or null
 * if another write came between the two, which cannot happen under `lockAttendance`.
 * `body`, with any `idempotencyKey`, is what a retry repeats. `buildDetails(sites)`
 * returns the other fields of a new record, or throws to refuse it.
 */
export async function storePunch(
  database,
  {actor: {companyId}, zone, now},
  {employeeId, punch, body, dailyLimit, buildDetails},
) {
  const idempotencyKey = body?.idempotencyKey ?? null;
  const bodyHash = idempotencyKey && hashBody(body);
  const log = await findPunchLog(
    database,
    companyId,
    {employeeId, idempotencyKey},
    {zone, startTimestamp: punch.timestamp},
  );
  const {attendanceCalendar, revision, repeatedId, sites} = log;
  if (repeatedId) {
    const stored = await findRecord(database, companyId, repeatedId);
    assertSameBody(stored.bodyHash, bodyHash);
    return {
      record: presentRecord(stored, attendanceCalendar.zone),
      isRepeat: true,
    };
  }

  const details = buildDetails(sites);
  const changes = deriveChanges(
    log,
    mergeObjects(punch, {id: punch.id ?? createId()}),
  );
  const error = findDayError(log, changes.derivedPunch, dailyLimit);
  if (error) {
    throw new ValidationError({deviceTime: error});
  }
  const record = {
    employeeId,
    serverTimestamp: +now,
    idempotencyKey,
    bodyHash,
    ...DEFAULT_FLAGS,
    ...details,
    ...changes.derivedPunch,
  };
  return (await insertRecord(database, companyId, {record, changes, revision}))
    ? {record: presentRecord(record, attendanceCalendar.zone), isRepeat: false}
    : null;
}

// `reason` and `serverTime` let the phone turn the punch into a correction request.
function assertTimely({deviceTime}, {zone, now}) {
  const error = findPunchTimeError(deviceTime, now);
  if (error) {
    throw new ApiError(422, 'validation_failed', error.message, {
      fields: {deviceTime: error.message},
      reason: error.reason,
      serverTime: zone.formatInstant(now),
    });
  }
}

/** Stores the caller's punch optimistically, and under a lock after a conflict. */
export async function recordPunch(context, {sentAt, ...body}) {
  const {database, actor, now} = context;
  function buildDetails(sites) {
    assertTimely(body, context);
    return mergeObjects(locatePunch(sites, body), {
      isDelayed: isPunchDelayed(body.deviceTime, now),
      clockOffsetMinutes: getClockOffsetMinutes(sentAt, now),
      note: body.note,
      photoId: getUploadId(body.photoUrl),
    });
  }
  const attemptStore = queryRunner =>
    storePunch(queryRunner, context, {
      employeeId: actor.id,
      punch: createPunch(body.deviceTime, body.kind),
      body,
      dailyLimit: MAX_DAILY_PUNCH_COUNT,
      buildDetails,
    }).catch(rethrowUnknownPhoto);
  return (
    (await attemptStore(database)) ??
    database.runTransaction(async transaction => {
      await lockAttendance(transaction, actor.companyId, [actor.id]);
      return attemptStore(transaction);
    })
  );
}

/**
 * Gives the caller's punch or correction request `id` its photo, once. An approved
 * request shares its id with the punch that it added, so both get it.
 */
export async function attachPhoto(transaction, {actor}, id, photoUrl) {
  const photoId = getUploadId(photoUrl);
  const [request, record] = await Promise.all([
    findRequestPhoto(transaction, actor, id),
    setRecordPhoto(transaction, actor, id, photoId),
  ]).catch(rethrowUnknownPhoto);
  const storedPhotoId = requireFound(request ?? record).photoId;
  if (storedPhotoId === null) {
    await replaceAttachments(
      transaction,
      {id, companyId: actor.companyId, uploadIds: [photoId]},
      actor.id,
    );
  } else if (storedPhotoId !== photoId) {
    throw new ConflictError(
      'photo_already_attached',
      'This punch already has a photo.',
    );
  }
}
