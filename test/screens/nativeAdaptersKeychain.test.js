import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeychain } from '../../app/src/services/native/keychain.js';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => {
      credentials = { username, password };
    },
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

test('reads the secret after a restart', async () => {
  await createKeychain().writeSecret('secret');

  expect(await createKeychain().readSecret()).toBe('secret');
});

test('ignores the secret of a previous installation', async () => {
  await createKeychain().writeSecret('secret');

  await AsyncStorage.clear();

  expect(await createKeychain().readSecret()).toBeNull();
});
