import assert from 'node:assert/strict';
import { listRecords, postHorse, postRecord } from './records.js';

const acceptInvitation = async (user, typeName, invitation) => {
  const { status, body } = await user.api.post(
    `/api/${typeName}/${invitation.id}/accept`,
  );
  assert.equal(status, 200, JSON.stringify(body));
  return body.record;
};

/** Returns the pending share. */
export const inviteToHorse = (owner, horse, email, role = 'rider') =>
  postRecord(owner, 'horse-shares', { horseId: horse.id, email, role });

/** Invites `member` and accepts as `member`. Returns the accepted share. */
export const shareHorse = async (owner, horse, member, role = 'rider') =>
  acceptInvitation(
    member,
    'horse-shares',
    await inviteToHorse(owner, horse, member.email, role),
  );

export const revokeShare = async (owner, share) => {
  const { status, body } = await owner.api.delete(
    `/api/horse-shares/${share.id}`,
  );
  assert.equal(status, 200, JSON.stringify(body));
};

/** Returns the pending transfer. */
export const offerHorse = (seller, horse, email) =>
  postRecord(seller, 'horse-transfers', { horseId: horse.id, email });

/** Offers the horse to `buyer` and accepts as `buyer`. */
export const transferHorse = async (seller, horse, buyer) =>
  acceptInvitation(
    buyer,
    'horse-transfers',
    await offerHorse(seller, horse, buyer.email),
  );

/** Creates a Basic owner with the horse Storm, and a Free user who has no access yet. */
export const createOwnerAndMember = async server => {
  const owner = await server.createUser({
    tier: 'basic',
    displayName: 'Annelie Botha',
  });
  const member = await server.createUser({ displayName: 'Lerato Mokoena' });
  return { owner, member, horse: await postHorse(owner) };
};

export const createSharedHorse = async (server, role = 'rider') => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  const share = await shareHorse(owner, horse, member, role);
  return { owner, member, horse, share };
};

export const listNoticeKinds = async user =>
  (await listRecords(user, 'notices')).map(notice => notice.kind).sort();

export const listHorseRoles = async user =>
  (await listRecords(user, 'horses')).map(horse => horse.role).sort();

export const buildManualRide = horse => ({
  horseId: horse.id,
  source: 'manual',
  startedAt: '2024-05-04T06:00:00.000Z',
  durationS: 2700,
  distanceM: 7500,
});

export const postManualRide = (user, horse) =>
  postRecord(user, 'rides', buildManualRide(horse));
