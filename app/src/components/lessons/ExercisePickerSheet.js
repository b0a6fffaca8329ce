import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchExercises } from '../../utils/exerciseSearch.js';
import { joinDetails } from '../../utils/format.js';
import { AppText, ListGroup, ListRow, SearchInput, Sheet } from '../index.js';

export const ExercisePickerSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation('lessons');
  const [searchText, setSearchText] = useState('');
  const exercises = searchExercises({ searchText });

  return (
    <Sheet
      title={t('homework.addExercise')}
      isFullHeight
      onClose={onClose}
      toolbar={
        <SearchInput
          value={searchText}
          onChange={setSearchText}
          placeholder={t('homework.searchExercises')}
        />
      }
    >
      {exercises.length === 0 ? (
        <AppText tone="secondary">{t('form.noMatches')}</AppText>
      ) : null}
      <ListGroup>
        {exercises.map(exercise => (
          <ListRow
            key={exercise.id}
            title={exercise.title}
            subtitle={joinDetails([
              t(`exercises:categories.${exercise.category}`),
              t(`exercises:levels.${exercise.level}`),
            ])}
            hasChevron={false}
            onPress={() => onSelect(exercise)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
