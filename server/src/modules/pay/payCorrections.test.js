import {expectError} from '@tallyday/dev/testing/assertions.js';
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

const FROM_JUNE = {effectiveDate: '2026-06-01'};

test('a back-dated raise is paid once, and says what changed', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  const june = await payroll.lockMonth(JUNE);
  const payslip = await payroll.getStaffLine(june);
  const staleJuly = await payroll.runMonth(JULY);
  backend.clock.set('2026-07-10T12:00:00+08:00');
  await payroll.editStaff({baseSalary: 3300, ...FROM_JUNE});
  await hr.patch('/admin/settings', {monthlyClaimCap: 500, ...FROM_JUNE});
  expectError(await payroll.sendLock(staleJuly), 409, 'pay_run_stale');
  expect((await payroll.calculateStaffLine(AUGUST)).corrections).toBe(0);

  const july = await payroll.lockMonth(JULY);
  const [line, ...otherLines] = await payroll.listLines(july, 'flag=corrected');
  expect(otherLines).toEqual([]);
  expect(line).toMatchObject({
    base: 3300,
    corrections: 300,
    net: 3600,
    items: [],
  });
  expect(line.correctionItems).toEqual([
    {
      month: JUNE,
      amount: 300,
      description: 'Correction for June: salary',
      reasons: ['salary'],
      parts: [{field: 'base', amount: 300}],
      changes: [
        {
          reason: 'salary',
          description: '3,000.00 → 3,300.00 from 1 Jun',
          actorName: 'Hana Idris',
          date: '2026-07-10',
        },
      ],
    },
  ]);
  expect(await payroll.getStaffLine(june)).toEqual(payslip);
  expect((await payroll.calculateStaffLine(AUGUST)).correctionItems).toEqual(
    [],
  );

  await payroll.editStaff({baseSalary: 3200, ...FROM_JUNE});
  expect(
    (await payroll.calculateStaffLine(AUGUST)).correctionItems,
  ).toMatchObject([
    {month: JUNE, amount: -100},
    {month: JULY, amount: -100},
  ]);
});

test('a change and its undoing give no correction', async () => {
  const {hr, staff, ...payroll} = await createPayrollFixture(backend);
  await payroll.lockMonth(JUNE);
  const july = await payroll.runMonth(JULY);
  await payroll.editStaff({baseSalary: 3300, effectiveDate: '2026-06-10'});
  await hr.delete(`/admin/people/${staff.id}/terms/baseSalary/2026-06-10`);
  expect((await payroll.sendLock(july)).status).toBe(200);
  expect((await payroll.calculateStaffLine(AUGUST)).net).toBe(3000);
});

test('a raise reprices an item in the later line that took it', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.lockMonth(JUNE);
  await payroll.addApprovedRequest(buildOvertime('2026-06-02'));
  await payroll.editStaff({baseSalary: 4000, effectiveDate: '2026-07-01'});
  await payroll.lockMonth(JULY);
  await payroll.editStaff({baseSalary: 4000, ...FROM_JUNE});
  expect(
    (await payroll.calculateStaffLine(AUGUST)).correctionItems,
  ).toMatchObject([
    {month: JUNE, parts: [{field: 'base', amount: 1000}]},
    {month: JULY, parts: [{field: 'overtimePay', amount: 14.42}]},
  ]);
});

test.each([
  ['2026-06-29', undefined, 3272.73],
  ['2026-06-01', undefined, 6000],
  ['2026-05-31', undefined, 3000],
  ['2026-05-31', {baseSalary: 3300, ...FROM_JUNE}, 3300],
  ['2026-06-29', {joinDate: '2019-03-04'}, 3000],
])(
  'someone added after the lock, who joined on %s and is edited with %j, gets %d',
  async (joinDate, changes, net) => {
    const {hr, ...payroll} = await createPayrollFixture(backend);
    backend.clock.set('2026-06-25T12:00:00+08:00');
    await payroll.lockMonth(JUNE);
    backend.clock.set('2026-06-29T12:00:00+08:00');
    const {id} = await payroll.addPerson({name: 'Chloe Wong', joinDate});
    await hr.patch(`/admin/people/${id}`, {...changes});
    const july = await payroll.runMonth(JULY);
    expect(await payroll.listLines(july, 'search=Chloe')).toMatchObject([
      {net},
    ]);
  },
);

test.each([
  // One of June's 22 days.
  ['2026-07-01', '2026-06-30', 136.36],
  ['2026-06-30', '2026-07-01', 0],
])(
  'after an addition with the join date %s, a later edit to %s corrects %d',
  async (joinDate, newJoinDate, corrections) => {
    const {hr, ...payroll} = await createPayrollFixture(backend);
    await payroll.lockMonth(JUNE);
    await payroll.lockMonth(JULY);
    const {id} = await payroll.addPerson({name: 'Chloe Wong', joinDate});
    await payroll.lockMonth(AUGUST);
    await hr.patch(`/admin/people/${id}`, {joinDate: newJoinDate});
    const september = await payroll.runMonth('2026-09');
    expect(await payroll.listLines(september, 'search=Chloe')).toMatchObject([
      {corrections},
    ]);
  },
);

test('a later last day brings back the unpaid leave that it had cut off', async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(payroll.buildLeave('2026-06-25'));
  await payroll.editStaff({terminationDate: '2026-06-15'});
  await payroll.lockMonth(JUNE);
  await payroll.editStaff({terminationDate: '2026-06-30'});
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    corrections: 1384.62,
    net: 1384.62,
  });
});

test('a company larger than a batch has one line and one correction for each person', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  await payroll.lockMonth(JUNE);
  for (let index = 0; index < 110; index += 1) {
    await hr.post('/admin/people', {
      name: 'Driver',
      email: `${index}.${hr.email}`,
      baseSalary: 2200,
      joinDate: '2026-06-30',
    });
  }
  const {id} = await payroll.lockMonth(JULY);
  expect(await hr.get(`/admin/pay-runs/${id}`)).toMatchObject({
    employeeCount: 113,
    netTotal: 6000 + 110 * 2300,
    totals: {corrections: 110 * 100},
    review: {correctedCount: 110},
  });
});

test('a holiday added in a locked month corrects leave and overtime', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(payroll.buildLeave('2026-06-08'));
  await payroll.addApprovedRequest(buildOvertime('2026-06-09'));
  await payroll.lockMonth(JUNE);
  for (const date of ['2026-06-08', '2026-06-09']) {
    await hr.post('/admin/holidays', {date, name: 'Festival'});
  }
  expect(
    (await payroll.calculateStaffLine(JULY)).correctionItems,
  ).toMatchObject([
    {amount: 158.65, description: 'Correction for June: holiday'},
  ]);
});

test('a leave type made unpaid from a locked date is deducted by a correction', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  const {id} = await hr.post('/admin/leave-types', {
    name: 'Study',
    yearlyDays: 14,
  });
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-29', '2026-07-01', {leaveTypeId: id}),
  );
  await payroll.lockMonth(JUNE);
  await hr.patch(`/admin/leave-types/${id}`, {
    isPaid: false,
    effectiveDate: '2026-06-30',
  });
  expect(await payroll.calculateStaffLine(JULY)).toMatchObject({
    unpaidLeaveDeduction: 115.38,
    correctionItems: [
      {
        amount: -115.38,
        changes: [{description: 'Study: paid → unpaid from 30 Jun'}],
      },
    ],
  });
});

test('a claim shows what the cap let through, and a cancellation frees its share', async () => {
  const payroll = await createPayrollFixture(backend, {
    settings: {monthlyClaimCap: 200},
  });
  const claims = [];
  const addClaim = async (amount, date) =>
    claims.push(
      await payroll.addApprovedRequest(payroll.buildClaim(amount, date)),
    );
  const listPaidAmounts = async () =>
    (await Promise.all(claims.map(payroll.getRequest))).map(
      claim => claim.paidAmount,
    );
  await addClaim(150.5, '2026-06-01');
  await addClaim(79.9, '2026-06-02');
  await payroll.lockMonth(JUNE);
  await addClaim(300, '2026-06-03');
  expect(await listPaidAmounts()).toEqual([150.5, 49.5, null]);
  await payroll.lockMonth(JULY);
  expect(await listPaidAmounts()).toEqual([150.5, 49.5, 0]);

  await payroll.cancelRequest(claims.shift());
  const august = await payroll.lockMonth(AUGUST);
  expect((await payroll.getStaffLine(august)).correctionItems).toMatchObject([
    {month: JUNE, amount: -120.1},
    {month: JULY, amount: 120.1},
  ]);
  expect(await listPaidAmounts()).toEqual([79.9, 120.1]);
});

test('the export has signed amounts as numbers, and reasons as text', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  await payroll.lockMonth(JUNE);
  await payroll.editStaff({
    baseSalary: 2600,
    staffNumber: 'A-17',
    ...FROM_JUNE,
  });
  await payroll.addAdjustment(-20.5, {month: JULY, description: '=Uniform'});
  await payroll.addApprovedRequest(buildOvertime('2026-07-02', '20:30'));
  await payroll.addApprovedRequest(payroll.buildLeave('2026-07-06'));
  const {id} = await payroll.runMonth(JULY);
  const {body} = await hr.send('GET', `/admin/pay-runs/${id}/export`);
  expect(body).toContain(
    ",2126.38,0.00,,A-17,2.5,1,-400,Correction for June: salary (-400.00),-20.5,'=Uniform (-20.50),0.00,0.00,0.00\r\n",
  );
});
