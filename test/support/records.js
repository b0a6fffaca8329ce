import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Creates a record through the API and returns it. */
export const postRecord = async (user, typeName, values) => {
  const { status, body } = await user.api.post(`/api/${typeName}`, {
    id: randomUUID(),
    ...values,
  });
  assert.equal(status, 201, JSON.stringify(body));
  return body.record;
};

export const postHorse = (user, values) =>
  postRecord(user, 'horses', { name: 'Storm', sex: 'gelding', ...values });

export const listRecords = async (user, typeName) =>
  (await user.api.get(`/api/${typeName}?limit=500`)).body.records;

export const listHorseNames = async user =>
  (await listRecords(user, 'horses')).map(horse => horse.name).sort();
