// A record's state is {type, id, serverData, writes, scopes}: the server's last
// copy, its queued writes in order, and the scopes that make it visible.
import { splitIntoChunks } from '@hoofspoor/shared/arrays.js';

// The limit of SQLite on Android 7.
export const MAX_BOUND_VARIABLES = 999;

export const buildPlaceholders = values => values.map(() => '?').join();

const queryByIds = async (database, buildSql, ids) => {
  const rows = [];
  for (const chunk of splitIntoChunks(ids, MAX_BOUND_VARIABLES)) {
    rows.push(
      ...(await database.query(buildSql(buildPlaceholders(chunk)), chunk)),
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
