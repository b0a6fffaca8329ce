import { grantTier } from '../../server/services/entitlements.js';

/** Backs each demo tier with a grant, so that it returns after a trial purchase lapses. */
export const seedPlans = async ({ accounts, context }) => {
  for (const { id, tier } of Object.values(accounts)) {
    await grantTier(context, { userId: id, tier });
  }
};
