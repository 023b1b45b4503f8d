import {readFile} from 'node:fs/promises';
import {createEmail} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';

test('acceptance check 9: overtime pay', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.addApprovedRequest('overtime');
  const phone = await openPhone(team.hr);

  await phone.tapControl('Pay run');
  await phone.expectText('June has not been run');
  await phone.auditScreen('pay-run-empty');
  await phone.tapControl('Run June');
  await phone.expectText('Total net pay · 3 people', 'RM 6,043.27', 'Draft');

  await phone.tapControl('Ravi Kumar');
  await phone.expectText('Draft, not published', 'RM 3,043.27');
  await expect(phone.getControl('Overtime')).toContainText('RM 43.27');
  await expect(phone.getControl('Export PDF')).toBeHidden();
  await phone.auditScreen('pay-line-draft');

  await phone.tapControl('Overtime');
  await phone.expectText('RM 3,000.00 ÷ 26 days ÷ 8 h', 'RM 14.4231');
  await phone.auditScreen('pay-items-overtime');
  await phone.tapControl('18:00–20:00');
  await phone.expectText('Stock count');
});

test('acceptance check 10: pay run lock', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.runMonth('2026-06');
  const phone = await openPhone(team.hr);
  const secondPhone = await openPhone(team.hr);
  await secondPhone.tapControl('Pay run');
  await secondPhone.expectText('Draft');

  await phone.tapButtons('Pay run', 'Lock');
  await expect(phone.activeLayer).toContainText(
    /Lock June 2026\?.*People3Total net payRM\s6,000\.00/,
  );
  await phone.auditScreen('pay-run-lock');
  await phone.tapControl('Lock month');
  await phone.expectText('Locked Mon, 29 Jun', 'June is locked');
  await expect(phone.getControl('Run again')).toBeHidden();
  await phone.auditScreen('pay-run-locked');

  await team.addApprovedRequest('claim', {amount: 50});
  await secondPhone.tapControl('Run again');
  await secondPhone.expectText(
    /^Pay is locked up to June 2026\./,
    'June is locked',
    'RM 6,000.00',
  );

  await phone.tapButtons('Go to Jul', 'Run July');
  await phone.expectText('RM 6,050.00');
  await expect(phone.getControl('Next month')).toBeDisabled();
  await phone.tapControl('Ravi Kumar');
  await phone.expectText('1 claim, carried over from June', 'RM 50.00');
});

test('each review point filters the lines or opens the approvals', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam(
    {backend, setTime},
    {settings: {monthlyClaimCap: 60}},
  );
  const joinerName = 'Nur Aisyah Humaira binti Muhammad Syafiq Abdullah';
  await team.addPerson({
    name: joinerName,
    joinDate: '2026-06-16',
    baseSalary: 250000,
  });
  await team.addApprovedRequest('claim', {amount: 80});
  await team.postRequest('mileage');
  const phone = await openPhone(team.hr);
  await phone.tapButtons('Pay run', 'Run June');
  await phone.expectText('RM 131,060.00', 'Aisha Rahman');
  await phone.auditScreen('pay-run-review');

  for (const [flagTitle, expectedName, expectedBadge] of [
    ['No salary', 'Hana Idris', 'No salary'],
    ['Claims over the cap', 'Ravi Kumar', 'RM 20.00 over cap'],
    ['Part of the month', joinerName, '11 of 22 days'],
  ]) {
    await phone.tapControl(flagTitle);
    await phone.expectNoText('Aisha Rahman');
    await expect(phone.getControl(expectedName)).toContainText(expectedBadge);
    await phone.auditScreen('pay-run-filtered');
    await phone.tapControl('Show all');
    await phone.expectText('Aisha Rahman');
  }

  await phone.tapControl('Lock');
  await phone.expectText(
    '1 request is still pending',
    '1 person has no salary',
  );
  await phone.tapButtons('Cancel', 'Requests still pending');
  await phone.expectText('Head office → Port Klang');

  await phone.tapButtons('Back', 'Hana Idris');
  await phone.expectText('Draft, not published');
  await phone.tapControl('Hana Idris');
  await phone.expectText(team.hr.email);
});

test('a stale draft must be run again, and a month cannot be skipped', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.lockMonth('2026-04');
  const phone = await openPhone(team.hr, {colorScheme: 'dark'});
  await phone.tapButtons('Pay run', 'Previous month', 'Previous month');
  await phone.expectText('March is closed', 'No run for March');

  await phone.tapButtons('Go to May', 'Next month', 'Run June');
  await phone.expectText('Lock May 2026 first', 'Draft', 'Aisha Rahman');
  await expect(phone.getControl('Lock')).toBeHidden();
  await phone.auditScreen('pay-run-skipped');

  await phone.tapButtons('Go to May', 'Run May', 'Lock');
  await team.addApprovedRequest('mileage', {date: '2026-05-20'});
  await phone.tapControl('Lock month');
  await phone.expectText('Not locked: the figures have changed', 'RM 6,000.00');
  await expect(phone.getControl('Lock')).toBeHidden();
  await phone.auditScreen('pay-run-stale');

  await phone.tapButtons('Run again', 'Lock', 'Lock month');
  await phone.expectText('May is locked', 'RM 6,015.00');
});

test('search and the CSV cover lines past the first page', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  const driverNames = Array.from(
    {length: 60},
    (_, index) => `Driver ${index + 10}`,
  );
  for (const name of ['=1+1', ...driverNames]) {
    await team.hr.post('/admin/people', {
      name,
      email: createEmail(),
      baseSalary: 2000,
      joinDate: '2026-01-01',
    });
  }
  const phone = await openPhone(team.hr);
  await phone.tapButtons('Pay run', 'Run June');
  await phone.expectText('Total net pay · 64 people', 'Driver 10');
  await phone.expectNoText('Ravi Kumar');

  await phone.getInput('Search by name').pressSequentially(' rAVI ');
  await phone.expectText('Ravi Kumar');
  await phone.expectNoText('Driver 10');
  await phone.auditScreen('pay-run-search');
  await phone.fillInputs({'Search by name': 'Zed'});
  await phone.expectText('Nobody matches');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapControl('Export CSV'),
  ]);
  expect(download.suggestedFilename()).toBe('pay-run-2026-06-draft.csv');
  const csvText = await readFile(await download.path(), 'utf8');
  expect(csvText.trim().split('\n')).toHaveLength(65);
  expect(csvText).toContain(
    `2026-06,Ravi Kumar,${team.staff.email},MYR,3000.00,`,
  );
  expect(csvText).toContain("'=1+1");
});

test('a failed load offers Retry, and a cached run is read-only offline', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.runMonth('2026-06');
  const phone = await openPhone(team.hr);
  await phone.page.route(/\/pay-runs\?month=/, route => route.abort());
  await phone.tapControl('Pay run');
  await phone.expectText('Could not load this');
  await expect(phone.getControl('Run June')).toBeHidden();
  await phone.auditScreen('pay-run-error');
  await phone.page.unrouteAll();
  await phone.tapControl('Retry');
  await phone.expectText('Ravi Kumar');

  await phone.setOffline(true);
  await phone.expectText(
    'Pay runs need a connection.',
    /^Last updated/,
    'RM 6,000.00',
  );
  await expect(phone.getControl('Run again')).toBeDisabled();
  await expect(phone.getControl('Lock')).toBeDisabled();
  await phone.auditScreen('pay-run-offline');
  await phone.setOffline(false);
  await expect(phone.getControl('Lock')).toBeEnabled();
});
