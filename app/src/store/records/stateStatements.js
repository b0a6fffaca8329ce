import { splitIntoChunks } from '@hoofspoor/shared/arrays.js';
import { groups } from 'd3-array';
import { listIndexKeys, listPhotoReferenceKeys } from './recordKeys.js';
import {
  buildPlaceholders,
  getVisibleRecord,
  MAX_BOUND_VARIABLES,
} from './recordStates.js';

const COLUMNS_BY_TABLE = {
  records: ['type', 'id', 'server_data', 'local_data'],
  record_keys: ['type', 'id', 'key'],
  record_scopes: ['type', 'id', 'scope'],
};

/**
 * Returns one record's rows by table. `recordType` is undefined for a type that
 * only a newer release knows; such a record is stored now and indexed after the upgrade.
 */
const buildRows = (recordType, state) => {
  const { type, id, serverData, writes, scopes } = state;
  const record = getVisibleRecord(state);
  if (!serverData && !record) {
    return {};
  }
  const localData = writes.length > 0 ? JSON.stringify(record) : null;
  const keys = [
    ...(record && recordType ? listIndexKeys(recordType, record) : []),
    ...(serverData ? listPhotoReferenceKeys(serverData) : []),
  ];
  return {
    records: [[type, id, JSON.stringify(serverData), localData]],
    record_keys: keys.map(key => [type, id, key]),
    record_scopes: [...scopes].map(scope => [type, id, scope]),
  };
};

const buildDeletes = (table, states) =>
  groups(states, state => state.type).flatMap(([type, typeStates]) =>
    splitIntoChunks(typeStates, MAX_BOUND_VARIABLES - 1).map(chunk => [
      `DELETE FROM ${table} WHERE type = ? AND id IN (${buildPlaceholders(chunk)})`,
      [type, ...chunk.map(state => state.id)],
    ]),
  );

const buildInserts = (table, rows) => {
  const columns = COLUMNS_BY_TABLE[table];
  const rowSql = `(${buildPlaceholders(columns)})`;
  const rowsPerStatement = Math.floor(MAX_BOUND_VARIABLES / columns.length);
  return splitIntoChunks(rows, rowsPerStatement).map(chunk => [
    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${chunk.map(() => rowSql)}`,
    chunk.flat(),
  ]);
};

/**
 * Returns the statements that replace everything stored for `states`. Each
 * covers many rows, because the native driver compiles every statement anew.
 */
export const buildStateStatements = (typesByName, states) => {
  const rowSets = states.map(state =>
    buildRows(typesByName.get(state.type), state),
  );
  return Object.keys(COLUMNS_BY_TABLE).flatMap(table => [
    ...buildDeletes(table, states),
    ...buildInserts(
      table,
      rowSets.flatMap(rowSet => rowSet[table] ?? []),
    ),
  ]);
};
