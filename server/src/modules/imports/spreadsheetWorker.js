// Runs in a child process with a bounded heap, so no file can block or exhaust the server.
import {finished} from 'node:stream/promises';
import {parsePeopleSheets} from '@tallyday/domain/imports/peopleTable';
import {OVERSIZED_CONTENT_MESSAGE} from '@tallyday/domain/imports/peopleFile';
import {streamCsvRows} from 'hucre/csv';
import {readXlsx} from 'hucre/xlsx';
import yauzl from 'yauzl';

// About 10,000 rows of 70 columns.
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;
// Blank rows count too.
const MAX_CSV_ROW_COUNT = 100_000;
const MAX_CSV_COLUMN_COUNT = 16_384;

const ZIP_SIGNATURE = 'PK\x03\x04';

const UNREADABLE_MESSAGE =
  'This file cannot be read. Save it as an Excel workbook (.xlsx) without a password, or as “CSV UTF-8”.';

// Unpacked bytes are outside the heap. Each entry is read to its end, because
// that is when yauzl rejects one that is larger than it declares.
async function isWithinUnpackedLimit(content) {
  const archive = await yauzl.fromBufferPromise(content);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNPACKED_BYTES) {
      return false;
    }
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
  return true;
}

function readCsvSheets(content) {
  const text = new TextDecoder('utf-8', {fatal: true}).decode(content);
  const rows = [];
  for (const cells of streamCsvRows(text, {unescapeFormulae: true})) {
    if (
      rows.length === MAX_CSV_ROW_COUNT ||
      cells.length > MAX_CSV_COLUMN_COUNT
    ) {
      return null;
    }
    rows.push(cells);
  }
  return [{rows}];
}

/** Returns the visible sheets, or null for a file that holds too much. */
async function readSheets(content) {
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return readCsvSheets(content);
  }
  return (await isWithinUnpackedLimit(content))
    ? (await readXlsx(content)).sheets.filter(
        ({hidden, veryHidden}) => !hidden && !veryHidden,
      )
    : null;
}

/** Returns the result of `parsePeopleSheets` for a CSV or XLSX file. */
export default function parsePeopleFile({base64Content, options}) {
  return readSheets(Buffer.from(base64Content, 'base64')).then(
    sheets =>
      sheets
        ? parsePeopleSheets(sheets, options)
        : {fields: {file: OVERSIZED_CONTENT_MESSAGE}},
    () => ({fields: {file: UNREADABLE_MESSAGE}}),
  );
}
