import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sort } from 'd3-array';

/** Creates a record through the API and returns it. */
export const postRecord = async (user, typeName, values) => {
  const { status, body } = await attemptCreate(user, typeName, values);
  assert.equal(status, 201, JSON.stringify(body));
  return body.record;
};

export const postHorse = (user, values) =>
  postRecord(user, 'horses', { name: 'Storm', sex: 'gelding', ...values });

export const listRecords = async (user, typeName) =>
  (await user.api.get(`/api/${typeName}?limit=500`)).body.records;

/** Maps each of the server's resources to the records of it that `user` sees, oldest first. */
export const listRecordsByResource = async (server, user) => {
  const recordsByResource = new Map();
  for (const resource of server.context.records.resources) {
    const records = await listRecords(user, resource.type.name);
    recordsByResource.set(
      resource,
      sort(records, record => record.createdAt),
    );
  }
  return recordsByResource;
};

export const listHorseNames = async user =>
  (await listRecords(user, 'horses')).map(horse => horse.name).sort();

/** Like `postRecord`, but resolves with the response whatever its status. */
export const attemptCreate = (user, typeName, values) =>
  user.api.post(`/api/${typeName}`, { id: randomUUID(), ...values });

export const assertRefused = ({ body }, expectedCode) =>
  assert.equal(body.error?.code, expectedCode);
