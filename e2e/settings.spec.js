import {createCompany} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

test('each checklist step saves and returns to an updated Home', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend, {settings: {mileageRate: null}});
  const phone = await openPhone(hr, {
    permissions: ['geolocation'],
    geolocation: {latitude: 3.13900312345, longitude: 101.68685498765},
  });
  await phone.tapButtons('Add a work site', 'Use my location');
  await phone.fillInputs({Name: 'Head office'});
  await expect(phone.getInput('Latitude')).toHaveValue('3.139003');
  await phone.tapControl('Save');
  await phone.expectText('Head office added', 'Set up your company · 1 of 5');

  await phone.tapButtons('Set the mileage rate', 'Save');
  await phone.expectText('Enter a rate.');
  await phone.fillInputs({'Rate per km': '0,55'});
  await phone.expectText('RM 13.75');
  await phone.tapControl('Save');
  await phone.expectText('Mileage rate saved', 'RM 0.55 / km');

  await phone.tapControl('Add a leave type');
  await phone.fillInputs({Name: 'Annual', 'Days a year': '14'});
  await phone.auditScreen('leave-type-form');
  await phone.tapControl('Save');
  await phone.expectText('Annual added', 'Leave left', '14');

  await phone.tapControl('Add a claim category');
  await phone.fillInputs({Name: 'Meals'});
  await phone.tapControl('Save');
  await phone.expectText('Meals added', 'Set up your company · 4 of 5');
  expect(await hr.get('/me')).toMatchObject({
    settings: {mileageRate: 0.55},
    sites: [{lat: 3.139003, lng: 101.686855, radiusM: 150}],
    leaveTypes: [{yearlyDays: 14, isPaid: true, allowHalfDay: true}],
    claimCategories: [{capPerClaim: null}],
  });
});

test('each settings form saves its changed fields and updates the overview', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Selat Logistics');
  await phone.fillInputs({'Company name': 'Selat Freight'});
  await phone.pickOption('Time zone', 'Singapore', 'singapore');
  await phone.pickOption('Currency', 'Singapore Dollar', 'sgd');
  await phone.tapControl('Save');
  await phone.expectText(
    'The currency is fixed once a claim, a trip or a pay run exists.',
  );
  await phone.pickOption('Currency', 'Malaysian Ringgit', 'myr');
  await phone.tapControl('Save');
  await phone.expectText('Selat Freight', 'MYR · Singapore, Asia');

  await phone.tapControl('Work hours');
  await expect(phone.getControl('From: The beginning')).toBeVisible();
  await hr.patch('/admin/settings', {graceMinutes: 5});
  await phone.tapControl('Saturday', 'checkbox');
  await phone.pickDateTime('Work ends', '18:00');
  await phone.fillInputs({Break: '600'});
  await phone.tapControl('Save');
  await phone.expectText(/^This leaves someone no working time/);
  await phone.auditScreen('settings-hours');
  await phone.fillInputs({Break: '60'});
  await phone.tapControl('Save');
  await phone.expectText('Mon–Sat, 09:00–18:00\n1 h break · 5 min grace');

  await phone.tapControl('Overtime rates');
  await phone.fillInputs({'On a work day': '1,75'});
  await phone.auditScreen('settings-overtime');
  await phone.tapControl('Save');
  await phone.expectText('Work day 1.75× · Rest day 2× · Holiday 3×');

  await phone.tapControl('Pay rules');
  await phone.fillInputs({
    'Work days a month': '32',
    'Monthly claim cap': '100 000',
  });
  await phone.tapControl('Save');
  await phone.expectText('Enter 31 or less.');
  await phone.fillInputs({'Work days a month': '22'});
  await phone.auditScreen('settings-pay');
  await phone.tapControl('Save');
  await phone.expectText('22 work days a month\nClaims up to RM 100,000.00');
  await phone.auditScreen('settings');
});

test('offline, a change says that it needs a connection and keeps the form', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.setOffline(true);
  await phone.tapButtons('Settings', 'Mileage rate');
  await expect(phone.getInput('Rate per km')).toHaveValue('0.60');
  await phone.fillInputs({'Rate per km': '0,7'});
  await phone.tapControl('Save');
  await phone.expectText(
    'Saving this needs a connection.',
    'Tallyday cannot be reached. This needs a connection.',
  );
  await phone.auditScreen('settings-mileage-offline');

  await phone.tapButtons('Back', 'Keep editing');
  await expect(phone.getInput('Rate per km')).toHaveValue('0,7');
  await phone.tapButtons('Back', 'Discard');
  await phone.expectText('RM 0.60 / km', /^Last updated/);
});

test('a work site explains each location failure and takes typed coordinates', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Work sites');
  await phone.expectText('No work sites yet');
  await phone.auditScreen('sites-empty');
  await phone.tapControl('Add work site');
  for (const [errorCode, expectedTitle] of [
    [3, 'Finding you took too long'],
    [2, 'Location is turned off'],
    [1, 'Location is not allowed'],
  ]) {
    await phone.page.evaluate(code => {
      navigator.geolocation.getCurrentPosition = (onSuccess, onError) =>
        onError({code});
    }, errorCode);
    await phone.tapControl('Use my location');
    await phone.expectText(expectedTitle);
  }

  await phone.fillInputs({
    Name: 'Santiago depot',
    Latitude: '-91',
    Longitude: '-70,669265512345678901',
  });
  await phone.tapControl('Save');
  await phone.expectText('Enter a latitude from −90 to 90.');
  await phone.auditScreen('site-form');
  await phone.fillInputs({Latitude: '−33.4488897'});
  await phone.tapControl('Save');
  await phone.expectText('Santiago depot', 'Within 150 m');
  expect((await hr.get('/admin/sites')).items).toMatchObject([
    {lat: -33.4488897, lng: -70.66926551234567},
  ]);
});

test('a list entry is edited, and deleted after a confirmation', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  await hr.post('/admin/leave-types', {name: 'Study', yearlyDays: 5});
  await hr.post('/admin/claim-categories', {name: 'Meals', capPerClaim: 80});
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Leave types', 'Study');
  await phone.fillInputs({'Days a year': ''});
  await phone.tapControl('Paid leave', 'switch');
  await phone.tapControl('Allow half days', 'switch');
  await phone.tapControl('Save');
  await phone.expectText('Study saved', 'No limit · Unpaid · Full days only');
  await phone.tapButtons('Study', 'Delete leave type', 'Delete');
  await phone.expectText('Study deleted', 'No leave types yet');

  await phone.tapButtons('Back', 'Claim categories');
  await phone.expectText('Up to RM 80.00 a claim');
  await phone.tapButtons('Meals', 'Delete claim category');
  await phone.expectText('Delete Meals?');
  await phone.tapControl('Cancel');
  expect((await hr.get('/admin/claim-categories')).items).toHaveLength(1);
  // A dirty form must not raise the discard confirmation after the deletion.
  await phone.fillInputs({'Cap per claim': '90'});
  await phone.tapButtons('Delete claim category', 'Delete');
  await phone.expectText('No claim categories yet');
});

test('holidays are grouped by year, and a date is a holiday only once', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Holidays');
  await phone.expectText('No holidays yet');
  await phone.tapControl('Add holiday');
  await hr.post('/admin/holidays', {
    name: 'King’s Birthday',
    date: '2026-06-01',
  });
  await phone.fillInputs({Name: 'New Year’s Day'});
  await phone.tapControl('Save');
  await phone.expectText('This date is already a holiday.');
  await phone.pickDateTime('Date', '2027-01-01');
  await phone.tapControl('Save');
  await phone.expectText('2026', 'Monday, 1 June', '2027', 'Friday, 1 January');
  await phone.auditScreen('holidays');
});
