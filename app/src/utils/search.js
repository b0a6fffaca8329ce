const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = text =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** True if `text` contains every word of `searchText`, ignoring case and accents. */
export const matchesSearch = (text, searchText) => {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
};
