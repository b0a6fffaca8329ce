/**
 * The app stores' billing, passed to `App` as `services.billing`. Without it
 * the Paywall lists the tiers and offers no purchase.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans The plans on sale.
 * @property {(planId: string) => Promise<PurchaseResult>} purchase Opens the
 *   store's payment sheet. It replaces the store account's current subscription.
 * @property {() => Promise<string[]>} restore The receipts of the store account.
 *   It may prompt for a store password, so it is called only on the user's request.
 * @property {() => Promise<string>} currentTier The store account's tier. It
 *   only prompts a restore: the server decides the user's tier.
 *
 * @typedef {object} Plan
 * @property {string} id
 * @property {'basic' | 'premium' | 'professional'} tier
 * @property {'monthly' | 'annual'} period
 * @property {number} priceCents In ZAR, including VAT.
 *
 * @typedef {object} PurchaseResult
 * @property {'purchased' | 'cancelled' | 'refused'} status
 * @property {string | null} receipt Opaque; the server's verifier reads it.
 */

export const PURCHASE_STATUSES = {
  purchased: 'purchased',
  cancelled: 'cancelled',
  refused: 'refused',
};
