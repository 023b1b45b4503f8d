import {pipeline, Readable} from 'node:stream';
import {createCsvEncoder, iterateRows} from '../../lib/csv.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {openUploadFile} from '../uploads/uploadFiles.js';
import {findPhotoPage} from './exports.repository.js';
import {
  createAuditTable,
  createPayLineTable,
  createPunchTable,
  createRequestTable,
} from './historyTables.js';
import {
  createBalanceTable,
  createPeopleTable,
  iteratePeople,
} from './peopleTables.js';
import {getPhotoPath} from './table.js';
import {createZipStream} from './zipStream.js';

const TABLE_FACTORIES = {
  'people.csv': createPeopleTable,
  'punches.csv': createPunchTable,
  'requests.csv': createRequestTable,
  'balances.csv': createBalanceTable,
  'pay-lines.csv': createPayLineTable,
  'audit-log.csv': createAuditTable,
};

function createCsvEntry(name, {headers, rows}) {
  // An error of `rows` reaches the archive through the encoder.
  const encoder = pipeline(rows, createCsvEncoder(headers), () => {});
  // Iterating joins the buffered rows, which are then compressed in one call.
  return {name, stream: Readable.from(encoder)};
}

// A file that the disk has lost must not keep a company from taking the rest.
async function* iteratePhotoEntries(context) {
  const {database, config} = context;
  const missingPaths = [];
  for await (const person of iteratePeople(context)) {
    const loadPage = lastRow => findPhotoPage(database, person, lastRow);
    for await (const {id} of iterateRows(loadPage)) {
      const name = getPhotoPath(id);
      const stream = await openUploadFile(config, person.companyId, id);
      if (stream) {
        yield {name, stream, isCompressed: true};
      } else {
        missingPaths.push(name);
      }
    }
  }
  if (missingPaths.length > 0) {
    yield createCsvEntry('missing-photos.csv', {
      headers: ['Photo'],
      rows: missingPaths.map(photoPath => [photoPath]),
    });
  }
}

async function* iterateEntries(context) {
  for (const [name, createTable] of Object.entries(TABLE_FACTORIES)) {
    yield createCsvEntry(name, await createTable(context));
  }
  yield* iteratePhotoEntries(context);
}

/** Audits the export and returns its ZIP stream, which queries a page at a time as it is read. */
export async function startCompanyExport(context) {
  await recordAuditEvents(context.database, context, [
    {action: 'exported', subjectType: 'all records'},
  ]);
  return createZipStream(iterateEntries(context), context.now);
}
