import { useNavigation } from '@react-navigation/native';
import { groups } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../utils/format.js';
import { AgendaDay, AgendaRow, TextButton } from '../index.js';

// A farrier's day at a large yard has a row for every horse.
const COLLAPSED_ROW_COUNT = 8;

const AgendaListDay = ({ date, items, horsesById, isToday }) => {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <AgendaDay date={date}>
      {visibleItems.map(item => (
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
          isToday={isToday}
          onPress={() => navigation.navigate(item.screen, item.params)}
        />
      ))}
      {visibleItems.length < items.length ? (
        <TextButton
          label={t('showMoreItems', {
            count: items.length - visibleItems.length,
          })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </AgendaDay>
  );
};

/** Renders the sorted items of `useAgenda`, grouped by day. */
export const AgendaList = ({ items }) => {
  const { horsesById } = useHorses();
  const today = useToday();

  return groups(items, item => item.date).map(([date, dayItems]) => (
    <AgendaListDay
      key={date}
      date={date}
      items={dayItems}
      horsesById={horsesById}
      isToday={date === today}
    />
  ));
};
