import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useFollowing } from '../../hooks/rides/useFollowing.js';
import { AppText, Banner, PillButton, Sheet, showToast } from '../index.js';

const NOTICE_TONES = {
  off: 'neutral',
  offline: 'warning',
  live: 'success',
  delayed: 'warning',
};

export const FollowSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('following');
  const { status, isOnline, sendLink, stopFollowing } = useFollowing();
  const isActive = status !== 'off';
  const notice = isActive || isOnline ? status : 'offline';

  const stopSharing = async () => {
    await stopFollowing();
    onClose();
    showToast(t(status === 'live' ? 'stopped' : 'stoppedOffline'));
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      footer={
        <>
          <PillButton
            variant="dark"
            icon={Send}
            label={t(isActive ? 'sendAgain' : 'send')}
            onPress={sendLink}
          />
          {isActive && (
            <PillButton
              variant="danger"
              label={t('stop')}
              onPress={stopSharing}
            />
          )}
        </>
      }
    >
      <AppText tone="secondary">{t('explanation')}</AppText>
      <Banner tone={NOTICE_TONES[notice]} message={t(`notices.${notice}`)} />
    </Sheet>
  );
};
