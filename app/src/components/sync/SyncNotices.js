import { isTierAtLeast } from '@hoofspoor/shared/tiers.js';
import { useEffect } from 'react';
import { useAccountStore, useCurrentUser } from '../../hooks/useAccount.js';
import { i18n, translateError } from '../../i18n/i18n.js';
import { showToast } from '../index.js';

const showSyncToast = event => {
  if (event.kind === 'conflict') {
    showToast(
      i18n.t(
        event.conflict.lostFields.length > 0
          ? 'sync:conflict.lost'
          : 'sync:conflict.won',
      ),
    );
  } else if (event.kind === 'refusal') {
    showToast(
      i18n.t('sync:refusedToast', { reason: translateError(event.error) }),
    );
  }
};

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

/** Reports conflicts and refusals, and resends what a lower tier had refused. */
export const SyncNotices = () => {
  const store = useAccountStore();
  const { tier } = useCurrentUser();
  useEffect(() => store.subscribe(showSyncToast), [store]);
  useEffect(() => {
    retryUnlockedWrites(store, tier);
  }, [store, tier]);
  return null;
};
