import { READINESS_QUESTIONS } from '@hoofspoor/shared/outings.js';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Row, Section } from '../index.js';

/** Lists each answer other than 'yes' with its line of advice. */
export const ReadinessAdvice = ({ answers }) => {
  const { t } = useTranslation('outings');
  const questions = READINESS_QUESTIONS.filter(
    question => answers[question] !== 'yes',
  );
  if (questions.length === 0) {
    return null;
  }
  return (
    <Section title={t('readiness.advice')}>
      {questions.map(question => (
        <Card key={question} gap="xs">
          <Row justify="space-between" isWrapping>
            <AppText variant="bodyStrong">
              {t(`questions.${question}.label`)}
            </AppText>
            <Badge
              label={t(`answers.${answers[question]}`)}
              tone={answers[question] === 'no' ? 'danger' : 'warning'}
            />
          </Row>
          <AppText tone="secondary">
            {t(`questions.${question}.advice.${answers[question]}`)}
          </AppText>
        </Card>
      ))}
    </Section>
  );
};
