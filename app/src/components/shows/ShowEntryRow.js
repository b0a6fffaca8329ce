import { useNavigation } from '@react-navigation/native';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';
import {
  formatEntryTitle,
  formatScore,
  getResultBadge,
} from '../../utils/showText.js';
import { ListRow } from '../index.js';

export const ShowEntryRow = ({
  entry,
  title = formatEntryTitle(entry),
  ...rowProps
}) => {
  const navigation = useNavigation();
  const horse = useHorses().horsesById.get(entry.horseId);
  const today = useToday();
  const dateAndHorse = joinDetails([
    formatRelativeDay(entry.date),
    horse?.name,
  ]);
  return (
    <ListRow
      title={title}
      subtitle={`${dateAndHorse}\n${entry.showName}`}
      value={entry.score === null ? null : formatScore(entry)}
      badge={getResultBadge(entry, today)}
      hasChevron={false}
      onPress={() => navigation.navigate('ShowEntry', { entryId: entry.id })}
      {...rowProps}
    />
  );
};
