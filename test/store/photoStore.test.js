import assert from 'node:assert/strict';
import { test } from 'node:test';
import { horseType } from '@hoofspoor/shared/horses.js';
import { createGeotaggedJpeg } from '../support/images.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

/** Returns once the horse is on the server and photo uploads have begun to fail. */
const saveHorseWithFailingUpload = async () => {
  const { user, phone } = await suite.createUserWithPhone();
  const uri = `data:image/jpeg;base64,${(await createGeotaggedJpeg()).toString('base64')}`;
  const photoKey = await phone.store.photos.importPhoto({
    uri,
    mimeType: 'image/jpeg',
  });
  phone.network.mode = 'offline';
  const horse = await phone.store.createRecord(horseType, {
    name: 'Bles',
    sex: 'mare',
    photoKeys: [photoKey],
  });
  await phone.sync();
  Object.assign(phone.network, { mode: 'serverError', faultPattern: /photos/ });
  await phone.sync();
  return { user, phone, horse, photoKey };
};

const attemptUploads = async (phone, attemptCount) => {
  for (let index = 0; index < attemptCount; index += 1) {
    await phone.store.photos.uploadPhotos();
  }
};

test('a photo becomes pending on its third failed attempt', async () => {
  const { phone, photoKey } = await saveHorseWithFailingUpload();

  await attemptUploads(phone, 5);

  const [photo] = await phone.store.database.query(
    'SELECT status, attempt_count FROM photos WHERE key = ?',
    [photoKey],
  );
  assert.deepEqual([photo.status, photo.attempt_count], ['pending', 3]);
});

test('being offline uses up no attempt', async () => {
  const { phone, photoKey } = await saveHorseWithFailingUpload();
  Object.assign(phone.network, { mode: 'offline', faultPattern: /./ });

  await attemptUploads(phone, 5);

  assert.equal(await phone.store.photos.getPhotoStatus(photoKey), 'queued');
});

test('a manual retry uploads a pending photo after a restart', async () => {
  const { user, phone, photoKey } = await saveHorseWithFailingUpload();
  await attemptUploads(phone, 3);
  await phone.restartApp();
  phone.network.mode = 'online';

  await phone.store.photos.requeuePendingPhotos();
  await attemptUploads(phone, 1);

  assert.equal(
    (await user.api.get(`/api/photos/${photoKey}/full`)).status,
    200,
  );
});

test('the files of a deleted record leave the phone', async () => {
  const { user, phone, horse } = await saveHorseWithFailingUpload();
  phone.network.mode = 'online';
  await attemptUploads(phone, 1);

  await user.api.delete(`/api/horses/${horse.id}`);
  await phone.sync();

  assert.equal(phone.services.files.contents.size, 0);
});
