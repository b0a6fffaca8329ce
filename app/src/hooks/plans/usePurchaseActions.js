import { useServices } from '../../contexts/ServicesContext.js';
import { PURCHASE_STATUSES } from '../../services/billingService.js';
import { isReceiptRejected } from '../../store/receipts.js';
import { CodedError } from '../../utils/errors.js';
import { useAccountStore } from '../account/useAccount.js';
import { useSession } from '../account/useSession.js';

/** Each action resolves with the user's tier, or rejects with a translatable `code`. */
export const usePurchaseActions = () => {
  const { billing } = useServices();
  const { receipts } = useAccountStore();
  const { updateUser } = useSession();

  const redeemReceipt = async receipt => {
    try {
      const user = await receipts.redeemReceipt(receipt);
      await updateUser(user);
      return user.tier;
    } catch (error) {
      throw error.code && !isReceiptRejected(error)
        ? new CodedError('receipt_pending')
        : error;
    }
  };

  const purchasePlan = async plan => {
    const { status, receipt } = await billing.purchase(plan.id);
    if (status === PURCHASE_STATUSES.cancelled) {
      throw new CodedError('purchase_cancelled');
    }
    if (status !== PURCHASE_STATUSES.purchased) {
      throw new CodedError('purchase_refused');
    }
    return redeemReceipt(receipt);
  };

  /** Succeeds if any receipt is accepted: a store also returns expired ones. */
  const restorePurchases = async () => {
    let tier = null;
    let lastError = new CodedError('nothing_to_restore');
    for (const receipt of await billing.restore()) {
      try {
        tier = await redeemReceipt(receipt);
      } catch (error) {
        lastError = error;
      }
    }
    if (!tier) {
      throw lastError;
    }
    return tier;
  };

  return { purchasePlan, restorePurchases };
};
