import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postRecord,
} from '../support/records.js';
import {
  buildBookingValues,
  createYard,
  STABLE_VALUES,
} from '../support/yard.js';
import { setUpYardSuite, TODAY } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const OTHER_FEE_CENTS = 987_654_32;
const PACK_PRICE_CENTS = 876_543_21;

/** Two linked clients, each with a contract, a feed plan and a booking. */
const createTwoClients = async () => {
  const { addLinkedClient, addContract, addFeedItem, addFeedPlan, addArena } =
    suite.yard;
  const item = await addFeedItem({ packPriceCents: PACK_PRICE_CENTS });
  const arena = await addArena();
  const createClient = async (name, contractValues, times) => {
    const { client, user } = await addLinkedClient({ name });
    const contract = await addContract(client, contractValues);
    const plan = await addFeedPlan(item, { contractId: contract.id });
    await postRecord(user, 'arena-bookings', {
      ...buildBookingValues(arena, TODAY, ...times),
      note: `Note by ${name}`,
    });
    return { client, user, contract, plan };
  };
  return {
    item,
    arena,
    own: await createClient('Lerato Mokoena', { horseName: 'Naledi' }, [
      '14:00',
      '15:00',
    ]),
    other: await createClient(
      'Pieter Nel',
      { horseName: 'Bliksem', monthlyFeeCents: OTHER_FEE_CENTS },
      ['15:00', '16:00'],
    ),
  };
};

const pullEverything = async user => {
  const {
    body: { scopeDigest },
  } = await user.api.post('/api/sync', { since: 0 });
  const { body } = await user.api.post('/api/sync', { since: 0, scopeDigest });
  return JSON.stringify(body.changes);
};

test('a client syncs their own contract and feed plan', async () => {
  const { own } = await createTwoClients();
  const payload = await pullEverything(own.user);
  assert.ok(payload.includes(own.contract.id));
  assert.ok(payload.includes(own.plan.id));
});

test('nothing that a client syncs identifies another client', async () => {
  const { own, other } = await createTwoClients();
  const payload = await pullEverything(own.user);
  const privateValues = [
    'Pieter',
    'Bliksem',
    other.user.id,
    other.user.email,
    other.client.id,
    other.contract.id,
  ];
  assert.deepEqual(
    privateValues.filter(value => payload.includes(value)),
    [],
  );
});

test("nothing that a client syncs holds the yard's finances", async () => {
  const { own } = await createTwoClients();
  const payload = await pullEverything(own.user);
  const privateValues = [
    OTHER_FEE_CENTS,
    PACK_PRICE_CENTS,
    STABLE_VALUES.bankAccountNumber,
    'stockKg',
  ];
  assert.deepEqual(
    privateValues.filter(value => payload.includes(value)),
    [],
  );
});

test("a client cannot fetch another client's records by id", async () => {
  const { own, other } = await createTwoClients();
  for (const path of [
    `livery-clients/${other.client.id}`,
    `livery-contracts/${other.contract.id}`,
    `livery-contracts/${other.contract.id}/pdf`,
    `feed-plans/${other.plan.id}`,
    `horses/${other.contract.horseId}`,
  ]) {
    assertRefused(await own.user.api.get(`/api/${path}`), 'not_found');
  }
});

test('a client cannot edit or delete the yard records that they see, even with Premium', async () => {
  const { own, arena } = await createTwoClients();
  await suite.server.setTier(own.user, 'premium');
  for (const path of [
    `stables/${arena.stableId}`,
    `livery-clients/${own.client.id}`,
    `livery-contracts/${own.contract.id}`,
    `feed-plans/${own.plan.id}`,
    `arenas/${arena.id}`,
  ]) {
    assertRefused(await own.user.api.patch(`/api/${path}`, {}), 'forbidden');
    assertRefused(await own.user.api.delete(`/api/${path}`), 'forbidden');
  }
});

test("another yard's manager cannot create records in this yard", async () => {
  await createTwoClients();
  const { manager: nonMember } = await createYard(suite.server);
  for (const typeName of [
    'livery-clients',
    'livery-contracts',
    'feed-items',
    'feed-plans',
    'arenas',
  ]) {
    const [{ id: _id, ...values }] = await listRecords(
      suite.yard.manager,
      typeName,
    );
    assertRefused(
      await attemptCreate(nonMember, typeName, values),
      'stable_not_found',
    );
  }
});
