import { FEATURE_TIERS, hasFeature } from '@hoofspoor/shared/tiers.js';
import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../account/useAccount.js';

export const useFeatureGate = feature => {
  const navigation = useNavigation();
  const isUnlocked = hasFeature(useCurrentUser().tier, feature);
  const openPaywall = () => navigation.navigate('Paywall', { feature });
  return {
    isUnlocked,
    requiredTier: FEATURE_TIERS[feature],
    openPaywall,
    /** Returns `action`, or a handler that opens the Paywall while locked. */
    guardAction: action => (isUnlocked ? action : openPaywall),
  };
};
