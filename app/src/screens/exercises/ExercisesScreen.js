import {
  EXERCISE_CATEGORIES,
  EXERCISE_LEVELS,
} from '@hoofspoor/shared/exercises/index.js';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '../../components/exercises/ExerciseRow.js';
import { LockedExercises } from '../../components/exercises/LockedExercises.js';
import {
  EmptyState,
  FilterChips,
  ListScreen,
  Screen,
  SearchInput,
  Stack,
  TextTabs,
} from '../../components/index.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { searchExercises } from '../../utils/exerciseSearch.js';

const NO_FILTERS = { searchText: '', category: null, level: null };

export const ExercisesScreen = () => {
  const { t } = useTranslation('exercises');
  const { isUnlocked } = useFeatureGate('exercises');
  const [filters, setFilters] = useState(NO_FILTERS);

  const bindFilter = name => ({
    value: filters[name],
    onChange: value => setFilters({ ...filters, [name]: value }),
  });
  const listOptions = (keyPrefix, values) =>
    [null, ...values].map(value => ({
      value,
      label: t(`${keyPrefix}.${value ?? 'all'}`),
    }));

  if (!isUnlocked) {
    return (
      <Screen title={t('title')}>
        <LockedExercises />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('title')}
      header={
        <Stack gap="sm">
          <SearchInput
            placeholder={t('searchPlaceholder')}
            {...bindFilter('searchText')}
          />
          <TextTabs
            options={listOptions('categories', EXERCISE_CATEGORIES)}
            {...bindFilter('category')}
          />
          <FilterChips
            label={t('level')}
            options={listOptions('levels', EXERCISE_LEVELS)}
            {...bindFilter('level')}
          />
        </Stack>
      }
      data={searchExercises(filters)}
      renderItem={({ item }) => <ExerciseRow exercise={item} />}
      emptyState={
        <EmptyState
          isCompact
          icon={SearchX}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => setFilters(NO_FILTERS)}
        />
      }
    />
  );
};
