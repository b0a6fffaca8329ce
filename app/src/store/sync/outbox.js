import { buildAttachStatements } from '../photoStore.js';
import { getVisibleRecord, loadRecordState } from '../records/recordStates.js';

/** Holds an accepted record until a pull reports its real scopes. */
export const PROVISIONAL_SCOPE = 'provisional';

export const OUTBOX_TOPIC = 'outbox';

// Writes to a record whose creation was refused wait for the user's decision.
const IS_SENDABLE = `refusal IS NULL AND NOT EXISTS (
  SELECT 1 FROM outbox AS creation
  WHERE creation.id = outbox.id AND creation.type = outbox.type
    AND creation.effect = 'create' AND creation.refusal IS NOT NULL)`;

const parseWrite = row => ({
  sequence: row.sequence,
  type: row.type,
  id: row.id,
  effect: row.effect,
  method: row.method,
  path: row.path,
  baseRevision: row.base_revision,
  queuedAt: row.queued_at,
  patch: JSON.parse(row.patch),
  body: JSON.parse(row.body),
  bodyLength: row.body.length,
  refusal: row.refusal ? JSON.parse(row.refusal) : null,
});

const buildDeleteStatement = write => [
  'DELETE FROM outbox WHERE sequence = ?',
  [write.sequence],
];

const buildDiscardStatement = write =>
  write.effect === 'create'
    ? ['DELETE FROM outbox WHERE id = ? AND type = ?', [write.id, write.type]]
    : buildDeleteStatement(write);

/**
 * The durable queue of writes. `writeHandlers[typeName]` may add statements to
 * the transaction that settles a write:
 * - `buildAcceptedStatements({write, record})`
 * - `buildRefusedStatements({write, record, refusal})`: returning statements
 *   takes the write over, so it is not listed as refused.
 */
export const createOutbox = ({ replica, writeHandlers, notifyChange }) => {
  const { database } = replica;

  /** `updateState` mutates the record's state and returns further statements. */
  const changeRecord = (reference, updateState) =>
    replica.runExclusive(async () => {
      const state = await loadRecordState(database, reference);
      const statements = updateState(state);
      await replica.commitStates([state], statements);
      notifyChange(OUTBOX_TOPIC);
      return getVisibleRecord(state);
    });

  const omitWrite = (state, write) =>
    state.writes.filter(({ sequence }) => sequence !== write.sequence);

  const enqueueWrite = ({
    type,
    id,
    effect,
    patch,
    method,
    path,
    body,
    baseRevision = 0,
    statements = [],
  }) =>
    changeRecord({ type, id }, state => {
      state.writes.push({ effect, patch });
      return [
        [
          `INSERT INTO outbox (type, id, effect, patch, method, path, body, base_revision, queued_at)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [
            type,
            id,
            effect,
            JSON.stringify(patch),
            method,
            path,
            JSON.stringify(body),
            baseRevision,
            new Date().toISOString(),
          ],
        ],
        ...buildAttachStatements(body.photoKeys ?? []),
        ...statements,
      ];
    });

  const acceptWrite = (write, record) =>
    changeRecord(write, state => {
      state.writes = omitWrite(state, write);
      state.serverData = record;
      if (state.scopes.size === 0) {
        state.scopes.add(PROVISIONAL_SCOPE);
      }
      const handlerStatements = writeHandlers[
        write.type
      ]?.buildAcceptedStatements?.({ write, record });
      return [buildDeleteStatement(write), ...(handlerStatements ?? [])];
    });

  const refuseWrite = (write, { code, fields, requiredTier }) =>
    changeRecord(write, state => {
      const record = getVisibleRecord(state);
      const refusal = {
        code,
        fields,
        requiredTier,
        record: record ?? state.serverData,
      };
      const handlerStatements = writeHandlers[
        write.type
      ]?.buildRefusedStatements?.({ write, record, refusal });
      state.writes = omitWrite(state, write);
      if (handlerStatements) {
        return [buildDiscardStatement(write), ...handlerStatements];
      }
      return [
        [
          'UPDATE outbox SET refusal = ? WHERE sequence = ?',
          [JSON.stringify(refusal), write.sequence],
        ],
      ];
    });

  const retryWrite = write =>
    changeRecord(write, state => {
      state.writes = [...omitWrite(state, write), write].sort(
        (first, second) => first.sequence - second.sequence,
      );
      return [
        [
          'UPDATE outbox SET refusal = NULL WHERE sequence = ?',
          [write.sequence],
        ],
      ];
    });

  const discardWrite = write =>
    changeRecord(write, () => [buildDiscardStatement(write)]);

  const getNextWrite = async () => {
    const [row] = await database.query(
      `SELECT * FROM outbox WHERE ${IS_SENDABLE} ORDER BY sequence LIMIT 1`,
      [],
    );
    return row ? parseWrite(row) : null;
  };

  const listRefusedWrites = async () => {
    const rows = await database.query(
      'SELECT * FROM outbox WHERE refusal IS NOT NULL ORDER BY sequence',
      [],
    );
    return rows.map(parseWrite);
  };

  /** Newest first. Leaves out the bodies, which may hold whole tracks. */
  const listQueuedWrites = async limit => {
    const writes = await database.query(
      `SELECT sequence, type, id, effect, queued_at AS queuedAt FROM outbox
       WHERE ${IS_SENDABLE} ORDER BY sequence DESC LIMIT ${Number(limit)}`,
      [],
    );
    return Promise.all(
      writes.map(async write => {
        const state = await loadRecordState(database, write);
        return {
          ...write,
          record: getVisibleRecord(state) ?? state.serverData,
        };
      }),
    );
  };

  const countWrites = async () => {
    const [counts] = await database.query(
      `SELECT (SELECT COUNT(*) FROM outbox WHERE ${IS_SENDABLE}) AS queuedWriteCount,
        (SELECT COUNT(*) FROM outbox WHERE refusal IS NOT NULL) AS refusedWriteCount`,
      [],
    );
    return counts;
  };

  return {
    enqueueWrite,
    acceptWrite,
    refuseWrite,
    retryWrite,
    discardWrite,
    getNextWrite,
    listRefusedWrites,
    listQueuedWrites,
    countWrites,
  };
};
