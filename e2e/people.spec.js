import {
  createCompany,
  createEmail,
  createTeam,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

const LAST_ADMINISTRATOR_MESSAGE =
  'This is the only HR administrator who can sign in and has no last day. Add another one first.';

test('acceptance check 1: company registration', async ({openPhone}) => {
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

test('acceptance check 2: invitation', async ({backend, openPhone}) => {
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
    `Sending an invitation to ${email}`,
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
  await staffPhone.tapControl(/^Sign out$/);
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
  await phone.expectFieldError('Name', 'Enter a name.');
  await phone.expectFieldError(
    'Base salary',
    'Use at most 2 decimals and no thousands separator, like 1200.5.',
  );
  await phone.auditScreen('person-form-errors');

  await phone.fillInputs({Name: 'Ravi Kumar', 'Base salary': '1200'});
  await phone.tapControl('Send invitation');
  await phone.expectFieldError(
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
  await phone.expectFieldError('Role', LAST_ADMINISTRATOR_MESSAGE);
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
  await phone.expectFieldError(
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
