import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../index.js';

export const ReadOnlyHorseBanner = ({ horse }) => {
  const { t } = useTranslation('horses');
  const navigation = useNavigation();
  if (!horse.isReadOnly) {
    return null;
  }
  const isOwner = horse.role === 'owner';
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('readOnly.badge')}
      message={t(isOwner ? 'readOnly.owner' : 'readOnly.team', {
        name: horse.name,
      })}
      actionLabel={isOwner ? t('plans:activeHorses.choose') : undefined}
      onAction={() => navigation.navigate('ActiveHorses')}
    />
  );
};
