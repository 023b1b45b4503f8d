import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {expectError} from '@tallyday/dev/testing/assertions.js';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {
  createPeopleRows,
  createXlsx,
  readZipEntries,
} from '@tallyday/dev/testing/spreadsheets.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeAll, expect, test} from 'vitest';
import {TaskFailedError} from '../../lib/poolOfProcesses.js';
import {createZipStream} from '../exports/zipStream.js';
import {parseImportFile} from './imports.service.js';
import {previewImport, sendImport} from './test/importCalls.js';

const backend = useTestServer();
let hr;

beforeAll(async () => {
  ({hr} = await createCompany(backend));
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 14});
});

/** Returns a workbook whose sheet has `repeatCount` times `rowsXml`. */
async function createRepetitiveXlsx(rowsXml, repeatCount) {
  const chunksByName = {
    ...(await readZipEntries(await createXlsx([]))),
    'xl/worksheets/sheet1.xml': [
      '<worksheet><sheetData>',
      ...Array(repeatCount).fill(rowsXml),
      '</sheetData></worksheet>',
    ],
  };
  const entries = Object.entries(chunksByName).map(([name, chunks]) => ({
    name,
    stream: Readable.from(chunks),
  }));
  return buffer(createZipStream(entries, new Date()));
}

async function expectFileError(content, text) {
  expect(await sendImport(hr, content)).toMatchObject({
    status: 422,
    body: {fields: {file: expect.stringContaining(text)}},
  });
}

test('reads the first visible sheet of people, with its dates, numbers and formula errors', async () => {
  const workbook = await createXlsx(
    [
      ['Staff list'],
      [],
      ['Name', 'Email', 'Salary', 'Join date'],
      ['Amir', 'amir@example.com', 3000 * 1.1, new Date('2021-02-03')],
      ['Zara', 'zara@example.com', '#N/A'],
    ],
    [
      {name: 'Notes', rows: [['Confidential']]},
      {name: 'Old', rows: createPeopleRows(1), hidden: true},
    ],
  );
  expect((await previewImport(hr, workbook)).rows).toMatchObject([
    {
      rowNumber: 4,
      errors: [],
      person: {baseSalary: 3300, joinDate: '2021-02-03'},
    },
    {rowNumber: 5, errors: [{field: 'baseSalary'}]},
  ]);
});

test('every column of the template is imported', async () => {
  const template = await hr.get('/admin/imports/people/template');
  const preview = await previewImport(
    hr,
    `${template}Amir,amir@example.com,7,HR,Hana Idris,3000,50,2021-02-03,9`,
  );
  expect(preview).toMatchObject({
    ignoredColumns: [],
    rows: [{errors: [], person: {role: 'hr', leaveDays: [{available: 9}]}}],
  });
});

test.each([
  ['Latin-1 text', Buffer.from('Name,Email\nJosé,j@example.com', 'latin1')],
  ['a damaged workbook', Buffer.from('PK\x03\x04 and nothing else')],
])('%s is refused with the way to save it', (name, content) =>
  expectFileError(content, 'CSV UTF-8'),
);

test('a file past a limit is refused', async () => {
  await expectFileError(createPeopleRows(10_001), 'more than 10,000');
  await expectFileError('\n'.repeat(5_000_000), 'too much to read');
  await expectFileError(','.repeat(100_000), 'too much to read');
  expectError(
    await sendImport(hr, Buffer.alloc(5 * 1024 * 1024 + 1, 'a')),
    413,
    'payload_too_large',
  );
});

test('a small workbook that unpacks to a huge one is refused', async () => {
  const workbook = await createRepetitiveXlsx(' '.repeat(1024 * 1024), 64);
  expect(workbook.length).toBeLessThan(500_000);
  await expectFileError(workbook, 'too much to read');
});

test("a file that ends the parser's process is a 422, not a 503", async () => {
  const parserPool = {runTask: () => Promise.reject(new TaskFailedError())};
  const context = {database: backend.database, actor: hr};
  await expect(
    parseImportFile(context, parserPool, Buffer.alloc(0)),
  ).rejects.toMatchObject({statusCode: 422});
});
