import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import sharp from 'sharp';
import { removeOrphanedPhotosJob } from '../../server/jobs/removeOrphanedPhotos.js';
import {
  MAX_PHOTO_BYTES,
  UPLOAD_RATE_LIMIT,
} from '../../server/routes/photos.js';
import { getPhotoPath } from '../../server/services/photoFiles.js';
import { attachPhoto } from '../support/accountData.js';
import { createSharedHorse, postManualRide } from '../support/horseShares.js';
import { createGeotaggedJpeg, uploadPhoto } from '../support/images.js';
import { postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const addHorsePhoto = async content => {
  const user = await server.createUser();
  const photoKey = randomUUID();
  const horse = await postHorse(user, { photoKeys: [photoKey] });
  const response = await uploadPhoto(
    user,
    photoKey,
    content ?? (await createGeotaggedJpeg()),
  );
  return { user, horse, photoKey, response };
};

const readMetadata = async ({ user, photoKey }, variant) =>
  sharp(
    (await user.api.get(`/api/photos/${photoKey}/${variant}`)).body,
  ).metadata();

test('a stored photo has no EXIF data', async () => {
  const content = await createGeotaggedJpeg();
  assert.ok((await sharp(content).metadata()).exif);

  assert.equal(
    (await readMetadata(await addHorsePhoto(content), 'full')).exif,
    undefined,
  );
});

test('a thumbnail fits 480 pixels', async () => {
  const { width, height } = await readMetadata(
    await addHorsePhoto(),
    'thumbnail',
  );

  assert.deepEqual([width, height], [480, 320]);
});

for (const [description, content, expectedCode] of [
  ['text', 'not an image', 'invalid_image'],
  [
    'SVG',
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    'invalid_image',
  ],
  [
    'a file above the size limit',
    Buffer.alloc(MAX_PHOTO_BYTES + 1),
    'photo_too_large',
  ],
]) {
  test(`${description} is refused as ${expectedCode}`, async () => {
    assert.equal(
      (await addHorsePhoto(content)).response.body.error.code,
      expectedCode,
    );
  });
}

test("listing another user's photo key does not grant access to it", async () => {
  const { photoKey } = await addHorsePhoto();
  const unrelatedUser = await server.createUser();

  await postHorse(unrelatedUser, { photoKeys: [photoKey] });

  assert.equal(
    (await unrelatedUser.api.get(`/api/photos/${photoKey}/full`)).status,
    404,
  );
});

test("another user cannot upload to a photo's key", async () => {
  const { photoKey } = await addHorsePhoto();

  const { status } = await uploadPhoto(
    await server.createUser(),
    photoKey,
    await createGeotaggedJpeg(),
  );

  assert.equal(status, 404);
});

test('clean-up removes only the files that no record has listed for 45 days', async () => {
  const linked = await addHorsePhoto();
  const unlinked = await addHorsePhoto();
  await unlinked.user.api.patch(`/api/horses/${unlinked.horse.id}`, {
    photoKeys: [],
  });

  await removeOrphanedPhotosJob.run(server.context);
  await removeOrphanedPhotosJob.run({
    ...server.context,
    now: () => new Date(Date.now() + 46 * DAY_MS),
  });

  const hasFile = ({ photoKey }) =>
    existsSync(
      getPhotoPath(server.context.config.mediaDirectory, photoKey, 'full'),
    );
  assert.deepEqual([hasFile(linked), hasFile(unlinked)], [true, false]);
});

test("a ride's photo is not served to the horse's team", async () => {
  const { owner, member, horse } = await createSharedHorse(server);
  const photoKey = await attachPhoto(
    member,
    'rides',
    await postManualRide(member, horse),
  );

  const { status } = await owner.api.get(`/api/photos/${photoKey}/full`);

  assert.equal(status, 404);
});

test('an upload above the daily limit is refused', async () => {
  const user = await server.createUser();
  const photoKey = randomUUID();
  await postHorse(user, { photoKeys: [photoKey] });
  await server.context.rateLimits.consume(
    UPLOAD_RATE_LIMIT,
    user.id,
    UPLOAD_RATE_LIMIT.limit,
  );

  const { status } = await uploadPhoto(
    user,
    photoKey,
    await createGeotaggedJpeg(),
  );

  assert.equal(status, 429);
});
