import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {
  AUGUST,
  buildOvertime,
  buildTrip,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

test.each([
  ['MYR', 43.27],
  ['JPY', 43],
  ['KWD', 43.269],
])(
  '2 hours of weekday overtime in %s pay %d',
  async (currency, overtimePay) => {
    const payroll = await createPayrollFixture(backend, {
      registration: {currency},
    });
    await payroll.addApprovedRequest(buildOvertime('2026-06-02'));
    expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({overtimePay});
  },
);

test('ten overtime requests of 4 hours are rounded once', async () => {
  const payroll = await createPayrollFixture(backend);
  for (const day of [15, 16, 17, 18, 19, 22, 23, 24, 25, 26]) {
    await payroll.addApprovedRequest(buildOvertime(`2026-06-${day}`, '22:00'));
  }
  expect((await payroll.calculateStaffLine(JUNE)).overtimePay).toBe(865.38);
});

test('net pay is the sum of the rounded parts', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-08', '2026-06-09'),
  );
  await payroll.addApprovedRequest(buildOvertime('2026-06-02'));
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    overtimePay: 43.27,
    unpaidLeaveDeduction: 230.77,
    net: 2812.5,
  });
});

test('a person who joins mid-month is prorated', async () => {
  const payroll = await createPayrollFixture(backend, {
    staff: {joinDate: '2026-06-16'},
  });
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    baseSalary: 3000,
    base: 1500,
    proration: {employedDays: 11, totalDays: 22},
  });
});

test('the deduction never exceeds base pay', async () => {
  const payroll = await createPayrollFixture(backend, {
    settings: {monthlyWorkDays: 20},
  });
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-01', '2026-06-30'),
  );
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    unpaidLeaveDeduction: 3000,
    net: 0,
  });
});

test('a claim approved after the lock is paid once, by the next run', async () => {
  const payroll = await createPayrollFixture(backend);
  const claim = await payroll.submitRequest(payroll.buildClaim(50));
  const june = await payroll.lockMonth(JUNE);
  await payroll.approveRequest(claim);
  expectError(await payroll.sendRun(JUNE), 409, 'pay_run_locked');
  expect((await payroll.getRequest(claim)).payRunId).toBeNull();

  const july = await payroll.lockMonth(JULY);
  expect(await payroll.getStaffLine(july)).toMatchObject({
    claims: 50,
    items: [{requestId: claim.id, isCarriedOver: true}],
  });
  expect(await payroll.getRequest(claim)).toMatchObject({
    payRunId: july.id,
    version: 2,
  });
  expect((await payroll.getStaffLine(june)).claims).toBe(0);
  expect((await payroll.calculateStaffLine(AUGUST)).claims).toBe(0);
});

test('requests that are not approved or are dated later are left out', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.submitRequest(buildTrip(1));
  await payroll.submitRequest({...buildTrip(2), isDraft: true});
  await payroll.submitRequest(payroll.buildLeave('2026-06-08'));
  const {id} = await payroll.submitRequest(buildTrip(3));
  await payroll.supervisor.post(`/requests/${id}/decide`, {
    version: 1,
    decision: 'reject',
    comment: 'Private trip',
  });
  await payroll.addApprovedRequest(buildTrip(4, '2026-07-01'));
  expect(await payroll.calculateStaffLine(JUNE)).toMatchObject({
    net: 3000,
    items: [],
  });
});

test('the monthly cap counts what earlier runs paid', async () => {
  const payroll = await createPayrollFixture(backend, {
    settings: {monthlyClaimCap: 100},
  });
  const addClaim = (amount, date) =>
    payroll.addApprovedRequest(payroll.buildClaim(amount, date));
  await addClaim(70, '2026-06-01');
  await payroll.lockMonth(JUNE);
  await addClaim(50, '2026-06-11');
  const unpaidClaim = await addClaim(15, '2026-06-12');
  await addClaim(90, '2026-07-01');
  const july = await payroll.lockMonth(JULY);
  expect(await payroll.getStaffLine(july)).toMatchObject({
    claims: 120,
    claimsOverCap: 35,
    items: [
      {amount: 50, paidAmount: 30},
      {amount: 15, paidAmount: 0},
      {amount: 90, paidAmount: 90},
    ],
  });
  expect((await payroll.getRequest(unpaidClaim)).payRunId).toBe(july.id);

  await payroll.hr.patch('/admin/settings', {
    monthlyClaimCap: 125,
    effectiveDate: '2026-06-01',
  });
  await addClaim(40, '2026-06-13');
  expect(await payroll.calculateStaffLine(AUGUST)).toMatchObject({
    corrections: 25,
    claims: 0,
    claimsOverCap: 40,
  });
});

test('a deactivated person is paid what is owed, and nothing for the gap', async () => {
  const payroll = await createPayrollFixture(backend);
  const personUrl = `/admin/people/${payroll.staff.id}`;
  const trip = await payroll.submitRequest(buildTrip(25));
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-15', '2026-06-17'),
  );
  await payroll.hr.patch(personUrl, {
    active: false,
    terminationDate: '2026-06-15',
  });
  expect(
    await payroll.getStaffLine(await payroll.lockMonth(JUNE)),
  ).toMatchObject({base: 1500, unpaidLeaveDeduction: 115.38});
  expect(await payroll.calculateStaffLine(JULY)).toBeUndefined();

  await payroll.approveRequest(trip);
  await payroll.hr.patch(personUrl, {active: true});
  expect(
    await payroll.getStaffLine(await payroll.lockMonth(JULY)),
  ).toMatchObject({base: 0, mileage: 15, net: 15});
  expect(await payroll.calculateStaffLine(AUGUST)).toMatchObject({
    net: 142.86,
    proration: {employedDays: 1, totalDays: 21},
  });
});

test('a line or a total past the money limit is a 422 that keeps the draft', async () => {
  const payroll = await createPayrollFixture(backend);
  const {hr, staff} = payroll;
  const run = await payroll.runMonth(JUNE);
  await hr.patch(`/admin/people/${staff.id}`, {
    baseSalary: 999_999_999_999,
    effectiveDate: '2026-06-01',
  });
  expectFieldError(await payroll.sendRun(JUNE), 'month');
  await hr.patch(`/admin/people/${staff.id}`, {
    monthlyAllowances: 1,
    effectiveDate: '2026-06-01',
  });
  const response = await payroll.sendRun(JUNE);
  expectFieldError(response, 'month');
  expect(response.body.message).toContain('Ravi Kumar');
  expect((await payroll.getStaffLine(run)).net).toBe(3000);
});
