import { findExercise } from '@hoofspoor/shared/exercises/index.js';
import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ExerciseInstructions } from '../../components/exercises/ExerciseInstructions.js';
import { LockedExercises } from '../../components/exercises/LockedExercises.js';
import {
  AppText,
  Card,
  EmptyState,
  PillButton,
  Screen,
} from '../../components/index.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';

/** `isHomework` opens the exercise on any tier, because a Free pupil reads homework. */
export const ExerciseScreen = ({ navigation, route }) => {
  const { exerciseId, isHomework = false } = route.params;
  const { t } = useTranslation('exercises');
  const { isUnlocked } = useFeatureGate('exercises');
  const exercise = findExercise(exerciseId);

  if (!exercise) {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={exercise.title}
      subtitle={`${t(`categories.${exercise.category}`)} · ${t(`levels.${exercise.level}`)}`}
      footer={
        exercise.category === 'lunging' ? (
          <PillButton
            icon={Timer}
            label={t('openTimer')}
            onPress={() => navigation.navigate('LungeTimer')}
          />
        ) : null
      }
    >
      <Card isDark gap="xs">
        <AppText variant="label" tone="secondary">
          {t('aim')}
        </AppText>
        <AppText variant="cardTitle">{exercise.aim}</AppText>
      </Card>
      {isUnlocked || isHomework ? (
        <ExerciseInstructions exercise={exercise} />
      ) : (
        <LockedExercises isCompact />
      )}
    </Screen>
  );
};
