import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postFeedUsageJob } from '../../server/jobs/postFeedUsage.js';
import { listNoticeKinds } from '../support/horseShares.js';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postHorse,
} from '../support/records.js';
import { createYard } from '../support/yard.js';
import { setUpYardSuite, TODAY } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const addMovement = (item, kind, quantityKg, date = TODAY) =>
  suite.yard.addRecord('feed-movements', {
    feedItemId: item.id,
    kind,
    quantityKg,
    date,
  });

/** 200 kg in stock, a reorder level of 80 kg, and one horse that eats 10 kg a day. */
const createStock = async () => {
  const { addClient, addContract, addFeedItem, addFeedPlan } = suite.yard;
  const item = await addFeedItem();
  const contract = await addContract(await addClient());
  const plan = await addFeedPlan(item, {
    contractId: contract.id,
    amountPerFeedKg: 5,
  });
  const delivery = await addMovement(item, 'delivery', 200);
  return { item, contract, plan, delivery };
};

const runJobOn = date => {
  suite.setDate(date);
  return postFeedUsageJob.run(suite.server.context);
};

const getStockKg = async () => {
  const [item] = await listRecords(suite.yard.manager, 'feed-items');
  return item.stockKg;
};

test('the job deducts each day once, even when it runs twice at once', async () => {
  await createStock();
  await Promise.all([runJobOn('2030-03-13'), runJobOn('2030-03-13')]);
  assert.equal(await getStockKg(), 170);
});

test('a changed plan does not rewrite the days before the change', async () => {
  const { plan } = await createStock();
  suite.setDate('2030-03-13');
  await suite.yard.manager.api.patch(`/api/feed-plans/${plan.id}`, {
    amountPerFeedKg: 1,
  });
  await runJobOn('2030-03-15');
  assert.equal(await getStockKg(), 200 - 3 * 10 - 2 * 2);
});

test('a horse stops using feed after the last day of its contract', async () => {
  const { contract } = await createStock();
  await suite.yard.manager.api.patch(`/api/livery-contracts/${contract.id}`, {
    endDate: '2030-03-11',
  });
  await runJobOn('2030-03-20');
  assert.equal(await getStockKg(), 180);
});

test('a stocktake that syncs late counts from its own day', async () => {
  const { item } = await createStock();
  await runJobOn('2030-03-15');
  await addMovement(item, 'stocktake', 120, '2030-03-13');
  assert.equal(await getStockKg(), 100);
});

test('a delivery dated before the latest stocktake is not counted twice', async () => {
  const { item } = await createStock();
  await addMovement(item, 'stocktake', 240);
  await addMovement(item, 'delivery', 40, '2030-03-09');
  assert.equal(await getStockKg(), 240);
});

test('a replayed delivery counts once', async () => {
  const { delivery } = await createStock();
  await suite.yard.manager.api.post('/api/feed-movements', delivery);
  assert.equal(await getStockKg(), 200);
});

test('concurrent deliveries all count', async () => {
  const { item } = await createStock();
  await Promise.all(
    Array.from({ length: 8 }, () => addMovement(item, 'delivery', 10)),
  );
  assert.equal(await getStockKg(), 280);
});

test('a movement can be neither edited nor deleted', async () => {
  const { delivery } = await createStock();
  const { api } = suite.yard.manager;
  const path = `/api/feed-movements/${delivery.id}`;
  assert.equal((await api.patch(path, { quantityKg: 1 })).status, 404);
  assert.equal((await api.delete(path)).status, 404);
});

test('stock at the reorder level raises no alert', async () => {
  await createStock();
  await runJobOn('2030-03-22');
  assert.deepEqual(await listNoticeKinds(suite.yard.manager), []);
});

test('stock below the reorder level raises one alert', async () => {
  await createStock();
  await runJobOn('2030-03-23');
  await runJobOn('2030-03-24');
  assert.deepEqual(await listNoticeKinds(suite.yard.manager), ['feed_low']);
});

test("a movement cannot name another yard's feed", async () => {
  const { manager, stable } = suite.yard;
  const otherItem = await (await createYard(suite.server)).addFeedItem();
  const values = {
    stableId: stable.id,
    feedItemId: otherItem.id,
    kind: 'stocktake',
    quantityKg: 0,
    date: TODAY,
  };
  assertRefused(
    await attemptCreate(manager, 'feed-movements', values),
    'feed_item_not_found',
  );
});

test("deleting one of the yard's own horses removes its plan", async () => {
  const { manager, addFeedItem, addFeedPlan } = suite.yard;
  const horse = await postHorse(manager);
  await addFeedPlan(await addFeedItem(), { horseId: horse.id });
  await manager.api.delete(`/api/horses/${horse.id}`);
  assert.deepEqual(await listRecords(manager, 'feed-plans'), []);
});
