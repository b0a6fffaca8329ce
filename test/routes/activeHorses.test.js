import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import { shareHorse } from '../support/horseShares.js';
import { listReadOnlyHorseNames, postThreeHorses } from '../support/plans.js';
import { postHorse } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
let user;
let horses;
before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser({ tier: 'basic' });
  horses = await postThreeHorses(user);
  await updateTier(server.database, user.id, { tier: 'free' });
});
after(() => server.stop());

const chooseHorses = (...chosenHorses) =>
  user.api.put('/api/account/active-horses', {
    horseIds: chosenHorses.map(horse => horse.id),
  });

test('the horse that is not chosen turns read-only', async () => {
  await chooseHorses(horses.pepper, horses.bles);
  assert.deepEqual(await listReadOnlyHorseNames(user), ['Storm']);
});

test('a new choice replaces the earlier one', async () => {
  await chooseHorses(horses.pepper, horses.bles);
  await chooseHorses(horses.storm, horses.bles);
  assert.deepEqual(await listReadOnlyHorseNames(user), ['Pepper']);
});

for (const names of [['bles'], ['bles', 'bles'], ['storm', 'pepper', 'bles']]) {
  test(`choosing [${names}] is refused, because it is not two horses`, async () => {
    const { status } = await chooseHorses(...names.map(name => horses[name]));
    assert.equal(status, 400);
  });
}

test('a horse that is shared with the user cannot be chosen', async () => {
  const owner = await server.createUser();
  const sharedHorse = await postHorse(owner, { name: 'Jakkals' });
  await shareHorse(owner, sharedHorse, user, 'co_owner');
  assert.equal((await chooseHorses(horses.bles, sharedHorse)).status, 403);
});
