import { stableStaffType, stableType } from '@hoofspoor/shared/stables.js';
import { requireStableManager, requireYardMember } from '../access/stables.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { ApiError } from '../errors.js';
import { arenaBookingTable } from '../queries/arenas.js';
import { demoteMember, lockGroup } from '../queries/groups.js';
import {
  findStable,
  listYardMemberIds,
  STABLE_SCOPES_QUERY,
  stableStaffTable,
  stableTable,
  YARD_SCOPES_QUERY,
} from '../queries/stables.js';
import {
  addGroupMember,
  createGroup,
  publishGroupChange,
} from '../services/groups.js';
import { emitToYard } from '../services/stableEvents.js';

const createYardGroup = ({ transaction, context, user }, name) =>
  createGroup(transaction, context, { name, kind: 'yard', adminId: user.id });

/** Makes the manager an admin of the yard group again, or replaces a deleted group. */
const restoreYardGroup = async request => {
  const { transaction, context, user, id } = request;
  const { groupId, name } = await requireStableManager(request, id);
  if (groupId) {
    await addGroupMember(transaction, context, {
      groupId,
      userId: user.id,
      isAdmin: true,
    });
  } else {
    const group = await createYardGroup(request, name);
    await stableTable.updateRow(transaction, id, { groupId: group.id });
  }
};

const stableResource = {
  type: stableType,
  table: stableTable,

  async prepareCreate(request) {
    const { user, values } = request;
    requireFeature(user, 'stable');
    const group = await createYardGroup(request, values.name);
    return { ownerId: user.id, groupId: group.id };
  },

  async prepareUpdate(request) {
    await requireStableManager(request, request.id);
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.ownerId),

  actions: { 'restore-group': { run: restoreYardGroup } },
};

/** Sends again the records that are masked according to the viewer's role. */
const publishRoleChange = async ({ transaction, context, record }) => {
  await stableTable.resyncRows(transaction, 'id', record.stableId);
  await arenaBookingTable.resyncRows(transaction, 'stableId', record.stableId);
  await emitToYard(transaction, context, record.stableId);
};

/** Revokes the admin role that the manager received on being added. */
const revokeGroupAdmin = async ({ transaction, context, record }) => {
  const { groupId } = await findStable(transaction, record.stableId);
  if (groupId) {
    await lockGroup(transaction, groupId);
    await demoteMember(transaction, groupId, record.userId);
    await publishGroupChange(transaction, context, groupId);
  }
};

const staffResource = {
  type: stableStaffType,
  table: stableStaffTable,

  async prepareCreate(request) {
    const { transaction, context, user, values } = request;
    const stable = await requireStableManager(request, values.stableId);
    requireSameUser(user, stable.ownerId);
    const memberIds = await listYardMemberIds(transaction, stable.id);
    if (values.userId === user.id || !memberIds.includes(values.userId)) {
      throw new ApiError(
        409,
        'not_a_yard_member',
        'userId must be a yard member other than the owner.',
      );
    }
    if (stable.groupId) {
      await addGroupMember(transaction, context, {
        groupId: stable.groupId,
        userId: values.userId,
        isAdmin: true,
      });
    }
  },

  async prepareDelete(request) {
    const { user, record } = request;
    if (record.userId !== user.id) {
      const stable = await requireYardMember(request, record.stableId);
      requireSameUser(user, stable.ownerId);
    }
  },

  afterCreate: publishRoleChange,

  async afterDelete(request) {
    await revokeGroupAdmin(request);
    await publishRoleChange(request);
  },
};

export const stablesFeature = {
  resources: [stableResource, staffResource],
  scopeQueries: [STABLE_SCOPES_QUERY, YARD_SCOPES_QUERY],
  constraintErrors: {
    stables_one_per_owner: 'stable_exists',
    stable_staff_unique_user: 'already_a_manager',
  },
};
