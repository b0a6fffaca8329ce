import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useOwnedHorses } from '../../hooks/horses/useHorses.js';
import { Banner } from '../index.js';

/** Shown after a downgrade, until the owner has chosen the active horses. */
export const HorseLimitBanner = () => {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { ownedHorses, isOverLimit } = useOwnedHorses();

  if (!isOverLimit || ownedHorses.some(horse => horse.isKeptActive)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('activeHorses.choose')}
      message={t('activeHorses.reason')}
      onPress={() => navigation.navigate('ActiveHorses')}
    />
  );
};
