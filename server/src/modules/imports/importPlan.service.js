// A planned row is a result of `planPeopleRow` with its `action`, its `leaveDays`,
// `[{employeeId, leaveTypeId, name, available}]`, and the `leaveEdits` that they
// make to a stored person.
import {getYear} from '@tallyday/domain/common/dates';
import {createPeopleDirectory} from '@tallyday/domain/imports/peopleDirectory';
import {listRowErrors, planPeopleRow} from '@tallyday/domain/imports/rowPlan';
import {leaveDaysSchema} from '@tallyday/domain/settings/settings';
import {mapBatches} from '../../lib/bulkWork.js';
import {createId} from '../../lib/ids.js';
import {iteratePeople} from '../exports/peopleTables.js';
import {listAvailableDayEdits} from '../leave/entitlements.service.js';
import {createPersonChecker} from '../people/personChecks.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';

export const hasPersonChange = ({change}) => change.fieldChanges.length > 0;

async function planPersonChanges(context, fileRows) {
  const {database, actor, now, today} = context;
  const {companyId, currencyDigits} = actor;
  const storedPeople = [];
  for await (const person of iteratePeople(context)) {
    storedPeople.push(person);
  }
  const latestLockedMonth = await findLatestLockedMonth(database, companyId);
  const rowContext = {companyId, currencyDigits, now, today, latestLockedMonth};
  const directory = createPeopleDirectory(storedPeople, fileRows, createId);
  return mapBatches(directory.matchedRows, batch =>
    batch.map(row => planPeopleRow(row, directory, rowContext)),
  );
}

async function addLeaveDays({database, actor, today}, leaveTypes, personRows) {
  const rows = personRows.map(row => ({
    ...row,
    leaveDays: leaveTypes
      .filter(({id}) => id in row.values)
      .map(({id, name}) => ({
        employeeId: row.id,
        leaveTypeId: id,
        name,
        available: row.values[id],
      })),
  }));
  const edits = await listAvailableDayEdits(
    database,
    actor.companyId,
    getYear(today),
    rows.filter(row => row.previous).flatMap(row => row.leaveDays),
  );
  return rows.map(row => ({
    ...row,
    leaveEdits: edits.filter(edit => edit.entitlement.employeeId === row.id),
  }));
}

// An unchanged balance is not validated: an exported one can be overdrawn.
function listLeaveErrors({previous, leaveDays, leaveEdits}) {
  const isEdited = ({leaveTypeId}) =>
    leaveEdits.some(({balance}) => balance.leaveTypeId === leaveTypeId);
  return leaveDays
    .filter(target => !previous || isEdited(target))
    .flatMap(({name, available}) => {
      const [issue] = leaveDaysSchema.safeParse(available).error?.issues ?? [];
      return issue
        ? {field: 'leaveDays', message: `${name}: ${issue.message}`}
        : [];
    });
}

function getAction(row) {
  if (!row.previous) {
    return 'create';
  }
  return hasPersonChange(row) || row.leaveEdits.length > 0
    ? 'update'
    : 'unchanged';
}

/** Returns a planned row for each of `fileRows`, and stores nothing. */
export async function planImport(context, fileRows) {
  const {database, actor} = context;
  const rows = await planPersonChanges(context, fileRows);
  const [leaveTypes, findErrors] = await Promise.all([
    findEntries(database, actor.companyId, CATALOGS.leaveTypes),
    createPersonChecker(
      database,
      actor.companyId,
      rows.filter(hasPersonChange).map(row => row.change),
    ),
  ]);
  return mapBatches(rows, async batch =>
    (await addLeaveDays(context, leaveTypes, batch)).map(row => ({
      ...row,
      action: getAction(row),
      errors: [
        ...row.errors,
        ...listRowErrors(hasPersonChange(row) ? findErrors(row.change) : null),
        ...listLeaveErrors(row),
      ],
    })),
  );
}
