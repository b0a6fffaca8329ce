import { stableStaffType, stableType } from '@hoofspoor/shared/stables.js';
import { requireStableManager, requireYardMember } from '../access/stables.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { ApiError } from '../errors.js';
import {
  listYardMemberIds,
  STABLE_SCOPES_QUERY,
  stableStaffTable,
  stableTable,
  YARD_SCOPES_QUERY,
} from '../queries/stables.js';
import { addGroupMember, createGroup } from '../services/groups.js';
import { emitToYard } from '../services/stableEvents.js';

const createYardGroup = ({ transaction, context, user }, name) =>
  createGroup(transaction, context, { name, kind: 'yard', adminId: user.id });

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

  actions: {
    // Replaces a yard group that was deleted.
    'create-group': {
      async run(request) {
        const stable = await requireStableManager(request, request.id);
        if (!stable.groupId) {
          const group = await createYardGroup(request, stable.name);
          await stableTable.updateRow(request.transaction, stable.id, {
            groupId: group.id,
          });
        }
      },
    },
  },
};

/** Sends again the records that are masked according to the viewer's role. */
const publishRoleChange = async ({ transaction, context, record }) => {
  await stableTable.resyncRows(transaction, 'id', record.stableId);
  await emitToYard(transaction, context, record.stableId);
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
  afterDelete: publishRoleChange,
};

export const stablesFeature = {
  resources: [stableResource, staffResource],
  scopeQueries: [STABLE_SCOPES_QUERY, YARD_SCOPES_QUERY],
  constraintErrors: {
    stables_one_per_owner: 'stable_exists',
    stable_staff_unique_user: 'already_a_manager',
  },
};
