import {expect, test} from 'vitest';
import {useLeaveTeam} from '../leave/test/leaveFixture.js';
import {sendDecision} from '../requests/test/fixtures.js';

const {team} = useLeaveTeam();

const addOvertime = date => team.addApproved('overtime', {date});
const getOvertimePay = async month =>
  (await team.getPayLine(month)).overtimePay;

async function listMultipliers(...requests) {
  return (await Promise.all(requests.map(team.getRequest))).map(
    ({multiplier}) => multiplier,
  );
}

test("overtime takes the multiplier of its date's current kind", async () => {
  const overtime = await addOvertime('2026-06-19');
  const holiday = await team.addHoliday('2026-06-19');
  expect(await team.getRequest(overtime)).toMatchObject({
    multiplier: 3,
    version: overtime.version,
    events: [
      {},
      {},
      {kind: 'recalculated', details: {oldValue: 1.5, newValue: 3}},
    ],
  });
  expect(await getOvertimePay('2026-06')).toBe(86.54);

  await team.editStaff({workDays: [1, 2, 3, 4]});
  await team.hr.delete(`/admin/holidays/${holiday.id}`);
  expect(await listMultipliers(overtime)).toEqual([2]);
});

test('an undated multiplier reaches only later submissions, also when a date changes its kind', async () => {
  const earlier = await addOvertime('2026-06-25');
  await team.editSettings({otMultiplierWeekday: 1.75, otMultiplierHoliday: 4});
  const later = await addOvertime('2026-06-10');
  expect(await listMultipliers(earlier, later)).toEqual([1.5, 1.75]);

  await team.addHoliday('2026-06-25');
  await team.addHoliday('2026-06-10');
  expect(await listMultipliers(earlier, later)).toEqual([3, 4]);
});

test('a dated multiplier reaches the overtime from its date, until it is removed', async () => {
  const requests = [
    await addOvertime('2026-06-09'),
    await team.postRequest('overtime', {date: '2026-06-10'}),
  ];
  await team.editSettings({
    otMultiplierWeekday: 2.25,
    effectiveDate: '2026-06-10',
  });
  requests.push(await addOvertime('2026-06-08'));
  expect(await listMultipliers(...requests)).toEqual([1.5, 2.25, 1.5]);

  await team.hr.delete('/admin/settings/terms/otMultiplierWeekday/2026-06-10');
  expect(await listMultipliers(...requests)).toEqual([1.5, 1.5, 1.5]);
});

test('a holiday added under paid overtime is paid by a correction', async () => {
  await addOvertime('2026-06-10');
  team.setToday('2026-07-10');
  await team.lockMonth('2026-06');
  await team.addHoliday('2026-06-10');
  expect(await team.getPayLine('2026-07')).toMatchObject({
    overtimePay: 0,
    corrections: 43.27,
  });
});

test("June overtime that is approved after the lock and a raise is paid at June's salary", async () => {
  const overtime = await team.postRequest('overtime', {date: '2026-06-10'});
  team.setToday('2026-07-01');
  await team.lockMonth('2026-06');
  await team.editStaff({baseSalary: 4000});
  await sendDecision(team.supervisor, overtime);
  expect(await getOvertimePay('2026-07')).toBe(43.27);
});

test('a shorter day from July leaves the price of June overtime', async () => {
  await addOvertime('2026-06-10');
  team.setToday('2026-07-01');
  await team.editSettings({workEnd: '13:00'});
  expect(await getOvertimePay('2026-06')).toBe(43.27);
});

test('overtime after the last day is not paid', async () => {
  await addOvertime('2026-06-25');
  await team.editStaff({terminationDate: '2026-06-17'});
  expect(await getOvertimePay('2026-06')).toBe(0);
});
