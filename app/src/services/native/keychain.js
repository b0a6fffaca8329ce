import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'za.co.hoofspoor.session';
const USERNAME = 'session';

export const createKeychain = () => ({
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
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
