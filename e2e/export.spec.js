import {readFile} from 'node:fs/promises';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {
  readCsvRecords,
  readZipEntries,
} from '@tallyday/dev/testing/spreadsheets.js';
import {expect, test} from './support/fixtures.js';

test('Export everything refuses a Wi-Fi sign-in page, and renews an expired token', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Selat Logistics');
  await phone.auditScreen('export-company');

  await phone.page.route(
    '**/admin/export',
    route => route.fulfill({contentType: 'text/html', body: '<p>Sign in</p>'}),
    {times: 1},
  );
  await phone.tapControl('Export everything');
  await phone.expectText(/^Tallyday is not answering properly/);

  await setTime('2026-06-01T12:00:00+08:00');
  const download = phone.page.waitForEvent('download');
  await phone.tapControl('Export everything');
  expect((await download).suggestedFilename()).toBe('tallyday-2026-06-01.zip');
  const entries = await readZipEntries(
    await readFile(await (await download).path()),
  );
  expect(readCsvRecords(entries['people.csv'])).toMatchObject([
    {Name: 'Hana Idris'},
  ]);
});
