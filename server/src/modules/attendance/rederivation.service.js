import {addDays} from '@tallyday/domain/common/dates';
import {findStartDate} from '@tallyday/domain/terms/termChanges';
import {COMPANY_CALENDAR_FIELDS} from './attendanceCalendar.repository.js';
import {saveChanges} from './changes.repository.js';
import {deriveChanges} from './deriveChanges.js';
import {findPunchLogs, lockAttendance} from './punches.repository.js';

// Bounds memory use when whole histories are derived.
const EMPLOYEE_BATCH_SIZE = 20;

/**
 * Derives the stored work dates, kinds and days again: for `employeeId` or the
 * whole company, and from the Date `startTime` or the first punch.
 */
export async function rederiveAttendance(
  transaction,
  companyId,
  {employeeId, startTime} = {},
) {
  const employeeIds = await lockAttendance(transaction, companyId, employeeId);
  while (employeeIds.length > 0) {
    const batch = employeeIds.splice(0, EMPLOYEE_BATCH_SIZE);
    const logs = await findPunchLogs(transaction, companyId, batch, startTime);
    const results = logs.map(log => deriveChanges(log));
    await saveChanges(transaction, companyId, {
      changedPunches: results.flatMap(result => result.changedPunches),
      changedDays: results.flatMap(result => result.changedDays),
      emptyDays: results.flatMap(result => result.emptyDays),
    });
  }
}

/** A punch locks attendance, then the employee row; the same order avoids a deadlock. */
export function lockBeforePersonChange(transaction, context, {previous}) {
  return lockAttendance(transaction, previous.companyId, previous.id);
}

async function rederiveFrom(transaction, {actor, zone}, startDate, employeeId) {
  if (startDate === null) {
    return;
  }
  // The cut-off of a date can fall on the previous calendar date.
  const startTime = new Date(
    zone.getTimestamp(addDays(startDate, -1), '00:00'),
  );
  await rederiveAttendance(transaction, actor.companyId, {
    employeeId,
    startTime,
  });
}

export async function rederiveAfterPeopleChange(transaction, context, changes) {
  for (const change of changes.filter(({previous}) => previous)) {
    const startDate = change.changedFields.includes('employmentPeriods')
      ? change.startDate
      : findStartDate(change.fieldChanges, COMPANY_CALENDAR_FIELDS);
    await rederiveFrom(transaction, context, startDate, change.person.id);
  }
}

export function rederiveAfterSettingsChange(
  transaction,
  context,
  {fieldChanges},
) {
  return rederiveFrom(
    transaction,
    context,
    findStartDate(fieldChanges, COMPANY_CALENDAR_FIELDS),
  );
}
