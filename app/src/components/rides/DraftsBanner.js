import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useRideDrafts } from '../../hooks/rides/useRideDrafts.js';
import { Banner } from '../index.js';

export const DraftsBanner = () => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const count = useRideDrafts().drafts.length;

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Inbox}
      title={t('drafts.count', { count })}
      message={t('drafts.prompt', { count })}
      onPress={() => navigation.navigate('UnsavedRides')}
    />
  );
};
