// A record's state is {type, id, serverData, writes, scopes}: the server's last
// copy, its queued writes in order, and the scopes that make it visible.
import { listIndexKeys, listPhotoReferenceKeys } from './recordKeys.js';

// SQLite on Android 7 allows 999 bound variables in one statement.
const IDS_PER_QUERY = 500;

const queryByIds = async (database, buildSql, ids) => {
  const rows = [];
  for (let offset = 0; offset < ids.length; offset += IDS_PER_QUERY) {
    const chunk = ids.slice(offset, offset + IDS_PER_QUERY);
    rows.push(
      ...(await database.query(buildSql(chunk.map(() => '?').join()), chunk)),
    );
  }
  return rows;
};

const getStateKey = ({ type, id }) => `${type}/${id}`;

/** Loads the state of each `{type, id}` in `references`. */
export const loadRecordStates = async (database, references) => {
  const statesByKey = new Map(
    references.map(({ type, id }) => [
      getStateKey({ type, id }),
      { type, id, serverData: null, writes: [], scopes: new Set() },
    ]),
  );
  const getState = reference => statesByKey.get(getStateKey(reference));
  const ids = [...new Set(references.map(reference => reference.id))];
  const queryRows = async buildSql =>
    (await queryByIds(database, buildSql, ids)).filter(getState);

  for (const row of await queryRows(
    list => `SELECT type, id, server_data FROM records WHERE id IN (${list})`,
  )) {
    getState(row).serverData = JSON.parse(row.server_data);
  }
  for (const row of await queryRows(
    list => `SELECT type, id, scope FROM record_scopes WHERE id IN (${list})`,
  )) {
    getState(row).scopes.add(row.scope);
  }
  for (const row of await queryRows(
    list => `SELECT type, id, sequence, effect, patch FROM outbox
      WHERE id IN (${list}) AND refusal IS NULL ORDER BY sequence`,
  )) {
    getState(row).writes.push({
      sequence: row.sequence,
      effect: row.effect,
      patch: JSON.parse(row.patch),
    });
  }
  return { states: [...statesByKey.values()], getState };
};

export const loadRecordState = async (database, reference) =>
  (await loadRecordStates(database, [reference])).states[0];

const applyWrite = (record, { effect, patch }) => {
  if (effect === 'create') {
    return { ...(record ?? patch), isPending: true };
  }
  if (effect === 'update' && record) {
    return { ...record, ...patch, isPending: true };
  }
  return null;
};

export const getVisibleRecord = ({ serverData, writes }) =>
  writes.reduce(applyWrite, serverData);

/**
 * Returns the statements that replace everything stored for one record.
 * `recordType` is undefined for a type that only a newer release knows; such a
 * record is stored now and indexed after the upgrade.
 */
export const buildStateStatements = (recordType, state) => {
  const { type, id, serverData, writes, scopes } = state;
  const deletions = ['records', 'record_keys', 'record_scopes'].map(table => [
    `DELETE FROM ${table} WHERE id = ? AND type = ?`,
    [id, type],
  ]);
  const record = getVisibleRecord(state);
  if (!serverData && !record) {
    return deletions;
  }
  const keys = [
    ...(record && recordType ? listIndexKeys(recordType, record) : []),
    ...(serverData ? listPhotoReferenceKeys(serverData) : []),
  ];
  return [
    ...deletions,
    [
      'INSERT INTO records (type, id, server_data, local_data) VALUES (?, ?, ?, ?)',
      [
        type,
        id,
        JSON.stringify(serverData),
        writes.length > 0 ? JSON.stringify(record) : null,
      ],
    ],
    ...keys.map(key => [
      'INSERT OR REPLACE INTO record_keys (key, type, id) VALUES (?, ?, ?)',
      [key, type, id],
    ]),
    ...[...scopes].map(scope => [
      'INSERT INTO record_scopes (scope, type, id) VALUES (?, ?, ?)',
      [scope, type, id],
    ]),
  ];
};
