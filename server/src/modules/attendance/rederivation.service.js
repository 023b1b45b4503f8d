import {isDeepStrictEqual} from 'node:util';
import {addDays} from '@tallyday/domain/common/dates';
import {getZone} from '../../lib/timeZones.js';
import {EMPLOYEE_CALENDAR_FIELDS} from './attendanceCalendar.repository.js';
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

export async function rederiveAfterPersonChange(
  transaction,
  context,
  {previous, person},
) {
  const isCalendarChanged = EMPLOYEE_CALENDAR_FIELDS.some(
    field => !isDeepStrictEqual(previous[field], person[field]),
  );
  if (isCalendarChanged) {
    await rederiveAttendance(transaction, person.companyId, {
      employeeId: person.id,
    });
  }
}

export async function rederiveAfterSettingsChange(
  transaction,
  {now},
  {previous, company},
) {
  // The time zone and the first schedule apply to every earlier date.
  if (
    company.timeZone !== previous.timeZone ||
    !isDeepStrictEqual(company.schedules[0], previous.schedules[0])
  ) {
    await rederiveAttendance(transaction, company.id);
  } else if (!isDeepStrictEqual(company.schedules, previous.schedules)) {
    // Today's cut-off can fall on the previous calendar date.
    const zone = getZone(company.timeZone);
    const previousDate = addDays(zone.getDate(now), -1);
    await rederiveAttendance(transaction, company.id, {
      startTime: new Date(zone.getTimestamp(previousDate, '00:00')),
    });
  }
}
