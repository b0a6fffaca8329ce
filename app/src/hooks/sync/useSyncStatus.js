import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore as useZustandStore } from 'zustand';
import { OUTBOX_TOPIC } from '../../store/sync/outbox.js';
import { PHOTOS_TOPIC } from '../../store/photoStore.js';
import { useAccountStore } from '../account/useAccount.js';
import { useExtensions } from '../useExtensions.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

const LISTED_WRITE_COUNT = 20;

const NO_COUNTS = {
  queuedWriteCount: 0,
  refusedWriteCount: 0,
  queuedPhotoCount: 0,
  pendingPhotoCount: 0,
};

const loadCounts = async store => {
  const photos = await store.photos.listUnsentPhotos();
  const pendingPhotoCount = photos.filter(
    photo => photo.status === 'pending',
  ).length;
  return {
    ...(await store.outbox.countWrites()),
    pendingPhotoCount,
    queuedPhotoCount: photos.length - pendingPhotoCount,
  };
};

export const useIsOnline = () => {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  const isUnreachable = useZustandStore(
    useAccountStore().syncStatus,
    status => status.errorCode === 'offline',
  );
  return hasNetwork && !isUnreachable;
};

export const useSyncStatus = () => {
  const errorCode = useZustandStore(
    useAccountStore().syncStatus,
    status => status.errorCode,
  );
  const { data = NO_COUNTS } = useStoreQuery({
    key: ['syncCounts'],
    topics: [OUTBOX_TOPIC, PHOTOS_TOPIC],
    load: loadCounts,
  });
  return { ...data, errorCode, isOnline: useIsOnline() };
};

/** While true, an empty list does not mean that the account has no records. */
export const useIsFirstSyncRunning = () =>
  useZustandStore(
    useAccountStore().syncStatus,
    status => !status.hasSynced && status.errorCode === null,
  );

/** Returns the handler for pull to refresh. */
export const useRefresh = () => useAccountStore().requestSync;

export const useRefusedWrites = () => {
  const { outbox, retryWrites } = useAccountStore();
  const { data: writes = [] } = useStoreQuery({
    key: ['refusedWrites'],
    topics: [OUTBOX_TOPIC],
    load: outbox.listRefusedWrites,
  });
  return { writes, retryWrites, discardWrite: outbox.discardWrite };
};

/** Each write's `record` is null if it was deleted before it reached the server. */
export const useLatestQueuedWrites = () => {
  const { data: writes = [] } = useStoreQuery({
    key: ['queuedWrites'],
    topics: [OUTBOX_TOPIC],
    load: store => store.outbox.listQueuedWrites(LISTED_WRITE_COUNT),
  });
  return writes;
};

export const useSyncDescription = typeName =>
  useExtensions('sync.descriptions').find(
    ({ recordType }) => recordType.name === typeName,
  );
