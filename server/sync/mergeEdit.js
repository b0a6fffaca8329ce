import { isDeepStrictEqual } from 'node:util';

const isConcurrent = (lastEdit, write) =>
  lastEdit.deviceId !== write.deviceId &&
  lastEdit.revision > write.baseRevision;

const isLaterEdit = (lastEdit, write) => {
  if (write.deviceId !== null && lastEdit.deviceId === write.deviceId) {
    return write.sequence >= lastEdit.sequence;
  }
  return !isConcurrent(lastEdit, write) || write.editedAt > lastEdit.editedAt;
};

/**
 * Resolves an edit field by field: the later edit wins. `conflict` is null, or
 * names the fields where this write won or lost against one it had not seen.
 */
export const mergeEdit = ({ record, fieldEdits, requestedChanges, write }) => {
  const { deviceId, sequence, editedAt } = write;
  const revision = record.revision + 1;
  const changes = {};
  const nextFieldEdits = { ...fieldEdits };
  const wonFields = [];
  const lostFields = [];

  for (const [field, value] of Object.entries(requestedChanges)) {
    const lastEdit = fieldEdits[field];
    const isApplied = !lastEdit || isLaterEdit(lastEdit, write);
    if (isApplied) {
      changes[field] = value;
      nextFieldEdits[field] = { deviceId, sequence, editedAt, revision };
    }
    if (
      lastEdit &&
      isConcurrent(lastEdit, write) &&
      !isDeepStrictEqual(record[field], value)
    ) {
      (isApplied ? wonFields : lostFields).push(field);
    }
  }

  const hasConflict = wonFields.length + lostFields.length > 0;
  return {
    changes,
    revision,
    fieldEdits: nextFieldEdits,
    conflict: hasConflict ? { wonFields, lostFields } : null,
  };
};
