import {refreshStoredTerms} from '@tallyday/domain/attendance/storedTerms';
import {splitIntoBatches} from '@tallyday/domain/common/collections';
import {addDays} from '@tallyday/domain/common/dates';
import {findStartDate} from '@tallyday/domain/terms/termChanges';
import {mapBatches} from '../../lib/bulkWork.js';
import {COMPANY_CALENDAR_FIELDS} from './attendanceCalendar.repository.js';
import {saveChanges} from './changes.repository.js';
import {deriveChanges} from './deriveChanges.js';
import {findPunchLogs, lockAttendance} from './punches.repository.js';

// The people per batch, which bounds memory use: for a long history, and for the last few days.
const HISTORY_BATCH_SIZE = 20;
const RECENT_BATCH_SIZE = 250;
const RECENT_DAY_COUNT = 7;

/**
 * Derives the stored work dates, kinds and days again from `startTimestamp`, for
 * `employeeIds` or the whole company. `prepareLog(log)` can change each punch log first.
 */
export async function rederiveAttendance(
  transaction,
  companyId,
  {
    employeeIds,
    batchSize = HISTORY_BATCH_SIZE,
    prepareLog = log => log,
    ...start
  },
) {
  const lockedIds = await lockAttendance(transaction, companyId, employeeIds);
  for (const batch of splitIntoBatches(lockedIds, batchSize)) {
    const logs = await findPunchLogs(transaction, companyId, batch, start);
    const results = await mapBatches(logs, logBatch =>
      logBatch.map(log => deriveChanges(prepareLog(log))),
    );
    await saveChanges(transaction, companyId, {
      changedPunches: results.flatMap(result => result.changedPunches),
      changedDays: results.flatMap(result => result.changedDays),
      emptyDays: results.flatMap(result => result.emptyDays),
    });
  }
}

/** A punch locks attendance, then the employee row; the same order avoids a deadlock. */
export function lockBeforePersonChange(transaction, context, {previous}) {
  return lockAttendance(transaction, previous.companyId, [previous.id]);
}

async function rederiveFrom(
  transaction,
  {actor, zone, today},
  {startDate, fieldChanges, employeeIds},
) {
  if (startDate === null || startDate > addDays(today, 1)) {
    return;
  }
  await rederiveAttendance(transaction, actor.companyId, {
    employeeIds,
    zone,
    // The cut-off of a date can fall on the previous calendar date.
    startTimestamp: zone.getTimestamp(addDays(startDate, -1), '00:00'),
    batchSize:
      startDate > addDays(today, -RECENT_DAY_COUNT)
        ? RECENT_BATCH_SIZE
        : HISTORY_BATCH_SIZE,
    prepareLog: log => ({
      ...log,
      ...refreshStoredTerms(log, fieldChanges, today),
    }),
  });
}

export async function rederiveAfterPeopleChange(transaction, context, changes) {
  const employmentChanges = [];
  for (const change of changes.filter(({previous}) => previous)) {
    const {person, fieldChanges, changedFields} = change;
    await rederiveFrom(transaction, context, {
      startDate: findStartDate(fieldChanges, COMPANY_CALENDAR_FIELDS),
      fieldChanges,
      employeeIds: [person.id],
    });
    if (changedFields.includes('employmentPeriods')) {
      employmentChanges.push(change);
    }
  }
  // An import can change thousands of join dates, but no schedule.
  const [startDate = null] = employmentChanges
    .map(change => change.startDate)
    .sort();
  await rederiveFrom(transaction, context, {
    startDate,
    fieldChanges: [],
    employeeIds: employmentChanges.map(({person}) => person.id),
  });
}

export function rederiveAfterSettingsChange(
  transaction,
  context,
  {fieldChanges},
) {
  const startDate = findStartDate(fieldChanges, COMPANY_CALENDAR_FIELDS);
  return rederiveFrom(transaction, context, {startDate, fieldChanges});
}
