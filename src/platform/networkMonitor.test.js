import {DeviceEventEmitter} from 'react-native';
import {createNetworkMonitor} from './networkMonitor';

jest.useFakeTimers();

let listener;
let unsubscribe;

async function emitConnectionChange(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  globalThis.fetch = jest.fn(async () => ({status: 200}));
  listener = jest.fn();
  unsubscribe = createNetworkMonitor('https://api.invalid').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => unsubscribe());

test("requests only the API's /health, and is never offline at start-up", () => {
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.invalid/health']),
  );
  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]));
});

test('reports a lost connection and its return', async () => {
  await emitConnectionChange(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  await emitConnectionChange(true);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('is offline when /health fails on a connected network', async () => {
  fetch.mockResolvedValue({status: 503});
  await emitConnectionChange(true);
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('is online on a network that Android cannot validate, once /health answers', async () => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    isConnected: true,
    isInternetReachable: false,
  });
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('does not call an unsubscribed listener', async () => {
  unsubscribe();
  await emitConnectionChange(false);
  expect(listener).not.toHaveBeenCalledWith(false);
});
