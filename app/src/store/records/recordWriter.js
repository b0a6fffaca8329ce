import { dequal } from 'dequal';
import { v4 as createUuid } from 'uuid';

const pickChangedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !dequal(record[field], value),
    ),
  );

/**
 * Turns edits into queued REST requests. Each method resolves, once the write is
 * durable, with the record as the user now sees it. Options:
 * - `localFields`: shown until the server answers, but not sent.
 * - `requestFields`: sent, but not stored on the record.
 * - `statements`: SQL that commits atomically with the write.
 */
export const createRecordWriter = ({ outbox, requestSync }) => {
  const queueWrite = async (recordType, record, write) => {
    const visibleRecord = await outbox.enqueueWrite({
      type: recordType.name,
      id: record.id,
      baseRevision: record.revision,
      path: `${recordType.path}/${record.id}`,
      ...write,
    });
    requestSync();
    return visibleRecord;
  };

  return {
    createRecord: (
      recordType,
      values,
      { id = createUuid(), localFields, requestFields, statements } = {},
    ) =>
      queueWrite(
        recordType,
        { id },
        {
          effect: 'create',
          method: 'POST',
          path: recordType.path,
          body: { ...values, ...requestFields, id },
          patch: {
            createdAt: new Date().toISOString(),
            ...values,
            ...localFields,
            id,
          },
          statements,
        },
      ),

    /** Sends only the `values` that differ from `record`, the copy the user edited. */
    async updateRecord(
      recordType,
      record,
      values,
      { localFields, statements } = {},
    ) {
      const changes = pickChangedFields(record, values);
      if (Object.keys(changes).length === 0) {
        return record;
      }
      return queueWrite(recordType, record, {
        effect: 'update',
        method: 'PATCH',
        body: changes,
        patch: { ...changes, ...localFields },
        statements,
      });
    },

    deleteRecord: (recordType, record, { statements } = {}) =>
      queueWrite(recordType, record, {
        effect: 'delete',
        method: 'DELETE',
        body: {},
        patch: {},
        statements,
      }),

    /** Queues `POST <path>/<id>/<action>`. `isRemoval` hides the record meanwhile. */
    runAction: (
      recordType,
      record,
      action,
      { body = {}, localFields = {}, isRemoval = false, statements } = {},
    ) =>
      queueWrite(recordType, record, {
        effect: isRemoval ? 'delete' : 'update',
        method: 'POST',
        path: `${recordType.path}/${record.id}/${action}`,
        body,
        patch: localFields,
        statements,
      }),
  };
};
