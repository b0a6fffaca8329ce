import { useNavigation } from '@react-navigation/native';
import { groups } from 'd3-array';
import { useHorses } from '../../hooks/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../utils/format.js';
import { AgendaDay, AgendaRow } from '../index.js';

/** Renders the sorted items of `useAgenda`, grouped by day. */
export const AgendaList = ({ items }) => {
  const navigation = useNavigation();
  const { horsesById } = useHorses();
  const today = useToday();

  return groups(items, item => item.date).map(([date, dayItems]) => (
    <AgendaDay key={date} date={date}>
      {dayItems.map(item => (
        <AgendaRow
          key={item.id}
          kind={item.kind}
          title={item.title}
          subtitle={joinDetails([
            horsesById.get(item.horseId)?.name,
            item.time,
            item.subtitle,
          ])}
          badge={item.badge}
          isDone={item.isDone}
          isToday={date === today}
          onPress={() => navigation.navigate(item.screen, item.params)}
        />
      ))}
    </AgendaDay>
  ));
};
