import {expect, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient.js';
import {createCompany} from '../../dev/testing/company.js';
import {createHttpInjector} from '../../dev/testing/serverProcess.js';
import {TRIP} from '../../dev/testing/trip.js';
import {
  createDeployment,
  holdInvitation,
  pollValue,
} from './support/deployment.js';

const CONNECTION_COUNT = 8;

// Below Fastify's keep-alive timeout, which an idle connection must not outlast.
const DRAIN_TEST_TIMEOUT_MS = 70_000;

/** Returns 40 punches and 40 trips. */
function createWrites() {
  const deviceTime = new Date().toISOString();
  return Array.from({length: 40}, (_, index) => [
    {url: '/attendance', body: {deviceTime, idempotencyKey: `punch-${index}`}},
    {url: '/requests', body: {...TRIP, idempotencyKey: `trip-${index}`}},
  ]).flat();
}

/**
 * Sends `writes` concurrently, and calls `injectFault` at the 20th response.
 * Returns the response to each; a network error has the status 0.
 */
async function sendWrites(client, writes, injectFault) {
  const pendingWrites = writes.entries();
  const responses = [];
  let responseCount = 0;
  async function sendPendingWrites() {
    for (const [index, {url, body}] of pendingWrites) {
      responses[index] = await client
        .send('POST', url, body)
        .catch(() => ({status: 0}));
      responseCount += 1;
      if (responseCount === 20) {
        await injectFault?.();
      }
    }
  }
  await Promise.all(Array.from({length: CONNECTION_COUNT}, sendPendingWrites));
  return responses;
}

async function expectOneRowPerWrite({database}) {
  expect(
    await database.queryRows(`
      SELECT (SELECT count(*) FROM attendance_record)::int AS punches,
        (SELECT count(*) FROM request)::int AS requests`),
  ).toEqual([{punches: 40, requests: 40}]);
}

/** Repeats `writes`: an acknowledged one must answer 200 with its first id. */
async function expectSafeRetry(deployment, client, writes, firstResponses) {
  const responses = await sendWrites(client, writes);
  firstResponses.forEach(({status, body}, index) => {
    if (status === 201) {
      expect(responses[index]).toMatchObject({
        status: 200,
        body: {id: body.id},
      });
    } else {
      expect(responses[index].status).toBeOneOf([200, 201]);
    }
  });
  await expectOneRowPerWrite(deployment);
}

async function startCompany() {
  const deployment = await createDeployment();
  const serverProcess = await deployment.startProcess();
  return {deployment, serverProcess, ...(await createCompany(deployment))};
}

test('SIGKILL during writes loses and doubles nothing', async () => {
  const {deployment, serverProcess, hr} = await startCompany();
  const writes = createWrites();
  const responses = await sendWrites(hr, writes, () =>
    serverProcess.sendSignal('SIGKILL'),
  );
  expect(new Set(responses.map(({status}) => status))).toEqual(
    new Set([201, 0]),
  );
  await deployment.startProcess();
  await expectSafeRetry(deployment, hr, writes, responses);
});

test('SIGKILL during a pay lock leaves the draft, which then locks once', async () => {
  const {deployment, serverProcess, hr} = await startCompany();
  const {database} = deployment;
  const trip = await hr.post('/requests', TRIP);
  await hr.post(`/requests/${trip.id}/decide`, {
    version: 1,
    decision: 'approve',
  });
  const run = await hr.post('/admin/pay-runs/run', {month: '2025-01'});
  const lockRun = () =>
    hr.post(`/admin/pay-runs/${run.id}/lock`, {version: run.version});
  const getPayState = async () => ({
    status: (await hr.get(`/admin/pay-runs/${run.id}`)).status,
    tripPayRunId: (await hr.get(`/requests/${trip.id}`)).payRunId,
    netAmounts: (await hr.get('/payslips')).items.map(({net}) => net),
    notificationCount: (await hr.get('/notifications')).items.filter(
      ({kind}) => kind === 'payslip_published',
    ).length,
  });

  // The lock inserts its notifications after it has marked the trip as paid.
  await database.blockWrites('notification');
  const interruptedLock = lockRun().catch(error => error.message);
  await database.waitForBlockedWrite();
  await serverProcess.sendSignal('SIGKILL');
  await database.unblockWrites();
  expect(await interruptedLock).toBe('fetch failed');

  await deployment.startProcess();
  expect(await getPayState()).toEqual({
    status: 'draft',
    tripPayRunId: null,
    netAmounts: [],
    notificationCount: 0,
  });
  await lockRun();
  await expect(lockRun()).rejects.toThrow('pay_run_locked');
  expect(await getPayState()).toEqual({
    status: 'locked',
    tripPayRunId: run.id,
    netAmounts: [6],
    notificationCount: 1,
  });
});

test('cut database connections give 503, then the API and mail recover', async () => {
  const {deployment, hr} = await startCompany();
  const {database, smtp, mailbox, anonymous} = deployment;
  const getHealth = () => anonymous.send('GET', '/health');
  const unavailable = {status: 503, body: {code: 'service_unavailable'}};

  await holdInvitation(deployment, hr, 'during@example.com');
  const writes = createWrites();
  const responses = await sendWrites(hr, writes, database.terminateConnections);
  expect(responses.filter(({status}) => ![201, 503].includes(status))).toEqual(
    [],
  );
  // This job ends while its completion cannot be recorded.
  smtp.setMode('forward');
  await mailbox.takeMessage('during@example.com');
  expect(await getHealth()).toMatchObject(unavailable);
  expect(await hr.send('GET', '/me')).toMatchObject(unavailable);

  await database.restoreConnections();
  await pollValue(getHealth).toMatchObject({status: 200});
  await expectSafeRetry(deployment, hr, writes, responses);
  await hr.post('/admin/people', {name: 'Wei Jie', email: 'after@example.com'});
  expect(await mailbox.takeCode('after@example.com')).toHaveLength(19);
});

test('two processes start together on an empty database and share the work', async () => {
  const deployment = await createDeployment();
  const serverProcesses = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess(),
  ]);
  const staff = await (await createCompany(deployment)).addPerson();
  const writes = createWrites();
  const [firstResponses, secondResponses] = await Promise.all(
    serverProcesses.map(({url}) =>
      sendWrites(
        createApiClient(
          createHttpInjector(() => url),
          staff.getTokens(),
        ),
        writes,
      ),
    ),
  );
  firstResponses.forEach(({status, body}, index) => {
    expect([status, secondResponses[index].status].sort()).toEqual([200, 201]);
    expect(secondResponses[index].body.id).toBe(body.id);
  });
  await expectOneRowPerWrite(deployment);
  expect(
    await Promise.all(serverProcesses.map(item => item.sendSignal('SIGTERM'))),
  ).toEqual([0, 0]);
  // `addPerson` took the invitation; a second copy would remain.
  expect(deployment.mailbox.messages).toEqual([]);
});

test(
  'SIGTERM completes the request and the e-mail in progress, then exits with 0',
  async () => {
    const {deployment, serverProcess, hr} = await startCompany();
    const {database, smtp, mailbox} = deployment;
    await holdInvitation(deployment, hr, 'aina@example.com');
    await database.blockWrites('request');
    const response = hr.send('POST', '/requests', TRIP);
    await database.waitForBlockedWrite();

    serverProcess.sendSignal('SIGTERM');
    await serverProcess.waitForOutput(/Shutting down/);
    await database.unblockWrites();
    expect((await response).status).toBe(201);
    smtp.setMode('forward');

    expect(await serverProcess.exited).toBe(0);
    expect(mailbox.messages).toMatchObject([{to: 'aina@example.com'}]);
    expect(await database.dumpRows()).not.toContain('Code: ');
  },
  DRAIN_TEST_TIMEOUT_MS,
);
