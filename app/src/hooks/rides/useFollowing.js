import { useTranslation } from 'react-i18next';
import { useStore as useZustandStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccountStore } from '../account/useAccount.js';
import { useIsOnline } from '../sync/useSyncStatus.js';

/** `status` is off, live, or delayed (on, but positions are not reaching the server). */
export const useFollowing = () => {
  const { t } = useTranslation('following');
  const { share } = useServices();
  const { following } = useAccountStore();
  const { link, isDelayed } = useZustandStore(following.state);
  const isOnline = useIsOnline();
  const activeStatus = isDelayed || !isOnline ? 'delayed' : 'live';

  const sendLink = async () => {
    const activeLink = await following.startFollowing();
    if (activeLink) {
      await share.shareText({
        title: t('title'),
        message: t('shareMessage', { url: activeLink.url }),
      });
    }
  };

  return {
    status: link ? activeStatus : 'off',
    isOnline,
    sendLink,
    stopFollowing: following.stopFollowing,
  };
};
