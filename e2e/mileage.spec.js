import {readFile} from 'node:fs/promises';
import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {
  decideRequest,
  fillTrip,
  listRequests,
  submitTrip,
} from './support/requests.js';

const ROUTE = 'Head office → Port Klang';

test('acceptance check 8: mileage amount', async ({backend, openPhone}) => {
  const {staff} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.expectText('RM 0.60 / km');
  await phone.auditScreen('home-staff');
  await phone.tapControl('Log a trip');
  await phone.auditScreen('mileage-form-empty');
  await fillTrip(phone);
  await phone.expectText('RM 15.00', '25 km × RM 0.60');
  await phone.getControl('Submit').dblclick();
  await phone.expectText('Trip sent to Aisha');
  expect(await listRequests(staff)).toMatchObject([
    {km: 25, rate: 0.6, amount: 15, status: 'pending'},
  ]);
});

test('the distance is read as people type it', async ({backend, openPhone}) => {
  const phone = await openPhone((await createTeam(backend)).staff);
  await phone.tapControl('Log a trip');
  await phone.fillInputs({Distance: '1,200'});
  await phone.tapControl('Submit');
  await phone.expectText(
    /no thousands separator/,
    'Enter where you started.',
    'Say what the trip was for.',
  );
  await phone.auditScreen('mileage-form-errors');
  await fillTrip(phone, {Distance: ' 12,5 '});
  await phone.expectText('RM 7.50');
  await phone.tapControl('Submit');
  await phone.expectText('Mileage log', 'Pending · 12.5 km', 'RM 7.50');
});

test('without a rate the form explains and shows no amount', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(
    (await createTeam(backend, {settings: {mileageRate: null}})).staff,
  );
  await phone.tapControl('Log a trip');
  await fillTrip(phone);
  await phone.tapControl('Submit');
  await phone.expectText(
    'No mileage rate yet',
    /^Ask HR to add one/,
    /^No mileage rate is set/,
  );
  await phone.expectNoText(/RM\s\d/);
  await phone.auditScreen('mileage-form-no-rate');
});

test('a recent trip is repeated in 3 taps', async ({backend, openPhone}) => {
  const {staff} = await createTeam(backend);
  await submitTrip(staff, {date: '2026-05-28', toPlace: 'Shah Alam'});
  await submitTrip(staff, {
    date: '2026-05-29',
    km: 84,
    isRoundTrip: true,
    purpose: 'Site inspection',
  });
  const phone = await openPhone(staff);
  await phone.tapButtons('Log a trip', ROUTE);
  await expect(phone.getInput('Distance, one way')).toHaveValue('42');
  await phone.auditScreen('mileage-form');
  await phone.tapControl('Submit');
  await phone.expectText('Pending · 84 km');
  expect(phone.tapCount).toBe(3);
  expect((await listRequests(staff))[2]).toMatchObject({
    date: '2026-06-01',
    km: 84,
    isRoundTrip: true,
    amount: 50.4,
  });
});

test('suggestions, swap, the odometer, Next leg and Repeat fill the form', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  await hr.post('/admin/sites', {
    name: 'Depot',
    lat: 3,
    lng: 101,
    radiusM: 100,
  });
  await submitTrip(staff, {km: null, odometerStart: 0, odometerEnd: 43});
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await phone.getInput('From').click();
  await phone.tapControl('Use Depot');
  await phone.auditScreen('mileage-form-suggestions');
  await phone.fillInputs({To: 'KLA'});
  await phone.tapButtons('Use Port Klang', 'Swap places', 'Use odometer');
  await expect(phone.getInput('Odometer at the start')).toHaveValue('43');
  await phone.fillInputs({'Odometer at the end': '101', Purpose: 'Delivery'});
  await phone.auditScreen('mileage-form-odometer');
  await phone.tapButtons('Submit', 'Port Klang → Depot');
  await phone.expectText('58 km × RM 0.60', '43 → 101', 'Waiting for Aisha');
  await phone.auditScreen('request-own');
  await phone.tapControl('Next leg');
  await expect(phone.getInput('From')).toHaveValue('Depot');
  await expect(phone.getInput('Odometer at the start')).toHaveValue('101');
  await phone.tapButtons('Back', 'Repeat');
  await expect(phone.getInput('Distance')).toHaveValue('58');
});

test('a draft is saved incomplete, edited, submitted or deleted', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  await submitTrip(staff, {isDraft: true, toPlace: 'Ipoh'});
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await phone.fillInputs({From: 'Depot'});
  await phone.tapControl('Back');
  await phone.auditScreen('discard-changes');
  await phone.tapButtons(
    'Keep editing',
    'Save draft',
    'Head office → Ipoh',
    'Delete draft',
    'Delete draft',
  );
  await phone.expectText('Draft deleted');
  await phone.tapControl('Depot → …');
  await fillTrip(phone, {From: 'Depot'});
  await phone.tapControl('Submit');
  await phone.expectText('Trip sent to Aisha');
  expect(await listRequests(staff)).toMatchObject([
    {fromPlace: 'Depot', status: 'pending', amount: 15, version: 3},
  ]);
});

test('a withdrawn trip is edited and resubmitted as a new request', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeam(backend);
  await submitTrip(staff);
  const phone = await openPhone(staff);
  await phone.tapButtons(
    'Requests',
    ROUTE,
    'Withdraw',
    'Withdraw',
    'Edit and resubmit',
  );
  await phone.fillInputs({Distance: '52'});
  await phone.tapControl('Submit');
  await phone.expectText('Trip sent to Aisha');
  expect(await listRequests(staff)).toMatchObject([
    {km: 25, status: 'withdrawn'},
    {km: 52, status: 'pending'},
  ]);
});

test('the log totals a month, links paid trips to their payslip, and exports CSV', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, supervisor, staff} = await createTeam(backend, {
    staff: {name: '陈美玲'},
  });
  await setTime('2026-06-17T10:00:00+08:00');
  await decideRequest(
    supervisor,
    await submitTrip(staff, {toPlace: 'Putrajaya', km: 36.8, purpose: '=1+1'}),
  );
  const run = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  await hr.post(`/admin/pay-runs/${run.id}/lock`, {version: run.version});
  await decideRequest(
    supervisor,
    await submitTrip(staff, {date: '2026-06-08', km: 12.5}),
    'reject',
    'A commute',
  );
  await decideRequest(
    supervisor,
    await submitTrip(staff, {date: '2026-06-15', toPlace: 'Shah Alam'}),
  );
  await submitTrip(staff, {date: '2026-06-17', km: 84, isRoundTrip: true});
  const phone = await openPhone(staff);
  await phone.tapControl('Requests');
  await phone.expectText('Paid');
  await phone.auditScreen('my-requests');
  await phone.tapControl('Mileage log');
  await phone.expectText(
    'Pending · 84 km',
    'Approved · 25 km',
    'Paid · 36.8 km',
    'This week',
    'Earlier',
  );
  await phone.auditScreen('mileage-log');

  await phone.tapControl('Export');
  await phone.auditScreen('mileage-export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapControl('Trips in June 2026'),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('mileage-2026-06.csv');
  expect(csv).toMatch(/^\uFEFFEmployee,/);
  expect(csv).toContain("陈美玲,2026-06-01,Head office,Putrajaya,'=1+1,36.8");

  await phone.tapControl('Paid', 'radio');
  await phone.expectNoText(ROUTE);
  await phone.tapButtons('Head office → Putrajaya', 'View payslip');
  await phone.expectText('RM 3,022.08');
});
