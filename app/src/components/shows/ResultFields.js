import { SHOW_RESULTS } from '@hoofspoor/shared/shows/entries.js';
import { hasScores, SCORE_RULES } from '@hoofspoor/shared/shows/scores.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FieldRow, NumberField, TextField } from '../index.js';

export const ResultFields = () => {
  const { t } = useTranslation('shows');
  const [discipline, result] = useWatch({ name: ['discipline', 'result'] });
  const isCompleted = result === 'completed';
  return (
    <>
      <ChipsField
        name="result"
        label={t('result')}
        options={SHOW_RESULTS.map(value => ({
          value,
          label: t(`results.${value}`),
        }))}
      />
      {isCompleted && hasScores(discipline) ? (
        <NumberField
          name="score"
          label={t(`scores.${discipline}.label`)}
          hint={t(`scores.${discipline}.hint`)}
          isInteger={SCORE_RULES[discipline].isInteger}
          isOptional
        />
      ) : null}
      {isCompleted ? (
        <FieldRow>
          <NumberField
            name="placing"
            label={t('placing')}
            isInteger
            isOptional
          />
          <NumberField
            name="starterCount"
            label={t('starters')}
            isInteger
            isOptional
          />
        </FieldRow>
      ) : null}
      <TextField
        name="notes"
        label={t('labels.notes')}
        isMultiline
        isOptional
      />
    </>
  );
};
