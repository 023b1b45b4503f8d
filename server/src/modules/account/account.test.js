import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {
  createCompany,
  createEmail,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {TRIP} from '@tallyday/dev/testing/trip.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccountCalls} from './test/accountCalls.js';

const NEW_PASSWORD = 'another password';

const backend = useTestServer();
const {logIn, setPassword, requestReset, isSignedIn} =
  createAccountCalls(backend);

let hr;
let addPerson;
beforeEach(async () => {
  ({hr, addPerson} = await createCompany(backend));
});

const changePassword = currentPassword =>
  hr.send('POST', '/me/password', {currentPassword, password: NEW_PASSWORD});
const deleteAccount = (client, password = TEST_PASSWORD) =>
  client.send('POST', '/me/delete', {password});

test('a new password ends the other sessions and cancels a reset code', async () => {
  const otherSession = (await logIn(hr.email)).body;
  await requestReset(hr.email);
  const resetCode = await backend.mailbox.takeCode(hr.email);
  expectFieldError(await changePassword('wrong password'), 'currentPassword');
  expect(await isSignedIn(otherSession)).toBe(true);

  expect((await changePassword(TEST_PASSWORD)).status).toBe(204);

  expect(await isSignedIn(hr.getTokens())).toBe(true);
  expect(await isSignedIn(otherSession)).toBe(false);
  expectFieldError(await setPassword(resetCode), 'token');
  expect((await logIn(hr.email)).status).toBe(401);
  expect((await logIn(hr.email, NEW_PASSWORD)).status).toBe(200);
});

test("signing out other devices keeps this one and a colleague's", async () => {
  const colleague = await addPerson();
  const otherSession = (await logIn(hr.email)).body;
  await hr.delete('/me/other-sessions');
  expect(await isSignedIn(otherSession)).toBe(false);
  expect(await isSignedIn(hr.getTokens())).toBe(true);
  expect(await isSignedIn(colleague.getTokens())).toBe(true);
});

test('the routes that ask for the password share 10 failures in 15 minutes', async () => {
  const sendGuesses = password =>
    [
      ['/me/password', {currentPassword: password, password: NEW_PASSWORD}],
      ['/me/email', {email: createEmail(), password}],
      ['/me/delete', {password}],
      ['/admin/company/delete', {companyName: 'Selat Logistics', password}],
    ].map(([url, body]) => hr.send('POST', url, body));
  const responses = await Promise.all(
    ['one', 'two', 'three'].flatMap(sendGuesses),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([
    ...Array(10).fill(422),
    429,
    429,
  ]);
  for (const response of await Promise.all(sendGuesses(TEST_PASSWORD))) {
    expectError(response, 429, 'rate_limited');
  }
  backend.clock.set('2026-06-01T08:15:00+08:00');
  expect((await changePassword(TEST_PASSWORD)).status).toBe(204);
});

describe('deleting an account', () => {
  test('removes the sign-in, tells HR and keeps the employment and records', async () => {
    const staff = await addPerson({name: 'Ravi Kumar'});
    const trip = await staff.post('/requests', TRIP);
    expectFieldError(await deleteAccount(staff, 'wrong password'), 'password');

    const responses = await Promise.all([
      deleteAccount(staff),
      deleteAccount(staff),
    ]);

    expect(responses.filter(({status}) => status === 204)).toHaveLength(1);
    expect(await isSignedIn(staff.getTokens())).toBe(false);
    expect((await logIn(staff.email)).status).toBe(401);
    const {items} = await hr.get('/notifications');
    expect(items.filter(({kind}) => kind === 'account_deleted')).toMatchObject([
      {title: 'Ravi Kumar deleted their account', refId: staff.id},
    ]);
    expect(await hr.get(`/admin/people/${staff.id}`)).toMatchObject({
      active: true,
      terminationDate: null,
      isActivated: false,
      hasDeletedAccount: true,
      invitationStatus: 'not_invited',
    });
    expect((await hr.get(`/requests/${trip.id}`)).status).toBe('pending');
    expect(
      (await hr.post('/admin/pay-runs/run', {month: '2026-06'})).netTotal,
    ).toBe(3000);
    expect(
      (await hr.get(`/admin/audit-events?employeeId=${staff.id}`)).items[0]
        .summary,
    ).toBe('Deleted account “Ravi Kumar”');
  });

  test('only HR can invite the person again', async () => {
    const staff = await addPerson();
    await deleteAccount(staff);
    expect((await requestReset(staff.email)).status).toBe(204);
    expect(
      await backend.database.queryRows(
        sql`SELECT 1 FROM account_code WHERE employee_id = ${staff.id}`,
      ),
    ).toEqual([]);

    await hr.post(`/admin/people/${staff.id}/invitation`, {});
    await setPassword(await backend.mailbox.takeCode(staff.email));

    expect((await logIn(staff.email)).body.employee.id).toBe(staff.id);
    expect((await hr.get(`/admin/people/${staff.id}`)).hasDeletedAccount).toBe(
      false,
    );
  });

  test("an HR administrator's requests to decide move to another", async () => {
    const secondHr = await addPerson({role: 'hr'});
    const staff = await addPerson();
    const {id, approverId} = await staff.post('/requests', TRIP);
    expect(approverId).toBe(hr.id);
    await deleteAccount(hr);
    expect((await staff.get(`/requests/${id}`)).approverId).toBe(secondHr.id);
  });

  test('is refused to the last HR administrator without a last day', async () => {
    await hr.post('/admin/people', {
      name: 'Lee',
      email: createEmail(),
      role: 'hr',
    });
    const leavingHr = await addPerson({role: 'hr'});
    await hr.patch(`/admin/people/${leavingHr.id}`, {
      terminationDate: '2026-06-30',
    });
    expect((await hr.get('/me/account')).actions).toEqual(['deleteCompany']);
    expectFieldError(await deleteAccount(hr), 'role');
    expect((await leavingHr.get('/me/account')).actions).toEqual([
      'deleteAccount',
    ]);
    expect((await deleteAccount(leavingHr)).status).toBe(204);
  });

  test('by two HR administrators at once leaves one', async () => {
    const secondHr = await addPerson({role: 'hr'});
    const responses = await Promise.all([
      deleteAccount(hr),
      deleteAccount(secondHr),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([204, 422]);
  });
});
