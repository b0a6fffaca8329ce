import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { PHOTOS_TOPIC } from '../../store/photoStore.js';
import { useAccountStore } from '../account/useAccount.js';
import { useStoreQuery } from './useStoreQuery.js';

// Another phone may still be uploading the photo that a synced record lists.
const DOWNLOAD_RETRY_INTERVAL_MS = 10000;

export const usePhotoUri = (photoKey, variant = 'thumbnail') => {
  const { photos } = useAccountStore();
  const { data, isError } = useQuery({
    queryKey: ['photo', photoKey, variant],
    queryFn: () => photos.loadPhotoUri(photoKey, variant),
    enabled: Boolean(photoKey),
    refetchOnWindowFocus: false,
    refetchInterval: query =>
      query.state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  });
  return { uri: data ?? undefined, isUnavailable: isError };
};

export const usePhotoStatus = photoKey =>
  useStoreQuery({
    key: ['photoStatus', photoKey],
    topics: [PHOTOS_TOPIC],
    load: store => store.photos.getPhotoStatus(photoKey),
  }).data;

export const usePhotoActions = () => {
  const { photoPicker } = useServices();
  const { photos, requestSync } = useAccountStore();
  return {
    /** Resolves with the keys of the picked photos. */
    async pickPhotos(options) {
      const pickedPhotos = await photoPicker.pickPhotos(options);
      return Promise.all(pickedPhotos.map(photos.importPhoto));
    },
    async retryUploads() {
      await photos.requeuePendingPhotos();
      await requestSync();
    },
  };
};
