import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver.js';

/**
 * An in-memory `sqlite` service. Its databases survive close and reopen, so a
 * test simulates an app restart by passing the same service to a new store.
 */
export const createMemorySqlite = () => {
  const driverPromise = initSqlJs().then(SQL => createSqlJsDriver({ SQL }));
  return {
    openDatabase: async name => (await driverPromise).openDatabase(name),
    deleteDatabase: async name => (await driverPromise).deleteDatabase(name),
  };
};
