// An index entry is one text key: its parts, each followed by SEPARATOR.
const SEPARATOR = '\t';
const AFTER_SEPARATOR = '\n';

const encodeKey = parts =>
  parts.map(part => `${part ?? ''}${SEPARATOR}`).join('');

/** Returns the lowest key above every key that starts with `parts`. */
const encodeUpperBound = parts =>
  encodeKey(parts).slice(0, -1) + AFTER_SEPARATOR;

export const listIndexKeys = (recordType, record) =>
  Object.entries(recordType.indexes).flatMap(([indexName, getParts]) => {
    const parts = getParts(record);
    return parts ? [encodeKey([recordType.name, indexName, ...parts])] : [];
  });

export const listPhotoReferenceKeys = record =>
  (record.photoKeys ?? []).map(photoKey => `photo:${photoKey}`);

/** SQL condition: a record that the server has stored refers to `photos.key`. */
export const IS_PHOTO_REFERENCED = `EXISTS (
  SELECT 1 FROM record_keys WHERE record_keys.key = 'photo:' || photos.key)`;

// ';' follows ':' in ASCII, so the range covers every key with that prefix.
export const SELECT_REFERENCED_PHOTO_KEYS = `
  SELECT replace(key, 'photo:', '') AS key FROM record_keys
  WHERE record_keys.key > 'photo:' AND record_keys.key < 'photo;'`;

/**
 * Returns the half-open key range of a query. `prefix` fixes the leading parts;
 * `from` and `to` (inclusive) or `before` (exclusive) bound the next part.
 */
export const getKeyRange = (
  recordType,
  { index = 'all', prefix = [], from, to, before },
) => {
  if (!recordType.indexes[index]) {
    throw new Error(`record type "${recordType.name}" has no index "${index}"`);
  }
  const parts = [recordType.name, index, ...prefix];
  const lowerBound = encodeKey(parts) + (from ?? '');
  if (before) {
    return [lowerBound, encodeKey(parts) + before];
  }
  return [lowerBound, encodeUpperBound(to ? [...parts, to] : parts)];
};
