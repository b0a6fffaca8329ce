import { noteType } from '@hoofspoor/shared/notes.js';
import { useTranslation } from 'react-i18next';
import { HorseField } from '../../components/horses/HorseField.js';
import { FormScreen, TextField } from '../../components/index.js';
import { NoteSharingFields } from '../../components/notes/NoteSharingFields.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useNoteForm } from '../../hooks/notes/useNoteForm.js';

const NoteForm = ({ note, defaultHorseId = null, navigation }) => {
  const { t } = useTranslation('notes');
  const { form, horses, people } = useNoteForm({
    note,
    defaultHorseId,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t(note ? 'edit' : 'add')} form={form}>
      <TextField
        name="body"
        label={t('fields.body')}
        autoFocus={!note}
        isMultiline
      />
      {horses.length > 0 ? (
        <HorseField horses={horses} label={t('fields.horse')} isOptional />
      ) : null}
      <NoteSharingFields people={people} />
    </FormScreen>
  );
};

export const NoteFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={noteType} id={route.params?.noteId}>
    {note => (
      <NoteForm
        note={note}
        defaultHorseId={route.params?.horseId}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
