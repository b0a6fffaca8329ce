import { getNoteVisibility } from '@hoofspoor/shared/notes.js';
import { matchesSearch } from './search.js';

const getSearchableText = note =>
  [note.body, note.horseName, note.ownerName].join(' ');

/** `visibility` is one of NOTE_VISIBILITIES, or null for all. */
export const filterNotes = (notes, { userId, visibility, searchText }) =>
  notes.filter(
    note =>
      (visibility === null || getNoteVisibility(note, userId) === visibility) &&
      matchesSearch(getSearchableText(note), searchText),
  );
