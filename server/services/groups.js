import { randomInt, randomUUID } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@hoofspoor/shared/groups.js';
import {
  countOtherMembers,
  deleteMember,
  groupTable,
  lockGroup,
  promoteEarliestMember,
  upsertMember,
} from '../queries/groups.js';
import { updateRiderMedals } from './medals.js';

const getGroupRoom = groupId => `group:${groupId}`;

/** Emits `event` with `{groupId}` to the group's room once `transaction` commits. */
export const emitGroupEvent = (transaction, { realtime }, groupId, event) =>
  transaction.afterCommit(() =>
    realtime.emitToRoom(getGroupRoom(groupId), event, { groupId }),
  );

/** The `after…` hook of a resource whose records have a `groupId`. */
export const emitGroupUpdate = ({ transaction, context, record }) =>
  emitGroupEvent(transaction, context, record.groupId, 'group:update');

export const generateInviteCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

export const renewInviteCode = (transaction, groupId) =>
  groupTable.updateRow(transaction, groupId, {
    inviteCode: generateInviteCode(),
  });

/** Sends the group record again, because it carries each viewer's role. */
export const publishGroupChange = async (transaction, context, groupId) => {
  await groupTable.resyncRows(transaction, 'id', groupId);
  emitGroupEvent(transaction, context, groupId, 'group:update');
};

/** Idempotent. Does not check access. */
export const addGroupMember = async (
  transaction,
  context,
  { groupId, userId, isAdmin = false },
) => {
  await lockGroup(transaction, groupId);
  await upsertMember(transaction, { groupId, userId, isAdmin });
  // Earlier rides count towards the group's running challenges.
  await updateRiderMedals(transaction, context, userId);
  transaction.afterCommit(() =>
    context.realtime.joinRoom(userId, getGroupRoom(groupId)),
  );
  await publishGroupChange(transaction, context, groupId);
};

/** Creates a group whose first admin is `adminId`, and returns `{id}`. */
export const createGroup = async (
  transaction,
  context,
  { id = randomUUID(), name, kind, adminId },
) => {
  await groupTable.insertRow(transaction, {
    id,
    name,
    kind,
    inviteCode: generateInviteCode(),
  });
  await addGroupMember(transaction, context, {
    groupId: id,
    userId: adminId,
    isAdmin: true,
  });
  return { id };
};

/**
 * Idempotent. Does not check access. Deletes a group that has no members left,
 * and promotes the earliest member of one that has no admin left.
 */
export const removeGroupMember = async (
  transaction,
  context,
  { groupId, userId },
) => {
  await lockGroup(transaction, groupId);
  await deleteMember(transaction, groupId, userId);
  const { memberCount, adminCount } = await countOtherMembers(
    transaction,
    groupId,
    userId,
  );
  if (memberCount === 0) {
    await groupTable.deleteRow(transaction, groupId);
  } else if (adminCount === 0) {
    await promoteEarliestMember(transaction, groupId);
  }
  transaction.afterCommit(() => {
    context.realtime.leaveRoom(userId, getGroupRoom(groupId));
    context.realtime.emitToUsers([userId], 'share:update', {});
  });
  await publishGroupChange(transaction, context, groupId);
};
