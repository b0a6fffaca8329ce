import { announcementType } from '@hoofspoor/shared/groups.js';
import { requireGroupAdmin } from '../access/groups.js';
import { requireSameUser } from '../access/users.js';
import { announcementTable } from '../queries/groups.js';
import { emitGroupEvent, emitGroupUpdate } from '../services/groups.js';

export const announcementResource = {
  type: announcementType,
  table: announcementTable,
  immutableFields: ['groupId'],

  async prepareCreate(request) {
    await requireGroupAdmin(request, request.values.groupId);
    return { authorId: request.user.id };
  },

  afterCreate: ({ transaction, context, record }) =>
    emitGroupEvent(transaction, context, record.groupId, 'announcement:new'),

  async prepareUpdate(request) {
    await requireGroupAdmin(request, request.record.groupId);
    requireSameUser(request.user, request.record.authorId);
  },

  afterUpdate: emitGroupUpdate,

  async prepareDelete(request) {
    if (request.record.authorId !== request.user.id) {
      await requireGroupAdmin(request, request.record.groupId);
    }
  },

  afterDelete: emitGroupUpdate,
};
