// A record that carries a value from another table must sync again when that value changes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rideShareType } from '@hoofspoor/shared/feed.js';
import { horseType } from '@hoofspoor/shared/horses.js';
import { liveryInvitationType } from '@hoofspoor/shared/livery.js';
import { noteType } from '@hoofspoor/shared/notes.js';
import { updateTier } from '../../server/queries/users.js';
import { createTestGroup } from '../support/groups.js';
import {
  postManualRide,
  revokeShare,
  shareHorse,
} from '../support/horseShares.js';
import { postHorse, postRecord } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { createYard } from '../support/yard.js';

const suite = setUpStoreSuite();

/** Returns the records on a phone of `user` that synced before and after `applyChange`. */
const syncAroundChange = async (user, recordType, applyChange) => {
  const phone = await suite.openSyncedPhone(user);
  await applyChange();
  await phone.sync();
  return phone.store.listRecords(recordType);
};

test("a note shows its recipient's new name", async () => {
  const { admin, member } = await createTestGroup(suite.server);
  await postRecord(admin, 'notes', {
    body: 'Long rein',
    sharedUserIds: [member.id],
  });

  const [note] = await syncAroundChange(admin, noteType, () =>
    member.api.patch(`/api/users/${member.id}`, {
      displayName: 'Lerato Khumalo',
    }),
  );

  assert.equal(note.sharedUsers[0].displayName, 'Lerato Khumalo');
});

test("a received ride shows its horse's new name", async () => {
  const { admin, member } = await createTestGroup(suite.server);
  const horse = await postHorse(admin);
  const ride = await postManualRide(admin, horse);
  await postRecord(admin, 'ride-shares', {
    rideId: ride.id,
    recipientId: member.id,
  });

  const [share] = await syncAroundChange(member, rideShareType, () =>
    admin.api.patch(`/api/horses/${horse.id}`, { name: 'Donder' }),
  );

  assert.equal(share.ride.horseName, 'Donder');
});

test("a livery invitation shows its stable's new name", async () => {
  const { manager, stable, addClient } = await createYard(suite.server);
  const invitee = await suite.server.createUser();
  await addClient({ email: invitee.email });

  const [invitation] = await syncAroundChange(
    invitee,
    liveryInvitationType,
    () => manager.api.patch(`/api/stables/${stable.id}`, { name: 'Wilgerus' }),
  );

  assert.equal(invitation.stableName, 'Wilgerus');
});

test("a manager whose own share is revoked falls back to the yard's role", async () => {
  const yard = await createYard(suite.server);
  const { client, user: owner } = await yard.addLinkedClient();
  const contract = await yard.addContract(client);
  const horse = await postHorse(owner);
  await owner.api.post(`/api/livery-contracts/${contract.id}/link-horse`, {
    horseId: horse.id,
  });
  const share = await shareHorse(owner, horse, yard.manager, 'co_owner');

  const [syncedHorse] = await syncAroundChange(yard.manager, horseType, () =>
    revokeShare(owner, share),
  );

  assert.equal(syncedHorse.role, 'stable');
});

test("a downgraded yard's third horse becomes writable when a client takes one over", async () => {
  const { manager, addLinkedClient, addContract } = await createYard(
    suite.server,
  );
  const { client, user } = await addLinkedClient();
  const contract = await addContract(client);
  await postHorse(manager);
  await postHorse(manager);
  await updateTier(suite.server.database, manager.id, { tier: 'free' });

  const horses = await syncAroundChange(manager, horseType, () =>
    user.api.post(`/api/livery-contracts/${contract.id}/link-horse`, {}),
  );

  assert.deepEqual(
    horses.map(horse => horse.isReadOnly),
    [false, false, false],
  );
});
