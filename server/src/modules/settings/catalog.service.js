import {listFieldChanges} from '@tallyday/domain/audit/fieldChanges';
import {normalizeEntryName} from '@tallyday/domain/settings/settings';
import {removeTerm, summarizeChanges} from '@tallyday/domain/terms/termChanges';
import {publishChange} from '../../lib/changes.js';
import {
  assertNoFieldErrors,
  parseInput,
  requireFound,
  ValidationError,
} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {changeCompanyTerms} from '../terms/terms.service.js';
import {reserveRecordId} from './additions.repository.js';
import {
  findEntries,
  findEntry,
  insertEntry,
  removeEntry,
  updateEntry,
} from './catalog.repository.js';
import {buildEntryRow, presentEntry} from './catalogs.js';

function parseEntry({actor}, catalog, input) {
  return parseInput(catalog.createInputSchema(actor.currencyDigits), input);
}

async function loadEntry({database, actor}, catalog, entryId) {
  return requireFound(
    await findEntry(database, actor.companyId, catalog, entryId),
  );
}

// Not a unique index, because stored lists may already repeat a name.
async function checkNameIsUnused({database, actor}, catalog, name, previous) {
  const hasName = entry =>
    normalizeEntryName(entry.name) === normalizeEntryName(name);
  if (!catalog.hasUniqueNames || (previous && hasName(previous))) {
    return;
  }
  if ((await findEntries(database, actor.companyId, catalog)).some(hasName)) {
    throw new ValidationError({
      name: `There is already a ${catalog.label} with this name.`,
    });
  }
}

/** `previous` is null for an added entry, and `entry` for a removed one. */
async function publishEntryChange(transaction, context, catalog, change) {
  const {previous, entry, fieldChanges} = change;
  if (fieldChanges.length === 0) {
    return;
  }
  const {id, name} = entry ?? previous;
  const editAction = entry ? 'changed' : 'removed';
  await recordAuditEvents(transaction, context, [
    {
      action: previous ? editAction : 'added',
      subjectType: catalog.label,
      subjectId: id,
      subjectName: name,
      changes: fieldChanges,
    },
  ]);
  if (catalog.changeName) {
    await publishChange(transaction, context, catalog.changeName, {
      ...change,
      ...summarizeChanges(fieldChanges, [previous?.date, entry?.date]),
    });
  }
}

export async function listEntries({database, actor, today}, catalog, query) {
  return buildPage(
    await findEntries(database, actor.companyId, catalog, query),
    query.limit,
    row => [row[catalog.sortField], row.id],
    row => presentEntry(row, today),
  );
}

/** Returns `{record, isRepeat}`. */
export async function addEntry(transaction, context, catalog, body) {
  const {companyId} = context.actor;
  const input = parseEntry(context, catalog, body);
  const {id, isRepeat} = await reserveRecordId(transaction, companyId, body);
  if (isRepeat) {
    const entry = await loadEntry(context, catalog, id);
    return {record: presentEntry(entry, context.today), isRepeat};
  }
  await checkNameIsUnused(context, catalog, input.name);
  const entry = await insertEntry(transaction, companyId, catalog, {
    ...buildEntryRow(catalog, input),
    ...(catalog.hasAddedDate && {addedDate: context.today}),
    id,
  });
  const record = presentEntry(entry, context.today);
  await publishEntryChange(transaction, context, catalog, {
    previous: null,
    entry,
    fieldChanges: listFieldChanges(null, record, catalog.valueFields),
  });
  return {record, isRepeat};
}

async function saveEntry(transaction, context, catalog, edit) {
  const {previous, values, termEdit} = edit;
  const entry = await updateEntry(
    transaction,
    context.actor.companyId,
    catalog,
    {...previous, ...values, terms: termEdit.terms},
  );
  await publishEntryChange(transaction, context, catalog, {
    previous,
    entry,
    fieldChanges: [
      ...listFieldChanges(previous, entry, catalog.undatedFields),
      ...termEdit.fieldChanges,
    ],
  });
  return presentEntry(entry, context.today);
}

export async function editEntry(transaction, context, catalog, entryId, body) {
  const previous = await loadEntry(context, catalog, entryId);
  const values = parseEntry(context, catalog, {
    ...presentEntry(previous, context.today),
    ...body,
  });
  await checkNameIsUnused(context, catalog, values.name, previous);
  const termEdit = previous.terms
    ? await changeCompanyTerms(transaction, context, previous.terms, body)
    : {fieldChanges: []};
  return saveEntry(transaction, context, catalog, {previous, values, termEdit});
}

/** `editTerms(terms)` returns `{terms, fieldChanges}`. */
export async function editEntryTerms(
  transaction,
  context,
  catalog,
  entryId,
  editTerms,
) {
  const previous = await loadEntry(context, catalog, entryId);
  const termEdit = editTerms(previous.terms);
  return saveEntry(transaction, context, catalog, {previous, termEdit});
}

export function removeEntryTerm(transaction, context, catalog, params) {
  return editEntryTerms(transaction, context, catalog, params.id, terms =>
    requireFound(removeTerm(terms, params)),
  );
}

export async function deleteEntry(transaction, context, catalog, entryId) {
  assertNoFieldErrors(
    catalog.findRemovalErrors?.(entryId, context.actor.companyId),
  );
  const previous = requireFound(
    await removeEntry(transaction, context.actor.companyId, catalog, entryId),
  );
  await publishEntryChange(transaction, context, catalog, {
    previous,
    entry: null,
    fieldChanges: listFieldChanges(
      presentEntry(previous, context.today),
      null,
      catalog.valueFields,
    ),
  });
}
