import {extractCode} from '@tallyday/dev/mailbox.js';
import {
  expectError,
  expectFieldError,
} from '@tallyday/dev/testing/assertions.js';
import {
  createCompany,
  createEmail,
  createRegistration,
  createTeam,
  TEST_PASSWORD,
} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {describe, expect, test} from 'vitest';

const backend = useTestServer();

const postAuthRoute = (path, body, options) =>
  backend.anonymous.send('POST', `/auth/${path}`, body, options);
const logIn = (email, password = TEST_PASSWORD, options) =>
  postAuthRoute('login', {email, password}, options);
const refreshTokens = ({refreshToken}) =>
  postAuthRoute('refresh', {refreshToken});
const setPassword = (token, password = TEST_PASSWORD, options) =>
  postAuthRoute('set-password', {token, password}, options);
const getProfile = ({accessToken}) =>
  backend.anonymous.send('GET', '/me', undefined, {
    headers: {authorization: `Bearer ${accessToken}`},
  });

async function invitePerson(hr, email = createEmail()) {
  const person = await hr.post('/admin/people', {name: 'Lee', email});
  return {...person, code: await backend.mailbox.takeCode(email)};
}

describe('registration', () => {
  test('makes the first person HR and returns no secret', async () => {
    const {status, body} = await postAuthRoute(
      'register-company',
      createRegistration({currency: ' jpy ', timeZone: 'asia/tokyo'}),
    );
    expect(status).toBe(201);
    expect(body.employee).toMatchObject({
      role: 'hr',
      isActivated: true,
      joinDate: '2026-06-01',
    });
    const profile = (await getProfile(body)).body;
    expect(profile.company).toMatchObject({
      currency: 'JPY',
      currencyDigits: 0,
      timeZone: 'Asia/Tokyo',
      utcOffsetMinutes: 540,
    });
    expect(profile).toMatchObject({
      sites: [],
      leaveTypes: [],
      settings: {mileageRate: null, monthlyWorkDays: 22},
    });
    expect(JSON.stringify([body, profile])).not.toMatch(/argon2|password/i);
  });

  test.each([
    ['currency', 'ZZZ'],
    ['timeZone', 'Mars/Olympus'],
    ['workEnd', '09:00'],
    ['password', 'short'],
    ['password', 'x'.repeat(129)],
    ['email', 'nobody'],
    ['companyName', '   '],
  ])('refuses %s %j', async (field, value) => {
    expectFieldError(
      await postAuthRoute(
        'register-company',
        createRegistration({[field]: value}),
      ),
      field,
    );
  });

  test('refuses an address that already has an account', async () => {
    const {hr} = await createCompany(backend);
    expectFieldError(
      await postAuthRoute(
        'register-company',
        createRegistration({email: hr.email.toUpperCase()}),
      ),
      'email',
    );
  });
});

describe('sign-in', () => {
  test('ignores the case of, and the spaces around, the address', async () => {
    const {hr} = await createCompany(backend);
    expect((await logIn(` ${hr.email.toUpperCase()} `)).body.employee.id).toBe(
      hr.id,
    );
  });

  test.each(['r&d@example.com', 'josé@münchen.example'])(
    'works for %s',
    async email => {
      const person = await (await createCompany(backend)).addPerson({email});
      expect((await logIn(email)).body.employee.id).toBe(person.id);
    },
  );

  test('answers one 401 for unknown, wrong and not activated', async () => {
    const {hr} = await createCompany(backend);
    const invited = await invitePerson(hr);
    const unknownResponse = await logIn(createEmail());
    expectError(unknownResponse, 401, 'unauthenticated');
    expect((await logIn(hr.email, 'wrong password')).body).toEqual(
      unknownResponse.body,
    );
    expect((await logIn(invited.email)).body).toEqual(unknownResponse.body);
  });

  test('allows 10 failures per account and IP address in 15 minutes', async () => {
    const {hr, staff} = await createTeam(backend);
    const responses = await Promise.all(
      Array.from({length: 14}, () => logIn(hr.email, 'wrong password')),
    );
    expect(responses.filter(({status}) => status === 401)).toHaveLength(10);
    expectError(await logIn(hr.email), 429, 'rate_limited');
    expect((await logIn(staff.email)).status).toBe(200);
    expect(
      (await logIn(hr.email, TEST_PASSWORD, {remoteAddress: '127.0.0.2'}))
        .status,
    ).toBe(200);
    backend.clock.set('2026-06-01T08:15:00+08:00');
    expect((await logIn(hr.email)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes and a refresh token 30 days', async () => {
    const tokens = (await createCompany(backend)).hr.getTokens();
    backend.clock.set('2026-06-01T08:14:59+08:00');
    expect((await getProfile(tokens)).status).toBe(200);
    backend.clock.set('2026-06-01T08:15:00+08:00');
    expectError(await getProfile(tokens), 401, 'unauthenticated');
    backend.clock.set('2026-07-01T07:59:00+08:00');
    expect((await refreshTokens(tokens)).status).toBe(200);
    backend.clock.set('2026-07-01T08:00:00+08:00');
    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('a refresh token stays valid until its successor is used', async () => {
    const first = (await createCompany(backend)).hr.getTokens();
    await refreshTokens(first);
    const second = (await refreshTokens(first)).body;
    expect((await refreshTokens(second)).status).toBe(200);
    expect((await refreshTokens(first)).status).toBe(401);
  });

  test('sign-out revokes both tokens of that session only', async () => {
    const {hr} = await createCompany(backend);
    const tokens = (await logIn(hr.email)).body;
    expect(
      (await postAuthRoute('logout', {refreshToken: tokens.refreshToken}))
        .status,
    ).toBe(204);
    expect((await refreshTokens(tokens)).status).toBe(401);
    expect((await getProfile(tokens)).status).toBe(401);
    expect((await getProfile(hr.getTokens())).status).toBe(200);
  });
});

describe('codes', () => {
  test('a code works once, however it is typed', async () => {
    const {code, id} = await invitePerson((await createCompany(backend)).hr);
    expect(code).toMatch(/^\w{4}(-\w{4}){3}$/);
    const typedCode = ` ${code.toLowerCase().replaceAll('-', ' ')} `;
    const responses = await Promise.all([
      setPassword(typedCode),
      setPassword(typedCode),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
    expect(responses.find(({status}) => status === 200).body.employee.id).toBe(
      id,
    );
  });

  test('an invitation lasts 7 days, and a new one cancels it', async () => {
    const {hr} = await createCompany(backend);
    const {id, email, code} = await invitePerson(hr);
    await hr.post(`/admin/people/${id}/invitation`, {});
    const newCode = await backend.mailbox.takeCode(email);
    expectFieldError(await setPassword(code), 'token');
    backend.clock.set('2026-06-08T08:00:00+08:00');
    expectFieldError(await setPassword(newCode), 'token');
    backend.clock.set('2026-06-08T07:59:00+08:00');
    expect((await setPassword(newCode)).status).toBe(200);
  });

  test('a reset code lasts 1 hour and revokes every session', async () => {
    const {hr} = await createCompany(backend);
    expect(
      (await postAuthRoute('forgot-password', {email: hr.email})).status,
    ).toBe(204);
    const code = await backend.mailbox.takeCode(hr.email);
    backend.clock.set('2026-06-01T09:00:00+08:00');
    expectFieldError(await setPassword(code), 'token');
    backend.clock.set('2026-06-01T08:59:00+08:00');
    expect((await setPassword(code, 'another password')).status).toBe(200);
    expect((await refreshTokens(hr.getTokens())).status).toBe(401);
    expect((await logIn(hr.email)).status).toBe(401);
    expect((await logIn(hr.email, 'another password')).status).toBe(200);
  });

  test('forgot password resends an invitation, at most 3 times an hour', async () => {
    const {email} = await invitePerson((await createCompany(backend)).hr);
    let message;
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await postAuthRoute('forgot-password', {email});
      message = await backend.mailbox.takeMessage(email);
    }
    expect(message.subject).toBe('Join Selat Logistics on Tallyday');
    expect((await postAuthRoute('forgot-password', {email})).status).toBe(429);
    expect(
      (await postAuthRoute('forgot-password', {email: createEmail()})).status,
    ).toBe(204);
    // A fourth e-mail would have cancelled the third code.
    expect((await setPassword(extractCode(message))).status).toBe(200);
  });

  test("only the mailbox's owner learns that another company uses the address", async () => {
    const {staff} = await createTeam(backend);
    const {code} = await invitePerson(
      (await createCompany(backend)).hr,
      staff.email,
    );
    expect((await setPassword(code)).body.fields.token).toMatch(
      /another company/,
    );
    expect((await logIn(staff.email)).body.employee.id).toBe(staff.id);
  });

  test('allows 100 wrong codes per IP address', async () => {
    const options = {remoteAddress: '127.0.0.3'};
    for (let attempt = 0; attempt < 100; attempt += 1) {
      expectFieldError(
        await setPassword('WRONG', TEST_PASSWORD, options),
        'token',
      );
    }
    expectError(
      await setPassword('WRONG', TEST_PASSWORD, options),
      429,
      'rate_limited',
    );
  });

  test.each(['=1+1', '<b>Lee</b>'])(
    'the name %s is plain text in e-mails',
    async name => {
      const {hr} = await createCompany(backend);
      const {email} = await hr.post('/admin/people', {
        name,
        email: createEmail(),
      });
      const message = await backend.mailbox.takeMessage(email);
      expect(message.text).toContain(`Hello ${name},`);
      expect(message.html).toBeUndefined();
    },
  );
});
