import {printDocument} from './support/documents.js';
import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';

/** Locks May, then a June that has one row of each kind. */
async function publishPayslips(team) {
  await team.lockMonth('2026-05');
  await team.addApprovedRequest('overtime');
  await team.addApprovedRequest('mileage', {km: 165.5});
  await team.addApprovedRequest('claim', {date: '2026-05-28', amount: 80});
  await team.addApprovedRequest('leave');
  await team.lockMonth('2026-06');
}

async function printPayslip(phone, name) {
  await phone.tapControl('Export PDF');
  return printDocument(phone, name);
}

test('a payslip opens from its notification, down to its items, and exports', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam(
    {backend, setTime},
    {staff: {monthlyAllowances: 150}, settings: {monthlyClaimCap: 50}},
  );
  await publishPayslips(team);
  const phone = await openPhone(team.staff);
  await phone.tapButtons('Notifications', /Your payslip for June 2026/);
  await phone.expectText(
    'Net pay · June 2026',
    'RM 3,227.19',
    'Published Mon, 29 Jun',
    'RM 3,000.00',
    'RM 150.00',
    'RM 43.27',
    'RM 99.30',
    'RM 50.00',
    '− RM 115.38',
  );
  await phone.auditScreen('payslip');

  await phone.tapControl('Claims');
  await phone.expectText(
    'Thu, 28 May · Paid 50.00 of 80.00',
    'Carried over',
    'Over the cap',
  );
  await phone.auditScreen('pay-items-claims');
  await phone.tapButtons('Back', 'Unpaid leave');
  await phone.expectText('RM 3,000.00 ÷ 26 days', 'RM 115.3846', 'Wed, 10 Jun');
  await phone.tapControl('Back');

  const {text, pageSizes} = await printPayslip(phone, 'payslip');
  expect(pageSizes).toEqual([[210, 297]]);
  for (const expectedText of [
    'Selat Logistics',
    'Base pay RM 3,000.00 Allowances RM 150.00 Overtime 2 h at 1.5× RM 43.27',
    'Mileage 1 trip · 165.5 km RM 99.30',
    'RM 30.00 over the monthly cap, not paid RM 50.00',
    'Unpaid leave 1 day − RM 115.38 Net pay (MYR) RM 3,227.19',
    'Tax and statutory contributions are not calculated.',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('the PDF stays one A4 page with many items and long names, and keeps input as text', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const name = '陳美玲歐陽靜雯司徒慧'.repeat(12);
  const companyName = `<b>Lee</b> &amp; ${'海峡物流'.repeat(25)}`;
  const email = `${'m'.repeat(60)}@${`${'w'.repeat(58)}.`.repeat(3)}example.com`;
  const team = await createPayTeam(
    {backend, setTime},
    {
      registration: {companyName},
      settings: {monthlyClaimCap: 50},
      staff: {name, email, baseSalary: 780000, monthlyAllowances: 120000},
    },
  );
  for (let index = 0; index < 40; index += 1) {
    await team.addApprovedRequest('mileage', {
      fromPlace: '=1+1',
      toPlace: `</table>${'Port Klang '.repeat(10)}`,
    });
  }
  await publishPayslips(team);
  const phone = await openPhone(team.staff, {colorScheme: 'dark'});
  await phone.tapButtons('Payslips', 'June');
  await phone.expectText('Net pay · June 2026', 'RM 881,999.30');
  await phone.auditScreen('payslip-large');

  const {text, pageSizes} = await printPayslip(phone, 'payslip-large');
  expect(pageSizes).toEqual([[210, 297]]);
  for (const expectedText of [
    name,
    companyName,
    '=1+1 → </table>Port Klang',
    '41 trips · 1,165.5 km RM 699.30',
    'include 32 more items',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('the PDF gives the reasons for corrections, adjustments and a shortfall', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const {hr, staff, ...team} = await createPayTeam(
    {backend, setTime},
    {staff: {baseSalary: 300000, staffNumber: 'A-17'}},
  );
  const editStaff = changes => hr.patch(`/admin/people/${staff.id}`, changes);
  await team.lockMonth('2026-05');
  await editStaff({baseSalary: 420000, effectiveDate: '2026-05-01'});
  await editStaff({baseSalary: 431000, effectiveDate: '2026-06-17'});
  await team.addApprovedRequest('overtime');
  for (let index = 0; index < 12; index += 1) {
    await team.addApprovedRequest('mileage');
  }
  await hr.post('/admin/pay-adjustments', {
    employeeId: staff.id,
    month: '2026-06',
    amount: -600000,
    description: '<i>Car</i> loan',
  });
  await team.lockMonth('2026-06');
  const phone = await openPhone(staff);
  await phone.tapButtons('Payslips', 'June');
  await phone.expectText('12 days at 420,000.00 · 10 days at 431,000.00');
  await phone.auditScreen('payslip-settlements');

  const {text, pageSizes} = await printPayslip(phone, 'payslip-settlements');
  expect(pageSizes).toEqual([[210, 297]]);
  for (const expectedText of [
    'No. A-17',
    'Correction for May: salary 300,000.00 → 420,000.00 from 1 May Changed by Hana on 29 Jun RM 120,000.00',
    '<i>Car</i> loan − RM 600,000.00',
    'Moved to July',
  ]) {
    expect(text).toContain(expectedText);
  }
  await phone.tapControl('Overtime');
  await phone.expectText(/RM\s2,019\.2308 an hour/);
  await phone.auditScreen('pay-items-rates');
});

test('the list is empty until a lock, and a listed payslip opens offline', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam(
    {backend, setTime},
    {staff: {joinDate: '2026-06-16'}},
  );
  await team.runMonth('2026-06');
  const phone = await openPhone(team.staff);
  await phone.tapControl('Payslips');
  await phone.expectText('No payslips yet');
  await phone.auditScreen('payslips-empty');

  await team.lockMonth('2026-06');
  await team.addApprovedRequest('mileage', {date: '2026-06-22'});
  await setTime('2026-07-01T10:00:00+08:00');
  await team.lockMonth('2026-07');
  await phone.tapButtons('Back', 'Payslips');
  await phone.expectText('RM 3,015.00', 'RM 1,500.00');
  await phone.setOffline(true);
  await phone.expectText('You are offline', /^Last updated/);
  await phone.auditScreen('payslips-offline');
  await phone.tapControl('June');
  await phone.expectText('11 of 22 days', 'You are offline');
});
