import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadShowAnalytics } from '../../app/src/store/showAnalytics.js';
import { postHorse } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { postShowEntry } from '../support/training.js';

const suite = setUpStoreSuite();
const PERIOD = { firstDate: '2024-01-01', lastDate: '2024-12-31' };

const listScores = entries => entries.map(entry => entry.score);

const createHistory = async () => {
  const { user, phone } = await suite.createUserWithPhone({
    tier: 'professional',
  });
  const horse = await postHorse(user);
  await postShowEntry(user, horse, { date: '2023-12-31', score: 71.125 });
  await postShowEntry(user, horse, { date: '2024-01-01', score: 64 });
  await postShowEntry(user, horse, { date: '2024-06-01', result: 'withdrawn' });
  await postShowEntry(user, await postHorse(user), {
    date: '2024-12-31',
    score: 71.5,
  });
  await phone.sync();
  return { store: phone.store, horseId: horse.id };
};

test('starts include both ends of the period and exclude withdrawals', async () => {
  const { store } = await createHistory();
  assert.deepEqual(
    listScores((await loadShowAnalytics(store, PERIOD)).starts),
    [64, 71.5],
  );
});

test('the all-time best of a horse can precede the period', async () => {
  const { store, horseId } = await createHistory();
  const { allTimeBests } = await loadShowAnalytics(store, {
    ...PERIOD,
    horseId,
  });
  assert.deepEqual(listScores(allTimeBests), [71.125]);
});
