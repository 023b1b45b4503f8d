import {
  mapConstraintErrors,
  parseInput,
  requireFound,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {buildPage} from '../../lib/pagination.js';
import {
  findEntries,
  findEntry,
  insertEntry,
  removeEntry,
  updateEntry,
} from './catalog.repository.js';

const rethrowDuplicate = mapConstraintErrors({
  holiday_date_key: {date: 'This date is already a holiday.'},
});

function parseEntry({actor}, catalog, input) {
  return parseInput(catalog.createInputSchema(actor.currencyDigits), input);
}

export async function listEntries({database, actor}, catalog, query) {
  const rows = await findEntries(database, actor.companyId, catalog, query);
  return buildPage(rows, query.limit, row => [row[catalog.sortField], row.id]);
}

export function addEntry(transaction, context, catalog, input) {
  const entry = {...parseEntry(context, catalog, input), id: createId()};
  return insertEntry(
    transaction,
    context.actor.companyId,
    catalog,
    entry,
  ).catch(rethrowDuplicate);
}

export async function editEntry(
  transaction,
  context,
  catalog,
  entryId,
  changes,
) {
  const {companyId} = context.actor;
  const previous = requireFound(
    await findEntry(transaction, companyId, catalog, entryId),
  );
  const entry = {
    ...parseEntry(context, catalog, {...previous, ...changes}),
    id: entryId,
  };
  return updateEntry(transaction, companyId, catalog, entry).catch(
    rethrowDuplicate,
  );
}

export async function deleteEntry(transaction, {actor}, catalog, entryId) {
  requireFound(
    await removeEntry(transaction, actor.companyId, catalog, entryId),
  );
}
