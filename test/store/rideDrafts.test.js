import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { rideType } from '@hoofspoor/shared/rides.js';
import { postHorse } from '../support/records.js';
import { startRidePhone } from '../support/ridePhone.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const saveDraft = (phone, draft, details) =>
  phone.store.rideDrafts.saveDraft(draft.id, {
    horseId: phone.horseId,
    isLesson: false,
    notes: null,
    photoKeys: [],
    ...details,
  });

const countRows = async (phone, table) =>
  (await phone.store.database.query(`SELECT 1 FROM ${table}`, [])).length;

const uploadRide = async phone => {
  const draft = await phone.recordDraft();
  await saveDraft(phone, draft);
  await phone.sync();
  return draft;
};

const saveToDeletedHorse = async (phone, details) => {
  const draft = await phone.recordDraft();
  await phone.user.api.delete(`/api/horses/${phone.horseId}`);
  await saveDraft(phone, draft, details);
  await phone.sync();
  return draft;
};

test('a saved draft leaves the tray but is stored until the server accepts it', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  phone.network.mode = 'offline';
  await uploadRide(phone);
  assert.deepEqual(await phone.store.rideDrafts.listDrafts(), []);
  assert.equal(await countRows(phone, 'ride_drafts'), 1);

  phone.network.mode = 'online';
  await phone.sync();
  assert.equal(await countRows(phone, 'ride_drafts'), 0);
});

test('the server computes the figures that the draft showed', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const draft = await uploadRide(phone);
  const { record } = (await phone.user.api.get(`/api/rides/${draft.id}`)).body;
  assert.deepEqual(record, { ...record, ...draft });
});

test('a refused ride returns to the tray with its details and the reason', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const details = {
    isLesson: true,
    notes: 'Shoulder-in',
    photoKeys: [randomUUID()],
  };
  const draft = await saveToDeletedHorse(phone, details);

  const [returnedDraft] = await phone.store.rideDrafts.listDrafts();
  assert.deepEqual(returnedDraft, {
    ...returnedDraft,
    ...draft,
    ...details,
    refusalCode: 'horse_not_found',
  });
  assert.equal(await phone.store.getRecord(rideType, draft.id), null);
});

test('a refused ride can be saved to another horse', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const draft = await saveToDeletedHorse(phone);
  const { id: horseId } = await postHorse(phone.user, { name: 'Pepper' });
  await saveDraft(phone, draft, { horseId });
  await phone.sync();

  const { record } = (await phone.user.api.get(`/api/rides/${draft.id}`)).body;
  assert.deepEqual(
    [record.horseId, record.distanceM],
    [horseId, draft.distanceM],
  );
});

test('a second phone downloads a track once and then reads it offline', async testContext => {
  const firstPhone = await startRidePhone(testContext, { server });
  const ride = await uploadRide(firstPhone);
  const secondPhone = await startRidePhone(testContext, {
    server,
    user: firstPhone.user,
  });
  await secondPhone.sync();
  await secondPhone.store.rideTracks.loadTrack(ride);

  secondPhone.network.mode = 'offline';
  assert.deepEqual(
    await secondPhone.store.rideTracks.loadTrack(ride),
    await firstPhone.store.rideTracks.loadTrack(ride),
  );
});

test('discarding a draft deletes only its own track', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const ride = await uploadRide(phone);
  await phone.store.rideDrafts.discardDraft((await phone.recordDraft()).id);
  assert.deepEqual(
    await phone.store.database.query('SELECT ride_id FROM ride_tracks', []),
    [{ ride_id: ride.id }],
  );
});

test('the track of a ride deleted elsewhere is removed from the phone', async testContext => {
  const phone = await startRidePhone(testContext, { server });
  const ride = await uploadRide(phone);
  await phone.user.api.delete(`/api/rides/${ride.id}`);
  await phone.sync();
  assert.equal(await countRows(phone, 'ride_tracks'), 0);
});
