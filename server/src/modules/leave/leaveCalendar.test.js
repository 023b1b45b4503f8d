import {expectFieldError} from '@tallyday/dev/testing/assertions.js';
import {describe, expect, test} from 'vitest';
import {REJECTION, sendDecision} from '../requests/test/fixtures.js';
import {useLeaveTeam} from './test/leaveFixture.js';

const {team} = useLeaveTeam();

const SIX_DAY_WEEK = {workDays: [1, 2, 3, 4, 5, 6]};

async function listDays(...requests) {
  return (await Promise.all(requests.map(team.getRequest))).map(
    ({days}) => days,
  );
}

test('a holiday inside a 3-day request makes it 2 days everywhere, with the same version', async () => {
  const approved = await team.takeLeave('2026-06-22', '2026-06-24');
  const pending = await team.submitLeave('2026-06-29', '2026-07-01');
  await team.addHoliday('2026-06-23');
  await team.addHoliday('2026-06-30');

  expect(await team.getRequest(approved)).toMatchObject({
    days: 2,
    version: approved.version,
    leaveBalances: [{taken: 2, pending: 2, available: 10}, {taken: 0}],
    events: [
      {kind: 'submitted'},
      {kind: 'approved'},
      {
        kind: 'recalculated',
        actorName: 'Hana Idris',
        details: {field: 'days', oldValue: 3, newValue: 2},
      },
    ],
  });
  expect((await team.staff.get('/requests')).items).toMatchObject([
    {days: 2},
    {days: 2},
  ]);
  expect((await team.supervisor.get('/approvals')).items).toMatchObject([
    {days: 2, leaveDaysLeft: 10},
  ]);
  expect((await sendDecision(team.supervisor, pending)).body).toMatchObject({
    status: 'approved',
    days: 2,
  });
});

test('a holiday inside approved leave that moves by a day leaves the same days and no absence', async () => {
  const holiday = await team.addHoliday('2026-06-09');
  const leave = await team.takeLeave('2026-06-08', '2026-06-11');
  await team.hr.patch(`/admin/holidays/${holiday.id}`, {date: '2026-06-10'});

  expect(await listDays(leave)).toEqual([3]);
  expect((await team.getBalance()).taken).toBe(3);
  expect(await team.getDayStatus('2026-06-09')).toBe('leave');
  expect(await team.getDayStatus('2026-06-10')).toBe('holiday');
});

test('a week booked on two work days takes four after a move to Monday to Thursday', async () => {
  await team.editStaff({workDays: [1, 2]});
  const leave = await team.takeLeave('2026-06-22', '2026-06-26', team.unpaid);
  expect(leave.days).toBe(2);
  await team.editStaff({workDays: [1, 2, 3, 4]});
  team.setToday('2026-06-30');

  expect(await listDays(leave)).toEqual([4]);
  expect(await team.getDayStatus('2026-06-24')).toBe('leave');
  expect((await team.getPayLine('2026-06')).unpaidLeaveDeduction).toBe(461.54);
});

test("the company's work week changes leave from its date on, and not that of a personal week", async () => {
  const colleague = await team.addPerson({
    joinDate: '2026-06-01',
    workDays: [1, 2, 3, 4, 5],
  });
  const range = {startDate: '2026-06-12', endDate: '2026-06-22'};
  const requests = [
    await team.postRequest('leave', range),
    await colleague.post('/requests', team.buildBody('leave', range)),
  ];
  await team.editSettings(SIX_DAY_WEEK);
  expect(await listDays(...requests)).toEqual([8, 7]);
  await team.editSettings({...SIX_DAY_WEEK, effectiveDate: '2026-06-02'});
  expect(await listDays(...requests)).toEqual([9, 7]);
  await team.hr.delete('/admin/settings/terms/workDays/2026-06-02');
  expect(await listDays(...requests)).toEqual([8, 7]);
});

test('a request that is left with no days can be decided, and regains them', async () => {
  const leave = await team.submitLeave('2026-06-10', '2026-06-10');
  const holiday = await team.addHoliday('2026-06-10');
  expect((await sendDecision(team.supervisor, leave)).body).toMatchObject({
    status: 'approved',
    days: 0,
  });
  expect((await team.getBalance()).available).toBe(14);

  await team.hr.delete(`/admin/holidays/${holiday.id}`);
  expect(await listDays(leave)).toEqual([1]);
  expect(await team.getDayStatus('2026-06-10')).toBe('leave');
});

describe('two requests that span a date which becomes a working day', () => {
  test('charge it once, to the approved one', async () => {
    const pending = await team.submitLeave('2026-06-19', '2026-06-20');
    const approved = await team.takeLeave('2026-06-20', '2026-06-22');
    await team.editSettings(SIX_DAY_WEEK);
    expect(await listDays(pending, approved)).toEqual([1, 2]);
    expect(await team.getBalance()).toMatchObject({taken: 2, pending: 1});
  });

  test('pass it on when the first is rejected', async () => {
    const first = await team.submitLeave('2026-06-19', '2026-06-20');
    const second = await team.submitLeave('2026-06-20', '2026-06-22');
    await team.editSettings(SIX_DAY_WEEK);
    expect(await listDays(first, second)).toEqual([2, 1]);
    await sendDecision(team.supervisor, first, REJECTION);
    expect(await listDays(second)).toEqual([2]);
    expect((await team.getBalance()).pending).toBe(2);
  });

  test('share it if the first is a half day', async () => {
    const halfDay = await team.takeLeave('2026-06-23', '2026-06-23', {
      halfDay: true,
      halfDayPart: 'first',
    });
    const holiday = await team.addHoliday('2026-06-23');
    const longLeave = await team.takeLeave('2026-06-22', '2026-06-24');
    await team.hr.delete(`/admin/holidays/${holiday.id}`);
    expect(await listDays(halfDay, longLeave)).toEqual([0.5, 2.5]);
  });
});

test('a last day takes the later dates out of leave, and its correction returns them', async () => {
  const leave = await team.takeLeave('2026-06-22', '2026-06-26');
  await team.editStaff({terminationDate: '2026-06-23'});
  expect(await listDays(leave)).toEqual([2]);
  await team.editStaff({terminationDate: '2026-06-25'});
  expect(await listDays(leave)).toEqual([4]);
  expect((await team.getBalance()).taken).toBe(4);
});

test('leave outside employment is refused', async () => {
  await team.editStaff({terminationDate: '2026-06-26'});
  expectFieldError(
    await team.sendLeave('2026-05-29', '2026-06-01'),
    'startDate',
  );
  expectFieldError(await team.sendLeave('2026-06-26', '2026-06-29'), 'endDate');
  expect((await team.submitLeave('2026-06-26', '2026-06-28')).days).toBe(1);
});

test('a type that becomes unpaid deducts only later submissions, unless the change is dated', async () => {
  await team.takeLeave('2026-06-08', '2026-06-12');
  team.setToday('2026-07-01');
  await team.editLeaveType({isPaid: false});
  const getDeduction = async () =>
    (await team.getPayLine('2026-06')).unpaidLeaveDeduction;
  expect(await getDeduction()).toBe(0);

  await team.takeLeave('2026-06-02', '2026-06-02');
  expect(await getDeduction()).toBe(115.38);

  await team.editLeaveType({isPaid: false, effectiveDate: '2026-06-11'});
  expect(await getDeduction()).toBe(346.15);
});

test('fewer yearly days in January leave the year before as it was', async () => {
  await team.takeLeave('2026-07-01', '2026-07-20');
  team.setToday('2027-01-11');
  await team.editLeaveType({yearlyDays: 10});
  expect(await team.getBalance(2026)).toMatchObject({taken: 14, available: 0});
  expect((await team.getBalance(2027)).available).toBe(10);
});

test('a holiday that is added to or removed from a locked month corrects unpaid leave', async () => {
  const holiday = await team.addHoliday('2026-06-23');
  const leave = await team.takeLeave('2026-06-22', '2026-06-24', team.unpaid);
  team.setToday('2026-08-03');
  await team.lockMonth('2026-06');

  await team.hr.delete(`/admin/holidays/${holiday.id}`);
  expect(await listDays(leave)).toEqual([3]);
  expect(await team.getPayLine('2026-07')).toMatchObject({
    unpaidLeaveDeduction: 0,
    corrections: -115.38,
  });
  await team.lockMonth('2026-07');

  await team.addHoliday('2026-06-22');
  expect(await listDays(leave)).toEqual([2]);
  expect((await team.getPayLine('2026-08')).corrections).toBe(115.38);
});
