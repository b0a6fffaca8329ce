import { clear, createStore, promisifyRequest } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../standIns/sqlJsDriver.js';

const WASM_URL = new URL('sql.js/dist/sql-wasm-browser.wasm', import.meta.url);

// Each database has an object store: key 0 is the snapshot, 1…n the batches.
const SNAPSHOT_KEY = 0;

const journals = new Map();
const pendingWrites = new Set();

const getJournal = name => {
  if (!journals.has(name)) {
    journals.set(name, {
      withStore: createStore(`preview.sqlite.${name}`, 'journal'),
      lastBatchKey: SNAPSHOT_KEY,
    });
  }
  return journals.get(name);
};

const writeJournal = (journal, updateStore) => {
  const write = journal.withStore('readwrite', store => {
    updateStore(store);
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
  pendingWrites.add(write);
  return write.finally(() => pendingWrites.delete(write));
};

const storage = {
  load: name =>
    getJournal(name).withStore('readonly', async store => {
      const batchRange = IDBKeyRange.lowerBound(SNAPSHOT_KEY, true);
      const [snapshot, batches, keys] = await Promise.all([
        promisifyRequest(store.get(SNAPSHOT_KEY)),
        promisifyRequest(store.getAll(batchRange)),
        promisifyRequest(store.getAllKeys()),
      ]);
      getJournal(name).lastBatchKey = keys.at(-1) ?? SNAPSHOT_KEY;
      return { snapshot, batches };
    }),
  appendBatch: (name, statements) => {
    const journal = getJournal(name);
    const key = ++journal.lastBatchKey;
    return writeJournal(journal, store => store.put(statements, key));
  },
  saveSnapshot: (name, bytes) =>
    writeJournal(getJournal(name), store => {
      store.clear();
      store.put(bytes, SNAPSHOT_KEY);
    }),
  remove: name => clear(getJournal(name).withStore),
};

const driverPromise = initSqlJs({ locateFile: () => WASM_URL.href }).then(SQL =>
  createSqlJsDriver({ SQL, storage }),
);

export const sqlite = {
  openDatabase: async name => (await driverPromise).openDatabase(name),
  deleteDatabase: async name => (await driverPromise).deleteDatabase(name),
};

/** Resolves when no write is pending and the last one started no other. */
export const waitForWrites = async () => {
  do {
    await Promise.allSettled(pendingWrites);
    await new Promise(resolve => setTimeout(resolve));
  } while (pendingWrites.size > 0);
};
