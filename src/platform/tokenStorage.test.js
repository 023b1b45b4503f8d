import {NativeModules} from 'react-native';
import {keyValueStorage} from './keyValueStorage';
import {tokenStorage} from './tokenStorage';

const TOKENS = {
  employeeId: 'id',
  accessToken: 'access',
  refreshToken: 'refresh',
};
const keychain = NativeModules.RNKeychainManager;

beforeEach(async () => {
  const items = new Map();
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({service}, username, password) => items.set(service, {password}),
  );
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => items.get(service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(
    async ({service}) => items.delete(service),
  );
  await tokenStorage.saveTokens(TOKENS);
});

test('loads the saved tokens until they are cleared', async () => {
  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
  await tokenStorage.clearTokens();
  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('restricts the item to this device, with no biometric prompt', () => {
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('ignores the item of a previous installation', async () => {
  await keyValueStorage.clear();
  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('ignores an item that is not JSON', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce({password: '{'});
  expect(await tokenStorage.loadTokens()).toBeNull();
});
