import { v4 as createUuid } from 'uuid';
import { pullChanges } from './pullChanges.js';
import { pushWrites } from './pushWrites.js';
import { createSyncScheduler } from './syncScheduler.js';

const loadDeviceId = async settings => {
  const storedId = await settings.readSetting('deviceId');
  if (storedId) {
    return storedId;
  }
  const deviceId = createUuid();
  await settings.writeSetting('deviceId', deviceId);
  return deviceId;
};

/** One sync pass pushes the outbox, pulls changes, then starts photo uploads. */
export const createSyncEngine = async ({
  api,
  replica,
  outbox,
  photos,
  settings,
  canSync,
  onUserLoaded,
  emitEvent,
  reportError,
}) => {
  const deviceId = await loadDeviceId(settings);

  const pullRecords = () => pullChanges({ api, replica, onUserLoaded });

  const pushRecords = async () => {
    try {
      return await pushWrites({ api, outbox, deviceId, emitEvent });
    } catch (error) {
      // A write that the server keeps failing on must not also stop reads.
      if (error.status >= 429) {
        await pullRecords();
      }
      throw error;
    }
  };

  const uploadPhotos = async () => {
    if (!(await photos.uploadPhotos())) {
      scheduler.scheduleRetry();
    }
  };

  const runPass = async () => {
    const writeCount = await pushRecords();
    const hasChanges = (await pullRecords()) || writeCount > 0;
    await settings.writeSetting('lastSyncedAt', new Date().toISOString());
    if (hasChanges) {
      await photos.removeUnusedPhotos();
    }
    emitEvent({ kind: 'synced', hasChanges });
    // Not awaited: a slow upload must not delay the next write.
    uploadPhotos().catch(reportError);
  };

  const scheduler = createSyncScheduler({
    runPass,
    canSync,
    hasSynced: (await settings.readSetting('lastSyncedAt')) !== null,
    reportError,
  });
  return scheduler;
};
