import {expect, test} from 'vitest';
import {
  createDecidedRequest,
  readAllItems,
  REJECTION,
  useRequestTeam,
} from './test/fixtures.js';

const {team} = useRequestTeam();

test('the approver is told of a submission', async () => {
  const trip = await team.postRequest('mileage');
  expect((await team.supervisor.get('/notifications')).items).toMatchObject([
    {
      kind: 'request_submitted',
      refId: trip.id,
      title: 'Trip to approve',
      body: 'Head office → Port Klang, RM 15.00. Sent by Ravi Kumar.',
      read: false,
    },
  ]);
});

test('the owner is told of each outcome, newest first', async () => {
  await createDecidedRequest(team, 'overtime');
  await createDecidedRequest(team, 'claim', {}, REJECTION);
  await createDecidedRequest(team, 'leave', {endDate: '2026-06-11'});
  await createDecidedRequest(team, 'mileage');
  const items = await readAllItems(team.staff, '/notifications');
  expect(items.map(({title, body}) => [title, body])).toEqual([
    [
      'Trip approved',
      'Head office → Port Klang, RM 15.00. Approved by Aisha Rahman.',
    ],
    [
      'Leave approved',
      'Annual leave, 10–11 Jun (2 days). Approved by Aisha Rahman.',
    ],
    [
      'Claim rejected',
      'Meals on 1 Jun, RM 48.90. Rejected by Aisha Rahman: “Not agreed”',
    ],
    [
      'Overtime approved',
      '2 hours on Mon, 1 Jun, 18:00–20:00. Approved by Aisha Rahman.',
    ],
  ]);
});

test('a person marks some or all of their own notifications as read', async () => {
  const {staff, supervisor} = team;
  const listReadFlags = async () =>
    (await supervisor.get('/notifications')).items.map(item => item.read);
  await team.postRequest('mileage');
  await team.postRequest('claim');
  const ids = [(await supervisor.get('/notifications')).items[0].id];
  await staff.post('/notifications/read', {ids});
  expect(await listReadFlags()).toEqual([false, false]);
  await supervisor.post('/notifications/read', {ids});
  expect(await listReadFlags()).toEqual([true, false]);
  await supervisor.post('/notifications/read', {});
  expect(await listReadFlags()).toEqual([true, true]);
});
