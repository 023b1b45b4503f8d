import {createCompany, createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {decideRequest, submitTrip} from './support/requests.js';

test('wrong credentials keep the form and stress Set password', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone();
  await phone.expectText('Your hours, trips and pay');
  await phone.auditScreen('sign-in');
  await phone.fillInputs({'Work e-mail': hr.email, Password: 'wrong password'});
  await phone.tapControl('Sign in');
  await phone.expectText(
    'The e-mail or password is wrong.',
    'First time here?',
  );
  await expect(phone.getInput('Work e-mail')).toHaveValue(hr.email);
  await phone.auditScreen('sign-in-refused');
  await phone.signIn({...hr, email: ` ${hr.email.toUpperCase()} `});
});

test('a slow call shows a spinner, times out after 15 s and keeps the form', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.route('**/api/auth/login', () => {});
  await phone.fillInputs({
    'Work e-mail': 'lee@example.com',
    Password: 'some password',
  });
  await phone.tapControl('Sign in');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await expect(
    phone.getAllByText('The server took too long to answer.'),
  ).toBeVisible({timeout: 30_000});
  await expect(phone.getInput('Password')).toHaveValue('some password');
});

test('a forgotten password is replaced with the e-mailed code', async ({
  backend,
  openPhone,
}) => {
  const {hr} = await createCompany(backend);
  const phone = await openPhone();
  await phone.fillInputs({'Work e-mail': hr.email});
  await phone.tapControl('Forgot password?');
  await phone.auditScreen('forgot-password');
  await phone.tapControl('Send code');
  await phone.fillInputs({
    Code: 'AAAA-AAAA-AAAA-AAAA',
    'New password': 'a new password',
  });
  await phone.tapControl('Set password');
  await phone.expectText(/^This code is wrong, used or expired/);
  await phone.auditScreen('set-password');
  await phone.fillInputs({
    Code: (await backend.mailbox.takeCode(hr.email)).toLowerCase(),
  });
  await phone.tapControl('Set password');
  await phone.expectHome();
});

test('an expired access token is refreshed, and a refused refresh goes to Sign-in', async ({
  backend,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone((await createTeam(backend)).staff);
  await setTime('2026-06-01T10:00:00+08:00');
  await phone.tapControl('Requests');
  await phone.expectText('Nothing submitted yet');
  await setTime('2026-08-01T10:00:00+08:00');
  // A push causes a call without a tap, which a prefetch could have preceded.
  await phone.page.evaluate(() => window.pushService.emitMessage({}));
  await phone.expectText('Your hours, trips and pay');
});

test('signing out removes the tokens and the cached data', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await createTeam(backend)).staff);
  await phone.tapControl('Account');
  await phone.expectText('Aisha Rahman', 'RM 3,000.00');
  await phone.auditScreen('account');
  await phone.tapControl(/^Sign out$/);
  await phone.expectText('Your hours, trips and pay');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Ravi|Token/);
});

test('a push refreshes the inbox, and a notification opens its subject', async ({
  backend,
  openPhone,
}) => {
  const {staff, supervisor} = await createTeam(backend);
  const phone = await openPhone(staff);
  await phone.tapControl('Notifications');
  await phone.expectText('No notifications yet');
  await phone.auditScreen('notifications-empty');
  await decideRequest(supervisor, await submitTrip(staff));
  await decideRequest(
    supervisor,
    await submitTrip(staff),
    'reject',
    'Sent twice',
  );
  await phone.page.evaluate(() => window.pushService.emitMessage({}));
  await phone.expectText('Trip approved');
  await phone.auditScreen('notifications');
  await phone.tapControl('Trip rejected');
  await phone.expectText('Rejected by Aisha Rahman');
  await phone.tapControl('Back');
  await expect(phone.getAllByText('New')).toHaveCount(1);
  await phone.tapControl('Mark all read');
  await phone.expectNoText('New');
});
