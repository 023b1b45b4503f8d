import {setImmediate} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {shareCsvExport} from '../../src/services/export.service.js';
import {
  DROPPED_REQUEST,
  LOST_RESPONSE,
  SERVER_ERROR,
  useFaultyServer,
} from './faultyServer.js';

const {backend, network, openApp, expireAccessTokens} = useFaultyServer();

const getProfile = app => app.httpClient.sendRequest({url: '/me'});

function injectFault(faultyUrl, fault) {
  network.selectFault = ({url}) => (url === faultyUrl ? fault : null);
}

test('concurrent 401s share one refresh, and each call is retried once', async () => {
  const {app} = await openApp();
  expireAccessTokens();
  await Promise.all(Array.from({length: 5}, () => getProfile(app)));
  expect(network.responses.sort()).toEqual([
    '/auth/refresh 200',
    ...Array(5).fill('/me 200'),
    ...Array(5).fill('/me 401'),
  ]);
});

test('a 401 after the refresh is not retried', async () => {
  const {app} = await openApp();
  injectFault('/me', {statusCode: 401, body: '{"code":"unauthenticated"}'});
  await expect(getProfile(app)).rejects.toMatchObject({
    body: {statusCode: 401},
  });
  expect(network.responses).toEqual(['/auth/refresh 200']);
});

test('a refused refresh signs out', async () => {
  const {app, phone} = await openApp();
  await backend.anonymous.post('/auth/logout', phone.tokens);
  await expect(getProfile(app)).rejects.toThrow('Sign in to continue.');
  expect([app.employeeId, phone.tokens]).toEqual([null, null]);
});

test.each([
  ['a dropped request', DROPPED_REQUEST, 'network_failure'],
  ['a lost response', LOST_RESPONSE, 'network_failure'],
  ['a 500', SERVER_ERROR, 'internal_error'],
  ["a proxy's 401", {statusCode: 401, body: '<html>'}, 'unexpected_response'],
  [
    'a captive portal',
    {statusCode: 200, body: '<html>'},
    'unexpected_response',
  ],
])('a refresh that fails with %s keeps the session', async (_, fault, code) => {
  const {app, phone, hr} = await openApp();
  expireAccessTokens();
  injectFault('/auth/refresh', fault);
  await expect(getProfile(app)).rejects.toMatchObject({body: {code}});
  expect(app.employeeId).toBe(hr.id);

  injectFault('/auth/refresh', null);
  expect((await getProfile(await phone.launchApp())).status).toBe(200);
});

test('a sign-out while refreshed tokens are being saved leaves none stored', async () => {
  const {app, phone} = await openApp();
  let signOut;
  vi.spyOn(app.platform.tokenStorage, 'saveTokens').mockImplementation(
    async tokens => {
      signOut = app.httpClient.endSession();
      await setImmediate();
      phone.tokens = tokens;
    },
  );
  expireAccessTokens();
  await expect(getProfile(app)).rejects.toThrow('Sign in to continue.');
  await signOut;
  expect(phone.tokens).toBeNull();
});

test('a repeated sign-out does nothing', async () => {
  const {app, phone} = await openApp();
  await Promise.all([app.httpClient.endSession(), app.httpClient.endSession()]);
  expect(phone.tokens).toBeNull();
});

test('a Wi-Fi sign-in page that answers an export is an error, and is not shared', async () => {
  const {app} = await openApp();
  const shareTextFile = vi.fn();
  const exportMileage = () =>
    shareCsvExport(
      {
        httpClient: app.httpClient,
        platform: {documentExporter: {shareTextFile}},
      },
      {url: '/mileage/export', fileName: 'mileage.csv'},
    );
  network.selectFault = () => ({
    statusCode: 200,
    contentType: 'text/html',
    body: '<html>Sign in</html>',
  });
  await expect(exportMileage()).rejects.toMatchObject({
    body: {code: 'unexpected_response'},
  });
  expect(shareTextFile).not.toHaveBeenCalled();
  expect(app.isApiReachable).toBe(false);

  network.selectFault = () => null;
  await exportMileage();
  expect(shareTextFile).toHaveBeenCalledOnce();
  expect(app.isApiReachable).toBe(true);
});
