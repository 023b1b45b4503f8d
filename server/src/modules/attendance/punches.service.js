import {
  findPunchTimeError,
  isPunchDelayed,
  locatePunch,
} from '@tallyday/domain/attendance/punchInput';
import {
  getUploadId,
  UNKNOWN_UPLOAD_MESSAGE,
} from '@tallyday/domain/uploads/upload';
import {mapConstraintErrors, ValidationError} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {createId} from '../../lib/ids.js';
import {presentRecord} from './attendance.schemas.js';
import {insertRecord} from './changes.repository.js';
import {deriveChanges} from './deriveChanges.js';
import {findPunchLog, lockAttendance} from './punches.repository.js';
import {findRecord} from './timesheets.repository.js';

const rethrowUnknownPhoto = mapConstraintErrors({
  attendance_record_photo_key: {photoUrl: UNKNOWN_UPLOAD_MESSAGE},
});

/**
 * Stores the punch in `body` with one read and one write. Returns `{record,
 * isRepeat}`, or null if another write came between the two, which cannot happen
 * under `lockAttendance`. `buildDetails(sites)` returns the record's other fields.
 */
export async function storePunch(
  database,
  {actor: {companyId}, now},
  {employeeId, body, findTimeError, buildDetails},
) {
  const {deviceTime, idempotencyKey} = body;
  const bodyHash = idempotencyKey && hashBody(body);
  const log = await findPunchLog(database, companyId, {
    employeeId,
    startTime: deviceTime,
    idempotencyKey,
  });
  const {attendanceCalendar, revision, repeatedId, sites} = log;
  if (repeatedId) {
    const stored = await findRecord(database, companyId, repeatedId);
    assertSameBody(stored.bodyHash, bodyHash);
    return {
      record: presentRecord(stored, attendanceCalendar.zone),
      isRepeat: true,
    };
  }
  const timeError = findTimeError(deviceTime, now);
  if (timeError) {
    throw new ValidationError({deviceTime: timeError});
  }

  const punch = {id: createId(), timestamp: +deviceTime, isVoided: false};
  const changes = deriveChanges(log, punch);
  const record = {
    employeeId,
    serverTimestamp: +now,
    idempotencyKey,
    bodyHash,
    ...changes.derivedPunch,
    ...buildDetails(sites),
  };
  return (await insertRecord(database, companyId, {record, changes, revision}))
    ? {record: presentRecord(record, attendanceCalendar.zone), isRepeat: false}
    : null;
}

function buildPunchDetails(body, sites, now) {
  const {site, noLocation, outsideSite} = locatePunch(sites, body);
  return {
    lat: body.lat,
    lng: body.lng,
    siteId: site?.id,
    siteName: site?.name,
    noLocation,
    outsideSite,
    isDelayed: isPunchDelayed(body.deviceTime, now),
    note: body.note,
    photoId: getUploadId(body.photoUrl),
  };
}

/** Stores the caller's punch optimistically, and under a lock after a conflict. */
export async function recordPunch(context, body) {
  const {database, actor, now} = context;
  const attemptStore = queryRunner =>
    storePunch(queryRunner, context, {
      employeeId: actor.id,
      body,
      findTimeError: findPunchTimeError,
      buildDetails: sites => buildPunchDetails(body, sites, now),
    }).catch(rethrowUnknownPhoto);
  return (
    (await attemptStore(database)) ??
    database.runTransaction(async transaction => {
      await lockAttendance(transaction, actor.companyId, actor.id);
      return attemptStore(transaction);
    })
  );
}
