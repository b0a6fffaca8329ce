import { EXERCISES } from '@hoofspoor/shared/exercises/index.js';
import { sort } from 'd3-array';
import { matchesSearch } from './search.js';

const getSearchableText = ({
  title,
  category,
  level,
  aim,
  setup,
  steps,
  faults,
}) =>
  [
    title,
    category,
    level,
    aim,
    setup,
    ...steps,
    ...faults.map(({ fault }) => fault),
  ].join(' ');

/** Lists title matches first. A null `category` or `level` matches all. */
export const searchExercises = ({
  searchText = '',
  category = null,
  level = null,
}) =>
  sort(
    EXERCISES.filter(
      exercise =>
        (category === null || exercise.category === category) &&
        (level === null || exercise.level === level) &&
        matchesSearch(getSearchableText(exercise), searchText),
    ),
    exercise => (matchesSearch(exercise.title, searchText) ? 0 : 1),
  );
