import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { PillButton } from '../index.js';

export const AddExpenseButton = ({ stable }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  return (
    <PillButton
      icon={Plus}
      label={t('add')}
      onPress={guardAction(() =>
        navigation.navigate('ExpenseForm', { stableId: stable.id }),
      )}
    />
  );
};
