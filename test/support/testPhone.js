import { createSession } from '../../app/src/store/session.js';
import { startFaultProxy } from './faultProxy.js';
import { createMemoryFiles } from './memoryFiles.js';
import { createMemoryKeychain } from './memoryKeychain.js';
import { createMemorySqlite } from './memorySqlite.js';

/**
 * Runs the app's real session, store and sync in Node against `server`, through
 * a proxy whose `network.mode` injects faults. `stop` rejects if the store
 * reported an unexpected error.
 */
export const startTestPhone = async ({
  server,
  user,
  storeModules = [],
  requestTimeoutMs,
  services: serviceOverrides,
}) => {
  const network = await startFaultProxy(server.url);
  const reportedErrors = [];
  const services = {
    config: { apiUrl: network.url, requestTimeoutMs },
    keychain: createMemoryKeychain({ token: user.token, user: user.user }),
    sqlite: createMemorySqlite(),
    files: createMemoryFiles(),
    crashReports: {
      setUserId: () => {},
      recordError: error => reportedErrors.push(error),
    },
    ...serviceOverrides,
  };
  const serverRecordTypes = server.context.records.resources.map(
    resource => resource.type,
  );

  const launchApp = async recordTypes => {
    phone.session = createSession({ services, recordTypes, storeModules });
    await phone.session.restoreSession();
    phone.store?.subscribe(event => phone.events.push(event));
  };

  const phone = {
    services,
    network,
    events: [],
    get store() {
      return phone.session.state.getState().store;
    },
    sync: () => phone.store.requestSync(),
    async restartApp({ recordTypes = serverRecordTypes } = {}) {
      await phone.store?.close();
      await launchApp(recordTypes);
    },
    async stop() {
      await phone.store?.close();
      await network.stop();
      if (reportedErrors.length > 0) {
        throw reportedErrors[0];
      }
    },
  };
  await launchApp(serverRecordTypes);
  return phone;
};
