import {
  showEntryFormSchema,
  showEntryType,
} from '@hoofspoor/shared/shows/entries.js';
import { useTranslation } from 'react-i18next';
import { RideableHorsesLoader } from '../../components/horses/RideableHorsesLoader.js';
import { FormScreen } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { EntryFields } from '../../components/shows/EntryFields.js';
import { ResultFields } from '../../components/shows/ResultFields.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const ShowEntryForm = ({ title, entry, horses, defaultValues, onSaved }) => {
  const form = useRecordForm({
    recordType: showEntryType,
    schema: showEntryFormSchema,
    record: entry,
    defaultValues,
    onSaved,
  });
  return (
    <FormScreen title={title} form={form}>
      <EntryFields horses={horses} />
      <ResultFields />
    </FormScreen>
  );
};

/** Params: `entryId` to edit, or optional `initialValues` for a new entry. */
export const ShowEntryFormScreen = ({ navigation, route }) => {
  const { entryId, initialValues } = route.params ?? {};
  const { t } = useTranslation('shows');
  const title = t(entryId ? 'edit' : 'add');
  return (
    <RecordLoader recordType={showEntryType} id={entryId}>
      {entry => (
        <RideableHorsesLoader
          title={title}
          emptyMessage={t('needsHorse')}
          preferredHorseId={initialValues?.horseId}
          isRequired={!entry}
        >
          {({ horses, defaultHorseId }) => (
            <ShowEntryForm
              title={title}
              entry={entry}
              horses={horses}
              defaultValues={{
                ...initialValues,
                horseId: defaultHorseId,
                result: 'entered',
              }}
              onSaved={({ id }) =>
                navigation.popTo('ShowEntry', { entryId: id })
              }
            />
          )}
        </RideableHorsesLoader>
      )}
    </RecordLoader>
  );
};
