import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { AppText, Banner, Card, Row, Stack } from '../index.js';
import { SetupCard } from './SetupCard.js';

export const ExerciseInstructions = ({ exercise }) => {
  const { t } = useTranslation('exercises');
  return (
    <>
      <SetupCard exercise={exercise} />
      <Card title={t('steps')}>
        {exercise.steps.map((step, index) => (
          <Row key={step} align="flex-start">
            <AppText
              variant="cardTitle"
              tone="accent"
              style={styles.stepNumber}
            >
              {index + 1}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </Row>
        ))}
      </Card>
      <Card title={t('faults')}>
        {exercise.faults.map(({ fault, correction }) => (
          <Stack key={fault} gap="xxs">
            <AppText variant="bodyStrong">{fault}</AppText>
            <AppText tone="secondary">{correction}</AppText>
          </Stack>
        ))}
      </Card>
      <Banner icon={ShieldCheck} message={t(`safety.${exercise.category}`)} />
    </>
  );
};

const styles = StyleSheet.create({
  stepNumber: { minWidth: spacing.lg },
  stepText: { flex: 1 },
});
