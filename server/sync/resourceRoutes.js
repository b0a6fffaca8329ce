import { defineIdField } from '@hoofspoor/shared/fields.js';
import { WRITE_HEADERS } from '@hoofspoor/shared/recordType.js';
import { z } from 'zod';
import { parseInput } from '../errors.js';
import {
  createRecord,
  deleteRecord,
  runAction,
  updateRecord,
} from './resourceWrites.js';

const idSchema = z.object({ id: defineIdField() });
const headerInteger = z.coerce.number().int();

const listSchema = z.object({
  afterId: defineIdField().optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

// Without these headers a write counts as made now, on the latest revision.
const writeHeadersSchema = z.object({
  [WRITE_HEADERS.deviceId]: defineIdField().nullable().default(null),
  [WRITE_HEADERS.sequence]: headerInteger.default(0),
  [WRITE_HEADERS.ageMs]: headerInteger.default(0),
  [WRITE_HEADERS.baseRevision]: headerInteger.default(Number.MAX_SAFE_INTEGER),
});

export const parseRecordId = source => parseInput(idSchema, source).id;

const parseWriteHeaders = (requestHeaders, now) => {
  const headers = parseInput(writeHeadersSchema, requestHeaders);
  const ageMs = headers[WRITE_HEADERS.ageMs];
  return {
    deviceId: headers[WRITE_HEADERS.deviceId],
    sequence: headers[WRITE_HEADERS.sequence],
    baseRevision: headers[WRITE_HEADERS.baseRevision],
    // A negative age means a clock that was set in the future: it wins no conflict.
    editedAt: ageMs < 0 ? 0 : now.getTime() - ageMs,
  };
};

/**
 * Registers the REST routes of a resource: `{type, table}` plus optional hooks.
 * A write route exists only if its `prepare…` hook does. Each hook runs in the
 * write's transaction, after the record was found to be visible to the caller.
 *
 * - `prepareCreate({values})`, `prepareUpdate({record, values, changes})`: throw
 *   to refuse, and may return further fields to store.
 * - `prepareDelete({record})`: throws to refuse.
 * - `afterCreate`, `afterUpdate({record, previous})`, `afterDelete`.
 * - `actions: {name: {schema?, run({record, values})}}`: `run` must be idempotent.
 * - `immutableFields`: schema fields that an update ignores.
 */
export const registerResourceRoutes = (router, context, resource) => {
  const { database, records, now } = context;
  const { path } = resource.type;

  const handleWrite = applyWrite => async (request, response) => {
    const { user, headers, params, body = {} } = request;
    const id = parseRecordId(params.id ? params : body);
    const write = parseWriteHeaders(headers, now());
    const { isCreated, ...result } = await database.runTransaction(
      transaction =>
        applyWrite({ transaction, context, user, id, body, write }),
    );
    response.status(isCreated ? 201 : 200).json(result);
  };

  router.get(path, async ({ user, query }, response) => {
    response.json({
      records: await records.listRecords(
        database,
        user.id,
        resource,
        parseInput(listSchema, query),
      ),
    });
  });
  router.get(`${path}/:id`, async ({ user, params }, response) => {
    response.json({
      record: await records.requireRecord(
        database,
        user.id,
        resource.table,
        parseRecordId(params),
      ),
    });
  });
  if (resource.prepareCreate) {
    router.post(
      path,
      handleWrite(request => createRecord(resource, request)),
    );
  }
  if (resource.prepareUpdate) {
    router.patch(
      `${path}/:id`,
      handleWrite(request => updateRecord(resource, request)),
    );
  }
  if (resource.prepareDelete) {
    router.delete(
      `${path}/:id`,
      handleWrite(request => deleteRecord(resource, request)),
    );
  }
  for (const [name, action] of Object.entries(resource.actions ?? {})) {
    router.post(
      `${path}/:id/${name}`,
      handleWrite(request => runAction(resource, action, request)),
    );
  }
};
