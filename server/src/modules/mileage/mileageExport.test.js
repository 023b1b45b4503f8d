import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {expect, test} from 'vitest';
import {
  buildTrip,
  createDecidedRequest,
  readAllIds,
  REJECTION,
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';

const {team} = useRequestTeam();

async function readRows(client, query = '') {
  return (await client.get(`/mileage/export?${query}`))
    .split('\r\n')
    .slice(1, -1);
}

test('the CSV is UTF-8, in date order, and keeps text as text', async () => {
  await team.postRequest('mileage', {purpose: '=1+1', toPlace: '吉隆坡, "KL"'});
  await sendDecision(
    team.hr,
    await team.postRequest('mileage', {
      date: '2026-05-31',
      odometerStart: 0,
      odometerEnd: 25,
    }),
  );
  await team.postRequest('mileage', {date: '2026-05-30'});
  await team.postRequest('mileage', {isDraft: true});
  const response = await team.staff.send(
    'GET',
    '/mileage/export?startDate=2026-05-31&endDate=2026-06-01',
  );
  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.rawBody.toString().split('\r\n')).toEqual([
    '\uFEFFEmployee,Date,From,To,Purpose,Km,Odometer start,Odometer end,Rate,Amount,Status,Approver',
    'Ravi Kumar,2026-05-31,Head office,Port Klang,Site inspection,25,0,25,0.60,15.00,Approved,Hana Idris',
    `Ravi Kumar,2026-06-01,Head office,"吉隆坡, ""KL""",'=1+1,25,,,0.60,15.00,Pending,Aisha Rahman`,
    '',
  ]);
});

test('a team export covers reports, or for HR the company', async () => {
  await team.postRequest('mileage');
  await team.supervisor.post('/requests', buildTrip());
  expect(await readRows(team.supervisor, 'scope=team')).toEqual([
    expect.stringMatching(/^Ravi Kumar,/),
  ]);
  expect(await readRows(team.hr, 'scope=team')).toHaveLength(2);
  expectError(
    await team.staff.send('GET', '/mileage/export?scope=team'),
    403,
    'forbidden',
  );
  expectFieldError(
    await team.staff.send(
      'GET',
      '/mileage/export?startDate=2026-06-02&endDate=2026-06-01',
    ),
    'endDate',
  );
});

test('an export of more than one page has each trip once', async () => {
  for (let km = 1; km <= 510; km += 1) {
    await team.postRequest('mileage', {km});
  }
  const rows = await readRows(team.staff);
  expect([rows.length, new Set(rows).size]).toEqual([510, 510]);
});

test('a trip in a locked pay run shows as paid and links to the payslip', async () => {
  const {staff, hr, supervisor} = team;
  const paidTrip = await createDecidedRequest(team, 'mileage');
  const {id, version} = await hr.post('/admin/pay-runs/run', {
    month: '2026-06',
  });
  await hr.post(`/admin/pay-runs/${id}/lock`, {version});
  const laterTrip = await createDecidedRequest(team, 'mileage', {km: 10});

  expect((await readRows(staff)).map(row => row.split(',').at(-2))).toEqual([
    'Paid',
    'Approved',
  ]);
  expect(await staff.get('/mileage/summary')).toMatchObject({
    paid: {tripCount: 1, km: 25, amount: 15},
    approved: {tripCount: 1, km: 10, amount: 6},
  });
  expect(await readAllIds(staff, '/requests?isPaid=true')).toEqual([
    paidTrip.id,
  ]);
  expect(
    await readAllIds(staff, '/requests?status=approved&isPaid=false'),
  ).toEqual([laterTrip.id]);
  expect(await staff.get(`/requests/${paidTrip.id}`)).toMatchObject({
    version: 2,
    payRunId: id,
    payslipId: (await staff.get('/payslips')).items[0].id,
  });
  expect(
    (await supervisor.get(`/requests/${paidTrip.id}`)).payslipId,
  ).toBeNull();
});

test("the CSV's amounts, the statement and the report add up to the log's total", async () => {
  const {staff, supervisor, hr} = team;
  await team.postRequest('mileage', {km: 10});
  await createDecidedRequest(team, 'mileage', {km: 20});
  await createDecidedRequest(team, 'mileage', {km: 40}, REJECTION);
  await sendWithdrawal(staff, await team.postRequest('mileage', {km: 80}));
  await supervisor.post('/requests', buildTrip({km: 100}));

  expect(
    (await readRows(staff)).map(row => row.split(',').slice(9, 11)),
  ).toEqual([
    ['6.00', 'Pending'],
    ['12.00', 'Approved'],
    ['', 'Rejected'],
    ['', 'Withdrawn'],
  ]);
  expect(await staff.get('/mileage/statement')).toMatchObject({
    companyName: 'Selat Logistics',
    employeeName: 'Ravi Kumar',
    trips: [{amount: 6}, {amount: 12}],
  });
  const totals = {tripCount: 2, distance: 30, amount: 18, pendingAmount: 6};
  expect(await supervisor.get('/mileage/report')).toMatchObject({
    totals,
    items: [{employeeId: staff.id, ...totals}],
  });
  const page = await hr.get('/mileage/report?limit=1');
  expect(page).toMatchObject({
    totals: {amount: 78},
    items: [{employeeName: 'Aisha Rahman'}],
  });
  expect(
    (await hr.get(`/mileage/report?cursor=${page.nextCursor}`)).items,
  ).toMatchObject([totals]);
});
