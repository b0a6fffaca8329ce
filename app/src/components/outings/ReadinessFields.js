import {
  READINESS_ANSWERS,
  READINESS_QUESTIONS,
} from '@hoofspoor/shared/outings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  AppText,
  FieldFrame,
  SegmentedControl,
  useFormField,
} from '../index.js';

const QuestionField = ({ question }) => {
  const { t } = useTranslation('outings');
  const name = `answers.${question}`;
  const label = t(`questions.${question}.label`);
  const { value, onChange } = useFormField(name);
  return (
    <FieldFrame name={name} label={label}>
      <AppText style={styles.prompt}>
        {t(`questions.${question}.prompt`)}
      </AppText>
      <SegmentedControl
        label={label}
        value={value}
        onChange={onChange}
        options={READINESS_ANSWERS.map(answer => ({
          value: answer,
          label: t(`answers.${answer}`),
        }))}
      />
    </FieldFrame>
  );
};

export const ReadinessFields = () =>
  READINESS_QUESTIONS.map(question => (
    <QuestionField key={question} question={question} />
  ));

const styles = StyleSheet.create({ prompt: { marginHorizontal: spacing.xs } });
