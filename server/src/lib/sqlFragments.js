// Fragments for the `sql` tag. Table and field names come from source code,
// never from a request; values are always parameters.
import {memoize} from '@tallyday/domain/common/memoize';
import sql, {empty, join, raw} from 'sql-template-tag';

export const getColumnName = memoize(field =>
  field.replace(/[A-Z]/g, '_$&').toLowerCase(),
);

/** `table.from_place AS "fromPlace", …` */
export function listColumns(table, fields) {
  return raw(
    fields
      .map(field => `${table}.${getColumnName(field)} AS "${field}"`)
      .join(', '),
  );
}

/** `INSERT INTO table (…) VALUES (…)` for the camelCase keys of `record`. */
export function buildInsert(table, record) {
  const columns = Object.keys(record).map(getColumnName).join(', ');
  return sql`INSERT INTO ${raw(table)} (${raw(columns)}) VALUES (${join(Object.values(record))})`;
}

/** Joins `writes` into one statement. None sees the changes of another, but foreign keys see all. */
export function combineWrites(writes) {
  const parts = writes.map(
    (write, index) => sql`${raw(`write_${index}`)} AS (${write})`,
  );
  return sql`WITH ${join(parts)} SELECT`;
}

/** `from_place = $1, …` for the `fields` of `record`. */
export function listAssignments(record, fields = Object.keys(record)) {
  return join(
    fields.map(field => sql`${raw(getColumnName(field))} = ${record[field]}`),
  );
}

/** `AND …` that holds if `expression` contains every word of `search`, in any case. */
export function buildSearchCondition(expression, search) {
  if (!search) {
    return empty;
  }
  const patterns = search
    .split(/\s+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`AND (${expression}) ILIKE ALL (${patterns}::text[])`;
}

/** `AND …` that selects the rows after a `NAME_CURSOR`, in `lower(name), id` order. */
export function buildNameCursorCondition(table, cursor) {
  return cursor
    ? sql`AND (lower(${raw(table)}.name), ${raw(table)}.id) > (lower(${cursor[0]}), ${cursor[1]})`
    : empty;
}

/** Converts a `timestamptz` SQL `expression` to a timestamp in milliseconds. */
export function selectTimestamp(expression) {
  return raw(`(date_part('epoch', ${expression}) * 1000)::bigint`);
}

/** The rows of `query`, in its order, as one JSON array. Node parses that faster than wide rows. */
export function selectJsonRows(query) {
  return sql`array_to_json(ARRAY(SELECT item FROM (${query}) item))`;
}

/** The only row of `query` as a JSON object, or null. */
export function selectJsonRow(query) {
  return sql`(SELECT row_to_json(item) FROM (${query}) item)`;
}

/** `listColumns` for instants, as timestamps in milliseconds. */
export function listTimestampColumns(table, fields) {
  return join(
    fields.map(
      field =>
        sql`${selectTimestamp(`${table}.${getColumnName(field)}`)} AS "${raw(field)}"`,
    ),
  );
}
