import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {listRequests} from './support/requests.js';

async function createTeamWithLeave(backend, yearlyDays, options) {
  const team = await createTeam(backend, options);
  await team.hr.post('/admin/leave-types', {name: 'Annual leave', yearlyDays});
  return team;
}

test('acceptance check 5: leave balance check', async ({
  backend,
  openPhone,
}) => {
  const {staff} = await createTeamWithLeave(backend, 2);
  const phone = await openPhone(staff);
  await phone.tapControl('New request');
  await phone.auditScreen('new-request');
  await phone.tapControl('Leave');
  await phone.pickDateTime('Last day', '2026-06-03');
  await phone.expectText('3 days', '1 day over your 2026 balance');
  await phone.tapControl('Submit');
  await phone.expectText(
    'This needs 3 days, but your 2026 balance for Annual leave is 2 days.',
  );
  await phone.auditScreen('leave-form-blocked');
  expect(await listRequests(staff)).toEqual([]);
});

test('acceptance check 6: leave approval', async ({backend, openPhone}) => {
  const {supervisor, staff} = await createTeamWithLeave(backend, 14);
  const staffPhone = await openPhone(staff);
  await staffPhone.tapControl('Apply');
  await staffPhone.expectText('1 day', '13 days left after approval');
  await staffPhone.tapControl('Submit');
  await staffPhone.expectText('Leave request sent to Aisha');

  const phone = await openPhone(supervisor);
  await phone.tapControl('Approvals');
  await phone.expectText('Mon, 1 Jun · 13 days left after');
  await phone.tapControl('Annual leave');
  await expect(phone.getControl('Pending: 1', 'group')).toBeVisible();
  await expect(phone.getControl('Taken: 0', 'group')).toBeVisible();
  await phone.auditScreen('request-leave');
  await phone.tapControl('Approve');
  await expect(phone.getControl('Pending: 0', 'group')).toBeVisible();
  await expect(phone.getControl('Taken: 1', 'group')).toBeVisible();

  await staffPhone.tapButtons('Back', 'Notifications, 1 unread');
  await staffPhone.expectText('Leave approved');
});

test('leave across New Year is charged to both years', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeamWithLeave(backend, 14);
  await hr.post('/admin/holidays', {date: '2027-01-01', name: 'New Year'});
  const phone = await openPhone(staff);
  await phone.tapControl('Apply');
  await phone.pickDateTime('First day', '2026-12-30');
  await phone.pickDateTime('Last day', '2027-01-05');
  await phone.expectText(
    '4 days',
    /12 days left in 2026\s12 days left in 2027/,
  );
});

test('in Toronto, a half day on 10 June is 10 June on every screen', async ({
  backend,
  openPhone,
}) => {
  const timeZone = 'America/Toronto';
  const {staff} = await createTeamWithLeave(backend, 14, {
    registration: {timeZone},
  });
  const phone = await openPhone(staff, {timezoneId: timeZone});
  await phone.tapControl('Apply');
  await phone.tapControl('Half day', 'switch');
  await phone.pickDateTime('Date', '2026-06-06');
  await phone.tapControl('Submit');
  await phone.expectText(/^Choose at least one working day/);
  await phone.pickDateTime('Date', '2026-06-10');
  await phone.tapControl('Second half', 'radio');
  await phone.expectText('Wed, 10 Jun', '0.5 days');
  await phone.auditScreen('leave-form');
  await phone.tapControl('Submit');
  await phone.expectText('Wed, 10 Jun · Second half');
  await phone.tapControl('Annual leave');
  await phone.expectText('Wed, 10 Jun');
  expect(await listRequests(staff)).toMatchObject([
    {startDate: '2026-06-10', days: 0.5},
  ]);
});

test('a form without a leave type or a claim category says who can add one', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await createTeam(backend)).staff);
  await phone.tapButtons('Requests', 'New request', 'Leave');
  await phone.expectText('No leave type yet', /^Ask HR to add one/);
  await phone.tapButtons('Back', 'New request', 'Claim');
  await phone.expectText('No claim category yet', /^Ask HR to add one/);
});
