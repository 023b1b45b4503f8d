import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {AUGUST, createPayrollFixture, JULY, JUNE} from './test/payFixture.js';

const backend = useTestServer();

test('leave that spans two months is deducted in each', async () => {
  const payroll = await createPayrollFixture(backend);
  const leave = await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-29', '2026-07-01'),
  );
  const june = await payroll.lockMonth(JUNE);
  const july = await payroll.lockMonth(JULY);
  expect((await payroll.getStaffLine(june)).unpaidLeaveDeduction).toBe(230.77);
  expect(await payroll.getStaffLine(july)).toMatchObject({
    unpaidLeaveDeduction: 115.38,
    items: [{date: '2026-07-01', isCarriedOver: false}],
  });
  expect((await payroll.getRequest(leave)).payRunId).toBe(june.id);
  expect((await payroll.calculateStaffLine(AUGUST)).items).toEqual([]);
});

test('an unpaid half day approved after the lock is carried over', async () => {
  const payroll = await createPayrollFixture(backend);
  const leave = await payroll.submitRequest(
    payroll.buildLeave('2026-06-08', '2026-06-08', {
      halfDay: true,
      halfDayPart: 'first',
    }),
  );
  await payroll.lockMonth(JUNE);
  await payroll.approveRequest(leave);
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    unpaidLeaveDeduction: 57.69,
    items: [{days: 0.5, isCarriedOver: true}],
  });
});

test('a date that became a holiday is not deducted, until the holiday is deleted', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-08', '2026-06-09'),
  );
  const holiday = await payroll.hr.post('/admin/holidays', {
    date: '2026-06-09',
    name: 'Election day',
  });
  const june = await payroll.lockMonth(JUNE);
  expect((await payroll.getStaffLine(june)).unpaidLeaveDeduction).toBe(115.38);
  await payroll.hr.delete(`/admin/holidays/${holiday.id}`);
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    items: [],
    correctionItems: [
      {amount: -115.39, description: 'Correction for June: holiday'},
    ],
  });
});

test('making a leave type unpaid from a date affects leave from that date only', async () => {
  const payroll = await createPayrollFixture(backend);
  const {id: leaveTypeId} = await payroll.hr.post('/admin/leave-types', {
    name: 'Study',
    yearlyDays: 14,
  });
  const addLeave = (startDate, endDate) =>
    payroll.addApprovedRequest(
      payroll.buildLeave(startDate, endDate, {leaveTypeId}),
    );
  const leave = await addLeave('2026-06-30', '2026-07-01');
  await payroll.lockMonth(JUNE);
  expect((await payroll.getRequest(leave)).payRunId).toBeNull();
  await addLeave('2026-06-08');

  await payroll.hr.patch(`/admin/leave-types/${leaveTypeId}`, {
    isPaid: false,
    effectiveDate: '2026-07-01',
  });
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    unpaidLeaveDeduction: 115.38,
    items: [{date: '2026-07-01'}],
  });
});
