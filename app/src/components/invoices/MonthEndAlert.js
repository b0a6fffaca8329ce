import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useUnbilledMonth } from '../../hooks/books/useMonthEnd.js';
import { formatMonth } from '../../utils/format.js';
import { Banner } from '../index.js';

export const MonthEndAlert = ({ stable }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { isUnlocked } = useFeatureGate('stable');
  const month = useUnbilledMonth(stable.id);

  if (!month || !isUnlocked) {
    return null;
  }
  return (
    <Banner
      icon={CalendarCheck}
      title={t('monthEnd.alertTitle')}
      message={t('monthEnd.alertMessage', { month: formatMonth(month) })}
      onPress={() =>
        navigation.navigate('MonthEnd', { stableId: stable.id, month })
      }
    />
  );
};
