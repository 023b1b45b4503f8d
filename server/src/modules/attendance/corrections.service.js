import {
  findCorrectionErrors,
  listAddedPunches,
  listReplacedIds,
  MAX_DAILY_RECORD_COUNT,
  UNKNOWN_EMPLOYEE_MESSAGE,
} from '@tallyday/domain/attendance/correction';
import {addDays} from '@tallyday/domain/common/dates';
import {formatDateTime} from '@tallyday/domain/common/format';
import {
  assertNoFieldErrors,
  ForbiddenError,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {canCorrectPunches, requireVisibleEmployee} from '../access/policy.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {presentRecord} from './attendance.schemas.js';
import {lockAttendance, markRecordsVoided} from './punches.repository.js';
import {storePunch} from './punches.service.js';
import {rederiveAttendance} from './rederivation.service.js';
import {
  findEmployeeApprover,
  findRecord,
  findTimesheet,
} from './timesheets.repository.js';

/** Reads the timesheet of every work date that `correction` can change. */
export function findCorrectionTimesheet(
  database,
  {actor, zone},
  employeeId,
  correction,
) {
  const date = zone.getDate(new Date(correction.deviceTime));
  return findTimesheet(database, actor.companyId, employeeId, {
    startDate: addDays(date, -3),
    endDate: addDays(date, 2),
  });
}

/** Returns whether any of `recordIds` was not yet voided. Needs `lockAttendance`. */
async function voidRecords(transaction, context, {reason, ...records}) {
  const {actor, zone} = context;
  const timestamps = await markRecordsVoided(transaction, actor.companyId, {
    ...records,
    voidedById: actor.id,
    voidedReason: reason,
  });
  if (timestamps.length > 0) {
    await rederiveAttendance(transaction, actor.companyId, {
      employeeIds: [records.employeeId],
      zone,
      startTimestamp: Math.min(...timestamps),
    });
  }
  return timestamps.length > 0;
}

/**
 * Adds and voids the punches of `correction` as the caller. `firstPunch` has the
 * `id`, `body` and `buildDetails` of `storePunch` for the first added punch, whose
 * result is returned. Needs `lockAttendance`.
 */
export async function saveCorrection(
  transaction,
  context,
  correction,
  firstPunch,
) {
  const {actor} = context;
  const {employeeId, reason} = correction;
  const addition = {actorId: actor.id, actorName: actor.name, reason};
  const addPunch = (punch, {id, body, buildDetails} = {}) =>
    storePunch(transaction, context, {
      employeeId,
      punch: {...punch, id},
      body,
      dailyLimit: MAX_DAILY_RECORD_COUNT,
      buildDetails: () => ({...buildDetails?.(), addition}),
    });
  const [punch, clockOut] = listAddedPunches(correction);
  const result = await addPunch(punch, firstPunch);
  if (result.isRepeat) {
    return result;
  }
  if (clockOut) {
    await addPunch(clockOut);
  }
  const recordIds = listReplacedIds(correction);
  await voidRecords(transaction, context, {employeeId, recordIds, reason});
  return result;
}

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
  await lockAttendance(transaction, actor.companyId, [employeeId]);
}

function notifyEmployee(transaction, {actor, now, today}, record, action) {
  const notification = {
    employeeId: record.employeeId,
    kind: 'punch_corrected',
    refId: record.id,
    refDate: record.workDate,
    title: `${actor.name} ${action}`,
    body: `${formatDateTime(record.deviceTime, today)} · ${record.correctionReason}`,
  };
  return insertNotifications(transaction, actor.companyId, [notification], now);
}

async function getRecord(database, {actor, zone}, recordId) {
  return presentRecord(
    requireFound(await findRecord(database, actor.companyId, recordId)),
    zone,
  );
}

/** Returns `{record, isRepeat}`, with the first added punch. */
export async function addMissedPunch(transaction, context, body) {
  const {employeeId} = body;
  await beginCorrection(transaction, context, employeeId);
  const timesheet = await findCorrectionTimesheet(
    transaction,
    context,
    employeeId,
    body,
  );
  const {record: addedRecord, isRepeat} = await saveCorrection(
    transaction,
    context,
    body,
    {
      body,
      buildDetails: () =>
        assertNoFieldErrors(findCorrectionErrors(body, timesheet, context.now)),
    },
  );
  const record = await getRecord(transaction, context, addedRecord.id);
  if (!isRepeat) {
    const action =
      body.clockOutTime || body.replacesRecordId
        ? 'corrected your punches'
        : 'added a punch';
    await notifyEmployee(transaction, context, record, action);
  }
  return {record, isRepeat};
}

export async function getPunchOwnerId(context, recordId) {
  return (await getRecord(context.database, context, recordId)).employeeId;
}

/** Voiding a voided punch changes nothing, so a retry is safe. */
export async function voidPunch(transaction, context, recordId, reason) {
  const {employeeId} = await getRecord(transaction, context, recordId);
  await beginCorrection(transaction, context, employeeId);
  const isChanged = await voidRecords(transaction, context, {
    employeeId,
    recordIds: [recordId],
    reason,
  });
  const record = await getRecord(transaction, context, recordId);
  if (isChanged) {
    await notifyEmployee(transaction, context, record, 'voided a punch');
  }
  return record;
}
