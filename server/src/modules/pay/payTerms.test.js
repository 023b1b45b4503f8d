import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {
  AUGUST,
  buildOvertime,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

const setDate = date => backend.clock.set(`${date}T12:00:00+08:00`);

test('changes without a date on 1 July leave June as it was', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  setDate('2026-06-17');
  const {id: leaveTypeId} = await hr.post('/admin/leave-types', {
    name: 'Study',
    yearlyDays: 14,
  });
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-08', '2026-06-12', {leaveTypeId}),
  );
  await payroll.addApprovedRequest(buildOvertime('2026-06-02'));
  setDate('2026-07-01');
  await payroll.editStaff({baseSalary: 4000});
  await hr.patch('/admin/settings', {workEnd: '13:00'});
  await hr.patch(`/admin/leave-types/${leaveTypeId}`, {isPaid: false});
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    base: 3000,
    overtimePay: 43.27,
    unpaidLeaveDeduction: 0,
  });
});

test('a raise within a month is prorated by work days', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.editStaff({baseSalary: 4100, effectiveDate: '2026-06-17'});
  expect((await payroll.calculateStaffLine(JUNE)).base).toBe(3500);
});

test("overtime approved after the lock is an ordinary item at its own date's rate", async () => {
  const payroll = await createPayrollFixture(backend);
  const overtime = await payroll.submitRequest(buildOvertime('2026-06-02'));
  await payroll.lockMonth(JUNE);
  setDate('2026-07-01');
  await payroll.editStaff({baseSalary: 4000});
  await payroll.approveRequest(overtime);
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    base: 4000,
    overtimePay: 43.27,
    corrections: 0,
  });
});

test('a corrected last day is the last day paid', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.editStaff({terminationDate: '2026-06-05'});
  await payroll.editStaff({terminationDate: '2026-06-12'});
  expect((await payroll.calculateStaffLine(JUNE)).base).toBe(1363.64);
});

test('overtime after the last day is not paid, until the last day moves past it', async () => {
  const payroll = await createPayrollFixture(backend);
  const overtime = await payroll.addApprovedRequest(
    buildOvertime('2026-06-25'),
  );
  await payroll.editStaff({terminationDate: '2026-06-17'});
  expect(
    await payroll.getStaffLine(await payroll.lockMonth(JUNE)),
  ).toMatchObject({overtimePay: 0, items: []});
  expect((await payroll.getRequest(overtime)).payRunId).toBeNull();

  await payroll.editStaff({terminationDate: '2026-06-30'});
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    overtimePay: 43.27,
    correctionItems: [{amount: 1227.27, reasons: ['last day']}],
  });
});

test('paid overtime is marked as reversed while a correction has taken it back', async () => {
  const payroll = await createPayrollFixture(backend);
  const overtime = await payroll.addApprovedRequest(
    buildOvertime('2026-06-25'),
  );
  for (const [month, terminationDate, isPayReversed] of [
    [JUNE, null, false],
    [JULY, '2026-06-17', true],
    [AUGUST, '2026-06-30', false],
  ]) {
    await payroll.editStaff({terminationDate});
    await payroll.lockMonth(month);
    expect(await payroll.getRequest(overtime)).toMatchObject({isPayReversed});
  }
});

test('a month of unpaid leave leaves no base pay', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-01', '2026-06-30'),
  );
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    unpaidLeaveDeduction: 3000,
    net: 0,
  });
});
