import {beforeAll, describe, expect, test} from 'vitest';
import {expectError, expectFieldError} from '../../dev/testing/assertions.js';
import {createCompany, createRegistration} from '../../dev/testing/company.js';
import {useTestServer} from '../../dev/testing/useTestServer.js';

const variables = {REGISTRATION_LIMIT_PER_HOUR: '2'};

/** Registers in process as `remoteAddress`, once per X-Forwarded-For value. */
async function listRegistrationStatuses(
  {anonymous},
  remoteAddress,
  forwardedValues,
) {
  const statuses = [];
  for (const forwardedFor of forwardedValues) {
    const {status} = await anonymous.send(
      'POST',
      '/auth/register-company',
      createRegistration(),
      {
        remoteAddress,
        headers: {'x-forwarded-for': forwardedFor},
      },
    );
    statuses.push(status);
  }
  return statuses;
}

const THREE_CLIENTS = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

describe('without TRUST_PROXY', () => {
  const backend = useTestServer({variables});
  let hr;
  beforeAll(async () => {
    ({hr} = await createCompany(backend));
  });
  const sendText = (url, contentType, text) =>
    hr.send('POST', url, text, {headers: {'content-type': contentType}});

  test.each([
    ['application/json', '{"type":'],
    ['application/json', ''],
    ['application/json', '{"__proto__": {"isDraft": true}}'],
    ['application/json', Buffer.from([0x22, 0xff, 0xfe])],
    ['text/plain', '{}'],
    ['application/x-www-form-urlencoded', 'type=mileage'],
    ['multipart/form-data; boundary=x', '--x--'],
    [';', '{}'],
  ])('%s with %j is a 400', async (contentType, text) => {
    expectError(
      await sendText('/requests', contentType, text),
      400,
      'malformed_request',
    );
  });

  test.each([
    ['an array', '[]', 'body'],
    ['a number', '0', 'body'],
    ['null', 'null', 'type'],
    ['30,000 nested arrays', '['.repeat(30_000) + ']'.repeat(30_000), 'body'],
    ['an infinite number', '{"type": "mileage", "km": 1e999}', 'km'],
  ])('JSON with %s is a 422', async (_, text, field) => {
    expectFieldError(
      await sendText('/requests', 'application/json', text),
      field,
    );
  });

  test.each([
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ntruncated',
    ],
    ['application/json', '{}'],
  ])('a damaged upload as %s names the file', async (contentType, text) => {
    expectFieldError(await sendText('/uploads', contentType, text), 'file');
  });

  test.each([
    ['GET', '/'],
    ['GET', '/admin/unknown'],
    ['DELETE', '/me'],
    ['GET', '/requests/%zz'],
    ['GET', `/requests/${'a'.repeat(101)}`],
  ])('%s %s is a 404, signed in or not', async (method, url) => {
    expectError(await hr.send(method, url), 404, 'not_found');
    expectError(await backend.anonymous.send(method, url), 404, 'not_found');
  });

  test('an unsigned, altered or malformed token is a 401', async () => {
    const {accessToken, refreshToken} = hr.getTokens();
    const [header, claims] = accessToken.split('.');
    const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [
      `${unsignedHeader}.${claims}.`,
      `${header}.${claims}.${'A'.repeat(43)}`,
      refreshToken,
      '',
    ]) {
      const response = await backend.anonymous.send('GET', '/me', undefined, {
        headers: {authorization: `Bearer ${token}`},
      });
      expectError(response, 401, 'unauthenticated');
    }
  });

  test('the registration limit is per peer address and hour, whatever X-Forwarded-For says', async () => {
    const registerFrom = address =>
      listRegistrationStatuses(backend, address, THREE_CLIENTS);
    expect(await registerFrom('127.0.0.2')).toEqual([201, 201, 429]);
    expect(await registerFrom('127.0.0.3')).toEqual([201, 201, 429]);
    backend.clock.set('2026-06-01T08:59:59+08:00');
    expect(await registerFrom('127.0.0.2')).toEqual([429, 429, 429]);
    backend.clock.set('2026-06-01T09:00:00+08:00');
    expect(await registerFrom('127.0.0.2')).toEqual([201, 201, 429]);
  });
});

describe('with TRUST_PROXY', () => {
  const backend = useTestServer({
    variables: {...variables, TRUST_PROXY: '127.0.0.1, 127.0.1.0/24'},
  });

  test.each([
    [
      'each client of a trusted proxy has its own limit',
      '127.0.0.1',
      THREE_CLIENTS,
      [201, 201, 201],
    ],
    [
      'addresses that a client prepends are ignored',
      '127.0.1.9',
      THREE_CLIENTS.map(address => `${address}, 192.0.2.9`),
      [201, 201, 429],
    ],
    [
      'the header of an untrusted peer is ignored',
      '127.0.0.2',
      THREE_CLIENTS,
      [201, 201, 429],
    ],
  ])('%s', async (_, peerAddress, forwardedValues, expected) => {
    expect(
      await listRegistrationStatuses(backend, peerAddress, forwardedValues),
    ).toEqual(expected);
  });
});
