import assert from 'node:assert/strict';
import { test } from 'node:test';
import { horseType } from '@hoofspoor/shared/horses.js';
import { horseShareType } from '@hoofspoor/shared/horseShares.js';
import { noteType } from '@hoofspoor/shared/notes.js';
import { noticeType } from '@hoofspoor/shared/notices.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { inboxStoreModule } from '../../app/src/store/inbox.js';
import { updateTier } from '../../server/queries/users.js';
import { INVITATION_RATE_LIMIT } from '../../server/services/horseInvitations.js';
import { attachPhoto } from '../support/accountData.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
  postManualRide,
  revokeShare,
  shareHorse,
  transferHorse,
} from '../support/horseShares.js';
import { listRecords, postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const reconnectPhone = async phone => {
  await phone.sync();
  phone.network.mode = 'online';
  await phone.sync();
};

const listFieldValues = async (phone, recordType, field) =>
  (await phone.store.listRecords(recordType)).map(record => record[field]);

const listRefusalCodes = async phone =>
  (await phone.store.outbox.listRefusedWrites()).map(
    write => write.refusal.code,
  );

test('accepting brings rides that are older than the last sync', async () => {
  const { owner, member, horse } = await createOwnerAndMember(suite.server);
  const ride = await postManualRide(owner, horse);
  const phone = await suite.openSyncedPhone(member);

  await shareHorse(owner, horse, member);
  await phone.sync();

  assert.deepEqual(await listFieldValues(phone, rideType, 'id'), [ride.id]);
});

test('a change of role reaches the horse record on the phone', async () => {
  const { owner, member, share } = await createSharedHorse(suite.server);
  const phone = await suite.openSyncedPhone(member);

  await owner.api.patch(`/api/horse-shares/${share.id}`, { role: 'stable' });
  await phone.sync();

  assert.deepEqual(await listFieldValues(phone, horseType, 'role'), ['stable']);
});

test('a revoked rider keeps only their own rides', async () => {
  const { owner, member, horse, share } = await createSharedHorse(suite.server);
  await postManualRide(owner, horse);
  const ownRide = await postManualRide(member, horse);
  const phone = await suite.openSyncedPhone(member);

  await revokeShare(owner, share);
  await phone.sync();

  assert.deepEqual(await listFieldValues(phone, rideType, 'id'), [ownRide.id]);
});

test('revoking deletes the downloaded photo files', async () => {
  const { owner, member, horse, share } = await createSharedHorse(suite.server);
  const photoKey = await attachPhoto(owner, 'horses', horse);
  const phone = await suite.openSyncedPhone(member);
  await phone.store.photos.loadPhotoUri(photoKey, 'full');
  assert.equal(phone.services.files.contents.size, 1);

  await revokeShare(owner, share);
  await phone.sync();

  assert.equal(phone.services.files.contents.size, 0);
});

test('a queued acceptance of a withdrawn invitation is listed as refused', async () => {
  const { owner, member, horse } = await createOwnerAndMember(suite.server);
  const share = await inviteToHorse(owner, horse, member.email);
  const phone = await suite.openSyncedPhone(member);
  phone.network.mode = 'offline';
  await phone.store.runAction(horseShareType, share, 'accept');

  await revokeShare(owner, share);
  await reconnectPhone(phone);

  assert.deepEqual(await listRefusalCodes(phone), ['not_found']);
});

test('an invitation over the rate limit does not block later writes', async () => {
  const { owner, member, horse } = await createOwnerAndMember(suite.server);
  const { rateLimits } = suite.server.context;
  for (let index = 0; index < INVITATION_RATE_LIMIT.limit; index += 1) {
    await rateLimits.consume(INVITATION_RATE_LIMIT, owner.id);
  }
  const phone = await suite.openSyncedPhone(owner);

  await phone.store.createRecord(horseShareType, {
    horseId: horse.id,
    email: member.email,
    role: 'rider',
  });
  await phone.store.createRecord(noteType, { body: 'Order teff.' });
  await phone.sync();

  assert.deepEqual(await listRefusalCodes(phone), ['invitation_limit_reached']);
  assert.equal((await listRecords(owner, 'notes')).length, 1);
});

test('a transfer makes the read-only horse of a Free seller writable', async () => {
  const { owner, member, horse } = await createOwnerAndMember(suite.server);
  await postHorse(owner);
  const { id: overLimitHorseId } = await postHorse(owner);
  await updateTier(suite.server.database, owner.id, { tier: 'free' });
  const phone = await suite.openSyncedPhone(owner);

  await transferHorse(owner, horse, member);
  await phone.sync();

  const overLimitHorse = await phone.store.getRecord(
    horseType,
    overLimitHorseId,
  );
  assert.equal(overLimitHorse.isReadOnly, false);
});

test('marking a notice read after its deletion leaves nothing in the outbox', async () => {
  const { owner } = await createSharedHorse(suite.server);
  const phone = await suite.openSyncedPhone(owner, {
    storeModules: [inboxStoreModule],
  });
  const [notice] = await phone.store.listRecords(noticeType);
  await owner.api.delete(`/api/notices/${notice.id}`);

  await phone.store.runAction(noticeType, notice, 'read');
  await phone.sync();

  assert.equal(await phone.store.countUnsyncedItems(), 0);
});
