import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { PillButton } from '../index.js';

export const AddEventButton = ({ stable }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const [date] = useSelectedDate();
  return (
    <PillButton
      icon={Plus}
      label={t('event.add')}
      onPress={guardAction(() =>
        navigation.navigate('YardEventForm', { stableId: stable.id, date }),
      )}
    />
  );
};
