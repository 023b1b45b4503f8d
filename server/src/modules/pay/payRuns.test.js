import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test, vi} from 'vitest';
import {
  AUGUST,
  buildTrip,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

const listNames = lines => lines.map(line => line.employeeName);

test('a rerun replaces the lines of the draft', async () => {
  const payroll = await createPayrollFixture(backend);
  const draft = await payroll.runMonth(JUNE);
  expect(draft).toMatchObject({
    month: JUNE,
    status: 'draft',
    version: 1,
    employeeCount: 3,
    netTotal: 6000,
    lockedAt: null,
  });
  const line = await payroll.getStaffLine(draft);
  await payroll.addApprovedRequest(buildTrip(25));
  expect(await payroll.runMonth(JUNE)).toMatchObject({
    id: draft.id,
    version: 2,
    netTotal: 6015,
  });
  expect(await payroll.listLines(draft)).toHaveLength(3);
  expect(await payroll.getStaffLine(draft)).toMatchObject({
    id: line.id,
    net: 3015,
  });
});

test('a run may be for any month up to next month', async () => {
  const payroll = await createPayrollFixture(backend);
  expect(await payroll.runMonth('1950-01')).toMatchObject({
    employeeCount: 0,
    netTotal: 0,
  });
  expect((await payroll.sendRun('2026-09')).status).toBe(200);
  for (const month of ['2026-10', '2026-13', '1949-12', 202606, undefined]) {
    expectFieldError(await payroll.sendRun(month), 'month');
  }
});

test('months are locked once and in order', async () => {
  const payroll = await createPayrollFixture(backend);
  const june = await payroll.lockMonth(JUNE);
  expect(june).toMatchObject({
    status: 'locked',
    lockedAt: '2026-08-31T12:00:00.000+08:00',
  });
  expectError(await payroll.sendLock(june), 409, 'pay_run_locked');
  expectError(await payroll.sendRun('2026-04'), 409, 'pay_run_locked');
  const august = await payroll.runMonth(AUGUST);
  expectError(await payroll.sendLock(august), 409, 'pay_run_out_of_order');
  await payroll.lockMonth(JULY);
  expect((await payroll.sendLock(august)).status).toBe(200);
});

test('the first lock cannot be of next month', async () => {
  const payroll = await createPayrollFixture(backend);
  const september = await payroll.runMonth('2026-09');
  expectError(await payroll.sendLock(september), 409, 'pay_run_out_of_order');
  expect((await payroll.lockMonth(AUGUST)).status).toBe('locked');
});

test('an earlier draft blocks a lock until it is discarded, and a run without lines cannot be locked', async () => {
  const {hr, ...payroll} = await createPayrollFixture(backend);
  const may = await payroll.runMonth('2026-05');
  const june = await payroll.runMonth(JUNE);
  const sendDiscard = ({id}) => hr.send('DELETE', `/admin/pay-runs/${id}`);
  expectError(await payroll.sendLock(may), 409, 'pay_run_empty');
  expectError(await payroll.sendLock(june), 409, 'pay_run_out_of_order');
  expect((await sendDiscard(may)).status).toBe(204);
  expectError(await sendDiscard(may), 404, 'not_found');
  expect((await payroll.sendLock(june)).status).toBe(200);
  expectError(await sendDiscard(june), 409, 'pay_run_locked');
  expect((await hr.get('/admin/audit-events?limit=2')).items).toMatchObject([
    {action: 'locked', subjectName: 'June 2026', actorName: 'Hana Idris'},
    {action: 'discarded', subjectName: 'May 2026'},
  ]);
});

test("a run has the totals of its parts and last month's net", async () => {
  const payroll = await createPayrollFixture(backend);
  const readRun = ({id}) => payroll.hr.get(`/admin/pay-runs/${id}`);
  const june = await payroll.lockMonth(JUNE);
  await payroll.addApprovedRequest(buildTrip(25));
  expect((await readRun(june)).previousNetTotal).toBeNull();
  expect(await readRun(await payroll.runMonth(JULY))).toMatchObject({
    totals: {base: 6000, mileage: 15, net: 6015},
    previousNetTotal: 6000,
  });
});

test.each([
  ['a rerun', payroll => payroll.runMonth(JUNE)],
  ['an approval', payroll => payroll.addApprovedRequest(buildTrip(5))],
  [
    'a new person',
    payroll => payroll.addPerson({joinDate: '2026-06-01', baseSalary: 0}),
  ],
  [
    'a pay change with the same net',
    ({hr, staff}) =>
      hr.patch(`/admin/people/${staff.id}`, {
        baseSalary: 2900,
        monthlyAllowances: 100,
        effectiveDate: '2026-06-01',
      }),
  ],
])(
  'locking after %s is refused and publishes nothing',
  async (_, applyChange) => {
    const payroll = await createPayrollFixture(backend);
    const trip = await payroll.addApprovedRequest(buildTrip(25));
    const draft = await payroll.runMonth(JUNE);
    await applyChange(payroll);
    expectError(await payroll.sendLock(draft), 409, 'pay_run_stale');
    expect((await payroll.getRequest(trip)).payRunId).toBeNull();
    expect((await payroll.staff.get('/payslips')).items).toEqual([]);
    expect((await payroll.lockMonth(JUNE)).status).toBe('locked');
  },
);

test('the review counts what needs attention, and filters find those lines', async () => {
  const payroll = await createPayrollFixture(backend, {
    settings: {monthlyClaimCap: 100},
  });
  await payroll.addPerson({name: 'Chloe Wong', joinDate: '2026-06-16'});
  await payroll.addApprovedRequest(payroll.buildClaim(120));
  for (const date of ['2026-05-29', '2026-06-30', '2026-07-01']) {
    await payroll.submitRequest(buildTrip(5, date));
  }
  const run = await payroll.runMonth(JUNE);
  const {review} = await payroll.hr.get(`/admin/pay-runs/${run.id}`);
  expect(review).toEqual({
    pendingRequestCount: 2,
    noSalaryCount: 1,
    proratedCount: 1,
    overCapCount: 1,
    correctedCount: 0,
    shortfallCount: 0,
  });
  const findNames = async query =>
    listNames(await payroll.listLines(run, query));
  expect(await findNames('flag=noSalary')).toEqual(['Hana Idris']);
  expect(await findNames('flag=prorated')).toEqual(['Chloe Wong']);
  expect(await findNames('flag=overCap')).toEqual(['Ravi Kumar']);
  expect(await findNames('search=+KUMAR+ra')).toEqual(['Ravi Kumar']);
  expect(await findNames('search=%25')).toEqual([]);
});

test('runs and lines are paginated', async () => {
  const {hr, runMonth} = await createPayrollFixture(backend);
  const june = await runMonth(JUNE);
  const july = await runMonth(JULY);
  const runPage = await hr.get('/admin/pay-runs?limit=1');
  expect(runPage.items).toEqual([july]);
  for (const query of [`cursor=${runPage.nextCursor}`, `month=${JUNE}`]) {
    expect(await hr.get(`/admin/pay-runs?${query}`)).toEqual({
      items: [june],
      nextCursor: null,
    });
  }
  const linesUrl = `/admin/pay-runs/${june.id}/lines?limit=2`;
  const firstPage = await hr.get(linesUrl);
  const lastPage = await hr.get(`${linesUrl}&cursor=${firstPage.nextCursor}`);
  expect(listNames(firstPage.items)).toEqual(['Aisha Rahman', 'Hana Idris']);
  expect(listNames(lastPage.items)).toEqual(['Ravi Kumar']);
});

test('the export keeps names as text and pads amounts', async () => {
  const {hr, staff, supervisor, ...payroll} = await createPayrollFixture(
    backend,
    {staff: {name: '=1+1', joinDate: '2026-06-16'}},
  );
  await hr.patch(`/admin/people/${supervisor.id}`, {name: '<b>Lee</b>'});
  await payroll.addApprovedRequest(buildTrip(12.5, '2026-06-17'));
  const run = await payroll.lockMonth(JUNE);
  const {headers, body} = await hr.send(
    'GET',
    `/admin/pay-runs/${run.id}/export`,
  );
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  const [header, ...rows] = body.trim().split('\r\n');
  expect(header).toBe(
    'Month,Employee,E-mail,Currency,Base pay,Allowances,Overtime,Claims,Mileage,Unpaid leave deduction,Net pay,Claims over cap,Prorated,Staff number,Overtime hours,Unpaid days,Corrections,Correction reasons,Adjustments,Adjustment reasons,Shortfall from last month,Shortfall to next month,Owed by leaver',
  );
  expect(rows.sort()).toEqual([
    `2026-06,'=1+1,${staff.email},MYR,1500.00,0.00,0.00,0.00,7.50,0.00,1507.50,0.00,11 of 22 days,,0,0,0.00,,0.00,,0.00,0.00,0.00`,
    `2026-06,<b>Lee</b>,${supervisor.email},MYR,3000.00,0.00,0.00,0.00,0.00,0.00,3000.00,0.00,,,0,0,0.00,,0.00,,0.00,0.00,0.00`,
    `2026-06,Hana Idris,${hr.email},MYR,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,,,0,0,0.00,,0.00,,0.00,0.00,0.00`,
  ]);
});

async function countQueries(action) {
  const spy = vi.spyOn(
    Object.getPrototypeOf(backend.database.constructor).prototype,
    'queryRows',
  );
  try {
    await action();
    return spy.mock.calls.length;
  } finally {
    spy.mockRestore();
  }
}

test('running and locking take the same number of queries for 3 people as for 23', async () => {
  const payroll = await createPayrollFixture(backend);
  const baselineCount = await countQueries(() => payroll.lockMonth(JUNE));
  for (let index = 1; index <= 20; index += 1) {
    const person = await payroll.addPerson({
      joinDate: '2026-07-01',
      supervisorId: payroll.supervisor.id,
    });
    for (const body of [
      buildTrip(index, '2026-07-02'),
      payroll.buildLeave('2026-07-06'),
    ]) {
      await payroll.approveRequest(await person.post('/requests', body));
    }
  }
  expect(await countQueries(() => payroll.lockMonth(JULY))).toBe(baselineCount);
});
