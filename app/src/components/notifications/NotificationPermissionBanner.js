import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { Banner } from '../index.js';

/** Renders nothing unless the notification permission is denied. */
export const NotificationPermissionBanner = () => {
  const { t } = useTranslation('health');
  const { permission, openSettings } = useNotificationPermission();
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alerts.deniedTitle')}
      message={t('alerts.deniedMessage')}
      actionLabel={t('actions.openSettings')}
      onAction={openSettings}
    />
  );
};
