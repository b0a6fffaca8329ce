import { useEffect } from 'react';
import { isTierAtLeast } from '@hoofspoor/shared/tiers.js';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';

const retryUnlockedWrites = async (store, tier) => {
  const writes = await store.outbox.listRefusedWrites();
  const unlockedWrites = writes.filter(
    ({ refusal }) =>
      refusal.requiredTier && isTierAtLeast(tier, refusal.requiredTier),
  );
  if (unlockedWrites.length > 0) {
    await store.retryWrites(unlockedWrites);
  }
};

/** Resends the writes that a lower tier had refused. */
export const useUpgradeRetry = () => {
  const store = useAccountStore();
  const { tier } = useCurrentUser();
  useEffect(() => {
    retryUnlockedWrites(store, tier);
  }, [store, tier]);
};
