import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {truncate} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {getUploadId} from '@tallyday/domain/uploads/upload';
import {expect, test} from 'vitest';
import {createUploadForm} from '../../../dev/apiClient.js';
import {createCompany} from '../../../dev/testing/company.js';
import {createJpeg} from '../../../dev/testing/images.js';
import {createDeployment} from '../support/deployment.js';
import {startCalls} from './calls.js';

const getHeaders = client => ({
  authorization: `Bearer ${client.getTokens().accessToken}`,
});

async function startCompany(variables) {
  const deployment = await createDeployment(variables);
  const serverProcess = await deployment.startProcess();
  const [, serverPid] = await serverProcess.waitForOutput(/"pid":(\d+)/);
  const photo = await createJpeg({width: 1600, height: 1200});
  return {
    ...(await createCompany(deployment)),
    deployment,
    serverProcess,
    sendPhoto: client =>
      fetch(`${serverProcess.url}/uploads`, {
        method: 'POST',
        headers: getHeaders(client),
        body: createUploadForm(photo),
      }),
    /** Throws if the server has no child process. */
    signalWorkers(signal) {
      const output = execFileSync('pgrep', ['-P', serverPid], {
        encoding: 'utf8',
      });
      output.match(/\d+/g).forEach(pid => process.kill(Number(pid), signal));
    },
  };
}

test('a photo worker that is killed, idle or busy, is replaced', async () => {
  const {hr, serverProcess, sendPhoto, signalWorkers} = await startCompany();
  await sendPhoto(hr);
  signalWorkers('SIGKILL');
  await serverProcess.waitForOutput(/Worker process failed/);

  const uploads = startCalls(10, () => sendPhoto(hr));
  await uploads.firstResponse;
  signalWorkers('SIGKILL');
  expect(await uploads.completion).toEqual(new Set([201]));
});

test('SIGTERM to the server and its photo worker ends both cleanly', async () => {
  const {hr, serverProcess, sendPhoto, signalWorkers} = await startCompany();
  await sendPhoto(hr);
  signalWorkers('SIGTERM');
  expect(await serverProcess.sendSignal('SIGTERM')).toBe(0);
  expect(serverProcess.getOutput()).not.toContain('Shutdown timed out');
});

test("another company's photo passes a company's queue of photos", async () => {
  const {hr, deployment, sendPhoto} = await startCompany();
  const {hr: otherHr} = await createCompany(deployment);
  await Promise.all([sendPhoto(hr), sendPhoto(otherHr)]);
  const uploads = startCalls(50, () => sendPhoto(hr));
  await uploads.firstResponse;
  expect((await sendPhoto(otherHr)).status).toBe(201);
  expect(uploads.statuses.length).toBeLessThan(40);
  expect(await uploads.completion).toEqual(new Set([201]));
});

test('SIGTERM with a stalled download exits at the shutdown timeout', async () => {
  const {hr, deployment, serverProcess, sendPhoto} = await startCompany({
    SHUTDOWN_TIMEOUT_SECONDS: '1',
  });
  const {url} = await (await sendPhoto(hr)).json();
  // A sparse file that is larger than the socket buffers.
  await truncate(
    path.join(
      deployment.variables.UPLOAD_DIRECTORY,
      hr.companyId,
      `${getUploadId(url)}.jpg`,
    ),
    2 ** 27,
  );
  const [response] = await once(
    http.get(serverProcess.url + url, {headers: getHeaders(hr)}),
    'response',
  );
  expect(response.statusCode).toBe(200);

  expect(await serverProcess.sendSignal('SIGTERM')).toBe(0);
  expect(serverProcess.getOutput()).toContain('Shutdown timed out');
  response.destroy();
});

test('the server runs under a user id with no passwd entry', async () => {
  const {hr, sendPhoto} = await startCompany({
    USER: undefined,
    HOME: undefined,
    NODE_OPTIONS: `--import=${new URL('withoutPasswdEntry.js', import.meta.url)}`,
  });
  expect((await sendPhoto(hr)).status).toBe(201);
});
