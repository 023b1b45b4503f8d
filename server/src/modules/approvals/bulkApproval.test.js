import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  readAllIds,
  REJECTION,
  sendDecision,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

async function approveInBulk(items, {client = team.supervisor, bulkId} = {}) {
  const {results} = await client.post('/approvals/approve', {items, bulkId});
  return results.map(({outcome}) => outcome);
}

async function submitTrips(count, client = team.staff) {
  const trips = [];
  for (let index = 0; index < count; index += 1) {
    const body = buildTrip({toPlace: `Client ${index}`});
    trips.push(await client.post('/requests', body));
  }
  return trips;
}

const listNotifications = async client =>
  (await client.get('/notifications')).items;

test('a call repeated after a lost response reports 5 approved and changes nothing', async () => {
  const trips = await submitTrips(5);
  await approveInBulk(trips);
  expect(await approveInBulk(trips)).toEqual(Array(5).fill('approved'));
  expect(await listNotifications(team.staff)).toMatchObject([
    {title: '5 requests approved'},
  ]);
  const {events} = await team.staff.get(`/requests/${trips[0].id}`);
  expect(events.map(({kind}) => kind)).toEqual(['submitted', 'approved']);
});

test('of two concurrent bulk approvals, one approves each request', async () => {
  const trips = await submitTrips(3);
  const [supervisorOutcomes, hrOutcomes] = await Promise.all([
    approveInBulk(trips),
    approveInBulk(trips, {client: team.hr}),
  ]);
  for (const [index, outcome] of supervisorOutcomes.entries()) {
    expect([outcome, hrOutcomes[index]].sort()).toEqual([
      'already_decided',
      'approved',
    ]);
  }
});

test('an item that is listed twice is approved once', async () => {
  const [trip] = await submitTrips(1);
  expect(await approveInBulk([trip, trip])).toEqual([
    'approved',
    'already_decided',
  ]);
});

test('leave whose days changed since the review stays pending', async () => {
  const leave = await team.postRequest('leave', {endDate: '2026-06-12'});
  await team.hr.post('/admin/holidays', {name: 'Harvest', date: '2026-06-11'});
  expect(await approveInBulk([leave])).toEqual(['changed']);
  expect(await readAllIds(team.supervisor, '/approvals')).toEqual([leave.id]);
  expect(await approveInBulk([{...leave, days: 2}])).toEqual(['approved']);
});

test('a trip that was repriced since the review stays pending', async () => {
  const {hr, supervisor} = team;
  const [vehicleType] = (await hr.get('/me')).vehicleTypes;
  await hr.post(`/admin/vehicle-types/${vehicleType.id}/rates`, {
    effectiveDate: '2026-06-01',
    tiers: [
      {upTo: 25, rate: 0.8},
      {upTo: null, rate: 0.4},
    ],
  });
  const [firstTrip, trip] = await submitTrips(2);
  await sendDecision(supervisor, firstTrip, REJECTION);
  expect(await approveInBulk([{...trip, amount: 10}])).toEqual(['changed']);
  expect(await approveInBulk([{...trip, amount: 20}])).toEqual(['approved']);
});

test('a trip that gained a warning since the review stays pending', async () => {
  const [trip] = await submitTrips(1);
  await submitTrips(1);
  expect(await approveInBulk([{...trip, hasWarnings: false}])).toEqual([
    'changed',
  ]);
  expect(await approveInBulk([{...trip, hasWarnings: true}])).toEqual([
    'approved',
  ]);
});

test('a request with an unanswered question stays pending until its owner replies', async () => {
  const trips = await submitTrips(2);
  const url = `/requests/${trips[0].id}/comments`;
  await team.hr.post(url, {text: 'Which client was this?'});
  expect(await approveInBulk(trips)).toEqual([
    'unanswered_question',
    'approved',
  ]);
  expect(await readAllIds(team.supervisor, '/approvals')).toEqual([
    trips[0].id,
  ]);
  await team.staff.post(url, {text: 'Westports'});
  expect(await approveInBulk([trips[0]])).toEqual(['approved']);
});

test('the calls of one bulk approval give each person one notification', async () => {
  const colleague = await team.addPerson({supervisorId: team.supervisor.id});
  const [colleagueTrip] = await submitTrips(1, colleague);
  const trips = await submitTrips(4);
  const correction = await team.postRequest('punch_correction');
  await approveInBulk([trips[0], colleagueTrip], {bulkId: 'first'});
  await approveInBulk([trips[1], correction, trips[2]], {bulkId: 'first'});
  await approveInBulk([trips[3]], {bulkId: 'second'});
  expect(await listNotifications(team.staff)).toMatchObject([
    {title: 'Trip approved', refId: trips[3].id},
    {
      kind: 'request_approved',
      title: '4 requests approved',
      body: 'RM 45.00 in all. Approved by Aisha Rahman.',
      requestCount: 4,
    },
  ]);
  expect(await listNotifications(colleague)).toMatchObject([
    {title: 'Trip approved', refId: colleagueTrip.id},
  ]);
});

test('a selected cancellation is applied', async () => {
  const {id} = await createDecidedRequest(team, 'leave');
  const cancellation = await team.staff.post(`/requests/${id}/cancel`, {
    reason: 'Plans changed',
  });
  expect(await approveInBulk([cancellation])).toEqual(['approved']);
  expect((await team.staff.get(`/requests/${id}`)).isCancelled).toBe(true);
});
