import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useLiveryClients } from '../../hooks/stable/useLivery.js';
import { Banner, HorseIcon } from '../index.js';

export const FirstHorseAlert = ({ stable }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { isUnlocked } = useFeatureGate('stable');
  const { clients, isLoading } = useLiveryClients(stable.id);

  if (isLoading || clients.length > 0 || !isUnlocked) {
    return null;
  }
  return (
    <Banner
      icon={HorseIcon}
      message={t('empty.message')}
      onPress={() =>
        navigation.navigate('LiveryOnboarding', { stableId: stable.id })
      }
    />
  );
};
