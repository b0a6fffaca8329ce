import { groupMemberType } from '@hoofspoor/shared/groups.js';
import { requireGroupAdmin } from '../access/groups.js';
import { requireSameUser } from '../access/users.js';
import { ApiError } from '../errors.js';
import {
  countOtherMembers,
  groupMemberTable,
  lockGroup,
} from '../queries/groups.js';
import {
  publishGroupChange,
  removeGroupMember,
  renewInviteCode,
} from '../services/groups.js';

const createLastAdminError = () =>
  new ApiError(409, 'last_admin', 'The group would have no admin.');

const requireRemovableMember = async (transaction, { groupId, userId }) => {
  const others = await countOtherMembers(transaction, groupId, userId);
  if (others.memberCount > 0 && others.adminCount === 0) {
    throw createLastAdminError();
  }
};

/** An action on the group, so that a phone hides the group as soon as it is queued. */
export const leaveGroupAction = {
  async run({ transaction, context, user, id }) {
    const member = { groupId: id, userId: user.id };
    await requireRemovableMember(transaction, member);
    await removeGroupMember(transaction, context, member);
  },
};

export const groupMemberResource = {
  type: groupMemberType,
  table: groupMemberTable,

  async prepareUpdate(request) {
    const { transaction, user, record, changes } = request;
    const { groupId, userId } = record;
    if ('isOnBoard' in changes) {
      requireSameUser(user, userId);
    }
    if ('isAdmin' in changes) {
      await lockGroup(transaction, groupId);
      await requireGroupAdmin(request, groupId);
      const others = await countOtherMembers(transaction, groupId, userId);
      if (!changes.isAdmin && others.adminCount === 0) {
        throw createLastAdminError();
      }
    }
  },

  afterUpdate: ({ transaction, context, record }) =>
    publishGroupChange(transaction, context, record.groupId),

  async prepareDelete(request) {
    const { transaction, user, record } = request;
    const { groupId, userId } = record;
    await lockGroup(transaction, groupId);
    if (userId !== user.id) {
      await requireGroupAdmin(request, groupId);
      // The removed member knows the current code and could join again.
      await renewInviteCode(transaction, groupId);
    }
    await requireRemovableMember(transaction, record);
  },

  afterDelete: ({ transaction, context, record }) =>
    removeGroupMember(transaction, context, record),
};
