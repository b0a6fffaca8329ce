import {
  READINESS_ANSWERS,
  READINESS_QUESTIONS,
} from '@hoofspoor/shared/outings.js';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../index.js';

export const ReadinessFields = () => {
  const { t } = useTranslation('outings');
  const options = READINESS_ANSWERS.map(value => ({
    value,
    label: t(`answers.${value}`),
  }));
  return READINESS_QUESTIONS.map(question => (
    <SegmentedField
      key={question}
      name={`answers.${question}`}
      label={t(`questions.${question}.label`)}
      hint={t(`questions.${question}.prompt`)}
      options={options}
    />
  ));
};
