import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/useFeatureGate.js';
import { Banner } from '../index.js';

export const ReadOnlyHorseBanner = ({ horse }) => {
  const { t } = useTranslation('horses');
  const { openPaywall } = useFeatureGate('unlimitedHorses');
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
      actionLabel={isOwner ? t('actions.seePlans') : undefined}
      onAction={isOwner ? openPaywall : undefined}
    />
  );
};
