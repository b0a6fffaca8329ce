const COMBINING_MARKS = /[\u0300-\u036f]/g;

export const normalizeText = text =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Returns a test of whether a result of normalizeText has every word of `searchText`. */
export const createSearchMatcher = searchText => {
  const words = normalizeText(searchText).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
};

/** True if `text` contains every word of `searchText`, ignoring case and accents. */
export const matchesSearch = (text, searchText) =>
  createSearchMatcher(searchText)(normalizeText(text));
