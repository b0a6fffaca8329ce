import { getNoteVisibility } from '@hoofspoor/shared/notes.js';
import { createSearchMatcher, normalizeText } from './search.js';

// Normalising costs more than matching, and every keystroke searches the same notes.
const searchableTexts = new WeakMap();

const getSearchableText = note => {
  if (!searchableTexts.has(note)) {
    const text = [note.body, note.horseName, note.ownerName].join(' ');
    searchableTexts.set(note, normalizeText(text));
  }
  return searchableTexts.get(note);
};

/** `visibility` is one of NOTE_VISIBILITIES, or null for all. */
export const filterNotes = (notes, { userId, visibility, searchText }) => {
  const isMatch = createSearchMatcher(searchText);
  return notes.filter(
    note =>
      (visibility === null || getNoteVisibility(note, userId) === visibility) &&
      isMatch(getSearchableText(note)),
  );
};
