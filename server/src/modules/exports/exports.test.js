import {rm} from 'node:fs/promises';
import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {createUploadForm} from '@tallyday/dev/apiClient.js';
import {createJpeg} from '@tallyday/dev/testing/images.js';
import {
  createPeopleRows,
  readCsvRecords,
  readZipEntries,
} from '@tallyday/dev/testing/spreadsheets.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {getUploadId} from '@tallyday/domain/uploads/upload';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {prepareUploadPath} from '../uploads/uploadFiles.js';

const backend = useTestServer();

async function downloadExport(hr) {
  const {headers, rawBody} = await hr.send('GET', '/admin/export');
  expect(headers['content-type']).toBe('application/zip');
  return readZipEntries(rawBody);
}

const importPeople = (hr, content) =>
  hr.post('/admin/imports/people', createUploadForm(content));

async function createClaim({hr, staff}, fields) {
  const url = await staff.uploadImage(await createJpeg());
  const category = await hr.post('/admin/claim-categories', {name: url});
  await staff.post('/requests', {
    type: 'claim',
    categoryId: category.id,
    date: '2026-06-01',
    amount: 20.5,
    reason: '=Lunch',
    attachments: [url],
    ...fields,
  });
  return getUploadId(url);
}

test('the ZIP has the records and photos of the company, and nothing private', async () => {
  const team = await createTeam(backend);
  const {hr, staff} = team;
  const otherTeam = await createTeam(backend);
  await createClaim(otherTeam);
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 14});
  const photoPath = `photos/${await createClaim(team)}.jpg`;
  await createClaim(team, {isDraft: true, reason: 'Private draft'});
  await hr.post('/admin/pay-runs/run', {month: '2026-06'});

  const entries = await downloadExport(hr);
  const listRecords = name =>
    readCsvRecords(entries[name]).filter(row => row['E-mail'] === staff.email);
  expect(Object.keys(entries)).toEqual([
    'people.csv',
    'punches.csv',
    'requests.csv',
    'balances.csv',
    'pay-lines.csv',
    'audit-log.csv',
    photoPath,
  ]);
  expect(listRecords('requests.csv')).toMatchObject([
    {Status: 'pending', Amount: '20.5', Reason: "'=Lunch", Photos: photoPath},
  ]);
  expect(listRecords('balances.csv')).toMatchObject([
    {Year: '2026', Available: '14'},
  ]);
  expect(listRecords('pay-lines.csv')).toMatchObject([
    {'Net pay': '3000.00', 'Run status': 'draft'},
  ]);
  expect(readCsvRecords(entries['audit-log.csv'])[0]).toMatchObject({
    By: 'Hana Idris',
    Event: 'Exported all records',
  });
  const text = Object.values(entries).join();
  for (const secret of ['argon2', 'Private draft', otherTeam.staff.email]) {
    expect(text).not.toContain(secret);
  }
});

test('a photo that the disk has lost is listed, and the rest is exported', async () => {
  const team = await createTeam(backend);
  const uploadId = await createClaim(team);
  await rm(
    await prepareUploadPath(backend.config, team.hr.companyId, uploadId),
  );
  const entries = await downloadExport(team.hr);
  expect(readCsvRecords(entries['missing-photos.csv'])).toEqual([
    {Photo: `photos/${uploadId}.jpg`},
  ]);
});

test('punches of one instant are each exported once across pages', async () => {
  const {hr} = await createCompany(backend);
  await backend.database.queryRows(sql`
    INSERT INTO attendance_record (id, company_id, employee_id, kind, work_date, device_time, server_time, no_location)
    SELECT gen_random_uuid(), ${hr.companyId}, ${hr.id}, 'in', '2026-06-01', instant, instant, true
    FROM generate_series(1, 1100), CAST('2026-06-01T00:30:00.000123Z' AS timestamptz) instant`);
  const punches = readCsvRecords((await downloadExport(hr))['punches.csv']);
  expect(punches).toHaveLength(1100);
  expect(new Set(punches.map(punch => punch.ID)).size).toBe(1100);
  expect(punches[0].Time).toMatch(/^2026-06-01T08:30:00.*\+08:00$/);
});

test('the exported people import again as unchanged', async () => {
  const {hr, staff, supervisor} = await createTeam(backend, {
    registration: {currency: 'KWD'},
    staff: {
      name: '=Jose\u0301  "Joe"; Tan',
      staffNumber: '-07',
      baseSalary: 450.125,
    },
  });
  await hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays: 14});
  await hr.post('/admin/leave-types', {name: 'Unpaid', yearlyDays: null});
  await hr.patch(`/admin/people/${staff.id}`, {
    baseSalary: 500,
    effectiveDate: '2026-09-01',
  });
  await hr.patch(`/admin/people/${supervisor.id}`, {active: false});
  await importPeople(hr, createPeopleRows(600).join('\n'));

  const entries = await downloadExport(hr);
  const {rows} = await importPeople(hr, entries['people.csv']);
  expect(rows.map(row => row.action)).toEqual(Array(603).fill('unchanged'));
  expect(
    readCsvRecords(entries['audit-log.csv']).filter(({Event}) =>
      Event.startsWith('Added Person'),
    ),
  ).toHaveLength(600);
});
