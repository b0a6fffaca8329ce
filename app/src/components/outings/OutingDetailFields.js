import { OUTING_TYPES } from '@hoofspoor/shared/outings.js';
import { useTranslation } from 'react-i18next';
import { useRecentVenues } from '../../hooks/outings/useOutings.js';
import { HorseField } from '../horses/HorseField.js';
import { ChipsField, DateField, TextField } from '../index.js';

export const DETAIL_FIELD_NAMES = ['horseId', 'type', 'date', 'venue'];

export const OutingDetailFields = ({ horses }) => {
  const { t } = useTranslation('outings');
  const recentVenues = useRecentVenues();
  return (
    <>
      <HorseField horses={horses} />
      <ChipsField
        name="type"
        label={t('fields.type')}
        options={OUTING_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
      />
      <DateField name="date" label={t('labels.date')} />
      <TextField
        name="venue"
        label={t('fields.venue')}
        kind="name"
        suggestions={recentVenues}
      />
    </>
  );
};
