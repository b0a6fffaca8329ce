import { EXERCISES } from '@hoofspoor/shared/exercises/index.js';
import { useTranslation } from 'react-i18next';
import { LockedState } from '../plans/LockedState.js';

export const LockedExercises = ({ isCompact }) => {
  const { t } = useTranslation('exercises');
  return (
    <LockedState
      feature="exercises"
      title={t('locked.title', { total: EXERCISES.length })}
      message={t('locked.message')}
      isCompact={isCompact}
    />
  );
};
