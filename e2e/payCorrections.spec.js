import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';

const CORRECTION_TEXT =
  /Correction for June: salaryRM\s304\.333,000\.00 → 3,300\.00 from 1 Jun\sChanged by Hana on 10 Jul\sBase pay \+300\.00 · Overtime \+4\.33/;

test('HR back-dates a raise past a lock, and the employee reads the correction', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.addApprovedRequest('overtime');
  await team.lockMonth('2026-06');
  await setTime('2026-07-10T10:00:00+08:00');
  const phone = await openPhone(team.hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Edit');
  await phone.fillInputs({'Base salary': '3300'});
  await phone.pickDateTime('From', '2026-06-01');
  await phone.tapControl('Save');
  await phone.expectText('Changes saved');

  await phone.tapButtons('Back', 'Back', 'Pay run', 'Run July');
  await phone.expectText(
    'RM 6,604.33',
    'RM 561.06 more than June',
    'RM 6,300.00',
  );
  await phone.auditScreen('pay-run-corrections');
  await phone.tapControl('Corrections');
  await phone.expectNoText('Aisha Rahman');
  await phone.tapControl('Ravi Kumar');
  await expect(phone.activeLayer).toContainText(CORRECTION_TEXT);
  await phone.auditScreen('pay-line-correction');
  await phone.tapControl('History');
  await phone.expectText(/Base salary: .* from 1 Jun 2026/);
  await phone.tapButtons('Back', 'Back', 'Lock', 'Lock month');
  await phone.expectText('July is locked');

  const staffPhone = await openPhone(team.staff, {colorScheme: 'dark'});
  await staffPhone.tapButtons('Payslips', 'July');
  await staffPhone.expectText('Net pay · July 2026', 'RM 3,604.33');
  await expect(staffPhone.activeLayer).toContainText(CORRECTION_TEXT);
  await staffPhone.expectNoText('Add an adjustment');
  await staffPhone.auditScreen('payslip-correction');
});

test('HR adds, changes and removes adjustments on a draft line', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  const phone = await openPhone(team.hr);
  await phone.tapButtons(
    'Pay run',
    'Run June',
    'Ravi Kumar',
    'Add an adjustment',
    'Save',
  );
  await phone.expectText('Enter an amount.', 'Say what this is for.');
  await phone.fillInputs({Amount: '500', Description: 'Half-year bonus'});
  await phone.tapControl('Save');
  await phone.expectText('RM 3,500.00');

  await phone.tapControl('Add');
  await phone.tapControl('Deduct from pay', 'radio');
  await phone.fillInputs({Amount: '3900,50', Description: 'Advance'});
  await phone.tapControl('Repeat');
  await phone.tapControl('Until September 2026', 'radio');
  await phone.expectText(
    'June’s net pay becomes RM 0.00, with a shortfall of RM 400.50.',
  );
  await phone.auditScreen('pay-adjustment');
  await phone.tapControl('Save');
  await phone.expectText('June to September', 'Moved to July', 'RM 400.50');
  await phone.auditScreen('pay-line-shortfall');
  await phone.tapButtons('Back', 'Shortfalls');
  await phone.expectText('RM 400.50 short');
  await phone.auditScreen('pay-run-shortfalls');

  await phone.tapButtons('Ravi Kumar', 'Advance');
  await phone.fillInputs({Amount: '200'});
  await phone.auditScreen('pay-adjustment-edit');
  await phone.tapControl('Save');
  await phone.expectText('RM 3,300.00');
  await phone.tapButtons('Half-year bonus', 'Remove');
  await phone.expectText('June’s net pay becomes RM 2,800.00.');
  await phone.tapControl('Remove');
  await phone.expectText('Adjustment removed', 'RM 2,800.00');
});

test('a month cannot be locked before it begins, or after a draft that is not discarded', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.runMonth('2026-07');
  const phone = await openPhone(team.hr);
  await phone.tapControl('Pay run');
  await phone.expectText('July has not begun');
  await expect(phone.getControl('Lock')).toBeHidden();

  await team.runMonth('2026-05');
  await phone.tapButtons('Previous month', 'Run June');
  await phone.expectText('Lock May 2026 first');
  await phone.tapButtons('Go to May', 'Discard draft');
  await phone.auditScreen('pay-run-discard');
  await phone.tapControl('Discard');
  await phone.expectText('May has not been run');
  await phone.tapButtons('Next month', 'Lock', 'Lock month');
  await phone.expectText('June is locked');
});

test('a capped claim says how much of it was paid', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam(
    {backend, setTime},
    {settings: {monthlyClaimCap: 200}},
  );
  const {id: categoryId} = await team.hr.post('/admin/claim-categories', {
    name: 'Travel',
  });
  for (const amount of [150.5, 79.9, 300]) {
    await team.addApprovedRequest('claim', {amount, categoryId});
  }
  await team.lockMonth('2026-06');
  const phone = await openPhone(team.staff);
  await phone.tapControl('Requests');
  await phone.expectText('Paid 49.50 of 79.90', 'Not paid: over the cap');
  await phone.auditScreen('requests-capped');
  await phone.tapButtons('Back', 'Payslips', 'June', 'Claims');
  await phone.expectText(/· Paid 49\.50 of 79\.90/, /· Not paid: over the cap/);
  await phone.auditScreen('pay-items-capped');
});
