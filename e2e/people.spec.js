import {
  createCompany,
  createEmail,
  createTeam,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

const LONG_NAME = 'Nur Farhana Alexandra binti Abdul Rahman Al-Haddad';
const LAST_ADMINISTRATOR_MESSAGE =
  'This is the only HR administrator who can sign in. Add another one first.';

/** Asserts that `message` is the error inside the frame of the field `label`. */
function expectFieldError(phone, label, message) {
  return expect(
    phone.getAllByText(label).locator('../..').getByRole('alert'),
  ).toHaveText(message);
}

test('acceptance check 1: Company registration', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.tapControl('Register your company');
  await phone.fillInputs({
    'Company name': 'Selat Logistics',
    'Your name': 'Hana Idris',
    'Work e-mail': createEmail('hana'),
    Password: TEST_PASSWORD,
  });
  await phone.pickOption('Currency', 'Malaysian Ringgit', 'myr');
  await phone.tapButtons('Register', 'People');

  await phone.expectText('Add your first employee');
  await expect(
    phone.page.getByRole('button', {name: /HR administrator|Supervisor|Staff/}),
  ).toHaveText([/Hana IdrisHR administrator/]);
  await phone.auditScreen('people-first');
});

test('acceptance check 2: Invitation', async ({backend, openPhone}) => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({name: 'Aisha Rahman'});
  const email = createEmail('ravi');
  const hrPhone = await openPhone(hr);
  await hrPhone.tapButtons('People', 'Add person');
  await hrPhone.fillInputs({
    Name: 'Ravi Kumar',
    'Work e-mail': email,
    'Base salary': '3.200,50',
  });
  await hrPhone.pickOption('Supervisor', 'Aisha Rahman', 'aisha');
  await hrPhone.auditScreen('person-form');
  await hrPhone.tapControl('Send invitation');
  await hrPhone.expectText(
    `Invitation sent to ${email}`,
    'Staff · Reports to Aisha Rahman',
    'Invited',
  );

  const staffPhone = await openPhone();
  await staffPhone.tapControl('Invited? Set password');
  await staffPhone.fillInputs({
    Code: await backend.mailbox.takeCode(email),
    'New password': TEST_PASSWORD,
  });
  await staffPhone.tapButtons('Set password', 'Account');
  await staffPhone.expectText('RM 3,200.50', 'RM 0.00');
  await staffPhone.tapControl('Sign out');
  await staffPhone.signIn({email, password: TEST_PASSWORD});
  await staffPhone.expectText(
    'Good morning, Ravi',
    '0 pending',
    'Aisha Rahman',
  );
  await staffPhone.expectNoText('Admin');
});

test('a refused person keeps the form and shows each error beside its field', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  await phone.tapControl('Add your first employee');
  await phone.fillInputs({
    'Work e-mail': ` ${hr.email.toUpperCase()}`,
    'Base salary': '1,200',
  });
  await phone.tapControl('Send invitation');
  await expectFieldError(phone, 'Name', 'Enter a name.');
  await expectFieldError(
    phone,
    'Base salary',
    'Use at most 2 decimals and no thousands separator, like 1200.5.',
  );
  await phone.auditScreen('person-form-errors');

  await phone.fillInputs({Name: 'Ravi Kumar', 'Base salary': '1200'});
  await phone.tapControl('Send invitation');
  await expectFieldError(
    phone,
    'Work e-mail',
    'Someone in your company already has this e-mail.',
  );

  await phone.tapControl('Back');
  await phone.expectText('Discard your changes?');
  await phone.tapControl('Keep editing');
  await phone.fillInputs({'Work e-mail': createEmail()});
  await phone.setOffline(true);
  await phone.tapControl('Send invitation');
  await phone.expectText(
    'Saving this needs a connection.',
    'Tallyday cannot be reached. This needs a connection.',
  );
  await expect(phone.getInput('Name')).toHaveValue('Ravi Kumar');

  await phone.setOffline(false);
  await phone.tapControl('Send invitation');
  await phone.expectText('Set up your company · 2 of 5');
  const {items} = await hr.get('/admin/people');
  expect(items).toMatchObject([
    {name: 'Hana Idris'},
    {name: 'Ravi Kumar', baseSalary: 1200},
  ]);
});

test('the last HR administrator cannot be made staff or deactivated', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapButtons('People', 'Hana Idris', 'Edit');
  await phone.tapControl('Staff', 'radio');
  await phone.tapControl('Save');
  await expectFieldError(phone, 'Role', LAST_ADMINISTRATOR_MESSAGE);
  await phone.expectText('Check the messages above.');
  await phone.auditScreen('person-form-dark');

  await phone.tapButtons('Back', 'Discard', 'Deactivate', 'Deactivate');
  await phone.expectText('Deactivate Hana Idris?', LAST_ADMINISTRATOR_MESSAGE);
  await phone.auditScreen('person-deactivate-dark');
});

test('an HR administrator who becomes staff returns to a Home without Admin', async ({
  backend,
  openPhone,
}) => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({role: 'hr'});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Hana Idris', 'Edit');
  await phone.tapControl('Staff', 'radio');
  await phone.tapControl('Save');
  await phone.expectHome();
  await phone.expectNoText('Admin');
});

test('an edit sends only the changed fields and keeps inherited schedule parts', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend, {staff: {workStart: '08:00'}});
  const path = `/admin/people/${staff.id}`;
  const phone = await openPhone(hr);

  async function saveAndGetRequestBody() {
    const request = phone.page.waitForRequest(
      candidate => candidate.method() === 'PATCH',
    );
    await phone.tapControl('Save');
    return (await request).postDataJSON();
  }

  await phone.tapButtons('People', 'Ravi Kumar', 'Edit');
  await expect(phone.getInput('Base salary')).toHaveValue('3000.00');
  // Reconnecting refetches the concurrent edit while the form is open.
  await phone.setOffline(true);
  await phone.expectText('Saving this needs a connection.');
  await hr.patch(path, {baseSalary: 4000});
  await phone.setOffline(false);
  await expect(phone.page.getByText('RM 4,000.00')).toBeAttached();
  await phone.fillInputs({Allowances: '150'});
  await phone.pickDateTime('Work ends', '17:00');
  await phone.tapControl('Saturday', 'checkbox');
  await phone.tapControl('Saturday', 'checkbox');
  expect(await saveAndGetRequestBody()).toEqual({monthlyAllowances: 150});
  await phone.expectText(
    'Changes saved',
    'RM 4,000.00',
    'RM 150.00',
    '08:00 · Personal',
    '17:00',
  );

  await phone.tapControl('Edit');
  await phone.pickOption('Supervisor', 'No supervisor');
  await phone.tapControl('Saturday', 'checkbox');
  await phone.tapControl('Use company start');
  await phone.pickDateTime('Work ends', '02:00');
  await phone.expectText('The next day · Only for this person');
  await phone.auditScreen('person-form-schedule');
  expect(await saveAndGetRequestBody()).toEqual({
    supervisorId: null,
    workDays: [1, 2, 3, 4, 5, 6],
    workStart: null,
    workEnd: '02:00',
  });
  await phone.expectText('Mon–Sat · Personal', '09:00', '02:00 · Personal');
});

test('people and supervisors beyond the first page can be found', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor} = await createTeam(backend);
  for (let index = 10; index < 62; index += 1) {
    await hr.post('/admin/people', {
      name: `Worker ${index}`,
      email: createEmail(),
    });
  }
  const phone = await openPhone(hr);
  await phone.tapControl('People');
  await expect(async () => {
    await phone
      .getAllByText(/^Worker \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await phone.getAllByText('Worker 61').count()).toBe(1);
  }).toPass();
  await phone.fillInputs({'Search by name or e-mail': 'zzz'});
  await phone.expectText('Nobody found');
  await phone.fillInputs({'Search by name or e-mail': ' AISHA '});
  await phone.expectText('Aisha Rahman');
  await phone.expectNoText('Add your first employee');

  await phone.tapButtons('Aisha Rahman', 'Edit');
  await phone.pickOption('Supervisor', 'Ravi Kumar');
  await phone.tapControl('Save');
  await expectFieldError(
    phone,
    'Supervisor',
    'Nobody can report to themselves or to someone who reports to them.',
  );
  await phone.pickOption('Supervisor', 'Worker 61', 'worker 61');
  await expect(phone.getControl('Supervisor: Worker 61')).toBeVisible();
  await phone.tapControl('Save');
  await phone.expectText('Changes saved');
  expect(await hr.get(`/admin/people/${supervisor.id}`)).toMatchObject({
    supervisorName: 'Worker 61',
  });
});

test('HR resends an invitation, deactivates with a last day and reactivates', async ({
  backend,
  openPhone,
}) => {
  const {hr, supervisor} = await createTeam(backend);
  const {email} = await hr.post('/admin/people', {
    name: LONG_NAME,
    email: createEmail('nur.farhana.alexandra.alhaddad'),
    supervisorId: supervisor.id,
    baseSalary: 123456.78,
    joinDate: '2026-01-05',
  });
  const firstCode = await backend.mailbox.takeCode(email);
  const phone = await openPhone(hr);
  await phone.tapButtons('People', LONG_NAME);
  await phone.expectText('RM 123,456.78', 'Invited', 'No leave types yet');
  await phone.auditScreen('person');
  await phone.tapControl('Resend invitation');
  await phone.expectText(`New invitation sent to ${email}`);
  expect(await backend.mailbox.takeCode(email)).not.toBe(firstCode);

  await phone.tapControl('Deactivate');
  await phone.pickDateTime('Last day', '2026-05-29');
  await phone.tapControl('Deactivate');
  await phone.expectText(
    `${LONG_NAME} is deactivated`,
    'Deactivated',
    '29 May 2026',
  );
  await phone.expectNoText('Resend invitation');
  await phone.tapControl('Back');
  await phone.expectText('Ravi Kumar', 'Deactivated');
  await phone.setOffline(true);
  await phone.expectText(/^Last updated/);
  await phone.auditScreen('people-offline');
  await phone.setOffline(false);

  await phone.tapButtons(LONG_NAME, 'Reactivate', 'Reactivate');
  await phone.expectText(`${LONG_NAME} is active again`, 'Invited');
  await phone.expectNoText('Last day');
});

test('someone who has not joined yet is deactivated without a last day', async ({
  backend,
  openPhone,
}) => {
  const {hr, addPerson} = await createCompany(backend);
  await addPerson({joinDate: '2026-07-01'});
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Mei Ling Tan', 'Deactivate');
  await phone.expectText('Deactivate Mei Ling Tan?');
  await phone.expectNoText('Last day');
  await phone.tapControl('Deactivate');
  await phone.expectText('Deactivated');
});

test('a leave entitlement is set and cleared for one person and year', async ({
  backend,
  openPhone,
}) => {
  const {hr, staff} = await createTeam(backend);
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Annual',
    yearlyDays: 14,
  });
  await hr.post('/admin/leave-types', {name: 'Unpaid', yearlyDays: null});
  await staff.post('/requests', {
    type: 'leave',
    leaveTypeId: leaveType.id,
    startDate: '2026-06-08',
    endDate: '2026-06-10',
  });
  const phone = await openPhone(hr);
  await phone.tapButtons('People', 'Ravi Kumar', 'Annual');
  await phone.fillInputs({'Days in 2026': '2'});
  await phone.tapControl('Save');
  await expectFieldError(
    phone,
    'Days in 2026',
    'Ravi Kumar already has 3 days taken or pending in 2026. Enter at least that.',
  );
  await phone.auditScreen('person-entitlement-sheet');
  await phone.fillInputs({'Days in 2026': '16,5'});
  await phone.tapControl('Save');
  await phone.expectText(
    '16.5 days',
    '0 taken · 3 pending · 13.5 left',
    'Personal',
  );
  await phone.auditScreen('person-entitlements');

  await phone.tapControl('2027', 'radio');
  await phone.expectText('14 days', '0 taken · 14 left');
  await phone.tapControl('2026', 'radio');
  await phone.tapControl('Annual');
  await phone.fillInputs({'Days in 2026': ''});
  await phone.tapControl('Save');
  await phone.expectText('0 taken · 3 pending · 11 left');
  await phone.expectNoText('Personal');

  await phone.tapControl('Attendance and requests');
  await phone.expectText('Team member', 'Ravi Kumar', '11');
});
