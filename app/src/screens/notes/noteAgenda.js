import { toLocalDate, toLocalTime } from '@hoofspoor/shared/dates.js';
import { noteType } from '@hoofspoor/shared/notes.js';
import { formatNoteTitle } from '../../utils/noteText.js';

const buildAgendaItem = note => ({
  id: note.id,
  kind: 'note',
  date: toLocalDate(note.createdAt),
  time: toLocalTime(note.createdAt),
  horseId: note.horseId,
  title: formatNoteTitle(note),
  screen: 'Note',
  params: { noteId: note.id },
});

/** The user's own notes about a horse, on the day they were written. */
export const noteAgendaSource = {
  topics: [noteType],
  async loadItems({ store, user, from, before }) {
    const notes = await store.listRecords(noteType, {
      index: 'byDate',
      from,
      before,
    });
    return notes
      .filter(note => note.ownerId === user.id && note.horseId)
      .map(buildAgendaItem);
  },
};
