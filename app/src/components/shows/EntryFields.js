import { CLASS_SUGGESTIONS } from '@hoofspoor/shared/shows/classes.js';
import { DISCIPLINES } from '@hoofspoor/shared/shows/entries.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecentShowEntries } from '../../hooks/training/useShows.js';
import { HorseField } from '../horses/HorseField.js';
import { ChipsField, DateField, TextField } from '../index.js';

export const EntryFields = ({ horses }) => {
  const { t } = useTranslation('shows');
  const discipline = useWatch({ name: 'discipline' });
  const recentEntries = useRecentShowEntries();
  const recentClassNames = recentEntries
    .filter(entry => entry.discipline === discipline)
    .map(entry => entry.className);
  return (
    <>
      <TextField
        name="showName"
        label={t('showName')}
        kind="name"
        suggestions={recentEntries.map(entry => entry.showName)}
      />
      <DateField name="date" label={t('labels.date')} />
      <HorseField horses={horses} />
      <ChipsField
        name="discipline"
        label={t('discipline')}
        options={DISCIPLINES.map(value => ({
          value,
          label: t(`disciplines.${value}`),
        }))}
      />
      <TextField
        name="className"
        label={t('className')}
        suggestions={[
          ...recentClassNames,
          ...(CLASS_SUGGESTIONS[discipline] ?? []),
        ]}
      />
    </>
  );
};
