import { parseInput } from '../errors.js';
import { reservePhotos } from '../queries/photos.js';
import { isRecordDeleted, lockRecordId } from '../queries/sync.js';
import { mergeEdit } from './mergeEdit.js';

// `request` is {transaction, context, user, id, body, write}; hooks receive it too.

const pickFields = (values, fields) =>
  Object.fromEntries(
    fields
      .filter(field => field in values)
      .map(field => [field, values[field]]),
  );

const findRecord = ({ table }, { transaction, context, user, id }) =>
  context.records.findRecord(transaction, user.id, table, id);

const lockRecord = async ({ table }, { transaction, context, user, id }) => {
  const row = await table.lockRow(transaction, id);
  const record = await context.records.requireRecord(
    transaction,
    user.id,
    table,
    id,
  );
  return { record, fieldEdits: row.fieldEdits };
};

/** Listing a key grants access to its photo, so another user's keys cannot be added. */
const omitForeignPhotos = async (
  { transaction, user },
  values,
  currentKeys = [],
) => {
  if (!values.photoKeys?.length) {
    return values;
  }
  const addedKeys = values.photoKeys.filter(key => !currentKeys.includes(key));
  const allowedKeys = [
    ...currentKeys,
    ...(await reservePhotos(transaction, user.id, addedKeys)),
  ];
  return {
    ...values,
    photoKeys: values.photoKeys.filter(key => allowedKeys.includes(key)),
  };
};

const finishWrite = async (resource, request, afterWrite, previous) => {
  const record = await findRecord(resource, request);
  if (!afterWrite) {
    return record;
  }
  await afterWrite({ ...request, record, previous });
  return findRecord(resource, request);
};

export const createRecord = async (resource, request) => {
  const { type, table } = resource;
  const { transaction, id, body } = request;
  await lockRecordId(transaction, id);
  // A repeated request changes nothing, and never revives a deleted record.
  if (await isRecordDeleted(transaction, type.name, id)) {
    return { record: null };
  }
  if (await table.lockRow(transaction, id)) {
    const { record } = await lockRecord(resource, request);
    return { record };
  }
  const values = await omitForeignPhotos(
    request,
    parseInput(type.schema, body),
  );
  const serverFields = await resource.prepareCreate({ ...request, values });
  await table.insertRow(transaction, { ...values, ...serverFields, id });
  return {
    isCreated: true,
    record: await finishWrite(resource, request, resource.afterCreate),
  };
};

export const updateRecord = async (resource, request) => {
  const { type, table, immutableFields = [] } = resource;
  const { transaction, id, body, write } = request;
  const { record, fieldEdits } = await lockRecord(resource, request);
  const mutableFields = Object.keys(type.schema.shape).filter(
    field => !immutableFields.includes(field),
  );
  const merge = mergeEdit({
    record,
    fieldEdits,
    write,
    requestedChanges: pickFields(body, mutableFields),
  });
  // The whole record is validated, so that rules across fields hold after a merge.
  const values = await omitForeignPhotos(
    request,
    parseInput(type.schema, { ...record, ...merge.changes }),
    record.photoKeys,
  );
  const changes = pickFields(values, Object.keys(merge.changes));
  const serverFields = await resource.prepareUpdate({
    ...request,
    record,
    values,
    changes,
  });
  await table.updateRow(transaction, id, {
    ...changes,
    ...serverFields,
    revision: merge.revision,
    fieldEdits: merge.fieldEdits,
  });
  return {
    conflict: merge.conflict,
    record: await finishWrite(resource, request, resource.afterUpdate, record),
  };
};

export const deleteRecord = async (resource, request) => {
  const { record } = await lockRecord(resource, request);
  await resource.prepareDelete({ ...request, record });
  await resource.table.deleteRow(request.transaction, request.id);
  await resource.afterDelete?.({ ...request, record });
  return { record: null };
};

export const runAction = async (resource, action, request) => {
  const { record } = await lockRecord(resource, request);
  const values = action.schema ? parseInput(action.schema, request.body) : {};
  await action.run({ ...request, record, values });
  return { record: await findRecord(resource, request) };
};
