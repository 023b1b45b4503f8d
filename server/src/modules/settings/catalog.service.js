import {
  mapConstraintErrors,
  parseInput,
  requireFound,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {runCompanyTransaction} from '../../lib/locks.js';
import {buildPage} from '../../lib/pagination.js';
import {
  findEntries,
  findEntry,
  insertEntry,
  removeEntry,
  updateEntry,
} from './catalog.repository.js';

function runCatalogChange({database, actor}, callback) {
  return runCompanyTransaction(database, actor.companyId, transaction =>
    callback(transaction, actor.companyId),
  ).catch(
    mapConstraintErrors({
      holiday_date_key: {date: 'This date is already a holiday.'},
    }),
  );
}

function parseEntry({actor}, catalog, input) {
  return parseInput(catalog.createInputSchema(actor.currencyDigits), input);
}

export async function listEntries({database, actor}, catalog, query) {
  const rows = await findEntries(database, actor.companyId, catalog, query);
  return buildPage(rows, query.limit, row => [row[catalog.sortField], row.id]);
}

export function addEntry(context, catalog, input) {
  const entry = {...parseEntry(context, catalog, input), id: createId()};
  return runCatalogChange(context, (transaction, companyId) =>
    insertEntry(transaction, companyId, catalog, entry),
  );
}

export function editEntry(context, catalog, entryId, changes) {
  return runCatalogChange(context, async (transaction, companyId) => {
    const previous = requireFound(
      await findEntry(transaction, companyId, catalog, entryId),
    );
    const entry = parseEntry(context, catalog, {...previous, ...changes});
    return updateEntry(transaction, companyId, catalog, {
      ...entry,
      id: entryId,
    });
  });
}

export function deleteEntry(context, catalog, entryId) {
  return runCatalogChange(context, async (transaction, companyId) => {
    requireFound(await removeEntry(transaction, companyId, catalog, entryId));
  });
}
