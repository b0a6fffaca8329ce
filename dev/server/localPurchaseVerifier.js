import { addMonths } from 'date-fns/addMonths';
import { findReceiptPlan } from '../standIns/plans.js';

const PERIOD_MONTHS = { monthly: 1, annual: 12 };

/** Accepts the receipts that `createLocalBilling` issues. */
export const createLocalPurchaseVerifier = ({
  now = () => new Date(),
} = {}) => ({
  verifyReceipt: async receipt => {
    const plan = findReceiptPlan(receipt);
    if (!plan) {
      return null;
    }
    return {
      receiptId: receipt,
      tier: plan.tier,
      expiresAt: addMonths(now(), PERIOD_MONTHS[plan.period]).toISOString(),
    };
  },
});
