import { getLocalToday } from '@hoofspoor/shared/dates.js';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/index.js';
import { useAccountStore } from './useAccount.js';
import { useSession } from './useSession.js';
import { useShareDownload } from '../data/useShareDownload.js';

/** All but `confirmSignOut` need signal. */
export const useSettingsActions = () => {
  const { t } = useTranslation('settings');
  const store = useAccountStore();
  const { signOut, updateUser } = useSession();
  const shareDownload = useShareDownload();

  const changePassword = passwords =>
    store.api.put('/api/account/password', passwords);

  const correctEmail = async credentials => {
    const { user } = await store.api.put('/api/account/email', credentials);
    await updateUser(user);
  };

  const exportData = async () => {
    await store.requestSync();
    const count = await store.countUnsyncedItems();
    const shouldExport =
      count === 0 ||
      (await confirmAction({
        title: t('export.unsyncedTitle'),
        message: t('export.unsynced', { count }),
        confirmLabel: t('export.anyway'),
      }));
    if (shouldExport) {
      await shareDownload({
        path: '/api/account/export',
        filename: `hoofspoor-${getLocalToday()}.zip`,
        mimeType: 'application/zip',
      });
    }
  };

  const confirmSignOut = async () => {
    const count = await store.countUnsyncedItems();
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message:
        count > 0 ? t('signOut.unsynced', { count }) : t('signOut.synced'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };

  return {
    changePassword,
    correctEmail,
    exportData,
    confirmSignOut,
  };
};
