import {readFile} from 'node:fs/promises';
import {createTeam} from '@tallyday/dev/testing/company.js';
import {printDocument} from './support/documents.js';
import {expect, test} from './support/fixtures.js';
import {decideRequest, submitTrip} from './support/requests.js';

test("the month report totals each person, and exports the team's CSV and a statement", async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend, {
    staff: {staffNumber: 'T-042'},
  });
  for (const fields of [
    {
      km: null,
      odometerStart: 45_300,
      odometerEnd: 45_384,
      isRoundTrip: true,
      commuteDistance: 14,
    },
    {
      fromPlace: '<b>Depot</b>',
      legs: [
        {
          toPlace: 'Sunway Medical',
          distance: 12,
          recordedDistance: 12,
          startTime: '08:42',
          endTime: '09:05',
        },
        {toPlace: 'IOI Mall', distance: 19.5},
      ],
      expenses: [
        {kind: 'toll', amount: 2.1},
        {kind: 'parking', amount: 4},
      ],
    },
  ]) {
    await decideRequest(supervisor, await submitTrip(staff, fields));
  }
  await decideRequest(
    supervisor,
    await submitTrip(staff, {toPlace: 'Ipoh'}),
    'reject',
    'Private',
  );
  await submitTrip(staff, {toPlace: 'Shah Alam'});
  await submitTrip(supervisor, {km: 100});

  const phone = await openPhone(hr);
  await phone.tapButtons('Dashboard', 'Month report');
  await phone.tapControl('Mileage', 'radio');
  await phone.expectText('RM 142.00', '3 trips · 140.5 km', 'RM 15.00 pending');
  await phone.auditScreen('report-mileage');
  await phone.tapControl('Export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapControl('Trips in June 2026'),
  ]);
  expect(download.suggestedFilename()).toBe('team-mileage-2026-06.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /\nRavi Kumar,[^]*\nAisha Rahman,/,
  );

  await phone.tapControl(/Ravi Kumar/);
  await phone.expectText('Total claimed: RM 82.00 for 140.5 km');
  await phone.tapControl('Export');
  await phone.auditScreen('statement-export');
  await phone.tapControl('Statement for June 2026');
  const {text, pageSizes} = await printDocument(phone, 'mileage-statement');
  expect(pageSizes).toEqual([[210, 297]]);
  for (const expected of [
    'Ravi Kumar Staff number T-042',
    'Approved (MYR) 101.5 km RM 60.90 RM 6.10 RM 67.00',
    'Head office → Port Klang and back Odometer 45,300 → 45,384',
    '<b>Depot</b> → Sunway Medical 12 km · 08:42–09:05 · Recorded',
    'Approved by Aisha Rahman, 1 Jun 2026',
    '84 km less 14 km commute',
    'Shah Alam',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain('Ipoh');
});
