import {
  createCompany,
  createEmail,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {expect, test} from 'vitest';
import {createAccountCalls} from '../account/test/accountCalls.js';

const backend = useTestServer();
const {logIn, setPassword, requestReset} = createAccountCalls(backend);

const sendWrongPasswords = email =>
  Promise.all(Array.from({length: 10}, () => logIn(email, 'wrong password')));

test('a lockout says how long to wait, for an unknown address too', async () => {
  const emails = [(await createCompany(backend)).hr.email, createEmail()];
  for (const email of emails) {
    await sendWrongPasswords(email);
  }
  backend.clock.set('2026-06-01T08:03:30+08:00');
  for (const email of emails) {
    expect((await logIn(email, TEST_PASSWORD)).body).toEqual({
      code: 'rate_limited',
      message:
        'Too many wrong passwords. Try again in 12 minutes, or reset your password.',
      retryAfterSeconds: 690,
    });
  }
});

test('after ten wrong passwords and a reset, the new password works', async () => {
  const {email} = (await createCompany(backend)).hr;
  await sendWrongPasswords(email);
  await requestReset(email);
  expect((await logIn(email)).status).toBe(429);
  await setPassword(await backend.mailbox.takeCode(email), 'another password');
  expect((await logIn(email, 'another password')).status).toBe(200);
});

test('a fourth reset request within an hour says to use the last code, for an unknown address too', async () => {
  const {email} = (await createCompany(backend)).hr;
  const unknownEmail = createEmail();
  let code;
  for (let attempt = 0; attempt < 3; attempt += 1) {
    expect((await requestReset(unknownEmail)).status).toBe(204);
    await requestReset(email);
    code = await backend.mailbox.takeCode(email);
  }
  const {status, body} = await requestReset(email);
  expect(status).toBe(429);
  expect(body.message).toBe(
    'No new code was sent. Use the last code that you received, or ask again in 60 minutes.',
  );
  expect((await requestReset(unknownEmail)).body).toEqual(body);
  expect((await setPassword(code)).status).toBe(200);
});
