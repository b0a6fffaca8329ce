import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createGeotaggedJpeg, uploadPhoto } from './images.js';
import { postRecord } from './records.js';
import { createEncodedTrack } from './trackFixtures.js';

export const postTrackedRide = (user, horse, values) =>
  postRecord(user, 'rides', {
    horseId: horse.id,
    source: 'recorded',
    track: createEncodedTrack({ durationS: 600 }),
    ...values,
  });

/** Adds an uploaded photo to `record` as `user`, and returns its key. */
export const attachPhoto = async (user, typeName, record) => {
  const path = `/api/${typeName}/${record.id}`;
  const photoKey = randomUUID();
  const { photoKeys } = (await user.api.get(path)).body.record;
  await user.api.patch(path, { photoKeys: [...photoKeys, photoKey] });
  const content = await createGeotaggedJpeg({ width: 60, height: 40 });
  assert.equal((await uploadPhoto(user, photoKey, content)).status, 200);
  return photoKey;
};

export const requestDeletion = ({ api, password }) =>
  api.post('/api/account/deletion', { password });

/** Returns `{tableName, text}` for every row of every table, the job queue included. */
export const listAllRows = async database => {
  const tables = await database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS table_name, to_jsonb(stored)::text AS text FROM ONLY ${name} stored`,
  );
  return database.query(selects.join(' UNION ALL '));
};

/** The rows that contain the user's id, e-mail address or name, or one of `otherValues`. */
export const listUserTraces = async (database, { user }, otherValues = []) => {
  const values = [user.id, user.email, user.displayName, ...otherValues];
  return (await listAllRows(database)).filter(({ tableName, text }) =>
    // An issued invoice keeps the client's name and address, but not the link.
    (tableName === 'public.invoices' ? [user.id] : values).some(value =>
      text.includes(value),
    ),
  );
};

export const listMediaFiles = async server => {
  const entries = await readdir(server.env.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
};
