import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  FOLLOW_LINK_LIFETIME_MS,
  followLinkType,
  rideProgressSchema,
} from '@hoofspoor/shared/following.js';
import { createNotFoundError, parseInput } from '../errors.js';
import { MESSAGES } from '../followPage/messages.js';
import {
  renderFollowPage,
  setFollowPagePolicy,
} from '../followPage/renderFollowPage.js';
import {
  deleteExpiredFollowLinks,
  deleteFollowLink,
  findFollowLink,
  replaceFollowLink,
  updateFollowLink,
} from '../queries/followLinks.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

const TOKEN_BYTE_COUNT = 16;

const hashToken = token =>
  createHash('sha256').update(token).digest('base64url');

export const followingFeature = {
  jobs: [
    {
      name: 'delete-expired-follow-links',
      cron: '41 * * * *',
      run: ({ database, now }) => deleteExpiredFollowLinks(database, now()),
    },
  ],

  registerRoutes(router, { config, database, now }) {
    const { path } = followLinkType;

    router.post(path, async ({ sessionId }, response) => {
      const id = randomUUID();
      // Hexadecimal, because chat apps drop a trailing "-" or "_" from a link.
      const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
      await database.runTransaction(transaction =>
        replaceFollowLink(transaction, {
          id,
          sessionId,
          tokenHash: hashToken(token),
          expiresAt: new Date(now().getTime() + FOLLOW_LINK_LIFETIME_MS),
        }),
      );
      response
        .status(201)
        .json({ link: { id, url: `${config.publicUrl}/follow/${token}` } });
    });

    router.put(`${path}/:id`, async ({ user, params, body }, response) => {
      const link = await updateFollowLink(database, {
        id: parseRecordId(params),
        userId: user.id,
        progress: parseInput(rideProgressSchema, body),
        now: now(),
      });
      if (!link) {
        throw createNotFoundError();
      }
      response.status(204).end();
    });

    router.delete(`${path}/:id`, async ({ user, params }, response) => {
      await deleteFollowLink(database, parseRecordId(params), user.id);
      // The phone's outbox expects a `record` field.
      response.json({ record: null });
    });
  },

  registerPublicRoutes(router, { database, now }) {
    router.get(
      '/follow/:token',
      setFollowPagePolicy,
      async (request, response) => {
        const tokenHash = hashToken(request.params.token);
        const link = await findFollowLink(database, tokenHash, now());
        const language =
          request.acceptsLanguages(...Object.keys(MESSAGES)) || 'en';
        response
          .status(link ? 200 : 404)
          .send(renderFollowPage({ link, language, now: now() }));
      },
    );
  },
};
