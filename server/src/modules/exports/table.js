/** The columns of a record that has a `person`. */
export const OWNER_COLUMNS = [
  ['Employee', ({person}) => person.name],
  ['E-mail', ({person}) => person.email],
];

export const getPhotoPath = uploadId => `photos/${uploadId}.jpg`;

// The CSV encoder writes any other array or object as JSON.
function formatCell(value) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return value?.length === 0 ? null : value;
}

/**
 * Returns a table, `{headers, rows}`, whose `rows` lazily yields the cells of each
 * of `records`. A column is `[header, field]` or `[header, getCell(record)]`.
 */
export function createTable(records, columns) {
  async function* iterateCells() {
    for await (const record of records) {
      yield columns.map(([, source]) =>
        formatCell(
          typeof source === 'string' ? record[source] : source(record),
        ),
      );
    }
  }
  return {headers: columns.map(([header]) => header), rows: iterateCells()};
}
