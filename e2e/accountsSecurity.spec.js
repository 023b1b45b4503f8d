import {createCompany, createEmail} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';

const SIGN_IN_TEXT = 'Your hours, trips and pay';

function expectNoStoredData({page}, {id}) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(id);
}

/** Leaves a punch in the outbox, on a phone that is otherwise online. */
async function queuePunch(phone) {
  await phone.page.route('**/api/attendance', route =>
    route.fulfill({
      status: 503,
      json: {code: 'service_unavailable', message: 'Try again shortly.'},
    }),
  );
  await phone.tapControl('Clock in');
  await expect(phone.getControl('Back')).toBeVisible();
  await phone.tapControl('Clock in');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('deviceTime');
  await phone.restartApp();
}

test('HR changes their password and e-mail, and signs another phone out', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr);
  const [email, password] = [createEmail('r&d'), 'another password'];
  await phone.tapButtons('Account', 'Privacy');
  await phone.expectText(/The route never leaves this phone/);
  await phone.auditScreen('privacy');
  await phone.tapButtons('Back', 'Sign out other devices', 'Sign them out');
  await phone.expectText('Other devices are signed out');
  await phone.auditScreen('account-sign-in');
  expect(
    (await backend.anonymous.send('POST', '/auth/refresh', hr.getTokens()))
      .status,
  ).toBe(401);

  await phone.tapControl('Change password');
  await phone.fillInputs({
    'Current password': 'wrong password',
    'New password': password,
  });
  await phone.tapControl('Save');
  await phone.expectFieldError('Current password', 'This password is wrong.');
  await phone.auditScreen('change-password');
  await phone.fillInputs({'Current password': hr.password});
  await phone.tapControl('Save');
  await phone.expectText('Password changed');

  await phone.tapControl('Change e-mail');
  await phone.fillInputs({'New e-mail': email, Password: password});
  await phone.auditScreen('change-email');
  await phone.tapControl('Send code');
  await phone.expectText('Check your new e-mail');
  await phone.restartApp();
  await phone.tapButtons('Account', 'Change e-mail');
  await phone.fillInputs({Code: await backend.mailbox.takeCode(email)});
  await phone.auditScreen('confirm-email');
  await phone.tapControl('Confirm');
  await phone.expectText('E-mail changed', email);
});

test('a deletion whose answer is lost still erases the phone, and HR invites the person again', async ({
  backend,
  openPhone,
}) => {
  const {hr, addPerson} = await createCompany(backend);
  const staff = await addPerson();
  const phone = await openPhone(staff);
  await queuePunch(phone);
  await phone.tapButtons('Account', 'Delete account');
  await phone.expectText('You would lose 1 item in the outbox.');
  await phone.auditScreen('delete-account');
  await phone.page.route('**/api/me/delete', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.fillInputs({Password: staff.password});
  const failure = phone.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/me/delete'),
  );
  await phone.tapControl('Delete account');
  await failure;
  await phone.restartApp();
  await phone.expectText(SIGN_IN_TEXT);
  await expectNoStoredData(phone, staff);

  await phone.signIn(hr);
  await phone.tapButtons(
    'Notifications',
    `${staff.name} deleted their account`,
  );
  await phone.expectText('Not invited', 'They deleted their account');
  await phone.auditScreen('person-not-invited');
  await phone.tapControl('Send invitation');
  await phone.expectText('Invited');
});

test('someone whom HR signs out keeps an unsent punch, and is told', async ({
  backend,
  openPhone,
}) => {
  const {hr, addPerson} = await createCompany(backend);
  const staff = await addPerson();
  const phone = await openPhone(staff);
  await queuePunch(phone);
  const hrPhone = await openPhone(hr);
  await hrPhone.tapButtons('People', staff.name, /^Edit$/);
  await hrPhone.fillInputs({'Work e-mail': createEmail()});
  await hrPhone.expectText(/^Saving signs them out/);
  await hrPhone.auditScreen('person-email-change');
  await hrPhone.tapControl('Save');
  await expect(
    phone.getAllByText(/^You were signed out with 1 item unsent/),
  ).toBeVisible({timeout: 40_000});
  expect(
    await phone.page.evaluate(() => JSON.stringify(localStorage)),
  ).toContain('deviceTime');
});

test('the only HR administrator deletes the company instead', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone(hr, {colorScheme: 'dark'});
  await phone.tapButtons('Settings', 'Selat Logistics');
  await phone.expectText('Delete company');
  await phone.auditScreen('company-data');
  await phone.restartApp();
  await phone.tapButtons('Account', 'Delete account');
  await phone.expectText('You are the only HR administrator');
  await phone.auditScreen('delete-account-last-administrator');
  await phone.tapControl('Delete company');
  await phone.fillInputs({'Company name': 'Selat', Password: hr.password});
  await phone.tapControl('Delete company');
  await phone.expectFieldError(
    'Company name',
    "Type the company's name: Selat Logistics",
  );
  await phone.auditScreen('delete-company');
  await phone.fillInputs({'Company name': 'Selat Logistics'});
  await phone.tapControl('Delete company');
  await phone.expectText(SIGN_IN_TEXT, 'Selat Logistics is deleted');
  await expectNoStoredData(phone, hr);
});

test('a lockout and a fourth reset request say what to do', async ({
  backend,
  openPhone,
}) => {
  const email = createEmail();
  for (const path of [
    ...Array(10).fill('login'),
    ...Array(3).fill('forgot-password'),
  ]) {
    await backend.anonymous.send('POST', `/auth/${path}`, {
      email,
      password: 'wrong password',
    });
  }
  const phone = await openPhone();
  await phone.fillInputs({'Work e-mail': email, Password: 'wrong password'});
  await phone.tapControl('Sign in');
  await phone.expectFieldError('Password', /Try again in 15 minutes/);
  await phone.tapButtons('Forgot password?', 'Send code');
  await phone.expectText(/Use the last code that you received/);
  await phone.auditScreen('reset-limit');
});
