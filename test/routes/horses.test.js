import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { listHorseNames, postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const sendHorse = (user, values) =>
  user.api.post('/api/horses', {
    id: randomUUID(),
    name: 'Bles',
    sex: 'mare',
    ...values,
  });

test('of ten concurrent requests on Free, two create a horse', async () => {
  const user = await server.createUser();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendHorse(user)),
  );

  const refusals = responses.filter(({ status }) => status !== 201);
  assert.deepEqual(
    refusals.map(({ body }) => [body.error.code, body.error.requiredTier]),
    Array(8).fill(['horse_limit_reached', 'basic']),
  );
});

test('a deleted horse does not count toward the Free limit', async () => {
  const user = await server.createUser();
  await postHorse(user);
  await user.api.delete(`/api/horses/${(await postHorse(user)).id}`);

  assert.equal((await sendHorse(user)).status, 201);
});

test('concurrent repeats of one request create one horse', async () => {
  const user = await server.createUser();
  const id = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => sendHorse(user, { id })),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [200, 200, 200, 201],
  );
});

test('a repeated creation of a deleted horse is accepted and changes nothing', async () => {
  const user = await server.createUser();
  const { id } = await postHorse(user);
  await user.api.delete(`/api/horses/${id}`);

  const { body } = await sendHorse(user, { id });

  assert.deepEqual(body, { record: null });
  assert.deepEqual(await listHorseNames(user), []);
});

test("another user's horse id gives 404 on every route", async () => {
  const { id } = await postHorse(await server.createUser());
  const unrelatedUser = await server.createUser();

  const responses = [
    await unrelatedUser.api.get(`/api/horses/${id}`),
    await unrelatedUser.api.patch(`/api/horses/${id}`, { name: 'Mine' }),
    await unrelatedUser.api.delete(`/api/horses/${id}`),
    await sendHorse(unrelatedUser, { id }),
  ];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404],
  );
});

test("a pull that names another user's scope returns nothing", async () => {
  const { id } = await postHorse(await server.createUser());
  const unrelatedUser = await server.createUser();
  const { scopeDigest } = (
    await unrelatedUser.api.post('/api/sync', { since: 0 })
  ).body;

  const { body } = await unrelatedUser.api.post('/api/sync', {
    since: 0,
    scopeDigest,
    scopes: [`horse:${id}`],
  });

  assert.deepEqual(body.changes, []);
});

test('an update ignores fields outside the schema', async () => {
  const user = await server.createUser();
  const { id } = await postHorse(user);

  const { body } = await user.api.patch(`/api/horses/${id}`, {
    ownerId: (await server.createUser()).id,
  });

  assert.equal(body.record.ownerId, user.id);
});

test('invalid input is reported per field', async () => {
  const { body } = await sendHorse(await server.createUser(), {
    name: 'x'.repeat(41),
    heightHands: '15.4',
    birthDate: '2199-01-01',
  });

  assert.deepEqual(body.error.fields, {
    name: 'too_long:40',
    birthDate: 'future_birth_date',
    heightHands: 'invalid_hands',
  });
});

for (const heightHands of ['15.3', '15,3', '15.3hh', ' 15,3 HH ', 15.3]) {
  test(`height ${JSON.stringify(heightHands)} is stored as 15.3`, async () => {
    assert.equal(
      (await postHorse(await server.createUser(), { heightHands })).heightHands,
      15.3,
    );
  });
}
