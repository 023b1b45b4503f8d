import {getYear} from '@tallyday/domain/common/dates';
import {
  listTemplateHeadings,
  OVERSIZED_CONTENT_MESSAGE,
} from '@tallyday/domain/imports/peopleFile';
import {traceReportingLines} from '@tallyday/domain/people/reportingLines';
import {summarizeChanges} from '@tallyday/domain/terms/termChanges';
import {iterateBatches, mapBatches} from '../../lib/bulkWork.js';
import {ValidationError} from '../../lib/errors.js';
import {TaskFailedError} from '../../lib/poolOfProcesses.js';
import {lockAttendance} from '../attendance/punches.repository.js';
import {setAvailableDays} from '../leave/entitlements.service.js';
import {updatePeople} from '../people/people.repository.js';
import {
  publishPersonChanges,
  saveAdditions,
} from '../people/personChanges.service.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findCompany} from '../settings/company.repository.js';
import {hasPersonChange, planImport} from './importPlan.service.js';
import {presentImportRow} from './imports.schemas.js';

/** A 422 whose body has `details` beside its `fields`. */
class ImportError extends ValidationError {
  constructor({fields, ...details}) {
    super(fields);
    Object.assign(this.details, details);
  }
}

/** Returns the result of `parsePeopleSheets` for the bytes of `content`, or throws a 422. */
export async function parseImportFile(context, parserPool, content, dateOrder) {
  const {database, actor, today} = context;
  const [{currency, currencySymbol, currencyDigits}, leaveTypes] =
    await Promise.all([
      findCompany(database, actor.companyId),
      findEntries(database, actor.companyId, CATALOGS.leaveTypes),
    ]);
  const task = {
    base64Content: content.toString('base64'),
    options: {
      currency,
      currencySymbol,
      currencyDigits,
      leaveTypes,
      today,
      dateOrder,
    },
  };
  const file = await parserPool.runTask(actor.companyId, task).catch(error => {
    // The parser ran out of memory or time.
    throw error instanceof TaskFailedError
      ? new ValidationError({file: OVERSIZED_CONTENT_MESSAGE})
      : error;
  });
  if (file.fields) {
    throw new ImportError(file);
  }
  return file;
}

async function presentImport(context, file, rows, isStored) {
  const startDates = new Set(rows.map(({change}) => change.startDate));
  return {
    ...file,
    rows: await mapBatches(rows, batch =>
      batch.map(row => presentImportRow(row, context, isStored)),
    ),
    startDate: summarizeChanges([], [...startDates]).startDate,
  };
}

export async function previewImport(context, file) {
  const rows = await planImport(context, file.rows);
  return presentImport(context, file, rows, false);
}

// A supervisor is inserted no later than their reports, whose rows refer to them.
async function saveNewPeople(transaction, context, rows) {
  const changesById = new Map(rows.map(({id, change}) => [id, change]));
  const {sortedIds} = traceReportingLines(
    new Map(rows.map(({id, change}) => [id, change.person.supervisorId])),
  );
  for await (const ids of iterateBatches(sortedIds)) {
    const changes = ids.map(id => changesById.get(id));
    await saveAdditions(transaction, context, changes);
  }
}

// The listeners run once, when every reporting line is final.
async function saveChangedPeople(transaction, context, rows) {
  const {companyId} = context.actor;
  const changes = rows.filter(hasPersonChange).map(row => row.change);
  for await (const people of iterateBatches(changes.map(item => item.person))) {
    // A punch locks attendance, then the employee row; the same order avoids a deadlock.
    await lockAttendance(
      transaction,
      companyId,
      people.map(({id}) => id),
    );
    await updatePeople(transaction, companyId, people);
  }
  await publishPersonChanges(transaction, context, changes);
}

/** Stores every row of `file`, or throws a 422 with its preview. Sends no mail. */
export async function importPeople(transaction, context, file) {
  const rows = await planImport(context, file.rows);
  const invalidRow = rows.find(({errors}) => errors.length > 0);
  if (invalidRow) {
    throw new ImportError({
      ...(await presentImport(context, file, rows, false)),
      fields: {
        file: `Nothing was imported. Row ${invalidRow.rowNumber}: ${invalidRow.errors[0].message}`,
      },
    });
  }
  const [newRows, updatedRows] = ['create', 'update'].map(action =>
    rows.filter(row => row.action === action),
  );
  await saveNewPeople(transaction, context, newRows);
  await saveChangedPeople(transaction, context, updatedRows);
  // Last, because a join date changes a prorated entitlement.
  for await (const batch of iterateBatches([...newRows, ...updatedRows])) {
    const targets = batch.flatMap(row => row.leaveDays);
    await setAvailableDays(
      transaction,
      context,
      getYear(context.today),
      targets,
    );
  }
  return presentImport(context, file, rows, true);
}

/** Returns the options of `sendCsv` for a file of headings alone. */
export async function prepareTemplate({database, actor}) {
  return {
    fileName: 'people-template.csv',
    headers: listTemplateHeadings(
      await findEntries(database, actor.companyId, CATALOGS.leaveTypes),
    ),
    loadPage: () => [],
  };
}
