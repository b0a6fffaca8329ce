import { listDates } from '@hoofspoor/shared/dates.js';
import { group, sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { groupColorsByDate } from '../../utils/agendaColors.js';
import { Card, TextButton, WeekdaySelector } from '../index.js';
import { WeekGridRow } from './WeekGridRow.js';

const COLLAPSED_ROW_COUNT = 4;

/** The week strip over one row per horse. A day or a row filters the agenda. */
export const WeekGrid = ({
  weekStart,
  horses,
  items,
  filter,
  onFilterChange,
}) => {
  const { t } = useTranslation('dashboard');
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = listDates(weekStart, 7);
  const itemsByHorse = group(items, item => item.horseId);
  const isCollapsible = horses.length > COLLAPSED_ROW_COUNT;
  const orderedHorses = isCollapsible
    ? sort(horses, horse => !itemsByHorse.has(horse.id))
    : horses;
  const visibleHorses = isExpanded
    ? orderedHorses
    : orderedHorses.slice(0, COLLAPSED_ROW_COUNT);

  const toggleFilter = (field, value) =>
    onFilterChange({
      ...filter,
      [field]: filter[field] === value ? null : value,
    });

  return (
    <Card isPadded={false} gap="none" style={styles.card}>
      <WeekdaySelector
        weekStart={weekStart}
        selectedDate={filter.date}
        dotsByDate={groupColorsByDate(items)}
        onSelect={date => toggleFilter('date', date)}
      />
      {visibleHorses.map(horse => (
        <WeekGridRow
          key={horse.id}
          horse={horse}
          dates={dates}
          items={itemsByHorse.get(horse.id) ?? []}
          isSelected={filter.horseId === horse.id}
          onPress={() => toggleFilter('horseId', horse.id)}
        />
      ))}
      {isCollapsible ? (
        <TextButton
          label={
            isExpanded
              ? t('showFewerHorses')
              : t('showAllHorses', { count: horses.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  toggle: { alignSelf: 'center' },
});
