import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { PillButton } from '../index.js';

export const OnboardButton = ({ stable, clientId, variant }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  return (
    <PillButton
      icon={Plus}
      variant={variant}
      label={t('onboarding.title')}
      onPress={guardAction(() =>
        navigation.navigate('LiveryOnboarding', {
          stableId: stable.id,
          clientId,
        }),
      )}
    />
  );
};
