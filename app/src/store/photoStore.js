// A photo's status: picked (not on a record yet), queued, pending (out of
// automatic attempts) or stored (the server has it).
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import {
  IS_PHOTO_REFERENCED,
  SELECT_REFERENCED_PHOTO_KEYS,
} from './records/recordKeys.js';

export const PHOTOS_TOPIC = 'photos';
const MAX_UPLOAD_ATTEMPTS = 3;

const UPLOAD_EXTRA_TIMEOUT_MS = 160000;
const UNUSED_PHOTO_LIFETIME_MS = 7 * DAY_MS;
const VARIANTS = ['original', 'full', 'thumbnail'];

/** Marks picked photos as belonging to saved data, which protects them from clean-up. */
export const buildAttachStatements = photoKeys =>
  photoKeys.map(key => [
    "UPDATE photos SET status = 'queued' WHERE key = ? AND status = 'picked'",
    [key],
  ]);

export const createPhotoStore = ({
  database,
  files,
  api,
  directory,
  isServerReachable,
  notifyChange,
}) => {
  const uploadMutex = new Mutex();
  const getFileName = (key, variant) => `${directory}/${key}-${variant}.jpg`;

  const executeStatement = async (sql, params) => {
    await database.executeBatch([[sql, params]]);
    notifyChange(PHOTOS_TOPIC);
  };

  const insertPhoto = (key, status, mimeType) =>
    database.executeBatch([
      [
        'INSERT OR IGNORE INTO photos (key, status, mime_type, created_at) VALUES (?, ?, ?, ?)',
        [key, status, mimeType, new Date().toISOString()],
      ],
    ]);

  /** Copies a picked image out of the picker's cache and returns its key. */
  const importPhoto = async ({ uri, mimeType }) => {
    const key = createUuid();
    await insertPhoto(key, 'picked', mimeType);
    await files.importFile(uri, getFileName(key, 'original'));
    return key;
  };

  const findLocalUri = async (key, variant) =>
    (await files.getUri(getFileName(key, variant))) ??
    files.getUri(getFileName(key, 'original'));

  /** Resolves with null if the server has no such file. Rejects when offline. */
  const findOrDownloadUri = async (key, variant) => {
    const localUri = await findLocalUri(key, variant);
    if (localUri) {
      return localUri;
    }
    await insertPhoto(key, 'stored', 'image/jpeg');
    await files.download({
      ...api.getDownloadRequest(`/api/photos/${key}/${variant}`),
      name: getFileName(key, variant),
    });
    return findLocalUri(key, variant);
  };

  /** Returns a local URI for `variant` ('full' or 'thumbnail'), downloading it once. */
  const loadPhotoUri = async (key, variant) => {
    const uri = await findOrDownloadUri(key, variant);
    if (!uri) {
      throw new Error(`server returned no ${variant} file for photo ${key}`);
    }
    return uri;
  };

  const downloadMissingThumbnails = async () => {
    const photos = await database.query(
      `${SELECT_REFERENCED_PHOTO_KEYS}
       EXCEPT SELECT key FROM photos WHERE has_thumbnail = 1`,
      [],
    );
    for (const { key } of photos) {
      if (await findOrDownloadUri(key, 'thumbnail')) {
        await database.executeBatch([
          ['UPDATE photos SET has_thumbnail = 1 WHERE key = ?', [key]],
        ]);
      }
    }
  };

  const getPhotoStatus = async key => {
    const [row] = await database.query(
      'SELECT status FROM photos WHERE key = ?',
      [key],
    );
    return row?.status ?? 'stored';
  };

  const sendPhoto = async photo => {
    const body = new FormData();
    body.append(
      'photo',
      await files.getUploadPart(
        getFileName(photo.key, 'original'),
        photo.mime_type,
      ),
    );
    const { photoKey } = await api.sendRequest({
      method: 'PUT',
      path: `/api/photos/${photo.key}`,
      body,
      headers: { 'Content-Type': 'multipart/form-data' },
      extraTimeoutMs: UPLOAD_EXTRA_TIMEOUT_MS,
    });
    if (photoKey !== photo.key) {
      throw new Error(`upload of photo ${photo.key} was not acknowledged`);
    }
  };

  /** Makes one attempt for each queued photo. Returns whether all were uploaded. */
  const uploadPhotos = () =>
    uploadMutex.runExclusive(async () => {
      const photos = await database.query(
        `SELECT * FROM photos WHERE status = 'queued' AND ${IS_PHOTO_REFERENCED}`,
        [],
      );
      let hasFailure = false;
      for (const photo of photos) {
        try {
          await sendPhoto(photo);
          await executeStatement(
            "UPDATE photos SET status = 'stored' WHERE key = ?",
            [photo.key],
          );
        } catch {
          if (!(await isServerReachable())) {
            return false;
          }
          hasFailure = true;
          const attemptCount = photo.attempt_count + 1;
          const status =
            attemptCount < MAX_UPLOAD_ATTEMPTS ? 'queued' : 'pending';
          await executeStatement(
            'UPDATE photos SET status = ?, attempt_count = ? WHERE key = ?',
            [status, attemptCount, photo.key],
          );
        }
      }
      return !hasFailure;
    });

  const requeuePendingPhotos = () =>
    executeStatement(
      "UPDATE photos SET status = 'queued', attempt_count = 0 WHERE status = 'pending'",
      [],
    );

  const listUnsentPhotos = () =>
    database.query(
      `SELECT key, status FROM photos WHERE status IN ('queued', 'pending') AND ${IS_PHOTO_REFERENCED}`,
      [],
    );

  /** Deletes local copies that no record uses. A photo that was saved but not uploaded stays. */
  const removeUnusedPhotos = async () => {
    const photos = await database.query(
      `SELECT key FROM photos WHERE (status = 'stored' AND NOT ${IS_PHOTO_REFERENCED})
        OR (status = 'picked' AND created_at < ?)`,
      [new Date(Date.now() - UNUSED_PHOTO_LIFETIME_MS).toISOString()],
    );
    for (const { key } of photos) {
      await Promise.all(
        VARIANTS.map(variant => files.removeFile(getFileName(key, variant))),
      );
      await executeStatement('DELETE FROM photos WHERE key = ?', [key]);
    }
  };

  return {
    importPhoto,
    loadPhotoUri,
    downloadMissingThumbnails,
    getPhotoStatus,
    uploadPhotos,
    requeuePendingPhotos,
    listUnsentPhotos,
    removeUnusedPhotos,
  };
};
