import {once} from 'node:events';
import net from 'node:net';
import {expect, test} from 'vitest';
import {createCompany, TEST_PASSWORD} from '../../dev/testing/company.js';
import {createDeployment} from './support/deployment.js';

const SALARY = 7351937.27;
const EMAIL = 'aina@example.com';
const NEW_PASSWORD = 'staple ocean lantern';
const WRONG_PASSWORD = 'mistyped ocean lantern';
const SMTP_PASSWORD = 'smtp-account-password';

async function sendInvalidHttp(url, accessToken) {
  const {port, hostname} = new URL(url);
  const socket = net.connect(port, hostname).resume();
  socket.end(
    `GET /me HTTP/1.1\r\nAuthorization: Bearer ${accessToken}\r\nNo colon\r\n\r\n`,
  );
  await once(socket, 'close');
}

test('the trace log holds no password, token, code or salary', async () => {
  const deployment = await createDeployment({LOG_LEVEL: 'trace'});
  const {anonymous, database, mailbox, smtp, variables} = deployment;
  const serverProcess = await deployment.startProcess({
    SMTP_URL: smtp.url.replace('//', `//tallyday:${SMTP_PASSWORD}@`),
  });
  const {hr} = await createCompany(deployment);

  smtp.setMode('reset');
  const person = await hr.post('/admin/people', {
    name: 'Nur Aina',
    email: EMAIL,
    baseSalary: SALARY,
    joinDate: '2024-01-01',
  });
  await serverProcess.waitForOutput(/Mail delivery failed/);
  smtp.setMode('forward');
  const code = await mailbox.takeCode(EMAIL);
  const firstTokens = await anonymous.post('/auth/set-password', {
    token: code,
    password: NEW_PASSWORD,
  });
  const secondTokens = await anonymous.post('/auth/refresh', firstTokens);
  const run = await hr.post('/admin/pay-runs/run', {month: '2025-01'});
  await hr.post(`/admin/pay-runs/${run.id}/lock`, run);
  expect(await hr.get(`/admin/pay-runs/${run.id}/export`)).toContain(
    `${SALARY}`,
  );

  // PostgreSQL's error for this constraint quotes the whole row.
  await database.queryRows(
    "ALTER TABLE employee ADD CHECK (name <> 'Refused')",
  );
  const failures = await Promise.all([
    hr.send('PATCH', `/admin/people/${person.id}`, {name: 'Refused'}),
    hr.send('PATCH', `/admin/people/${person.id}`, {baseSalary: `${SALARY}`}),
    anonymous.send('POST', '/auth/login', {
      email: EMAIL,
      password: WRONG_PASSWORD,
    }),
    anonymous.send('POST', '/auth/login', `{"password": ${NEW_PASSWORD}}`),
    anonymous.send('GET', `/unknown/${code}?token=${code}`),
    anonymous.send('GET', `/requests/%zz?token=${code}`),
  ]);
  expect(failures.map(({status}) => status)).toEqual([
    500, 422, 401, 400, 404, 404,
  ]);
  await sendInvalidHttp(serverProcess.url, secondTokens.accessToken);
  await serverProcess.sendSignal('SIGTERM');

  const log = serverProcess.getOutput();
  expect(log).toContain('violates check constraint');
  expect(log).toContain('HPE_INVALID_HEADER_TOKEN');
  const secrets = [
    TEST_PASSWORD,
    NEW_PASSWORD,
    WRONG_PASSWORD,
    SMTP_PASSWORD,
    variables.JWT_SECRET,
    code,
    `${SALARY}`,
    '$argon2',
    // The property of an HTTP parser error that holds the request's bytes.
    'rawPacket',
    ...[hr.getTokens(), firstTokens, secondTokens].flatMap(tokens => [
      tokens.accessToken,
      tokens.refreshToken,
    ]),
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
