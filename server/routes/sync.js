import { createHash } from 'node:crypto';
import { flatGroup } from 'd3-array';
import { z } from 'zod';
import { parseInput } from '../errors.js';
import { listSyncEntries } from '../queries/sync.js';
import { registerResourceRoutes } from '../sync/resourceRoutes.js';

const PAGE_SIZE = 500;

const pullSchema = z.object({
  since: z.int().min(0),
  until: z.int().min(0).optional(),
  scopes: z.array(z.string()).optional(),
  scopeDigest: z.string().nullish(),
});

const loadChanges = async (transaction, { records }, userId, entries) => {
  const recordsByKey = new Map();
  for (const { type, table } of records.resources) {
    const ids = entries
      .filter(entry => entry.recordType === type.name && !entry.isRemoved)
      .map(entry => entry.recordId);
    if (ids.length > 0) {
      for (const record of await records.loadRecords(
        transaction,
        userId,
        table,
        ids,
      )) {
        recordsByKey.set(`${type.name}/${record.id}`, record);
      }
    }
  }
  // A record in several of the caller's scopes, as every own ride is, is sent once.
  return flatGroup(
    entries,
    entry => entry.recordType,
    entry => entry.recordId,
    entry => entry.isRemoved,
  ).map(([type, id, isRemoved, recordEntries]) => ({
    scopes: recordEntries.map(entry => entry.scope),
    type,
    id,
    record: isRemoved ? null : (recordsByKey.get(`${type}/${id}`) ?? null),
  }));
};

const loadPage = async (transaction, context, userId, request) => {
  const allowedScopes = await context.records.listScopes(transaction, userId);
  // The digest keeps a refresh small however many horses and groups a user has.
  const scopeDigest = createHash('sha256')
    .update(allowedScopes.join())
    .digest('base64url');
  if (scopeDigest !== request.scopeDigest) {
    return { scopes: allowedScopes, scopeDigest };
  }
  const { since, until } = request;
  const requestedScopes = new Set(request.scopes ?? allowedScopes);
  const entries = await listSyncEntries(transaction, {
    scopes: allowedScopes.filter(scope => requestedScopes.has(scope)),
    since,
    until: until ?? Number.MAX_SAFE_INTEGER,
    limit: PAGE_SIZE,
  });
  const hasMore = entries.length === PAGE_SIZE;
  const lastVersion = entries.at(-1)?.version ?? since;
  return {
    changes: await loadChanges(transaction, context, userId, entries),
    cursor: hasMore ? lastVersion : (until ?? lastVersion),
    hasMore,
  };
};

export const syncFeature = {
  registerRoutes(router, context) {
    router.post('/api/sync', async ({ user, body }, response) => {
      const request = parseInput(pullSchema, body);
      // One snapshot, so that no record is read after it has left the caller's scopes.
      const page = await context.database.runTransaction(
        transaction => loadPage(transaction, context, user.id, request),
        { isolation: 'repeatable read' },
      );
      response.json({ ...page, user });
    });
    for (const resource of context.records.resources) {
      registerResourceRoutes(router, context, resource);
    }
  },
};
