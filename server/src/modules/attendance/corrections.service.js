import {
  findCorrectionTimeError,
  UNKNOWN_EMPLOYEE_MESSAGE,
} from '@tallyday/domain/attendance/punchInput';
import {formatDateTime} from '@tallyday/domain/common/format';
import {
  ForbiddenError,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {canCorrectPunches, requireVisibleEmployee} from '../access/policy.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {presentRecord} from './attendance.schemas.js';
import {lockAttendance, markRecordVoided} from './punches.repository.js';
import {storePunch} from './punches.service.js';
import {rederiveAttendance} from './rederivation.service.js';
import {findEmployeeApprover, findRecord} from './timesheets.repository.js';

async function beginCorrection(transaction, {actor}, employeeId) {
  const employee = await findEmployeeApprover(
    transaction,
    actor.companyId,
    employeeId,
  );
  if (!employee) {
    throw new ValidationError({employeeId: UNKNOWN_EMPLOYEE_MESSAGE});
  }
  if (!canCorrectPunches(actor, requireVisibleEmployee(actor, employee))) {
    throw new ForbiddenError(
      'You cannot correct your own punches. Ask your supervisor or HR.',
    );
  }
  await lockAttendance(transaction, actor.companyId, employeeId);
}

function notifyEmployee(transaction, {actor, now}, record) {
  const notification = {
    employeeId: record.employeeId,
    kind: 'punch_corrected',
    refId: record.id,
    refDate: record.workDate,
    title: `${actor.name} ${record.isVoided ? 'voided' : 'added'} a punch`,
    body: `${formatDateTime(record.deviceTime)} · ${record.correctionReason}`,
  };
  return insertNotifications(transaction, actor.companyId, [notification], now);
}

/** Returns `{record, isRepeat}`. */
export async function addMissedPunch(transaction, context, body) {
  const {actor} = context;
  const {employeeId, reason} = body;
  await beginCorrection(transaction, context, employeeId);
  const result = await storePunch(transaction, context, {
    employeeId,
    body,
    findTimeError: findCorrectionTimeError,
    buildDetails: () => ({
      noLocation: false,
      outsideSite: false,
      isDelayed: false,
      addition: {actorId: actor.id, actorName: actor.name, reason},
    }),
  });
  if (!result.isRepeat) {
    await notifyEmployee(transaction, context, result.record);
  }
  return result;
}

export async function getPunchOwnerId({database, actor}, recordId) {
  return requireFound(await findRecord(database, actor.companyId, recordId))
    .employeeId;
}

/** Voiding a voided punch changes nothing, so a retry is safe. */
export async function voidPunch(transaction, context, recordId, reason) {
  const {actor, zone} = context;
  const {companyId} = actor;
  const {employeeId, timestamp} = requireFound(
    await findRecord(transaction, companyId, recordId),
  );
  await beginCorrection(transaction, context, employeeId);
  const isChanged = await markRecordVoided(transaction, companyId, {
    id: recordId,
    voidedById: actor.id,
    voidedReason: reason,
  });
  await rederiveAttendance(transaction, companyId, {
    employeeId,
    startTime: new Date(timestamp),
  });
  const record = presentRecord(
    await findRecord(transaction, companyId, recordId),
    zone,
  );
  if (isChanged) {
    await notifyEmployee(transaction, context, record);
  }
  return record;
}
