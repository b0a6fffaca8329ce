import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useDueCare } from '../../hooks/health/useReminders.js';
import { useToday } from '../../hooks/useToday.js';
import { formatReminderLine } from '../../utils/careText.js';
import { Banner } from '../index.js';

export const DueCareBanner = () => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const today = useToday();
  const { overdue, dueSoon } = useDueCare();
  const mostUrgent = overdue[0] ?? dueSoon[0];

  if (!mostUrgent) {
    return null;
  }
  const countLabels = [
    overdue.length > 0 && t('banner.overdue', { count: overdue.length }),
    dueSoon.length > 0 && t('banner.dueSoon', { count: dueSoon.length }),
  ];
  return (
    <Banner
      tone={mostUrgent.isOverdue ? 'danger' : 'warning'}
      icon={BellRing}
      title={t('banner.title', {
        counts: countLabels.filter(Boolean).join(', '),
      })}
      message={formatReminderLine(mostUrgent, today)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
};
