const MAX_TITLE_LENGTH = 60;

/** The note's first line, truncated by code point so that no emoji is split. */
export const formatNoteTitle = note => {
  const [firstLine] = note.body.split('\n', 1);
  const characters = [...firstLine];
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
    : firstLine;
};
