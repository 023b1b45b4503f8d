import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {expect, test} from 'vitest';
import {useRequestTeam} from '../requests/test/fixtures.js';
import {addVehicleType, buildTiers} from './test/mileageFixture.js';

const {backend, team} = useRequestTeam();

const submitTrip = fields => team.postRequest('mileage', {km: 100, ...fields});
const getAmount = async date => (await submitTrip({date})).amount;
const sendSettings = changes =>
  team.hr.send('PATCH', '/admin/settings', changes);

async function getFirstTypeUrl() {
  const {items} = await team.hr.get('/admin/vehicle-types');
  return `/admin/vehicle-types/${items.find(({name}) => name === 'Car').id}`;
}

async function addTable(effectiveDate, ...values) {
  return team.hr.post(`${await getFirstTypeUrl()}/rates`, {
    effectiveDate,
    tiers: buildTiers(...values),
  });
}

test('a trip takes the table of its date, not of its submission', async () => {
  backend.clock.set('2027-01-02T02:00:00Z');
  await addTable('2027-01-01', 0.8);
  expect(await getAmount('2026-12-30')).toBe(60);
  expect(await getAmount('2027-01-01')).toBe(80);
});

test('a dated mileageRate is a table, which can be removed', async () => {
  await sendSettings({mileageRate: 0.8, effectiveDate: '2026-05-10'});
  expect([
    await getAmount('2026-05-09'),
    await getAmount('2026-05-10'),
  ]).toEqual([60, 80]);
  await team.hr.send(
    'DELETE',
    `${await getFirstTypeUrl()}/terms/tiers/2026-05-10`,
  );
  expect(await getAmount('2026-05-10')).toBe(60);
});

test('an undated mileageRate replaces the current table only', async () => {
  await addTable('2026-05-01', 0.7);
  await addTable('2026-07-01', 0.9);
  expect((await sendSettings({mileageRate: 0.75})).body.mileageRate).toBe(0.75);
  expect([
    await getAmount('2026-04-30'),
    await getAmount('2026-05-01'),
  ]).toEqual([60, 75]);
  backend.clock.set('2026-07-01T02:00:00Z');
  expect((await team.staff.get('/me')).settings.mileageRate).toBe(0.9);
});

test('an undated mileageRate cannot replace tiers, but the value read can be sent back', async () => {
  const {tiers} = await addTable('2026-05-01', 0.85, 50, 0.75);
  expect(tiers).toEqual(buildTiers(0.85, 50, 0.75));
  expectFieldError(await sendSettings({mileageRate: 0.7}), 'mileageRate');
  expect(
    (await sendSettings(await team.hr.get('/admin/settings'))).status,
  ).toBe(200);
  expect(await getAmount('2026-06-01')).toBe(80);
});

test("a type's first table covers earlier dates until an earlier one is added", async () => {
  const van = await addVehicleType(team, buildTiers(0.3));
  expect((await van.submitTrip(100, {date: '2025-03-01'})).amount).toBe(30);
  await van.addTable(buildTiers(0.2), '2025-01-01');
  expect((await van.submitTrip(100, {date: '2025-03-01'})).amount).toBe(20);
  expect(await van.submitTrip(100)).toMatchObject({
    amount: 30,
    vehicleTypeName: 'Van',
  });
});

test.each([
  [[]],
  [[{upTo: 500, rate: 1}]],
  [
    [
      {upTo: null, rate: 1},
      {upTo: null, rate: 2},
    ],
  ],
  [buildTiers(1, 500, 2, 500, 3)],
  [buildTiers(0)],
])('the tiers %j are refused', async tiers => {
  expectFieldError(
    await team.hr.send('POST', `${await getFirstTypeUrl()}/rates`, {tiers}),
    'tiers',
  );
});

test('a deleted, foreign or unpriced vehicle type takes no trip, and the first stays', async () => {
  const van = await addVehicleType(team, buildTiers(0.3));
  const trip = await van.submitTrip(10);
  await team.hr.send('DELETE', `/admin/vehicle-types/${van.id}`);
  const [foreignType] = (await (await createCompany(backend)).hr.get('/me'))
    .vehicleTypes;
  for (const fields of [
    {vehicleTypeId: van.id},
    {vehicleTypeId: foreignType.id},
    {vehicleTypeId: foreignType.id, isDraft: true},
  ]) {
    expectFieldError(
      await team.sendRequest('mileage', fields),
      'vehicleTypeId',
    );
  }
  const {id: vehicleTypeId} = await team.hr.post('/admin/vehicle-types', {
    name: 'Bicycle',
  });
  expectFieldError(
    await team.sendRequest('mileage', {vehicleTypeId}),
    'mileageRate',
  );
  expect((await team.staff.get(`/requests/${trip.id}`)).vehicleTypeName).toBe(
    'Van',
  );
  expectFieldError(await team.hr.send('DELETE', await getFirstTypeUrl()), 'id');
});

test('87 miles at 0.725 are 63.08, and the unit is then fixed', async () => {
  await sendSettings({distanceUnit: 'mi', mileageRate: 0.725});
  expect(await submitTrip({km: null, distance: 87})).toMatchObject({
    distance: 87,
    distanceUnit: 'mi',
    km: 140.01,
    rate: 0.725,
    amount: 63.08,
  });
  expectFieldError(await sendSettings({distanceUnit: 'km'}), 'distanceUnit');
  expect(await team.staff.get('/mileage/export')).toMatch(
    /,Miles,.*\r\n.*,87,,,0\.725,63\.08,/,
  );
});

test('vehicle types, rates and opening distances are audited once each', async () => {
  const van = await addVehicleType(team, buildTiers(0.85, 500, 0.75));
  await van.addTable(buildTiers(0.85, 500, 0.75));
  for (const distance of [300, 300]) {
    await team.hr.send(
      'PUT',
      `/admin/people/${team.staff.id}/opening-distances`,
      {vehicleTypeId: van.id, distance},
    );
  }
  const {items} = await team.hr.get('/admin/audit-events');
  expect(items.filter(({subjectName}) => subjectName === 'Van')).toMatchObject([
    {
      employeeId: team.staff.id,
      changes: [{field: 'openingDistance', oldValue: 0, newValue: 300}],
    },
    {
      changes: [
        {field: 'tiers', oldValue: null, newValue: buildTiers(0.85, 500, 0.75)},
      ],
    },
    {action: 'added'},
  ]);
});
