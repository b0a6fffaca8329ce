import { randomUUID } from 'node:crypto';

/** Creates a record through the API of a demo account and returns it. */
export const createRecord = async ({ api }, typeName, values) =>
  (await api.post(`/api/${typeName}`, { id: randomUUID(), ...values })).body
    .record;
