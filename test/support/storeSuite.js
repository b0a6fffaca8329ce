import { after, afterEach, before } from 'node:test';
import { startTestPhone } from './testPhone.js';
import { startTestServer } from './testServer.js';

/** Starts one server for a test file, and stops each test's phones after it. */
export const setUpStoreSuite = serverOptions => {
  const phones = [];
  const suite = {
    async openPhone(user, options) {
      phones.push(
        await startTestPhone({ server: suite.server, user, ...options }),
      );
      return phones.at(-1);
    },
    async openSyncedPhone(user, options) {
      const phone = await suite.openPhone(user, options);
      await phone.sync();
      return phone;
    },

    async createUserWithPhone({ tier = 'basic', ...options } = {}) {
      const user = await suite.server.createUser({ tier });
      return { user, phone: await suite.openPhone(user, options) };
    },
  };
  before(async () => {
    suite.server = await startTestServer(serverOptions);
  });
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stop())));
  after(() => suite.server.stop());
  return suite;
};
