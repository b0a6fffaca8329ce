import { addHours } from 'date-fns/addHours';
import { min as getEarliestDate } from 'date-fns/min';
import {
  listDueEntitlements,
  updateEntitlement,
  updateNextCheck,
} from '../queries/entitlements.js';
import {
  changeEntitlements,
  getNextCheckTime,
} from '../services/entitlements.js';

const BATCH_SIZE = 1000;

/** Returns the entitlement's current `tier`, `expiresAt` and `nextCheckAt`. */
const loadCurrentTerms = async ({ purchaseVerifier, now }, entitlement) => {
  if (!entitlement.receipt) {
    return { ...entitlement, nextCheckAt: null };
  }
  const purchase = purchaseVerifier
    ? await purchaseVerifier.verifyReceipt(entitlement.receipt)
    : entitlement;
  // A receipt that no longer verifies was refunded or revoked, so it ends now.
  const { tier, expiresAt } = purchase ?? {
    tier: entitlement.tier,
    expiresAt: getEarliestDate([entitlement.expiresAt, now()]).toISOString(),
  };
  return { tier, expiresAt, nextCheckAt: getNextCheckTime(expiresAt, now()) };
};

const renewEntitlement = async (context, entitlement) => {
  const terms = await loadCurrentTerms(context, entitlement);
  await changeEntitlements(context, entitlement.userId, transaction =>
    updateEntitlement(transaction, entitlement, terms),
  );
  context.realtime.emitToUsers([entitlement.userId], 'account:update', {});
};

/** Extends renewed purchases, and lowers users.tier on a lapse so that horses resync. */
export const renewEntitlementsJob = {
  name: 'renew-entitlements',
  cron: '*/5 * * * *',
  async run(context) {
    const { database, logger, now } = context;
    for (const entitlement of await listDueEntitlements(
      database,
      now(),
      BATCH_SIZE,
    )) {
      try {
        await renewEntitlement(context, entitlement);
      } catch (err) {
        logger.warn(
          { err, entitlementId: entitlement.id },
          'entitlement check failed',
        );
        await updateNextCheck(database, entitlement.id, addHours(now(), 1));
      }
    }
  },
};
