import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {keyValueStorage} from './keyValueStorage';

const SERVICE = 'com.tallyday.app.session';

// iOS keeps keychain items after an uninstall, but removes this key, so a new
// installation does not resume the previous user's session.
const INSTALLATION_KEY = 'hasSavedTokens';

export const tokenStorage = {
  async loadTokens() {
    try {
      const credentials =
        (await keyValueStorage.getItem(INSTALLATION_KEY)) &&
        (await getGenericPassword({service: SERVICE}));
      return credentials ? JSON.parse(credentials.password) : null;
    } catch {
      // Android can invalidate the Keystore key. Signing in replaces the item.
      return null;
    }
  },

  async saveTokens(tokens) {
    await setGenericPassword('session', JSON.stringify(tokens), {
      service: SERVICE,
      // A token refresh can complete after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await keyValueStorage.setItem(INSTALLATION_KEY, 'true');
  },

  async clearTokens() {
    await resetGenericPassword({service: SERVICE});
  },
};
