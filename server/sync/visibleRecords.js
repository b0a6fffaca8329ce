import { createNotFoundError } from '../errors.js';
import {
  buildScopesSql,
  isRowVisible,
  listScopes,
  listVisibleIds,
} from '../queries/sync.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Reads synced records on behalf of a user. This is `context.records`. */
export const createVisibleRecords = ({ features, now }) => {
  const resources = features.flatMap(feature => feature.resources ?? []);
  const scopesSql = buildScopesSql(
    features.flatMap(feature => feature.scopeQueries ?? []),
  );

  const loadRecords = (database, userId, table, ids) =>
    table.loadRecords(database, ids, { id: userId, requestTime: now() });

  const findRecord = async (database, userId, table, id) => {
    if (!(await isRowVisible(database, scopesSql, { userId, table, id }))) {
      return null;
    }
    const [record = null] = await loadRecords(database, userId, table, [id]);
    return record;
  };

  const requireRecord = async (database, userId, table, id) => {
    const record = await findRecord(database, userId, table, id);
    if (!record) {
      throw createNotFoundError();
    }
    return record;
  };

  const listRecordIds = (
    database,
    userId,
    type,
    { afterId = LOWEST_ID, limit },
  ) =>
    listVisibleIds(database, scopesSql, {
      userId,
      typeName: type.name,
      afterId,
      limit,
    });

  const listRecords = async (database, userId, { type, table }, page) => {
    const ids = await listRecordIds(database, userId, type, page);
    return loadRecords(database, userId, table, ids);
  };

  return {
    resources,
    scopesSql,
    listScopes: (database, userId) => listScopes(database, scopesSql, userId),
    loadRecords,
    findRecord,
    requireRecord,
    listRecordIds,
    listRecords,
  };
};
