import {
  CHALLENGE_PERIODS,
  addPeriods,
  getPeriodStart,
  getStandardChallenge,
} from '@hoofspoor/shared/challenges.js';
import { MEDAL_LEVELS } from '@hoofspoor/shared/medals.js';
import { METRICS } from '@hoofspoor/shared/metrics.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { SegmentedField } from '../index.js';

/** The fields that are fixed once a challenge exists. */
export const ChallengeScheduleFields = ({ form }) => {
  const { t } = useTranslation('challenges');
  const { control, getFieldState, resetField } = form;
  const [period, metric] = useWatch({ control, name: ['period', 'metric'] });
  const currentStart = getPeriodStart(period, useSastToday());

  useEffect(() => {
    resetField('startDate', { defaultValue: currentStart });
  }, [period, currentStart, resetField]);

  // Suggests the standard thresholds, but keeps any that the user typed.
  useEffect(() => {
    const { thresholds } = getStandardChallenge(
      { period, metric },
      currentStart,
    );
    for (const level of MEDAL_LEVELS) {
      if (!getFieldState(`thresholds.${level}`).isDirty) {
        resetField(`thresholds.${level}`, { defaultValue: thresholds[level] });
      }
    }
  }, [period, metric, currentStart, getFieldState, resetField]);

  return (
    <>
      <SegmentedField
        name="metric"
        label={t('form.metric')}
        options={METRICS.map(value => ({
          value,
          label: t(`metrics.${value}`),
        }))}
      />
      <SegmentedField
        name="period"
        label={t('form.period')}
        options={CHALLENGE_PERIODS.map(value => ({
          value,
          label: t(`periods.${value}.length`),
        }))}
      />
      <SegmentedField
        name="startDate"
        label={t('form.start')}
        options={[
          { value: currentStart, label: t(`periods.${period}.current`) },
          {
            value: addPeriods(period, currentStart, 1),
            label: t(`periods.${period}.next`),
          },
        ]}
      />
    </>
  );
};
