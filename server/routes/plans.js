import { activeHorsesSchema, purchaseSchema } from '@hoofspoor/shared/plans.js';
import { requireHorsePermission } from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { parseInput } from '../errors.js';
import { renewEntitlementsJob } from '../jobs/renewEntitlements.js';
import { listActiveEntitlements } from '../queries/entitlements.js';
import { updateActiveHorses } from '../queries/horses.js';
import { findUser, lockUser } from '../queries/users.js';
import { redeemReceipt } from '../services/entitlements.js';

const PURCHASE_RATE_LIMIT = { name: 'purchase', limit: 120, windowS: 3600 };

const registerRoutes = (router, context) => {
  const { database, now, rateLimits, realtime } = context;

  router.get('/api/account/entitlements', async ({ user }, response) => {
    response.json({
      entitlements: await listActiveEntitlements(database, user.id, now()),
    });
  });

  router.post('/api/purchases', async ({ user, body }, response) => {
    const { receipt } = parseInput(purchaseSchema, body);
    await rateLimits.consume(PURCHASE_RATE_LIMIT, user.id);
    await redeemReceipt(context, user.id, receipt);
    realtime.emitToUsers([user.id], 'account:update', {});
    response.json({ user: await findUser(database, user.id, now()) });
  });

  router.put('/api/account/active-horses', async ({ user, body }, response) => {
    const { horseIds } = parseInput(activeHorsesSchema, body);
    await database.runTransaction(async transaction => {
      await lockUser(transaction, user.id);
      for (const horseId of horseIds) {
        const horse = await requireHorsePermission(
          { context, user, transaction },
          horseId,
          'view',
        );
        requireSameUser(user, horse.ownerId);
      }
      await updateActiveHorses(transaction, user.id, horseIds);
    });
    response.status(204).end();
  });
};

export const plansFeature = { registerRoutes, jobs: [renewEntitlementsJob] };
