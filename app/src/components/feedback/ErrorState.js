import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/i18n.js';
import { EmptyState } from './EmptyState.js';

export const ErrorState = ({ error, onRetry, ...emptyStateProps }) => {
  const { t } = useTranslation();
  const isOffline = (error?.code ?? error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'neutral' : 'warning'}
      title={t(isOffline ? 'errorState.offlineTitle' : 'errorState.title')}
      message={translateError(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
};
