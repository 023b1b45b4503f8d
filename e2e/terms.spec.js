import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

const LOCK_WARNING = 'Pay is locked up to June 2026';

async function lockJune(hr) {
  const run = await hr.post('/admin/pay-runs/run', {month: '2026-06'});
  await hr.post(`/admin/pay-runs/${run.id}/lock`, run);
}

test('a raise is back-dated past a lock, shows in History and can be removed', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, staff} = await createTeam(backend);
  await setTime('2026-07-10T10:00:00+08:00');
  await lockJune(hr);
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Edit', 'Add staff number');
  await phone.expectText('When a change above takes effect.');
  await phone.fillInputs({'Base salary': '3300', 'Staff number': 'E-017'});
  await phone.pickDateTime('Work ends', '18:00');
  await expect(phone.getControl('From: 1 Jul 2026')).toBeVisible();
  await phone.expectNoText(LOCK_WARNING);
  await phone.pickDateTime('From', '2026-06-01');
  await phone.expectText(
    'Base salary: RM 3,000.00 → RM 3,300.00 from 1 Jun 2026',
    LOCK_WARNING,
  );
  await phone.auditScreen('person-form-from');
  await phone.tapControl('Save');
  await phone.expectText('Changes saved', 'E-017');
  expect((await hr.get(`/admin/people/${staff.id}`)).terms).toMatchObject({
    baseSalary: [{value: 3000}, {effectiveDate: '2026-06-01', value: 3300}],
    monthlyAllowances: [{value: 0}],
    workEnd: [{value: null}, {effectiveDate: '2026-07-10', value: '18:00'}],
  });

  await phone.tapControl('Dated changes');
  await phone.expectText('From 1 Jun 2026', 'RM 3,000.00 → RM 3,300.00');
  await phone.auditScreen('dated-changes');
  await phone.tapControl('Remove Base salary');
  await phone.expectText(LOCK_WARNING);
  await phone.auditScreen('dated-change-removal');
  await phone.tapControl('Remove');
  await phone.expectText('Change removed');
  await phone.tapButtons('Back', 'History');
  await phone.expectText(
    'Base salary: removed RM 3,300.00 from 1 Jun 2026, back to RM 3,000.00',
    'Staff number: None → E-017',
    'By Hana Idris · 10:00',
  );
  await phone.auditScreen('history');
});

test('a settings form shows each default date, and a date alone moves the saved values', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr} = await createCompany(backend);
  await setTime('2026-07-10T10:00:00+08:00');
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapButtons('Settings', 'Work hours');
  await phone.fillInputs({Break: '30', 'Grace period': '5'});
  await expect(
    phone.getControl('From: 1 Jul 2026 and 10 Jul 2026'),
  ).toBeVisible();
  await phone.auditScreen('settings-from-dark');
  await phone.tapControl('Save');
  await phone.expectText(/30\smin break/);

  await phone.tapControl('Work hours');
  await phone.pickDateTime('From', '2026-07-06');
  await phone.expectText('Grace period: 10 min → 5 min from 6 Jul 2026');
  await phone.tapButtons('Save', 'History');
  await phone.expectText(
    'Changed settings',
    'Grace period: 10 min → 5 min from 6 Jul 2026',
  );
  await phone.setOffline(true);
  await phone.expectText(/^Last updated/);
  await phone.auditScreen('history-offline-dark');
});

test('a supervisor works their notice, hands over, returns, and HR corrects the periods', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const {hr, supervisor, staff, addPerson} = await createTeam(backend);
  await addPerson({name: 'Mei Ling Tan'});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Aisha Rahman', 'Deactivate');
  await phone.pickDateTime('Last day', '2026-06-05');
  await phone.pickOption('Who takes their reports', 'Mei Ling Tan');
  await phone.auditScreen('person-notice');
  await phone.tapControl('Save');
  await phone.expectText('Leaving', '5 Jun 2026', 'Reports go to');
  await phone.auditScreen('person-leaving');

  await setTime('2026-06-17T10:00:00+08:00');
  expect((await staff.get('/me')).employee.supervisorName).toBe('Mei Ling Tan');
  await phone.tapButtons('Back', 'Aisha Rahman', 'Reactivate');
  await phone.tapControl('It was a mistake', 'radio');
  await phone.expectText(/as if they had never left/);
  await phone.tapControl('They are back', 'radio');
  await phone.auditScreen('person-reactivate');
  await phone.tapControl('Reactivate');
  await phone.expectText('1 Jun 2026 – 5 Jun 2026', 'Since 17 Jun 2026');

  await phone.tapControl('Edit dates');
  await phone.pickDateTime('Last day', '2026-06-20');
  await phone.tapControl('Save');
  await phone.expectText('Each period must end before the next one starts.');
  await phone.auditScreen('employment');
  await phone.tapControl('Remove period');
  await phone.pickDateTime('Join date', '2026-06-02');
  await phone.tapControl('Save');
  await phone.expectText('Employment saved');
  expect(await hr.get(`/admin/people/${supervisor.id}`)).toMatchObject({
    employmentPeriods: [{startDate: '2026-06-02', endDate: null}],
  });
});

test('a dinar salary of 1,200 asks which number is meant', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend, {
    registration: {currency: 'KWD'},
    staff: {monthlyAllowances: 12.125},
  });
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Edit');
  await phone.fillInputs({'Base salary': '1,200'});
  await phone.tapControl('Save');
  await expect(phone.getAllByText(/^Do you mean/)).toHaveText([
    'Do you mean 1200 or 1.2?',
  ]);
  await phone.getControl('1200').scrollIntoViewIfNeeded();
  await phone.auditScreen('ambiguous-number');
  await phone.tapButtons('1200', 'Save');
  await phone.expectText('Changes saved');
  expect(await hr.get(`/admin/people/${staff.id}`)).toMatchObject({
    baseSalary: 1200,
    monthlyAllowances: 12.125,
  });
});

test('Save after a lost answer adds one leave type, and its name cannot be added again', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  await phone.tapButtons('Settings', 'Leave types', 'Add leave type');
  await phone.fillInputs({Name: 'Annual leave', 'Days a year': '14'});
  await phone.page.route(
    '**/admin/leave-types',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await phone.tapControl('Save');
  await phone.expectText(/^Tallyday cannot be reached/);
  await phone.tapControl('Save');
  await phone.expectText('Annual leave added');

  await phone.tapControl('Add leave type');
  await phone.fillInputs({Name: 'annual leave '});
  await phone.tapControl('Save');
  await phone.expectFieldError(
    'Name',
    'There is already a leave type with this name.',
  );
  expect((await hr.get('/admin/leave-types')).items).toHaveLength(1);
});
