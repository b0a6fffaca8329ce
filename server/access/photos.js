import { createNotFoundError } from '../errors.js';
import { listPhotoRecords } from '../queries/photos.js';

/** Reads the records as `user` receives them, because a select may mask `photoKeys`. */
export const requireVisiblePhoto = async ({ context, user }, photoId) => {
  const { database, records } = context;
  const links = await listPhotoRecords(
    database,
    records.scopesSql,
    user.id,
    photoId,
  );
  for (const { recordType, recordIds } of links) {
    const { table } = records.resources.find(
      ({ type }) => type.name === recordType,
    );
    const linkedRecords = await records.loadRecords(
      database,
      user.id,
      table,
      recordIds,
    );
    if (linkedRecords.some(record => record.photoKeys.includes(photoId))) {
      return;
    }
  }
  throw createNotFoundError();
};
