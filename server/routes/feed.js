import { feedPostType } from '@hoofspoor/shared/feed.js';
import { defineIdField } from '@hoofspoor/shared/fields.js';
import { z } from 'zod';
import { requireShareableRecord } from '../access/feed.js';
import { requireGroupAdmin, requireGroupMember } from '../access/groups.js';
import { requireSameUser } from '../access/users.js';
import { parseInput } from '../errors.js';
import {
  deleteGroupPost,
  deleteMatchingPost,
  feedPostTable,
  loadFeedPage,
} from '../queries/feed.js';
import { medalTable } from '../queries/medals.js';
import { rideTable } from '../queries/rides.js';
import { emitGroupEvent, emitGroupUpdate } from '../services/groups.js';
import { parseRecordId } from '../sync/resourceRoutes.js';
import { rideShareResource } from './rideShares.js';

const pageSchema = z.object({
  cursor: z.coerce.number().int().min(1).default(Number.MAX_SAFE_INTEGER),
});
const postParamsSchema = z.object({
  id: defineIdField(),
  postId: defineIdField(),
});

const requireAuthor = ({ user, record }) =>
  requireSameUser(user, record.authorId);

const feedPostResource = {
  type: feedPostType,
  table: feedPostTable,
  immutableFields: ['groupId', 'rideId', 'medalId'],

  async prepareCreate(request) {
    const { transaction, user, values } = request;
    await requireGroupMember(request, values.groupId);
    await requireShareableRecord(
      request,
      values.rideId ? rideTable : medalTable,
      values.rideId ?? values.medalId,
    );
    // Two phones can queue the same share; the later one replaces the earlier.
    await deleteMatchingPost(transaction, values);
    return { authorId: user.id };
  },
  afterCreate: ({ transaction, context, record }) =>
    emitGroupEvent(transaction, context, record.groupId, 'feed:new'),

  prepareUpdate: requireAuthor,
  afterUpdate: emitGroupUpdate,

  prepareDelete: requireAuthor,
  afterDelete: emitGroupUpdate,
};

export const feedFeature = {
  resources: [feedPostResource, rideShareResource],

  registerRoutes(router, context) {
    const { database, now } = context;

    router.get(
      '/api/groups/:id/feed',
      async ({ user, params, query }, response) => {
        const groupId = parseRecordId(params);
        const { cursor } = parseInput(pageSchema, query);
        const viewer = { id: user.id, requestTime: now() };
        // One snapshot, so that no post is returned without its subject.
        const page = await database.runTransaction(
          async transaction => {
            await requireGroupMember({ transaction, context, user }, groupId);
            return loadFeedPage(transaction, { groupId, cursor, viewer });
          },
          { isolation: 'repeatable read' },
        );
        response.json(page);
      },
    );

    router.delete(
      '/api/groups/:id/feed/:postId',
      async ({ user, params }, response) => {
        const { id: groupId, postId } = parseInput(postParamsSchema, params);
        await database.runTransaction(async transaction => {
          await requireGroupAdmin({ transaction, context, user }, groupId);
          await deleteGroupPost(transaction, groupId, postId);
          emitGroupEvent(transaction, context, groupId, 'group:update');
        });
        response.status(204).end();
      },
    );
  },
};
