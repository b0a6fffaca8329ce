import { DAY_MS } from '@hoofspoor/shared/dates.js';
import {
  deleteUnlinkedPhotos,
  listUnknownPhotoIds,
} from '../queries/photos.js';
import {
  listStoredPhotoIds,
  removePhotoFiles,
} from '../services/photoFiles.js';

// An edit queued on an offline phone may still list a photo that was removed elsewhere.
const UNLINKED_RETENTION_MS = 45 * DAY_MS;

export const removeOrphanedPhotosJob = {
  name: 'remove-orphaned-photos',
  cron: '30 3 * * *',
  async run({ database, config, now }) {
    await deleteUnlinkedPhotos(database, {
      now: now(),
      cutoff: new Date(now() - UNLINKED_RETENTION_MS),
    });
    for await (const ids of listStoredPhotoIds(config.mediaDirectory)) {
      await removePhotoFiles(
        config.mediaDirectory,
        await listUnknownPhotoIds(database, ids),
      );
    }
  },
};
