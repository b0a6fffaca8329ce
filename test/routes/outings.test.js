import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createSharedHorse } from '../support/horseShares.js';
import { buildAnswers, buildOuting, postOuting } from '../support/outings.js';
import { listRecords, postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createOwner = async (tier = 'basic') => {
  const user = await server.createUser({ tier });
  return { user, horse: await postHorse(user) };
};

const sendOuting = (user, horse, values) =>
  user.api.post('/api/outings', {
    id: randomUUID(),
    ...buildOuting(horse, values),
  });

const sendItem = (user, outing, values) =>
  user.api.post('/api/packing-items', {
    id: randomUUID(),
    outingId: outing.id,
    category: 'horse',
    label: 'Carrots',
    ...values,
  });

test('the server computes the score and ignores a requested one', async () => {
  const { user, horse } = await createOwner();

  assert.equal((await postOuting(user, horse, { score: 8 })).score, 5);
});

test('an outing needs all four answers', async () => {
  const { user, horse } = await createOwner();

  const { body } = await sendOuting(user, horse, {
    answers: buildAnswers('yes', 'yes', 'yes'),
  });

  assert.deepEqual(body.error.fields, {
    'answers.horseConfidence': 'required',
  });
});

test('an outing needs the Basic tier', async () => {
  const { user, horse } = await createOwner('free');

  const { body } = await sendOuting(user, horse);

  assert.equal(body.error.requiredTier, 'basic');
});

test("an outing cannot be created for an unrelated user's horse", async () => {
  const { user } = await createOwner();
  const unrelatedUser = await createOwner();

  assert.equal((await sendOuting(user, unrelatedUser.horse)).status, 404);
});

test("an outing cannot be moved to an unrelated user's horse", async () => {
  const { user, horse } = await createOwner();
  const unrelatedUser = await createOwner();
  const outing = await postOuting(user, horse);

  const { status } = await user.api.patch(`/api/outings/${outing.id}`, {
    horseId: unrelatedUser.horse.id,
  });

  assert.equal(status, 404);
});

test("an outing is not visible to the horse's team", async () => {
  const { owner, member, horse } = await createSharedHorse(server, 'co_owner');
  await postOuting(owner, horse);

  assert.deepEqual(await listRecords(member, 'outings'), []);
});

test("an item cannot be added to an unrelated user's outing", async () => {
  const { user } = await createOwner();
  const unrelatedUser = await createOwner();
  const outing = await postOuting(unrelatedUser.user, unrelatedUser.horse);

  assert.equal((await sendItem(user, outing)).status, 404);
});

test('a custom item needs a label', async () => {
  const { user, horse } = await createOwner();

  const { body } = await sendItem(user, await postOuting(user, horse), {
    label: ' ',
  });

  assert.deepEqual(body.error.fields, { label: 'required' });
});

test('deleting an outing deletes its items', async () => {
  const { user, horse } = await createOwner();
  const outing = await postOuting(user, horse);
  const { body } = await sendItem(user, outing);

  await user.api.delete(`/api/outings/${outing.id}`);

  assert.equal(
    (await user.api.get(`/api/packing-items/${body.record.id}`)).status,
    404,
  );
});
