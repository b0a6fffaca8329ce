import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { PROVISIONAL_SCOPE } from './outbox.js';
import { loadRecordStates } from '../records/recordStates.js';
import { buildSettingStatement, readSetting } from '../settings.js';

// A page of 500 records is about 100 KB compressed.
const PAGE_EXTRA_TIMEOUT_MS = 20000;

/** Applies `{scopes, type, id, record}` changes; a null record leaves its `scopes`. */
const applyChanges = (replica, changes, statements) =>
  replica.runExclusive(async () => {
    const { states, getState } = await loadRecordStates(
      replica.database,
      changes,
    );
    for (const change of changes) {
      const state = getState(change);
      if (change.record) {
        change.scopes.forEach(scope => state.scopes.add(scope));
        state.serverData = change.record;
      } else {
        change.scopes.forEach(scope => state.scopes.delete(scope));
      }
    }
    for (const state of states.filter(({ scopes }) => scopes.size === 0)) {
      state.serverData = null;
    }
    await replica.commitStates(states, statements);
  });

const removeScopeRecords = async (replica, scope) => {
  const references = await replica.database.query(
    'SELECT type, id FROM record_scopes WHERE scope = ?',
    [scope],
  );
  if (references.length > 0) {
    const removals = references.map(({ type, id }) => ({
      type,
      id,
      scopes: [scope],
    }));
    await applyChanges(replica, removals, []);
  }
};

const replaceScopes = async (replica, knownScopes, { scopes, scopeDigest }) => {
  // Cleared first, so that an interruption repeats this step on the next pull.
  await replica.database.executeBatch([
    buildSettingStatement('scopeDigest', null),
  ]);
  for (const scope of knownScopes.filter(known => !scopes.includes(known))) {
    await replica.database.executeBatch([
      ["UPDATE scopes SET cursor = '0' WHERE scope = ?", [scope]],
    ]);
    await removeScopeRecords(replica, scope);
    await replica.database.executeBatch([
      ['DELETE FROM scopes WHERE scope = ?', [scope]],
    ]);
  }
  await replica.database.executeBatch([
    ...scopes.map(scope => [
      "INSERT OR IGNORE INTO scopes (scope, cursor) VALUES (?, '0')",
      [scope],
    ]),
    buildSettingStatement('scopeDigest', scopeDigest),
  ]);
};

/** Newly gained scopes catch up first; after that all scopes share one cursor. */
const getNextRange = scopeRows => {
  const cursors = [...new Set(scopeRows.map(row => Number(row.cursor)))];
  const [since = 0, until] = cursors.sort((first, second) => first - second);
  if (until === undefined) {
    return { since };
  }
  const scopes = scopeRows
    .filter(row => Number(row.cursor) === since)
    .map(row => row.scope);
  return { since, until, scopes };
};

/** After an unfinished first sync or a long gap, even the first page may be full. */
const isBacklogLikely = async database => {
  const lastSyncedAt = await readSetting(database, 'lastSyncedAt');
  return lastSyncedAt
    ? Date.now() - Date.parse(lastSyncedAt) > HOUR_MS
    : (await readSetting(database, 'scopeDigest')) !== null;
};

/** Fetches what changed since the last pull. Returns whether anything did. */
export const pullChanges = async ({ api, replica, onUserLoaded }) => {
  const { database } = replica;
  const hasBacklog = await isBacklogLikely(database);
  let hasChanges = false;
  let isComplete = false;
  while (!isComplete) {
    const scopeRows = await database.query(
      'SELECT scope, cursor FROM scopes',
      [],
    );
    const range = getNextRange(scopeRows);
    const page = await api.sendRequest({
      method: 'POST',
      path: '/api/sync',
      body: {
        ...range,
        scopeDigest: await readSetting(database, 'scopeDigest'),
      },
      extraTimeoutMs: hasChanges || hasBacklog ? PAGE_EXTRA_TIMEOUT_MS : 0,
    });
    await onUserLoaded(page.user);
    if (page.scopes) {
      await replaceScopes(
        replica,
        scopeRows.map(row => row.scope),
        page,
      );
      hasChanges = true;
    } else if (page.cursor !== range.since) {
      await applyChanges(replica, page.changes, [
        [
          'UPDATE scopes SET cursor = ? WHERE cursor = ?',
          [String(page.cursor), String(range.since)],
        ],
      ]);
      hasChanges = true;
    }
    isComplete = !page.scopes && !page.hasMore && range.until === undefined;
  }
  await removeScopeRecords(replica, PROVISIONAL_SCOPE);
  return hasChanges;
};
