import {expect, test} from 'vitest';
import {expectError} from '../../../dev/testing/assertions.js';
import {createCompany} from '../../../dev/testing/company.js';
import {TRIP} from '../../../dev/testing/trip.js';
import {createDeployment, pollValue} from '../support/deployment.js';
import {startCalls} from './calls.js';
import {startDatabaseProxy} from './databaseProxy.js';

async function startProxiedCompany() {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.variables.DATABASE_URL);
  const serverProcess = await deployment.startProcess({
    DATABASE_URL: proxy.url,
    DATABASE_TIMEOUT_SECONDS: '2',
  });
  return {
    ...deployment,
    ...(await createCompany(deployment)),
    proxy,
    serverProcess,
  };
}

test('the locks of a process that loses its database link before COMMIT are freed', async () => {
  const {hr, proxy, startProcess} = await startProxiedCompany();
  const silence = proxy.silenceBefore('COMMIT');
  const lostChange = hr.send('PATCH', '/admin/settings', {graceMinutes: 7});
  await silence;

  await startProcess();
  const settings = await hr.patch('/admin/settings', {breakMinutes: 30});
  expect(settings.breakMinutes).toBe(30);
  expect(settings.graceMinutes).not.toBe(7);
  expectError(await lostChange, 503, 'service_unavailable');
});

test('silent database connections give 503, then the API and mail recover', async () => {
  const {hr, proxy, addPerson, anonymous, serverProcess} =
    await startProxiedCompany();
  await startCalls(8, () => hr.send('GET', '/home')).completion;
  proxy.silenceOpenConnections();
  expectError(await hr.send('GET', '/me'), 503, 'service_unavailable');

  await pollValue(() => anonymous.send('GET', '/health')).toMatchObject({
    status: 200,
  });
  const staff = await addPerson();
  expect((await staff.send('POST', '/requests', TRIP)).status).toBe(201);
  expect(await serverProcess.sendSignal('SIGTERM')).toBe(0);
});

test('a link that goes silent within a company-wide change gives 503 before the bulk timeout', async () => {
  const {hr, proxy, serverProcess} = await startProxiedCompany();
  proxy.silenceBefore('Renamed company');
  expectError(
    await hr.send('PATCH', '/admin/settings', {name: 'Renamed company'}),
    503,
    'service_unavailable',
  );
  await pollValue(serverProcess.getOutput).toMatch(
    /The link to database session \d+ is lost/,
  );
  expect((await hr.get('/admin/settings')).name).not.toBe('Renamed company');
  expect((await hr.send('POST', '/requests', TRIP)).status).toBe(201);
});

test('a statement of a company-wide change may outlast the usual timeout', async () => {
  const {hr, database} = await startProxiedCompany();
  await database.queryRows(`
    CREATE FUNCTION delay_statement() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(3); RETURN NULL; END';
    CREATE TRIGGER delay AFTER INSERT ON audit_event EXECUTE FUNCTION delay_statement()`);
  const settings = await hr.patch('/admin/settings', {graceMinutes: 7});
  expect(settings.graceMinutes).toBe(7);
});

test('calls that wait too long for a lock, with or without a connection, give 503 and store nothing', async () => {
  const {hr, database} = await startProxiedCompany();
  await database.blockWrites('request');
  const submissions = startCalls(24, () => hr.send('POST', '/requests', TRIP));
  expect(await submissions.completion).toEqual(new Set([503]));

  await database.unblockWrites();
  const {id} = await hr.post('/requests', TRIP);
  expect(await database.queryRows('SELECT id FROM request')).toEqual([{id}]);
});
