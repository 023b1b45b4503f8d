import {expectError} from '@tallyday/dev/testing/assertions.js';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {SUBMITTABLE_TYPES} from '@tallyday/domain/requests/requestTypes';
import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  readAllIds,
  useRequestTeam,
} from './test/fixtures.js';

const {backend, team} = useRequestTeam();

function listStatusCodes(clients, url) {
  return Promise.all(
    clients.map(async client => (await client.send('GET', url)).status),
  );
}

test('a draft and its receipt are private until it is submitted', async () => {
  const {staff, supervisor, hr, receiptUrl} = team;
  const unauthorizedClients = [
    await team.addPerson(),
    (await createCompany(backend)).hr,
  ];
  const clients = [staff, supervisor, hr, ...unauthorizedClients];
  const {id} = await team.postRequest('claim', {isDraft: true});
  const requestUrl = `/requests/${id}`;
  for (const url of [requestUrl, receiptUrl]) {
    expect(await listStatusCodes(clients, url)).toEqual([
      200, 404, 404, 404, 404,
    ]);
  }
  for (const query of [
    `employeeId=${staff.id}`,
    'scope=team',
    `employeeId=${staff.id}&status=draft`,
  ]) {
    expect(await readAllIds(hr, `/requests?${query}`)).toEqual([]);
    expect(await readAllIds(supervisor, `/requests?${query}`)).toEqual([]);
  }
  expectError(await hr.send('DELETE', requestUrl), 404, 'not_found');

  await staff.post(`${requestUrl}/submit`, {});
  for (const url of [
    requestUrl,
    receiptUrl,
    ...['requests', 'leave-balances', 'mileage/summary', 'mileage/export'].map(
      path => `/${path}?employeeId=${staff.id}`,
    ),
  ]) {
    expect(await listStatusCodes(clients, url)).toEqual([
      200, 200, 200, 404, 404,
    ]);
  }
});

test('a former supervisor sees what they decided, without balances or the month', async () => {
  const {staff, supervisor, hr} = team;
  const trip = await createDecidedRequest(team, 'mileage');
  await createDecidedRequest(team, 'claim');
  const otherTrip = await team.postRequest('mileage', {km: 10.5});
  expect(await supervisor.get(`/requests/${trip.id}`)).toMatchObject({
    leaveBalances: [{available: 14}],
    monthSoFar: {month: '2026-06', tripCount: 2, km: 35.5},
  });
  await hr.patch(`/admin/people/${staff.id}`, {supervisorId: null});
  expect(await supervisor.get(`/requests/${trip.id}`)).toMatchObject({
    leaveBalances: [],
    monthSoFar: null,
  });
  expect((await supervisor.send('GET', team.receiptUrl)).status).toBe(200);
  expectError(
    await supervisor.send('GET', `/requests/${otherTrip.id}`),
    404,
    'not_found',
  );
});

test('the list pages newest first, and by date within a month', async () => {
  backend.clock.set('2026-06-20T08:00:00+08:00');
  const ids = [
    await team.postRequest('mileage', {date: '2026-06-15'}),
    await createDecidedRequest(team, 'mileage', {date: '2026-05-31'}),
    await team.postRequest('leave'),
    await team.postRequest('claim', {isDraft: true, date: null}),
    await team.postRequest('mileage', {date: '2026-06-01'}),
  ].map(request => request.id);
  const listIndexes = async query =>
    (await readAllIds(team.staff, `/requests?${query}`)).map(id =>
      ids.indexOf(id),
    );
  expect(await listIndexes('')).toEqual([4, 3, 2, 1, 0]);
  expect(await listIndexes('month=2026-06')).toEqual([0, 2, 4]);
  expect(await listIndexes('type=mileage&status=pending')).toEqual([4, 0]);
  expect(await listIndexes('status=draft')).toEqual([3]);
});

test('the team list covers reports, or for HR the company', async () => {
  const {staff, supervisor, hr} = team;
  const staffTrip = await team.postRequest('mileage');
  const supervisorTrip = await supervisor.post('/requests', buildTrip());
  const url = '/requests?scope=team';
  expect(await readAllIds(supervisor, url)).toEqual([staffTrip.id]);
  expect(await readAllIds(hr, url)).toEqual([supervisorTrip.id, staffTrip.id]);
  expectError(await staff.send('GET', url), 403, 'forbidden');
});

test.each(SUBMITTABLE_TYPES)(
  'a malformed %s field is a 422 that names it',
  async type => {
    const invalidValues = [{}, [[]], -1, 1e21, 'x'.repeat(1001), 'a\0b'];
    for (const field of [
      ...Object.keys(team.buildBody(type)),
      'idempotencyKey',
    ]) {
      for (const value of invalidValues) {
        for (const isDraft of [true, false]) {
          const {status, body} = await team.sendRequest(type, {
            isDraft,
            idempotencyKey: 'key-1',
            [field]: value,
          });
          expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
        }
      }
    }
  },
);
