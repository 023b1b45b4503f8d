import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {
  dropSubmissionResponses,
  fillTrip,
  listRequests,
  submitTrip,
} from './support/requests.js';

async function createTieredTeam(backend) {
  const team = await createTeam(backend);
  const [{id}] = (await team.hr.get('/me')).vehicleTypes;
  await team.hr.patch(`/admin/vehicle-types/${id}`, {resetPeriod: 'month'});
  await team.hr.post(`/admin/vehicle-types/${id}/rates`, {
    tiers: [
      {upTo: 500, rate: 0.85},
      {upTo: null, rate: 0.75},
    ],
  });
  return team;
}

test('HR enters a scheme in miles with tiers and a second vehicle', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Mileage rate');
  await phone.auditScreen('rates-flat');
  await phone.tapControl('Vehicles, tiers and miles');
  await phone.tapControl('Miles', 'radio');
  await phone.tapControl('Use miles');
  await phone.expectNoText('Use miles?');
  await phone.tapButtons(
    'New rate from a date',
    '+ Another rate above a distance',
    'Save',
  );
  await phone.expectText('Enter a rate.');
  await phone.fillInputs({
    'First rate': '0,45',
    'First rate up to': '10000',
    'Rate after that': '0.25',
  });
  await phone.pickDateTime('The year starts on', '2026-04-06');
  await phone.expectText('6 April', 'A 100 mi trip after 9,975 mi', 'RM 30.00');
  await phone.auditScreen('rates-tiers');
  await phone.tapButtons('Save', 'Add vehicle type');
  await phone.fillInputs({Name: 'Motorbike'});
  await phone.tapControl('Save');
  await phone.fillInputs({'Rate per mi': '0.24'});
  await phone.tapControl('Save');
  await phone.expectText(
    'RM 0.45 / mi up to 10,000 mi, then RM 0.25',
    'Until 31 May 2026',
    'RM 0.24 / mi',
  );
  await phone.auditScreen('rates-vehicles');
  expect((await hr.get('/me')).vehicleTypes[0]).toMatchObject({
    resetPeriod: 'year',
    yearStart: '04-06',
  });

  const driverPhone = await openPhone(staff);
  await driverPhone.tapControl('Log a trip');
  await fillTrip(driverPhone);
  await driverPhone.expectText(
    '0 mi so far since 6 Apr 2026',
    '25 mi × RM 0.45',
  );
  await driverPhone.auditScreen('trip-vehicle');
  await driverPhone.pickOption('Vehicle', 'Motorbike');
  await driverPhone.tapControl('Submit');
  await driverPhone.expectText('Pending · 25 mi', 'RM 6.00');
  await driverPhone.tapControl('Log a trip');
  await expect(driverPhone.getControl('Vehicle: Motorbike')).toBeVisible();
});

test('offline, the form counts queued trips towards the tiers', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTieredTeam(backend);
  await submitTrip(staff, {km: 200});
  const phone = await openPhone(staff);
  await phone.tapControl('Log a trip');
  await phone.fillInputs({From: 'Port Klang', To: 'Head office'});
  await phone.expectText('As last time');
  await phone.setOffline(true);
  await fillTrip(phone, {Distance: '250'});
  await phone.tapButtons('Submit', 'Log a trip');
  await fillTrip(phone, {Distance: '350'});
  await phone.expectText(
    'RM 267.50',
    '50 km × RM 0.85, then 300 km × RM 0.75 above 500 km',
  );
  await phone.auditScreen('trip-tiers');
  await phone.tapControl('Submit');
  await phone.expectText('≈ RM 267.50');
  await phone.setOffline(false);
  await expect
    .poll(async () => (await listRequests(staff)).map(({amount}) => amount))
    .toEqual([170, 212.5, 267.5]);
});

test('a trip whose response was lost counts once towards the tiers', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTieredTeam(backend);
  const phone = await openPhone(staff);
  await dropSubmissionResponses(phone);
  await phone.tapControl('Log a trip');
  await fillTrip(phone, {Distance: '250'});
  await phone.tapControl('Submit');
  await expect.poll(() => listRequests(staff)).toHaveLength(1);
  // Only a new response of the server has this trip.
  await submitTrip(staff, {km: 200});
  await phone.restartApp();
  await phone.tapControl('Log a trip');
  await fillTrip(phone, {Distance: '350'});
  await phone.expectText('RM 267.50');
});

test('an opening distance reprices a trip, and the payslip shows both parts', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTieredTeam(backend);
  const {id} = await submitTrip(staff, {km: 100});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', /Ravi Kumar/, 'Car');
  await phone.fillInputs({'Opening distance': '480'});
  await phone.expectText(
    'This reprices 1 trip',
    /^From RM\s85\.00 to RM\s77\.00/,
  );
  await phone.auditScreen('opening-distance');
  await phone.tapControl('Save');
  await phone.expectText('580 km in all in June');

  await hr.post(`/requests/${id}/decide`, {version: 1, decision: 'approve'});
  const run = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  await hr.post(`/admin/pay-runs/${run.id}/lock`, {version: run.version});
  const parts = /20\skm × RM\s0\.85, then 80\skm × RM\s0\.75 above 500\skm/;
  const driverPhone = await openPhone(staff);
  await driverPhone.tapControl('Mileage log');
  await driverPhone.expectText('Mon, 1 Jun · 100 km at 2 rates');
  await driverPhone.auditScreen('log-tiers');
  await driverPhone.tapControl('Head office → Port Klang');
  await driverPhone.expectText(parts, 'Repriced from RM 85.00 to RM 77.00');
  await driverPhone.auditScreen('trip-repriced');
  await driverPhone.tapButtons('View payslip', 'Mileage');
  await driverPhone.expectText(parts);
});
