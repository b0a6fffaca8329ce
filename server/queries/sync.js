// `scopesSql` selects one `scope` per row for the user id in $1.

const OWN_SCOPE_QUERY = "SELECT 'user:' || $1::uuid";

export const buildScopesSql = scopeQueries =>
  [OWN_SCOPE_QUERY, ...scopeQueries].map(query => `(${query})`).join(' UNION ');

export const listScopes = (database, scopesSql, userId) =>
  database.queryColumn(
    `SELECT scope FROM (${scopesSql}) scopes (scope) ORDER BY scope`,
    [userId],
  );

/** Reads the row itself, so it also sees this transaction's uncommitted writes. */
export const isRowVisible = async (
  database,
  scopesSql,
  { userId, table, id },
) => {
  const row = await database.queryOne(
    `SELECT 1 FROM ${table.name} candidate
     WHERE id = $2 AND get_sync_scopes(candidate) && ARRAY(${scopesSql})`,
    [userId, id],
  );
  return row !== null;
};

export const listVisibleIds = (
  database,
  scopesSql,
  { userId, typeName, afterId, limit },
) =>
  database.queryColumn(
    `SELECT DISTINCT entries.record_id
     FROM (${scopesSql}) scopes (scope), LATERAL (
       SELECT record_id FROM sync_entries
       WHERE scope = scopes.scope AND record_type = $2 AND record_id > $3 AND NOT is_removed
       ORDER BY record_id LIMIT $4
     ) entries
     ORDER BY entries.record_id LIMIT $4`,
    [userId, typeName, afterId, limit],
  );

export const listSyncEntries = (database, { scopes, since, until, limit }) =>
  database.query(
    `SELECT entries.* FROM unnest($1::text[]) scopes (scope), LATERAL (
       SELECT * FROM sync_entries
       WHERE scope = scopes.scope AND version > $2 AND version <= $3
       ORDER BY version LIMIT $4
     ) entries
     ORDER BY entries.version LIMIT $4`,
    [scopes, since, until, limit],
  );

export const isRecordDeleted = async (database, typeName, id) => {
  const { isDeleted } = await database.queryOne(
    `SELECT coalesce(bool_and(is_removed), false) AS is_deleted
     FROM sync_entries WHERE record_id = $1 AND record_type = $2`,
    [id, typeName],
  );
  return isDeleted;
};

/** Serialises transactions on a row that may not exist yet. */
export const lockRecordId = (transaction, id) =>
  transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    id,
  ]);

/**
 * Deletes the entries of each of `scopes` whose subject, such as the horse of
 * 'horse:<id>', no longer exists. Other scopes keep their tombstones, which
 * their remaining members have yet to pull.
 */
export const deleteOrphanedScopes = async (transaction, scopes) => {
  // Runs the deferred sync triggers, which would otherwise add entries at commit.
  await transaction.query('SET CONSTRAINTS ALL IMMEDIATE');
  await transaction.query(
    `DELETE FROM sync_entries WHERE scope = ANY (ARRAY(
       SELECT candidate FROM unnest($1::text[]) candidate
       WHERE (SELECT bool_and(is_removed) FROM sync_entries
              WHERE record_id = substring(candidate FROM ':([0-9a-f-]{36})$')::uuid)))`,
    [scopes],
  );
};
