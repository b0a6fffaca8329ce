import { noteType } from '@hoofspoor/shared/notes.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useContacts } from '../groups/useContacts.js';
import { useHorses } from '../horses/useHorses.js';
import { useRecordForm } from '../data/useRecordForm.js';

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

export const useNoteForm = ({ note, defaultHorseId, onSaved }) => {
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
    onSaved,
  });
  return { form, horses, people };
};
