import { noteType } from '@hoofspoor/shared/notes.js';
import { useTranslation } from 'react-i18next';
import { HorseField } from '../../components/horses/HorseField.js';
import { FormScreen, TextField } from '../../components/index.js';
import { NoteSharingFields } from '../../components/notes/NoteSharingFields.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/useAccount.js';
import { useContacts } from '../../hooks/useContacts.js';
import { useHorses } from '../../hooks/useHorses.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';

/** Includes the note's current horse and recipients, even if the user has lost access to them. */
const useNoteOptions = note => {
  const { horses, horsesById } = useHorses();
  const { contacts, contactsById } = useContacts();
  const formerHorses =
    note?.horseId && !horsesById.has(note.horseId)
      ? [{ id: note.horseId, name: note.horseName, photoKeys: [] }]
      : [];
  const formerContacts = (note?.sharedUsers ?? []).filter(
    ({ id }) => !contactsById.has(id),
  );
  return {
    horses: [...horses, ...formerHorses],
    people: [...contacts, ...formerContacts],
  };
};

const NoteForm = ({ note, defaultHorseId = null, navigation }) => {
  const { t } = useTranslation('notes');
  const user = useCurrentUser();
  const { horses, people } = useNoteOptions(note);
  const form = useRecordForm({
    recordType: noteType,
    record: note,
    defaultValues: {
      body: '',
      horseId: defaultHorseId,
      sharedUserIds: [],
      sharedGroupIds: [],
    },
    getLocalFields: ({ horseId, sharedUserIds }) => ({
      ownerId: user.id,
      ownerName: user.displayName,
      horseName: horses.find(({ id }) => id === horseId)?.name ?? null,
      sharedUsers: people.filter(({ id }) => sharedUserIds.includes(id)),
    }),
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
