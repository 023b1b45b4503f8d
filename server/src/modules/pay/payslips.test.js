import {expectError} from '@tallyday/dev/testing/assertions.js';
import {createCompany} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {
  buildOvertime,
  buildTrip,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

test('a payslip is a full snapshot that later edits do not change', async () => {
  const payroll = await createPayrollFixture(backend, {
    staff: {monthlyAllowances: 150},
  });
  const {hr, staff, addApprovedRequest} = payroll;
  const claim = await addApprovedRequest(payroll.buildClaim(50, '2026-05-28'));
  const overtime = await addApprovedRequest(buildOvertime('2026-06-02'));
  const leave = await addApprovedRequest(payroll.buildLeave('2026-06-08'));
  const trip = await addApprovedRequest(buildTrip(165.5));
  const run = await payroll.lockMonth(JUNE);

  await hr.patch(`/admin/people/${staff.id}`, {
    name: 'Ravi K',
    baseSalary: 9000,
    joinDate: '2026-06-16',
  });
  await hr.patch('/admin/settings', {
    name: 'Renamed',
    monthlyWorkDays: 20,
    breakMinutes: 60,
    monthlyClaimCap: 1,
  });
  await hr.patch(`/admin/claim-categories/${claim.categoryId}`, {name: 'Food'});
  await hr.patch(`/admin/leave-types/${leave.leaveTypeId}`, {
    name: 'Annual',
    isPaid: true,
  });

  const [payslip] = (await staff.get('/payslips')).items;
  expect(payslip).toEqual({
    id: expect.any(String),
    payRunId: run.id,
    month: JUNE,
    publishedAt: '2026-08-31T12:00:00.000+08:00',
    employeeId: staff.id,
    employeeName: 'Ravi Kumar',
    employeeEmail: staff.email,
    companyName: 'Selat Logistics',
    currency: 'MYR',
    currencySymbol: 'RM',
    currencyDigits: 2,
    baseSalary: 3000,
    monthlyAllowances: 150,
    proration: null,
    monthlyWorkDays: 26,
    dailyWorkMinutes: 480,
    dailyRate: 115.3846,
    hourlyRate: 14.4231,
    base: 3000,
    allowances: 150,
    overtimePay: 43.27,
    claims: 50,
    claimsOverCap: 0,
    mileage: 99.3,
    unpaidLeaveDeduction: 115.38,
    staffNumber: null,
    salaryParts: [],
    itemRates: [],
    corrections: 0,
    correctionItems: [],
    adjustments: 0,
    adjustmentItems: [],
    previousShortfall: 0,
    shortfall: 0,
    isShortfallOwed: false,
    net: 3227.19,
    items: [
      {
        requestId: claim.id,
        type: 'claim',
        date: '2026-05-28',
        isCarriedOver: true,
        description: 'Meals',
        amount: 50,
        paidAmount: 50,
      },
      {
        requestId: overtime.id,
        type: 'overtime',
        date: '2026-06-02',
        isCarriedOver: false,
        description: '18:00–20:00',
        hours: 2,
        multiplier: 1.5,
      },
      {
        requestId: leave.id,
        type: 'leave',
        date: '2026-06-08',
        isCarriedOver: false,
        description: 'Unpaid',
        days: 1,
      },
      {
        requestId: trip.id,
        type: 'mileage',
        date: '2026-06-10',
        isCarriedOver: false,
        description: 'Office → Port Klang',
        km: 165.5,
        rate: 0.6,
        amount: 99.3,
      },
    ],
  });
  expect(await staff.get(`/payslips/${payslip.id}`)).toEqual(payslip);
  expect(await hr.get(`/admin/pay-runs/${run.id}/lines/${payslip.id}`)).toEqual(
    payslip,
  );
});

test('concurrent locks publish once and notify each person without the amount', async () => {
  const {hr, supervisor, staff, runMonth, sendLock} =
    await createPayrollFixture(backend);
  const run = await runMonth(JUNE);
  const responses = await Promise.all([sendLock(run), sendLock(run)]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  for (const person of [hr, supervisor, staff]) {
    const [payslip] = (await person.get('/payslips')).items;
    expect((await person.get('/notifications')).items).toMatchObject([
      {
        kind: 'payslip_published',
        refId: payslip.id,
        title: 'Payslip published',
        body: 'Your payslip for June 2026 is ready to view.',
      },
    ]);
  }
});

test('payslips are listed newest first', async () => {
  const {staff, lockMonth} = await createPayrollFixture(backend);
  await lockMonth(JUNE);
  await lockMonth(JULY);
  const page = await staff.get('/payslips?limit=1');
  expect(page.items).toMatchObject([{month: JULY, employeeId: staff.id}]);
  expect(await staff.get(`/payslips?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{month: JUNE, employeeId: staff.id}],
    nextCursor: null,
  });
});

test('a line is visible to HR, and to its owner once locked', async () => {
  const payroll = await createPayrollFixture(backend);
  const {hr, supervisor, staff} = payroll;
  const colleague = await payroll.addPerson();
  const {hr: otherHr} = await createCompany(backend);
  const run = await payroll.runMonth(JUNE);
  const line = await payroll.getStaffLine(run);
  const payslipUrl = `/payslips/${line.id}`;
  expectError(await staff.send('GET', payslipUrl), 404, 'not_found');

  const runUrl = `/admin/pay-runs/${run.id}`;
  for (const call of [
    ['GET', runUrl],
    ['GET', `${runUrl}/lines`],
    ['GET', `${runUrl}/lines/${line.id}`],
    ['GET', `${runUrl}/export`],
    ['POST', `${runUrl}/lock`, {version: 1}],
  ]) {
    expectError(await staff.send(...call), 403, 'forbidden');
    expectError(await supervisor.send(...call), 403, 'forbidden');
    expectError(await otherHr.send(...call), 404, 'not_found');
  }
  expect((await otherHr.get('/admin/pay-runs')).items).toEqual([]);

  await payroll.sendLock(run);
  for (const person of [staff, hr]) {
    expect((await person.get(payslipUrl)).net).toBe(3000);
  }
  for (const person of [supervisor, colleague, otherHr]) {
    expectError(await person.send('GET', payslipUrl), 404, 'not_found');
  }
  const july = await payroll.runMonth(JULY);
  expectError(
    await hr.send('GET', `/admin/pay-runs/${july.id}/lines/${line.id}`),
    404,
    'not_found',
  );
});
