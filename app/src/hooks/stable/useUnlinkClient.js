import { liveryClientType } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/index.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecordActions } from '../data/useRecordActions.js';

/** Returns a function that asks with `message`, then unlinks the client's account. */
export const useUnlinkClient = () => {
  const { t } = useTranslation('livery');
  const user = useCurrentUser();
  const { runAction } = useRecordActions(liveryClientType);

  return async (client, message) => {
    const isConfirmed = await confirmAction({
      title: t('link.unlinkTitle'),
      message,
      confirmLabel: t('link.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(client, 'unlink', {
        localFields: { userId: null },
        // The linked user loses the record, so a replay answers 404.
        isRemoval: client.userId === user.id,
      });
    }
  };
};
