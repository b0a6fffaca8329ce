import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { EmptyState } from '../index.js';

/** Replaces a gated screen's content. `message` says what the feature gives. */
export const LockedState = ({ feature, title, message, isCompact }) => {
  const { t } = useTranslation('you');
  const { requiredTier, openPaywall } = useFeatureGate(feature);
  return (
    <EmptyState
      icon={Lock}
      title={title}
      message={message}
      actionLabel={t('locked.unlock', { tier: t(`tiers.${requiredTier}`) })}
      onAction={openPaywall}
      isCompact={isCompact}
    />
  );
};
