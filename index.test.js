import {act, render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {App} from './src/App';
import {getServices} from './src/store/getServices';
import {demoServer, loadNativeApp} from './src/test/nativeApp';

const {appName, launchApp, waitUntilIdle} = loadNativeApp();

test('registers the component that the native projects launch', () => {
  expect(appName).toBe('Tallyday');
});

test('passes every platform service except pushService', async () => {
  await launchApp();
  expect(Object.keys(screen.UNSAFE_getByType(App).props.platform)).toEqual([
    'tokenStorage',
    'keyValueStorage',
    'fileStorage',
    'networkMonitor',
    'locationProvider',
    'locationTracker',
    'imagePicker',
    'dateTimePicker',
    'documentExporter',
    'documentPicker',
  ]);
});

test('opens Home when the keychain holds a session', async () => {
  await launchApp(demoServer.hrTokens);
  expect(screen.getByRole('heading')).toHaveTextContent('Good morning, Daniel');
});

test('opens Sign-in when the keychain read fails', async () => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('E_CRYPTO_FAILED'),
  );
  await launchApp(demoServer.hrTokens);
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a remounted App sends each outbox entry once', async () => {
  await launchApp(demoServer.hrTokens);
  const {props} = screen.UNSAFE_getByType(App);
  const sentKeys = [];
  let releaseResponses;
  const responsesReleased = new Promise(
    resolve => (releaseResponses = resolve),
  );
  const originalFetch = globalThis.fetch;
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request, options) => {
      if (request.method !== 'POST') {
        return originalFetch(request, options);
      }
      sentKeys.push((await request.clone().json()).idempotencyKey);
      await responsesReleased;
      return originalFetch(request, options);
    });
  await act(async () => {
    for (const id of ['first', 'second']) {
      getServices(props.platform).outbox.submitEntry({
        id,
        kind: 'request',
        body: {type: 'mileage', isDraft: true},
      });
    }
  });
  await waitUntilIdle();
  expect(sentKeys).toEqual(['first']);

  screen.unmount();
  render(<App {...props} />);
  await waitUntilIdle();
  expect(screen.getByText('2 items in your outbox')).toBeOnTheScreen();
  await act(async () => releaseResponses());
  await waitUntilIdle();
  fetchSpy.mockRestore();
  expect(sentKeys).toEqual(['first', 'second']);
  expect(screen.queryByText(/in your outbox|not sent/)).toBeNull();
});
