/**
 * Describes a synced record type for both the phone and the server.
 *
 * - `name`: plural kebab-case; its table is the same name in snake_case.
 * - `schema`: the fields that a client may write. Absent for read-only types.
 * - `indexes`: the phone's indexes. Each maps a record to an array of strings,
 *   or to null to leave the record out.
 * - `indexVersion`: increment it when an index function changes, so that
 *   phones rebuild their keys.
 */
export const defineRecordType = ({
  name,
  schema,
  indexes,
  indexVersion = 1,
}) => ({
  name,
  path: `/api/${name}`,
  schema,
  indexes: { all: () => [], ...indexes },
  indexVersion,
});

/** The index key that sorts names regardless of case and accents. */
export const getNameKey = name => name.normalize('NFD').toLowerCase();

/** Request headers that order a queued write against other edits. */
export const WRITE_HEADERS = {
  deviceId: 'x-device-id',
  sequence: 'x-write-sequence',
  ageMs: 'x-write-age-ms',
  baseRevision: 'x-base-revision',
};
