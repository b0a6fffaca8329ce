import { groupType, joinGroupSchema } from '@hoofspoor/shared/groups.js';
import { requireGroupAdmin } from '../access/groups.js';
import { parseInput } from '../errors.js';
import { listContacts } from '../queries/contacts.js';
import {
  GROUP_ROOMS_QUERY,
  groupTable,
  listMemberships,
} from '../queries/groups.js';
import { getNetworkKey } from '../services/accountRateLimits.js';
import { joinGroupByCode } from '../services/groupInvites.js';
import {
  addGroupMember,
  emitGroupEvent,
  generateInviteCode,
  removeGroupMember,
  renewInviteCode,
} from '../services/groups.js';
import { announcementResource } from './announcements.js';
import { groupMemberResource, leaveGroupAction } from './groupMembers.js';

const requireAdmin = async request => {
  await requireGroupAdmin(request, request.id);
};

const emitToMembers = ({ transaction, context, id }) =>
  emitGroupEvent(transaction, context, id, 'group:update');

const groupResource = {
  type: groupType,
  table: groupTable,

  prepareCreate: () => ({ inviteCode: generateInviteCode() }),
  afterCreate: ({ transaction, context, user, id }) =>
    addGroupMember(transaction, context, {
      groupId: id,
      userId: user.id,
      isAdmin: true,
    }),

  prepareUpdate: requireAdmin,
  afterUpdate: emitToMembers,

  prepareDelete: requireAdmin,
  afterDelete: emitToMembers,

  actions: {
    leave: leaveGroupAction,
    'renew-code': {
      async run(request) {
        await requireAdmin(request);
        await renewInviteCode(request.transaction, request.id);
        emitToMembers(request);
      },
    },
  },
};

export const groupsFeature = {
  resources: [groupResource, groupMemberResource, announcementResource],
  scopeQueries: [GROUP_ROOMS_QUERY],
  roomQueries: [GROUP_ROOMS_QUERY],

  registerRoutes(router, context) {
    router.post('/api/groups/join', async (request, response) => {
      const { inviteCode } = parseInput(joinGroupSchema, request.body);
      response.json({
        record: await joinGroupByCode(context, {
          userId: request.user.id,
          networkKey: getNetworkKey(request),
          inviteCode,
        }),
      });
    });

    router.get('/api/contacts', async ({ user }, response) => {
      response.json({
        contacts: await listContacts(context.database, user.id),
      });
    });
  },

  async beforeUserDelete(transaction, user, context) {
    for (const membership of await listMemberships(transaction, user.id)) {
      await removeGroupMember(transaction, context, membership);
    }
  },
};
