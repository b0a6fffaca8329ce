import { countDaysBetween } from '@hoofspoor/shared/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useToday.js';
import { formatCareName, formatDueStatus } from '../../utils/careText.js';
import { formatDayMonth } from '../../utils/format.js';
import { StatusTile } from '../index.js';
import { getReminderTone, KIND_ICONS } from './careAppearance.js';

export const CareTile = ({ reminder }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { record, dueDate } = reminder;
  const elapsedFraction =
    countDaysBetween(record.date, today) /
    countDaysBetween(record.date, dueDate);

  return (
    <StatusTile
      icon={KIND_ICONS[record.kind]}
      title={formatCareName(record)}
      value={formatDayMonth(dueDate)}
      detail={formatDueStatus(dueDate, today)}
      tone={getReminderTone(reminder)}
      progress={elapsedFraction}
      onPress={() =>
        navigation.navigate('HealthRecord', { recordId: record.id })
      }
    />
  );
};
