import {screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {App} from './src/App';
import {demoServer, loadNativeApp} from './src/test/nativeApp';

const {appName, launchApp} = loadNativeApp();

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
    'imagePicker',
    'dateTimePicker',
    'documentExporter',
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
