import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useDueCare } from '../../hooks/health/useReminders.js';
import { useYardHorseIds } from '../../hooks/stable/useYardHorseIds.js';
import { StatusTile } from '../index.js';

export const CareDueTile = ({ stable }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const horseIds = useYardHorseIds(stable.id);
  const { overdue, dueSoon } = useDueCare(horseIds);
  const hasOverdue = overdue.length > 0;

  return (
    <StatusTile
      icon={Stethoscope}
      title={t('care.title')}
      value={t('care.count', { count: overdue.length + dueSoon.length })}
      detail={
        hasOverdue
          ? t('care.overdue', { value: overdue.length })
          : t('care.period')
      }
      tone={hasOverdue ? 'danger' : 'success'}
      onPress={() => navigation.navigate('Reminders', { horseIds })}
    />
  );
};
