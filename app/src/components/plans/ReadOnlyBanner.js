import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { Banner } from '../index.js';

/** Heads data that was entered before a downgrade. Renders nothing while unlocked. */
export const ReadOnlyBanner = ({ feature }) => {
  const { t } = useTranslation('you');
  const { isUnlocked, requiredTier, openPaywall } = useFeatureGate(feature);
  if (isUnlocked) {
    return null;
  }
  return (
    <Banner
      icon={Lock}
      message={t('locked.readOnly', { tier: t(`tiers.${requiredTier}`) })}
      actionLabel={t('actions.seePlans')}
      onAction={openPaywall}
    />
  );
};
