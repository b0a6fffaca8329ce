import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.js';
import { Banner } from '../index.js';

export const SyncProblemBanner = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { refusedWriteCount, pendingPhotoCount } = useSyncStatus();
  const problemCount = refusedWriteCount + pendingPhotoCount;
  if (problemCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      title={t('problems', { count: problemCount })}
      message={t('problemsMessage')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
};
