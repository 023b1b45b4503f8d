import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {
  createDecidedRequest,
  readAllItems,
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {backend, team} = useRequestTeam();

const editSettings = changes => team.hr.patch('/admin/settings', changes);
const submitTrip = fields => team.postRequest('mileage', fields);

test.each([
  [{}, {km: 25}, 25, 15],
  [{}, {km: 25, rate: 9, amount: 99}, 25, 15],
  [{}, {km: 1000}, 1000, 600],
  [{}, {km: 0.01}, 0.01, 0.01],
  [{}, {km: 84, isRoundTrip: true}, 84, 50.4],
  [{mileageRate: 0.636}, {km: 120}, 120, 76.32],
  [{mileageRate: 0.45}, {km: 10.7}, 10.7, 4.82],
  [
    {mileageRate: 0.585},
    {km: undefined, odometerStart: 0, odometerEnd: 43},
    43,
    25.16,
  ],
  [{currency: 'JPY', mileageRate: 15}, {km: 12.5}, 12.5, 188],
])(
  'with settings %j, %j is %s km and %s',
  async (settings, fields, km, amount) => {
    await editSettings(settings);
    expect(await submitTrip(fields)).toMatchObject({km, amount});
  },
);

test('a distance outside 0.01 to 1000 km is refused', async () => {
  for (const km of [0, -5, 1000.01, 12.345]) {
    expectFieldError(await team.sendRequest('mileage', {km}), 'km');
  }
});

test("the future starts at the company's midnight", async () => {
  const fields = {date: '2026-06-02'};
  backend.clock.set('2026-06-01T15:59:59Z');
  expectFieldError(await team.sendRequest('mileage', fields), 'date');
  backend.clock.set('2026-06-01T16:00:00Z');
  expect((await team.sendRequest('mileage', fields)).status).toBe(201);
});

test('the rate is the one in force at submission', async () => {
  const trip = await submitTrip({km: 40});
  const draft = await submitTrip({km: 40, isDraft: true});
  await editSettings({mileageRate: 0.8});
  expect((await sendDecision(team.supervisor, trip)).body).toMatchObject({
    rate: 0.6,
    amount: 24,
  });
  expect(
    await team.staff.post(`/requests/${draft.id}/submit`, {}),
  ).toMatchObject({rate: 0.8, amount: 32});
});

test('without a rate, a trip can only be saved as a draft', async () => {
  await editSettings({mileageRate: null});
  expectFieldError(await team.sendRequest('mileage'), 'mileageRate');
  expect((await submitTrip({isDraft: true})).amount).toBeNull();
});

test('the currency is fixed once a trip exists', async () => {
  await submitTrip();
  expectFieldError(
    await team.hr.send('PATCH', '/admin/settings', {currency: 'SGD'}),
    'currency',
  );
});

test('the summary adds up the rounded trips of one month', async () => {
  await editSettings({mileageRate: 0.529});
  await Promise.all([30, 30, 30].map(km => submitTrip({km})));
  await createDecidedRequest(team, 'mileage', {km: 10});
  await createDecidedRequest(team, 'mileage', {km: 100}, REJECTION);
  await sendWithdrawal(team.staff, await submitTrip());
  await submitTrip({isDraft: true});
  await submitTrip({date: '2026-05-31'});
  expect(await team.staff.get('/mileage/summary')).toEqual({
    month: '2026-06',
    pending: {tripCount: 3, distance: 90, km: 90, amount: 47.61},
    approved: {tripCount: 1, distance: 10, km: 10, amount: 5.29},
    paid: {tripCount: 0, distance: 0, km: 0, amount: 0},
    rejected: {tripCount: 1, distance: 100, km: 100, amount: 52.9},
  });
});

test("routes and places come most used first, with the latest trip's values", async () => {
  await submitTrip({km: 84, isRoundTrip: true, purpose: 'Audit'});
  await submitTrip({date: '2026-05-20', toPlace: ' port  KLANG'});
  await submitTrip({date: '2026-05-22', toPlace: 'Shah Alam'});
  await submitTrip({
    date: '2026-05-21',
    fromPlace: 'Port Klang',
    toPlace: 'head office',
  });
  await createDecidedRequest(team, 'mileage', {toPlace: 'Ipoh'}, REJECTION);
  expect(await readAllItems(team.staff, '/mileage/routes')).toMatchObject([
    {
      fromPlace: 'Head office',
      toPlace: 'Port Klang',
      km: 84,
      isRoundTrip: true,
      purpose: 'Audit',
      tripCount: 2,
    },
    {toPlace: 'Shah Alam', tripCount: 1},
    {fromPlace: 'Port Klang', tripCount: 1},
  ]);
  expect(await team.staff.get('/mileage/suggestions')).toMatchObject({
    places: ['Head office', 'Port Klang', 'Shah Alam'],
    lastOdometer: null,
  });
  expect(await readAllItems(team.supervisor, '/mileage/routes')).toEqual([]);
});

test('the last odometer reading is that of the latest date, drafts included', async () => {
  await submitTrip({odometerStart: 125, odometerEnd: 150});
  await submitTrip({odometerStart: 100, odometerEnd: 125});
  await submitTrip({
    date: '2026-05-01',
    odometerStart: 9000,
    odometerEnd: 9025,
  });
  await submitTrip({isDraft: true, odometerStart: 150, odometerEnd: 175});
  expect((await team.staff.get('/mileage/suggestions')).lastOdometer).toBe(175);
});
