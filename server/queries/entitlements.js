import { TIERS } from '@hoofspoor/shared/tiers.js';

/** Returns null when `receiptId` is bound to another user. */
export const upsertPurchase = (
  transaction,
  { userId, receiptId, receipt, tier, expiresAt, nextCheckAt },
) =>
  transaction.queryOne(
    `INSERT INTO entitlements (user_id, receipt_id, receipt, tier, expires_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (receipt_id) DO UPDATE
     SET receipt = $3, tier = $4, expires_at = $5, next_check_at = $6
     WHERE entitlements.user_id = $1
     RETURNING id`,
    [userId, receiptId, receipt, tier, expiresAt, nextCheckAt],
  );

export const insertGrant = (transaction, { userId, tier, expiresAt }) =>
  transaction.query(
    `INSERT INTO entitlements (user_id, tier, expires_at, next_check_at)
     VALUES ($1, $2, $3, $3)`,
    [userId, tier, expiresAt],
  );

export const deleteGrant = (transaction, userId) =>
  transaction.query(
    'DELETE FROM entitlements WHERE user_id = $1 AND receipt IS NULL',
    [userId],
  );

/** Changes nothing if the receipt was replaced after `entitlement` was read. */
export const updateEntitlement = (
  transaction,
  entitlement,
  { tier, expiresAt, nextCheckAt },
) =>
  transaction.query(
    `UPDATE entitlements SET tier = $3, expires_at = $4, next_check_at = $5
     WHERE id = $1 AND receipt IS NOT DISTINCT FROM $2`,
    [entitlement.id, entitlement.receipt, tier, expiresAt, nextCheckAt],
  );

/** Highest tier first, then latest expiry. */
export const listActiveEntitlements = (database, userId, now) =>
  database.query(
    `SELECT tier, expires_at, receipt IS NOT NULL AS is_purchased FROM entitlements
     WHERE user_id = $1 AND (expires_at IS NULL OR expires_at > $2)
     ORDER BY array_position($3, tier) DESC, expires_at DESC NULLS FIRST`,
    [userId, now, TIERS],
  );

export const listDueEntitlements = (database, now, limit) =>
  database.query(
    `SELECT id, user_id, tier, receipt, expires_at FROM entitlements
     WHERE next_check_at <= $1 ORDER BY next_check_at LIMIT $2`,
    [now, limit],
  );

export const updateNextCheck = (database, id, nextCheckAt) =>
  database.query('UPDATE entitlements SET next_check_at = $2 WHERE id = $1', [
    id,
    nextCheckAt,
  ]);
