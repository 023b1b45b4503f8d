import {pipeline, Readable} from 'node:stream';
import {stringify} from 'csv-stringify';
import {z} from 'zod';
import {iterateBatches} from './bulkWork.js';

// Bounds the time for which parsing a page blocks the event loop.
export const EXPORT_PAGE_SIZE = 100;

/** Spread into the schema of a route that answers with `sendCsv`. */
export const csvRouteSchema = {
  produces: ['text/csv'],
  response: {200: z.string()},
};

/**
 * Yields every row. `loadPage(lastRow)` returns the next `EXPORT_PAGE_SIZE`
 * rows, so a slow client holds no database connection.
 */
export async function* iterateRows(loadPage, firstPage) {
  let page = firstPage ?? (await loadPage());
  while (page.length > 0) {
    for await (const batch of iterateBatches(page)) {
      yield* batch;
    }
    page = page.length < EXPORT_PAGE_SIZE ? [] : await loadPage(page.at(-1));
  }
}

/**
 * Converts arrays of the values under `headers` to CSV. The byte order mark makes
 * spreadsheets read UTF-8, and text that starts like a formula is escaped.
 */
export function createCsvEncoder(headers) {
  return stringify({
    bom: true,
    header: true,
    columns: headers,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}

/** Streams the rows of `loadPage` as a CSV file. `getCells(row)` returns the values under `headers`. */
export async function sendCsv(reply, {fileName, headers, loadPage, getCells}) {
  const firstPage = await loadPage();
  const csvStream = pipeline(
    Readable.from(iterateRows(loadPage, firstPage)).map(row => getCells(row)),
    createCsvEncoder(headers),
    error => error && reply.log.warn(error, 'CSV export was interrupted'),
  );
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csvStream);
}
