import { readFile } from 'node:fs/promises';
import { listActiveEntitlements } from '../queries/entitlements.js';
import { listUserPhotoIds } from '../queries/photos.js';
import { getPhotoPath } from '../services/photoFiles.js';
import { listGpxFiles } from './gpxFiles.js';

export const EXPORT_PAGE_SIZE = 500;

async function* listVisibleRecords(
  { database, records },
  userId,
  { type, table },
) {
  let ids = [];
  do {
    ids = await records.listRecordIds(database, userId, type, {
      afterId: ids.at(-1),
      limit: EXPORT_PAGE_SIZE,
    });
    yield* await records.loadRecords(database, userId, table, ids);
  } while (ids.length === EXPORT_PAGE_SIZE);
}

/** Yields a JSON array with one record per line, and adds their photo keys to `photoIds`. */
async function* serializeRecords(records, photoIds) {
  let separator = '';
  yield '[';
  for await (const record of records) {
    record.photoKeys?.forEach(photoId => photoIds.add(photoId));
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function* listPhotoFiles({ config }, photoIds) {
  for (const photoId of photoIds) {
    try {
      const content = await readFile(
        getPhotoPath(config.mediaDirectory, photoId, 'full'),
      );
      yield { name: `photos/${photoId}.jpg`, content, isCompressed: true };
    } catch (error) {
      // A photo has no file until its upload completes.
      if (error.code !== 'ENOENT') {
        throw error;
      }
    }
  }
}

/** Yields the files of the user's export. Read each one fully before requesting the next. */
export async function* listAccountFiles(context, user) {
  const { database, now, records } = context;
  const account = {
    ...user,
    entitlements: await listActiveEntitlements(database, user.id, now()),
    exportedAt: now(),
  };
  yield { name: 'account.json', content: JSON.stringify(account, null, 2) };

  const photoIds = new Set(await listUserPhotoIds(database, user.id));
  for (const resource of records.resources) {
    yield {
      name: `records/${resource.type.name}.json`,
      content: serializeRecords(
        listVisibleRecords(context, user.id, resource),
        photoIds,
      ),
    };
  }
  yield* listGpxFiles(context, user.id);
  yield* listPhotoFiles(context, photoIds);
}
