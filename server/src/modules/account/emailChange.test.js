import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {
  createCompany,
  createEmail,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {beforeAll, describe, expect, test} from 'vitest';
import {createAccountCalls} from './test/accountCalls.js';

const backend = useTestServer();
const {logIn, setPassword, requestReset, isSignedIn} =
  createAccountCalls(backend);

let hr;
let addPerson;
let otherHr;
beforeAll(async () => {
  ({hr, addPerson} = await createCompany(backend));
  otherHr = (await createCompany(backend)).hr;
});

const sendEdit = ({id}, changes, client = hr) =>
  client.send('PATCH', `/admin/people/${id}`, changes);
const requestChange = (client, email, password = TEST_PASSWORD) =>
  client.send('POST', '/me/email', {email, password});
const confirmChange = (client, token) =>
  client.send('POST', '/me/email/confirm', {token});

async function requestCode(client, email = createEmail()) {
  expect((await requestChange(client, email)).status).toBe(204);
  return backend.mailbox.takeCode(email);
}

describe('by HR', () => {
  test('correcting a mistyped, accepted invitation signs the wrong person out', async () => {
    const stranger = await addPerson();
    await requestReset(stranger.email);
    const resetCode = await backend.mailbox.takeCode(stranger.email);
    const email = createEmail();

    expect((await sendEdit(stranger, {email})).body).toMatchObject({
      email,
      isActivated: false,
    });

    expect(await isSignedIn(stranger.getTokens())).toBe(false);
    expect((await logIn(stranger.email)).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
    expectFieldError(await setPassword(resetCode), 'token');
    const notice = await backend.mailbox.takeMessage(stranger.email);
    expect(notice.subject).toBe('Your Tallyday e-mail was changed');
    expect(notice.text).not.toContain(email);
    const activation = await setPassword(await backend.mailbox.takeCode(email));
    expect(activation.body.employee.id).toBe(stranger.id);
  });

  test('the same address in another case changes nothing', async () => {
    const staff = await addPerson();
    const {body} = await sendEdit(staff, {
      email: ` ${staff.email.toUpperCase()}`,
    });
    expect(body.isActivated).toBe(true);
    expect(await isSignedIn(staff.getTokens())).toBe(true);
  });

  test('a refused change keeps the sign-in', async () => {
    const staff = await addPerson();
    expectFieldError(await sendEdit(staff, {email: hr.email}), 'email');
    expect(await isSignedIn(staff.getTokens())).toBe(true);
    expect((await logIn(staff.email)).status).toBe(200);
  });

  test('an address with an account elsewhere is answered like any other', async () => {
    const {email, id} = (await createCompany(backend)).hr;
    expect((await sendEdit(await addPerson(), {email})).body).toMatchObject({
      email,
      isActivated: false,
    });
    expect((await logIn(email)).body.employee.id).toBe(id);
  });

  test("a leaver's password does not follow a changed address", async () => {
    const staff = await addPerson();
    const email = createEmail();
    await sendEdit(staff, {active: false});
    await sendEdit(staff, {email});
    expect((await sendEdit(staff, {active: true})).body.isActivated).toBe(
      false,
    );
    expect((await logIn(email)).status).toBe(401);
  });

  test("it is refused for HR's own address, and for the last administrator's", async () => {
    const leavingHr = await addPerson({role: 'hr'});
    expectFieldError(await sendEdit(hr, {email: createEmail()}), 'email');
    await sendEdit(leavingHr, {terminationDate: '2026-12-31'});
    expectFieldError(
      await sendEdit(hr, {email: createEmail()}, leavingHr),
      'email',
    );
  });
});

describe('by its owner', () => {
  test.each([
    ['staff', () => addPerson()],
    [
      'the only HR administrator',
      async () => (await createCompany(backend)).hr,
    ],
  ])(
    '%s confirms a code, and keeps the password and this session',
    async (_, createClient) => {
      const client = await createClient();
      const email = createEmail();
      const code = await requestCode(client, email);
      const otherSession = (await logIn(client.email)).body;
      expect(otherSession.employee.email).toBe(client.email);
      expect((await client.get('/me/account')).pendingEmail).toBe(email);

      const responses = await Promise.all(
        [code, code.toLowerCase()].map(token => confirmChange(client, token)),
      );

      expect(responses.map(({status}) => status)).toEqual([204, 204]);
      expect(await isSignedIn(client.getTokens())).toBe(true);
      expect(await isSignedIn(otherSession)).toBe(false);
      expect((await client.get('/me/account')).pendingEmail).toBeNull();
      expect((await logIn(email)).status).toBe(200);
      expect((await logIn(client.email)).status).toBe(401);
      expect((await backend.mailbox.takeMessage(client.email)).subject).toBe(
        'Your Tallyday e-mail was changed',
      );
    },
  );

  test('HR sees the change in the audit log', async () => {
    const staff = await addPerson();
    await confirmChange(staff, await requestCode(staff));
    const {items} = await hr.get(`/admin/audit-events?employeeId=${staff.id}`);
    expect(items[0]).toMatchObject({
      actorId: staff.id,
      changes: [{field: 'email', oldValue: staff.email}],
    });
  });

  test('a code lasts 1 hour, works for its requester only, and sets no password', async () => {
    const staff = await addPerson();
    const replacedCode = await requestCode(staff);
    const code = await requestCode(staff);
    expectFieldError(await confirmChange(staff, replacedCode), 'token');
    expectFieldError(await confirmChange(hr, code), 'token');
    expectFieldError(await setPassword(code), 'token');
    backend.clock.set('2026-06-01T09:00:00+08:00');
    expectFieldError(await confirmChange(staff, code), 'token');
    backend.clock.set('2026-06-01T08:59:00+08:00');
    expect((await confirmChange(staff, code)).status).toBe(204);
  });

  test('a new password cancels the code', async () => {
    const staff = await addPerson();
    const code = await requestCode(staff);
    await staff.post('/me/password', {
      currentPassword: TEST_PASSWORD,
      password: 'another password',
    });
    expectFieldError(await confirmChange(staff, code), 'token');
  });

  test("only the mailbox's owner learns that the address has an account", async () => {
    const staff = await addPerson();
    const code = await requestCode(staff, otherHr.email);
    expectFieldError(await confirmChange(staff, code), 'email');
    expect((await logIn(staff.email)).status).toBe(200);
  });

  test('it needs the password and another address, at most 5 times an hour', async () => {
    const staff = await addPerson();
    expectFieldError(
      await requestChange(staff, createEmail(), 'wrong password'),
      'password',
    );
    expectFieldError(await requestChange(staff, staff.email), 'email');
    for (let attempt = 1; attempt < 5; attempt += 1) {
      await requestCode(staff);
    }
    expectError(await requestChange(staff, createEmail()), 429, 'rate_limited');
  });
});
