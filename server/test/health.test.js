import {expect, onTestFinished, test} from 'vitest';
import {createUploadForm} from '../../dev/apiClient.js';
import {runMaintenanceStatement} from '../../dev/database.js';
import {createCompany} from '../../dev/testing/company.js';
import {createJpeg} from '../../dev/testing/images.js';
import {startTestServer} from '../../dev/testing/testServer.js';
import {TRIP} from '../../dev/testing/trip.js';
import {createDeployment, pollValue} from './support/deployment.js';

const buildFailure = reason => ({
  status: 503,
  body: {code: 'service_unavailable', reason},
});

test('/health reports a read-only database until it is writable again', async () => {
  const deployment = await createDeployment();
  const {anonymous, database, variables} = deployment;
  await deployment.startProcess();
  const {hr} = await createCompany(deployment);
  // The second trip makes the warnings of the first stale.
  const trip = await hr.post('/requests', TRIP);
  await hr.post('/requests', TRIP);
  const setReadOnly = value =>
    runMaintenanceStatement(
      variables.DATABASE_URL,
      `ALTER DATABASE ${database.name} SET default_transaction_read_only = ${value}`,
    );
  const getHealth = () => anonymous.send('GET', '/health');

  await setReadOnly(true);
  await database.terminateConnections();
  await pollValue(getHealth).toMatchObject(
    buildFailure('database_unavailable'),
  );
  await database.restoreConnections();
  await pollValue(getHealth).toMatchObject(buildFailure('database_read_only'));
  expect((await hr.send('POST', '/requests', TRIP)).status).toBe(503);
  expect((await hr.send('GET', '/me')).status).toBe(200);
  expect((await hr.get(`/requests/${trip.id}`)).warnings).toContainEqual(
    expect.objectContaining({code: 'duplicate_trip'}),
  );
  expect((await anonymous.send('HEAD', '/health')).status).toBe(200);

  await setReadOnly(false);
  await pollValue(getHealth).toMatchObject({status: 200});
  await pollValue(() =>
    hr.send('POST', '/admin/people', {
      name: 'Wei Jie',
      email: 'wei@example.com',
    }),
  ).toMatchObject({status: 201});
  expect(await deployment.mailbox.takeCode('wei@example.com')).toHaveLength(19);
});

test('/health reports a full upload disk, and phones stay online', async () => {
  const backend = await startTestServer({
    variables: {MIN_FREE_DISK_MIB: '1000000000', LOG_LEVEL: 'silent'},
  });
  onTestFinished(backend.close);
  const {hr} = await createCompany(backend);
  const failure = buildFailure('upload_disk_full');
  expect(await backend.anonymous.send('GET', '/health')).toMatchObject(failure);
  expect(
    await hr.send('POST', '/uploads', createUploadForm(await createJpeg())),
  ).toMatchObject(failure);
  expect((await backend.anonymous.send('HEAD', '/health')).status).toBe(200);
  expect((await hr.send('POST', '/requests', TRIP)).status).toBe(201);
});
