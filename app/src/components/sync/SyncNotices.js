import { useEffect } from 'react';
import { useAccountStore } from '../../hooks/account/useAccount.js';
import { useUpgradeRetry } from '../../hooks/sync/useUpgradeRetry.js';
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

/** Reports conflicts and refusals, and resends what a lower tier had refused. */
export const SyncNotices = () => {
  const store = useAccountStore();

  useEffect(() => store.subscribe(showSyncToast), [store]);
  useUpgradeRetry();
  return null;
};
