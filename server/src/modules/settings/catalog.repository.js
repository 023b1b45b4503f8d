import sql, {empty, raw} from 'sql-template-tag';
import {mapConstraintErrors} from '../../lib/errors.js';
import {
  buildInsert,
  listAssignments,
  listColumns,
} from '../../lib/sqlFragments.js';

const rethrowDuplicate = mapConstraintErrors({
  holiday_date_key: {date: 'This date is already a holiday.'},
});

function listEntryColumns({table, editableFields}) {
  return listColumns(table, ['id', 'companyId', ...editableFields]);
}

function buildScope(companyId, catalog) {
  return sql`company_id = ${companyId} ${catalog.isArchivable ? sql`AND NOT is_archived` : empty}`;
}

/** Without a `limit`, returns every entry. */
export function findEntries(
  database,
  companyId,
  catalog,
  {cursor, limit} = {},
) {
  const sortKey = raw(`lower(${catalog.sortField}::text)`);
  return database.queryRows(sql`
    SELECT ${listEntryColumns(catalog)} FROM ${raw(catalog.table)}
    WHERE ${buildScope(companyId, catalog)}
      ${cursor ? sql`AND (${sortKey}, id) > (lower(${cursor[0]}), ${cursor[1]})` : empty}
    ORDER BY ${sortKey}, id ${limit ? sql`LIMIT ${limit + 1}` : empty}`);
}

/** Returns undefined for an archived entry. */
export function findEntry(database, companyId, catalog, entryId) {
  return database.queryRow(sql`
    SELECT ${listEntryColumns(catalog)} FROM ${raw(catalog.table)}
    WHERE ${buildScope(companyId, catalog)} AND id = ${entryId}`);
}

export function insertEntry(transaction, companyId, catalog, entry) {
  const statement = sql`
    ${buildInsert(catalog.table, {...entry, companyId})} RETURNING ${listEntryColumns(catalog)}`;
  return transaction.queryRow(statement).catch(rethrowDuplicate);
}

export function updateEntry(transaction, companyId, catalog, entry) {
  const statement = sql`
    UPDATE ${raw(catalog.table)} SET ${listAssignments(entry, catalog.editableFields)}
    WHERE company_id = ${companyId} AND id = ${entry.id}
    RETURNING ${listEntryColumns(catalog)}`;
  return transaction.queryRow(statement).catch(rethrowDuplicate);
}

export function removeEntry(transaction, companyId, catalog, entryId) {
  const table = raw(catalog.table);
  return transaction.queryRow(sql`
    ${catalog.isArchivable ? sql`UPDATE ${table} SET is_archived = true` : sql`DELETE FROM ${table}`}
    WHERE ${buildScope(companyId, catalog)} AND id = ${entryId}
    RETURNING ${listEntryColumns(catalog)}`);
}
