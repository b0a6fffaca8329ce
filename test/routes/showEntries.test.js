import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import { shareHorse } from '../support/horseShares.js';
import { listRecords, postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { buildShowEntry, postShowEntry } from '../support/training.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createCompetitor = async () => {
  const user = await server.createUser({ tier: 'professional' });
  const horse = await postHorse(user);
  const entry = await postShowEntry(user, horse, {
    score: '67,5%',
    placing: 2,
  });
  return { user, horse, entry, path: `/api/show-entries/${entry.id}` };
};

test('a typed score is stored as a number', async () => {
  assert.equal((await createCompetitor()).entry.score, 67.5);
});

test('changing the result to eliminated clears the score and placing', async () => {
  const { user, path } = await createCompetitor();

  const { record } = (await user.api.patch(path, { result: 'eliminated' }))
    .body;

  assert.deepEqual([record.score, record.placing], [null, null]);
});

test('changing the discipline validates the stored score', async () => {
  const { user, path } = await createCompetitor();

  const { body } = await user.api.patch(path, { discipline: 'endurance' });

  assert.deepEqual(body.error.fields, { score: 'invalid_endurance_score' });
});

test('an entry is not visible to the team of its horse', async () => {
  const { user, horse, path } = await createCompetitor();
  const coOwner = await server.createUser({ tier: 'professional' });
  await shareHorse(user, horse, coOwner, 'co_owner');

  assert.equal((await coOwner.api.get(path)).status, 404);
});

test('an entry cannot be created for a horse that is not shared', async () => {
  const { user } = await createCompetitor();
  const { horse } = await createCompetitor();

  const { body } = await user.api.post('/api/show-entries', {
    id: randomUUID(),
    ...buildShowEntry(horse),
  });

  assert.equal(body.error.code, 'horse_not_found');
});

test('an entry cannot be moved to a horse that is not shared', async () => {
  const { user, path } = await createCompetitor();
  const { horse } = await createCompetitor();

  assert.equal(
    (await user.api.patch(path, { horseId: horse.id })).body.error.code,
    'horse_not_found',
  );
});

test('a downgrade keeps an entry readable and deletable', async () => {
  const { user, path } = await createCompetitor();
  await updateTier(server.database, user.id, { tier: 'free' });

  assert.equal((await user.api.get(path)).status, 200);
  await user.api.delete(path);
  assert.deepEqual(await listRecords(user, 'show-entries'), []);
});
