import { MAX_READINESS_SCORE } from '@hoofspoor/shared/outings.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  PillButton,
  Row,
  ScoreRing,
  Stack,
} from '../index.js';
import { getReadinessBadge } from './readinessAppearance.js';

const RING_SIZE = 120;

export const ReadinessCard = ({
  score,
  vaccinationWarningCount,
  onReassess,
}) => {
  const { t } = useTranslation('outings');
  const { label, tone } = getReadinessBadge(score);
  return (
    <Card isDark testID="readiness">
      <Row gap="lg">
        <ScoreRing
          size={RING_SIZE}
          progress={score / MAX_READINESS_SCORE}
          value={String(score)}
          caption={t('readiness.outOf', { maxScore: MAX_READINESS_SCORE })}
          label={t('readiness.title')}
          tone={tone}
        />
        <Stack isFlexible align="flex-start">
          <Stack gap="xs">
            <AppText variant="label" tone="secondary">
              {t('readiness.title')}
            </AppText>
            <AppText variant="heading">{label}</AppText>
          </Stack>
          <PillButton
            size="small"
            label={t('readiness.reassess')}
            onPress={onReassess}
          />
        </Stack>
      </Row>
      {vaccinationWarningCount > 0 ? (
        <Banner
          tone="warning"
          message={t('readiness.vaccinationWarnings', {
            count: vaccinationWarningCount,
          })}
        />
      ) : null}
    </Card>
  );
};
