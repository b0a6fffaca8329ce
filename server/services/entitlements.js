import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { ApiError } from '../errors.js';
import {
  deleteGrant,
  insertGrant,
  listActiveEntitlements,
  upsertPurchase,
} from '../queries/entitlements.js';
import { lockUser, updateTier } from '../queries/users.js';
import { updateRiderMedals } from './medals.js';

/** How long a tier outlives its entitlements while the renewal job cannot check them. */
const LAPSE_GRACE_MS = DAY_MS;

// The stores retry a failed renewal payment for up to 60 days.
const LATE_RENEWAL_WINDOW_MS = 60 * DAY_MS;

/** A receipt is verified daily, which also finds refunds, and at its expiry. */
export const getNextCheckTime = (expiresAt, now) => {
  const expiryMs = Date.parse(expiresAt);
  const nowMs = now.getTime();
  if (expiryMs > nowMs) {
    return new Date(Math.min(expiryMs, nowMs + DAY_MS));
  }
  return nowMs - expiryMs < LATE_RENEWAL_WINDOW_MS
    ? new Date(nowMs + DAY_MS)
    : null;
};

// The latest expiry, so that a user never drops to Free while a lower tier is paid for.
const getTierExpiry = entitlements => {
  const expiries = entitlements.map(entitlement => entitlement.expiresAt);
  return expiries.length === 0 || expiries.includes(null)
    ? null
    : new Date(Math.max(...expiries.map(Date.parse)) + LAPSE_GRACE_MS);
};

/** Runs `applyChange(transaction)`, then recomputes and returns the user's tier. */
export const changeEntitlements = ({ database, now }, userId, applyChange) =>
  database.runTransaction(async transaction => {
    await lockUser(transaction, userId);
    await applyChange(transaction);
    const entitlements = await listActiveEntitlements(
      transaction,
      userId,
      now(),
    );
    const tier = entitlements[0]?.tier ?? 'free';
    await updateTier(transaction, userId, {
      tier,
      expiresAt: getTierExpiry(entitlements),
    });
    await updateRiderMedals(transaction, { now }, userId);
    return tier;
  });

/** Replaces the user's earlier grant; 'free' only removes it. Purchases are unaffected. */
export const grantTier = (context, { userId, tier, expiresAt = null }) =>
  changeEntitlements(context, userId, async transaction => {
    await deleteGrant(transaction, userId);
    if (tier !== 'free') {
      await insertGrant(transaction, { userId, tier, expiresAt });
    }
  });

const verifyPurchase = async ({ purchaseVerifier, now }, receipt) => {
  if (!purchaseVerifier) {
    throw new ApiError(
      403,
      'purchases_unavailable',
      'This server has no purchase verifier.',
    );
  }
  const purchase = await purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw new ApiError(400, 'invalid_receipt', 'receipt was not accepted.');
  }
  if (new Date(purchase.expiresAt) <= now()) {
    throw new ApiError(400, 'receipt_expired', 'receipt has expired.');
  }
  return purchase;
};

/** Idempotent: a purchase, a restore and a renewal all take this path. */
export const redeemReceipt = async (context, userId, receipt) => {
  const purchase = await verifyPurchase(context, receipt);
  await changeEntitlements(context, userId, async transaction => {
    const entitlement = await upsertPurchase(transaction, {
      ...purchase,
      userId,
      receipt,
      nextCheckAt: getNextCheckTime(purchase.expiresAt, context.now()),
    });
    if (!entitlement) {
      throw new ApiError(
        409,
        'receipt_in_use',
        'receipt is bound to another account.',
      );
    }
  });
};
