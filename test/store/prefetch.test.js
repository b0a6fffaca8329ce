import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { decodeTrack } from '@hoofspoor/shared/track/codec.js';
import { thumbnailPrefetchModule } from '../../app/src/store/sync/prefetch.js';
import { rideStoreModules } from '../../app/src/store/rides/index.js';
import { trackPrefetchModule } from '../../app/src/store/rides/trackPrefetch.js';
import { uploadPhoto } from '../../dev/server/uploadPhoto.js';
import { createManualSensors } from '../../dev/simulation/manualSensors.js';
import { createGeotaggedJpeg } from '../support/images.js';
import { postHorse, postRecord } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { createEncodedTrack } from '../support/trackFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const suite = setUpStoreSuite();

const postHorseWithPhoto = async user => {
  const photoKey = randomUUID();
  const horse = await postHorse(user, { photoKeys: [photoKey] });
  await uploadPhoto(user, photoKey, await createGeotaggedJpeg());
  return { horse, photoKey };
};

test('a thumbnail that was never shown loads offline', async () => {
  const { user, phone } = await suite.createUserWithPhone({
    storeModules: [thumbnailPrefetchModule],
  });
  const { photoKey } = await postHorseWithPhoto(user);

  await phone.sync();
  await waitUntil(() => phone.services.files.contents.size === 1);
  phone.network.mode = 'offline';

  assert.match(
    await phone.store.photos.loadPhotoUri(photoKey, 'thumbnail'),
    /thumbnail\.jpg$/,
  );
});

test('a photo that was never uploaded does not block later thumbnails', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  const lowestPhotoKey = '00000000-0000-4000-8000-000000000000';
  await postHorse(user, { photoKeys: [lowestPhotoKey] });
  await postHorseWithPhoto(user);
  await phone.sync();

  await phone.store.photos.downloadMissingThumbnails();

  assert.equal(phone.services.files.contents.size, 1);
});

test('a thumbnail download that failed offline is retried', async () => {
  const { user, phone } = await suite.createUserWithPhone();
  await postHorseWithPhoto(user);
  await phone.sync();
  phone.network.mode = 'offline';
  await assert.rejects(phone.store.photos.downloadMissingThumbnails());
  phone.network.mode = 'online';

  await phone.store.photos.downloadMissingThumbnails();

  assert.equal(phone.services.files.contents.size, 1);
});

test('the track of a ride that was never opened loads offline', async () => {
  const { user, phone } = await suite.createUserWithPhone({
    storeModules: [...rideStoreModules, trackPrefetchModule],
    services: createManualSensors().services,
  });
  const track = createEncodedTrack({ durationS: 60, speedMs: 3 });
  const { id: horseId } = await postHorse(user);
  const ride = await postRecord(user, 'rides', {
    horseId,
    source: 'recorded',
    track,
  });

  await phone.sync();
  await waitUntil(() => phone.store.rideTracks.hasTrack(ride));
  phone.network.mode = 'offline';

  assert.deepEqual(
    await phone.store.rideTracks.loadTrack(ride),
    decodeTrack(track),
  );
});
