import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { RECEIPTS_TOPIC } from '../../store/receipts.js';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';
import { useServerView } from '../data/useServerView.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

export const usePlanCatalog = () => {
  const { billing } = useServices();
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: () => billing.getPlans(),
    enabled: Boolean(billing),
  });
  return {
    hasBilling: Boolean(billing),
    plans: data ?? [],
    isLoading,
    refetch,
  };
};

/** The tier of the phone's app store account, which may differ from the user's. */
export const useAppStoreTier = () => {
  const { billing } = useServices();
  const { data } = useQuery({
    queryKey: ['billing', 'tier'],
    queryFn: () => billing.currentTier(),
    enabled: Boolean(billing),
  });
  return data ?? 'free';
};

/** The `{tier, expiresAt, isPurchased}` behind the user's tier, if known. */
export const useCurrentEntitlement = () => {
  const { tier } = useCurrentUser();
  const { data } = useServerView('/api/account/entitlements');
  return data?.entitlements.find(entitlement => entitlement.tier === tier);
};

export const useHasPendingReceipt = () => {
  const { data: receiptCount = 0 } = useStoreQuery({
    key: ['pendingReceiptCount'],
    topics: [RECEIPTS_TOPIC],
    load: store => store.receipts.countUnsyncedItems(),
  });
  return receiptCount > 0;
};

/** The returned function needs signal. It also resends the writes that these horses refused. */
export const useSaveActiveHorses = () => {
  const store = useAccountStore();
  return async horseIds => {
    await store.api.put('/api/account/active-horses', { horseIds });
    const refusedWrites = await store.outbox.listRefusedWrites();
    await store.retryWrites(
      refusedWrites.filter(
        ({ id, refusal }) =>
          refusal.code === 'horse_read_only' &&
          horseIds.includes(refusal.record?.horseId ?? id),
      ),
    );
  };
};
