import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'za.co.hoofspoor.session';
const USERNAME = 'session';
// iOS keeps keychain items after an uninstall. It deletes AsyncStorage, so this
// key shows that the secret belongs to the current installation.
const INSTALLATION_MARKER_KEY = 'has-written-secret';

export const createKeychain = () => ({
  async readSecret() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await resetGenericPassword({ service: SERVICE });
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // Readable while the device is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
});
