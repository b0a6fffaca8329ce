import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { HEALTH_KINDS } from '@hoofspoor/shared/health/records.js';
import { ROUTINE_INTERVALS } from '@hoofspoor/shared/health/suggestions.js';
import {
  DISEASES,
  DOSES_BY_DISEASE,
} from '@hoofspoor/shared/health/vaccinations.js';
import { useTranslation } from 'react-i18next';
import { useWatchedEntry } from '../../hooks/health/useHealthForm.js';
import { useCareSuggestions } from '../../hooks/health/useHealthRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatInterval } from '../../utils/careText.js';
import { ChipsField, DateField, TextField } from '../index.js';
import { PhotoField } from '../photos/PhotoField.js';
import { KIND_ICONS } from './careAppearance.js';
import { VaccinationAdvice } from './VaccinationAdvice.js';

export const HealthFields = ({ form }) => {
  const { t } = useTranslation('health');
  const today = useToday();
  const { kind, disease, date } = useWatchedEntry(form);
  const { products, practitioners } = useCareSuggestions({ kind, disease });
  const routineInterval = ROUTINE_INTERVALS[kind];

  return (
    <>
      <ChipsField
        name="kind"
        label={t('fields.kind')}
        options={HEALTH_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
      />
      {kind === 'vaccination' ? (
        <ChipsField
          name="disease"
          label={t('fields.disease')}
          options={DISEASES.map(value => ({
            value,
            label: t(`diseases.${value}`),
          }))}
        />
      ) : null}
      {disease ? (
        <ChipsField
          name="dose"
          label={t('fields.dose')}
          options={DOSES_BY_DISEASE[disease].map(value => ({
            value,
            label: t(`doses.${value}`),
          }))}
        />
      ) : null}
      <DateField name="date" label={t('labels.date')} maximumDate={today} />
      <DateField
        name="nextDue"
        label={t('fields.nextDue')}
        minimumDate={addDaysToDate(date, 1)}
        hint={
          routineInterval
            ? t('form.routineHint', {
                interval: formatInterval(routineInterval),
              })
            : t('form.reminderHint')
        }
        isOptional
      />
      <VaccinationAdvice disease={disease} date={date} />
      <TextField
        name="product"
        label={t('fields.product', { context: kind })}
        suggestions={products}
        isOptional={disease !== 'other'}
      />
      <TextField
        name="practitioner"
        label={t('fields.practitioner')}
        kind="name"
        suggestions={practitioners}
        isOptional
      />
      <TextField
        name="notes"
        label={t('labels.notes')}
        isMultiline
        isOptional
      />
      <PhotoField />
    </>
  );
};
