import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {beforeEach, describe, expect, test} from 'vitest';
import {sendWithdrawal} from '../requests/test/fixtures.js';
import {setAvailableDays} from './entitlements.service.js';
import {useLeaveTeam} from './test/leaveFixture.js';

const {backend, team} = useLeaveTeam();

function sendEntitlement(year, entitled) {
  return team.hr.send(
    'PUT',
    `/admin/people/${team.staff.id}/leave-entitlement`,
    {
      leaveTypeId: team.leaveType.id,
      year,
      entitled,
    },
  );
}

test('a new leave type carries nothing from the years before it was added', async () => {
  team.setToday('2027-01-11');
  const {id: leaveTypeId} = await team.hr.post('/admin/leave-types', {
    name: 'Study leave',
    yearlyDays: 12,
    carryOverLimit: 5,
  });
  expect((await team.getBalance(2027, {leaveTypeId})).available).toBe(12);
  expect((await team.getBalance(2028, {leaveTypeId})).available).toBe(17);
});

describe('with 5 of 14 days taken and a carry-over limit of 5', () => {
  beforeEach(async () => {
    await team.editLeaveType({carryOverLimit: 5});
    await team.takeLeave('2026-06-08', '2026-06-12');
  });

  test('next year has 19 days, and the year before Tallyday carries none', async () => {
    await team.editStaff({joinDate: '2020-01-01'});
    await team.editLeaveType({carryOverLimit: 5, effectiveDate: '2020-01-01'});
    expect(await team.getBalance(2026)).toMatchObject({
      carriedOver: 0,
      available: 9,
    });
    expect(await team.getBalance(2027)).toMatchObject({
      entitled: 14,
      carriedOver: 5,
      available: 19,
    });
  });

  test('pending days do not carry', async () => {
    const leave = await team.submitLeave('2026-07-01', '2026-07-09');
    expect(await team.getBalance(2027)).toMatchObject({
      carriedOver: 2,
      available: 16,
    });
    expectFieldError(
      await team.sendLeave('2027-02-01', '2027-02-23'),
      'endDate',
    );
    await sendWithdrawal(team.staff, leave);
    expect((await team.getBalance(2027)).carriedOver).toBe(5);
  });

  test('days that next year has spent can be neither booked nor taken away this year', async () => {
    expect((await team.submitLeave('2027-02-01', '2027-02-23')).days).toBe(17);
    expect(await team.getBalance(2026)).toMatchObject({
      available: 9,
      spentNextYear: 3,
    });
    expectFieldError(await sendEntitlement(2026, 7.5), 'entitled');
    expectFieldError(
      await team.sendLeave('2026-07-01', '2026-07-09'),
      'endDate',
    );
    expect((await team.submitLeave('2026-07-01', '2026-07-08')).days).toBe(6);
    expect(await team.getBalance(2027)).toMatchObject({
      carriedOver: 3,
      available: 0,
    });
  });

  test('of concurrent requests for the same days in both years, one succeeds', async () => {
    const responses = await Promise.all([
      team.sendLeave('2026-07-01', '2026-07-13'),
      team.sendLeave('2027-02-01', '2027-02-25'),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([201, 422]);
  });

  test('one request across New Year cannot spend a day in both years', async () => {
    expectFieldError(
      await team.sendLeave('2026-12-24', '2027-01-26'),
      'endDate',
    );
    expect((await team.submitLeave('2026-12-24', '2027-01-25')).days).toBe(23);
  });

  test('a limit that is lowered next year leaves the days carried into it', async () => {
    team.setToday('2027-01-11');
    await team.editLeaveType({carryOverLimit: 0});
    expect((await team.getBalance(2027)).carriedOver).toBe(5);
    expect((await team.getBalance(2028)).carriedOver).toBe(0);
  });

  test.each([
    [20.5, {entitled: 16.5, carriedOver: 5}],
    [2, {entitled: 0, carriedOver: 3}],
  ])('setAvailableDays reaches %d days', async (available, expected) => {
    const {hr, staff, supervisor, leaveType} = team;
    await team.submitLeave('2027-02-01', '2027-02-01');
    const targets = [staff, supervisor].map(({id}) => ({
      employeeId: id,
      leaveTypeId: leaveType.id,
      available,
    }));
    const context = {actor: hr, now: backend.clock.now()};
    await setAvailableDays(backend.database, context, 2027, targets);
    await setAvailableDays(backend.database, context, 2027, targets);

    expect(await team.getBalance(2027)).toMatchObject({...expected, available});
    expect(
      (await supervisor.get('/leave-balances?year=2027')).items[0].available,
    ).toBe(available);
    const {items} = await hr.get(`/admin/audit-events?employeeId=${staff.id}`);
    expect(
      items.filter(event => event.subjectType === 'leave entitlement'),
    ).toMatchObject([{subjectName: 'Annual leave 2027'}]);
  });
});

test('a prorated type gives the share of the year employed, and leaves a personal entitlement', async () => {
  await team.editLeaveType({yearlyDays: 12, isProrated: true});
  await team.editStaff({joinDate: '2026-12-01', terminationDate: '2028-03-15'});
  const balances = await Promise.all(
    [2026, 2027, 2028].map(year => team.getBalance(year)),
  );
  expect(balances.map(({entitled}) => entitled)).toEqual([1, 12, 2.5]);
  expect((await sendEntitlement(2026, 4)).body).toMatchObject({
    entitled: 4,
    defaultEntitled: 1,
  });
});

test('any leave can carry photos, and a type can require one at submission', async () => {
  const attachments = [team.receiptUrl];
  expect(
    await team.submitLeave('2026-06-09', '2026-06-09', {attachments}),
  ).toMatchObject({attachments});
  expect((await team.supervisor.send('GET', team.receiptUrl)).status).toBe(200);

  await team.editLeaveType({requiresAttachment: true});
  expectFieldError(await team.sendRequest('leave'), 'attachments');
  const draft = await team.postRequest('leave', {isDraft: true});
  const url = `/requests/${draft.id}/submit`;
  expectFieldError(
    await team.staff.send('POST', url, {reason: 'Flu'}),
    'attachments',
  );
  expect(await team.staff.post(url, {attachments})).toMatchObject({
    status: 'pending',
    reason: null,
    attachments,
  });
});
