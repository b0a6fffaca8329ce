import { v4 as createUuid } from 'uuid';
import { findReceiptPlan, formatReceipt, PLANS } from './plans.js';

/**
 * The `billing` service without an app store. `getOutcome` returns the status
 * of the next purchase: 'purchased', 'cancelled' or 'refused'.
 */
export const createLocalBilling = ({
  getOutcome = () => 'purchased',
  initialReceipts = [],
  onReceiptsChange,
} = {}) => {
  let receipts = initialReceipts;

  return {
    getPlans: async () => PLANS,
    purchase: async planId => {
      if (!PLANS.some(plan => plan.id === planId)) {
        throw new Error(`planId "${planId}" is not in PLANS`);
      }
      const status = getOutcome();
      if (status !== 'purchased') {
        return { status, receipt: null };
      }
      const receipt = formatReceipt(planId, createUuid());
      receipts = [...receipts, receipt];
      onReceiptsChange?.(receipts);
      return { status, receipt };
    },
    restore: async () => receipts,
    currentTier: async () => findReceiptPlan(receipts.at(-1))?.tier ?? 'free',
  };
};
