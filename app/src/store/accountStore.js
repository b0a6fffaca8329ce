import { CORE_MIGRATIONS, migrateDatabase } from './migrations.js';
import { createOutbox } from './sync/outbox.js';
import { createPhotoStore } from './photoStore.js';
import { createRecordReader } from './records/recordReader.js';
import { createRecordWriter } from './records/recordWriter.js';
import { createReplica } from './records/replica.js';
import { buildSettingStatement, readSetting } from './settings.js';
import { createSyncEngine } from './sync/syncEngine.js';

export const getSettingTopic = name => `setting:${name}`;

/**
 * Opens one account's data on this phone. Each account has its own database and
 * photo directory, so no other account can read or send its writes.
 *
 * A store module adds local-only state. It is `{name, migrations, writeHandlers,
 * createModule({store, services})}`, and its instance becomes `store[name]`. The
 * instance may define `countUnsyncedItems()` and `close()`.
 */
export const openAccountStore = async ({
  services,
  userId,
  api,
  recordTypes,
  storeModules,
  canSync,
  onUserLoaded,
}) => {
  const databaseName = `hoofspoor-${userId}.db`;
  const photoDirectory = `photos-${userId}`;
  const database = await services.sqlite.openDatabase(databaseName);
  await migrateDatabase(database, [
    ...CORE_MIGRATIONS,
    ...storeModules.flatMap(({ migrations = [] }) => migrations),
  ]);

  let isClosed = false;
  const listeners = new Set();
  const emitEvent = event => listeners.forEach(listener => listener(event));
  const notifyChange = (...topics) => emitEvent({ kind: 'change', topics });
  const reportError = error => {
    // A request that was in flight at close fails on the closed database.
    if (!isClosed) {
      services.crashReports.recordError(error);
    }
  };

  const settings = {
    readSetting: name => readSetting(database, name),
    async writeSetting(name, value) {
      await database.executeBatch([buildSettingStatement(name, value)]);
      notifyChange(getSettingTopic(name));
    },
  };
  const replica = createReplica({ database, recordTypes, notifyChange });
  await replica.rebuildOutdatedIndexes();
  const writeHandlers = Object.assign(
    {},
    ...storeModules.map(storeModule => storeModule.writeHandlers),
  );
  const outbox = createOutbox({ replica, writeHandlers, notifyChange });
  const photos = createPhotoStore({
    database,
    api,
    notifyChange,
    files: services.files,
    directory: photoDirectory,
    isServerReachable: () =>
      api.get('/api/account').then(
        () => true,
        () => false,
      ),
  });
  const { status, requestSync, stopSync } = await createSyncEngine({
    api,
    replica,
    outbox,
    photos,
    settings,
    canSync,
    onUserLoaded,
    emitEvent,
    reportError,
  });

  const listModules = () => storeModules.map(({ name }) => store[name]);

  const store = {
    userId,
    api,
    database,
    outbox,
    photos,
    syncStatus: status,
    requestSync,
    notifyChange,
    ...settings,
    ...createRecordReader(database),
    ...createRecordWriter({ outbox, requestSync }),

    /** Events have a `kind`: change, synced, conflict or refusal. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async retryWrites(refusedWrites) {
      for (const write of refusedWrites) {
        await outbox.retryWrite(write);
      }
      await requestSync();
    },

    /** Counts everything that exists only on this phone. */
    async countUnsyncedItems() {
      const { queuedWriteCount, refusedWriteCount } =
        await outbox.countWrites();
      let itemCount =
        queuedWriteCount +
        refusedWriteCount +
        (await photos.listUnsentPhotos()).length;
      for (const instance of listModules()) {
        itemCount += (await instance?.countUnsyncedItems?.()) ?? 0;
      }
      return itemCount;
    },

    async close({ shouldErase = false } = {}) {
      stopSync();
      for (const instance of listModules()) {
        await instance?.close?.();
      }
      isClosed = true;
      listeners.clear();
      await replica.runExclusive(() => database.close());
      if (shouldErase) {
        await services.sqlite.deleteDatabase(databaseName);
        await services.files.removeDirectory(photoDirectory);
        await services.files.clearCache();
      }
    },
  };

  for (const { name, createModule } of storeModules) {
    store[name] = await createModule?.({ store, services });
  }
  return store;
};
