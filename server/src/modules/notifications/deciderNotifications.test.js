import {expect, test} from 'vitest';
import {
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

const listNotifications = async client =>
  (await client.get('/notifications')).items;
const getUnreadCount = async client =>
  (await client.get('/home')).unreadNotificationCount;

test('an emptied queue leaves no unread "to approve"', async () => {
  const {hr, supervisor, staff, postRequest} = team;
  const [trip, claim, leave, overtime] = await Promise.all(
    ['mileage', 'claim', 'leave', 'overtime'].map(type => postRequest(type)),
  );
  await sendDecision(supervisor, trip);
  await sendDecision(hr, claim, REJECTION);
  await sendWithdrawal(staff, leave);
  expect(await getUnreadCount(supervisor)).toBe(1);
  await supervisor.post('/approvals/approve', {items: [overtime]});
  expect(await getUnreadCount(supervisor)).toBe(0);
});

test('a new supervisor is told, and the former one keeps no notification', async () => {
  const trip = await team.postRequest('mileage');
  await team.supervisor.post('/notifications/read', {});
  const newSupervisor = await team.addPerson();
  await team.hr.patch(`/admin/people/${team.staff.id}`, {
    supervisorId: newSupervisor.id,
  });
  expect(await listNotifications(team.supervisor)).toEqual([]);
  expect(await listNotifications(newSupervisor)).toMatchObject([
    {
      refId: trip.id,
      title: 'Trip to approve',
      body: 'Head office → Port Klang, RM 15.00. Sent by Ravi Kumar.',
      read: false,
    },
  ]);
});

test('a notification shows the year of a date in another year', async () => {
  await team.postRequest('leave', {
    startDate: '2027-01-20',
    endDate: '2027-01-21',
  });
  await team.postRequest('claim', {date: '2025-12-30'});
  await team.postRequest('overtime', {date: '2025-12-30'});
  expect(
    (await listNotifications(team.supervisor)).map(({body}) => body),
  ).toEqual([
    '2 hours on Tue, 30 Dec 2025, 18:00–20:00. Sent by Ravi Kumar.',
    'Meals on 30 Dec 2025, RM 48.90. Sent by Ravi Kumar.',
    'Annual leave, 20–21 Jan 2027 (2 days). Sent by Ravi Kumar.',
  ]);
});
