const normalizeText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** Tests whether `text` contains `query`, ignoring case, accents and outer spaces. */
export const matchesSearch = (text, query) =>
  normalizeText(text).includes(normalizeText(query));
