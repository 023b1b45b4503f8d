// A purge is many short, repeatable statements, and removes its marker last. It
// therefore meets the statement timeout at any size, and resumes after a crash.
import {splitIntoBatches} from '@tallyday/domain/common/collections';
import {deleteCompanyFiles} from '../uploads/uploadFiles.js';
import {
  deleteDeletionMarker,
  findDeletedCompanyIds,
} from './companyDeletion.repository.js';
import {
  buildCompanyRowDeletion,
  buildEmployeeRowDeletion,
  deleteCompanyRow,
  findEmployeeIds,
  findTenantTables,
} from './companyPurge.repository.js';

const EMPLOYEES_PER_STATEMENT = 20;

/** Orders `tables` so that each precedes those that it refers to. */
function sortForDeletion(tables) {
  if (tables.length === 0) {
    return [];
  }
  const referencedNames = tables.flatMap(table => table.referencedNames);
  const leaf = tables.find(({name}) => !referencedNames.includes(name));
  if (!leaf) {
    throw new Error(
      `Foreign keys form a cycle among ${tables.map(({name}) => name).join(', ')}`,
    );
  }
  return [leaf, ...sortForDeletion(tables.filter(table => table !== leaf))];
}

function* generateDeletions(tables, companyId, employeeIds) {
  const batches = splitIntoBatches(employeeIds, EMPLOYEES_PER_STATEMENT);
  for (const table of sortForDeletion(tables)) {
    if (!table.employeeColumn) {
      yield buildCompanyRowDeletion(table, companyId);
      continue;
    }
    for (const batch of batches) {
      yield buildEmployeeRowDeletion(table, companyId, batch);
    }
  }
}

async function purgeCompany({database, config, shutdownSignal}, companyId) {
  const tables = await findTenantTables(database);
  const employeeIds = await findEmployeeIds(database, companyId);
  for (const statement of generateDeletions(tables, companyId, employeeIds)) {
    shutdownSignal.throwIfAborted();
    await database.queryRows(statement);
  }
  await deleteCompanyRow(database, companyId);
  await deleteCompanyFiles(config, companyId);
  await deleteDeletionMarker(database, companyId);
}

/** Removes the rows and files of every deleted company. One failure stops no other purge. */
export async function purgeDeletedCompanies(context) {
  const errors = [];
  for (const companyId of await findDeletedCompanyIds(context.database)) {
    await purgeCompany(context, companyId).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
