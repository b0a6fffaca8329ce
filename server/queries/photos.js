import pg from 'pg';

/** Reserves unknown keys for the user. Returns those of `keys` that are the user's. */
export const reservePhotos = async (transaction, userId, keys) => {
  if (keys.length === 0) {
    return [];
  }
  const rows = await transaction.query(
    `INSERT INTO photos (id, uploader_id) SELECT unnest($2::uuid[]), $1
     ON CONFLICT (id) DO UPDATE SET unlinked_since = NULL WHERE photos.uploader_id = $1
     RETURNING id`,
    [userId, keys],
  );
  return rows.map(row => row.id);
};

export const findOwnPhoto = (database, userId, id) =>
  database.queryOne(
    'SELECT id, is_uploaded FROM photos WHERE id = $1 AND uploader_id = $2',
    [id, userId],
  );

export const markPhotoUploaded = (database, id) =>
  database.query('UPDATE photos SET is_uploaded = true WHERE id = $1', [id]);

/** Returns `{recordType, recordIds}` rows for the records in the user's scopes that list the photo. */
export const listPhotoRecords = (database, scopesSql, userId, id) =>
  database.query(
    `SELECT record_type, array_agg(record_id) AS record_ids
     FROM photo_links JOIN sync_entries USING (record_type, record_id)
     WHERE photo_id = $2 AND NOT is_removed AND scope = ANY (ARRAY(${scopesSql}))
     GROUP BY record_type`,
    [userId, id],
  );

/** Deletes the photos that no record has listed since before `cutoff`. */
export const deleteUnlinkedPhotos = async (database, { now, cutoff }) => {
  await database.query(
    `UPDATE photos SET unlinked_since = CASE WHEN unlinked_since IS NULL THEN $1::timestamptz END
     WHERE (unlinked_since IS NULL) <> EXISTS (SELECT 1 FROM photo_links WHERE photo_id = photos.id)`,
    [now],
  );
  await database.query('DELETE FROM photos WHERE unlinked_since < $1', [
    cutoff,
  ]);
};

export const listUnknownPhotoIds = (database, ids) =>
  database.queryColumn(
    'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM photos WHERE id = ANY ($1)',
    [ids],
  );

export const listUserPhotoIds = (database, userId) =>
  database.queryColumn('SELECT id FROM photos WHERE uploader_id = $1', [
    userId,
  ]);

/** Removes `photoIds` from the photo_keys of every record that lists one. */
export const removePhotoKeys = async (transaction, photoIds) => {
  const links = await transaction.query(
    `SELECT replace(record_type, '-', '_') AS table_name, array_agg(record_id) AS record_ids
     FROM photo_links WHERE photo_id = ANY ($1) GROUP BY record_type`,
    [photoIds],
  );
  for (const { tableName, recordIds } of links) {
    await transaction.query(
      `UPDATE ${pg.escapeIdentifier(tableName)}
       SET photo_keys = ARRAY(SELECT key FROM unnest(photo_keys) key WHERE key <> ALL ($1))
       WHERE id = ANY ($2)`,
      [photoIds, recordIds],
    );
  }
};
