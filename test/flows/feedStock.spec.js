import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { expect, test } from '../support/flows.js';
import { listRecords } from '../support/records.js';
import { createYard } from '../support/yard.js';
import { openYardPhone } from '../support/yardFlows.js';

test('a manager adds a feed, plans it and records movements without signal', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  await yard.addContract(await yard.addClient());
  const phone = await openYardPhone(openPhone, yard.manager);
  const { page } = phone;
  await phone.tapButton(/Stable hub.*1 horse/);
  await phone.setAirplaneMode(true);
  await phone.selectHubTab('Feed');
  await expect(page.getByText('No feed yet')).toBeVisible();
  await phone.checkScreen('feed-empty');

  await phone.tapButton('Add feed');
  await phone.fillField('Name', 'Cool cubes');
  await phone.fillField('Pack price', '385,50');
  await phone.fillField('Reorder level', '3');
  await phone.fillField('In stock now', '2');
  await phone.checkScreen('feed-item-form');
  await phone.tapSheetButton('Save');
  await phone.tapButton(/^Feed plans/);
  await expect(phone.getButton('Storm')).toBeVisible();
  await phone.checkScreen('feed-plans');
  await phone.tapButton(/Storm/);
  await phone.tapButton('Add to the plan');
  await phone.selectOption('Cool cubes');
  await phone.fillField('Amount per feed', '2,5');
  await phone.checkScreen('feed-plan-form');
  await phone.tapSheetButton('Save');
  await expect(page.getByText('2.5 kg a feed')).toBeVisible();
  await phone.checkScreen('feed-plan');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton(/2 bags 16 days left · Reorder/);
  await phone.tapButton('Stocktake');
  await phone.fillField('Quantity counted', '1,5');
  await phone.checkScreen('feed-stocktake');
  await phone.tapSheetButton('Save');
  await phone.tapButton('Delivery');
  await phone.fillField('Quantity delivered', '10');
  await phone.tapSheetButton('Save');
  await expect(page.getByText('460 kg')).toBeVisible();
  await phone.checkScreen('feed-item');

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => listRecords(yard.manager, 'feed-items'))
    .toMatchObject([{ stockKg: 460, packPriceCents: 385_50 }]);
});

test('the feed-room sheet and the stock alert work after days offline', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const contract = await yard.addContract(await yard.addClient());
  const item = await yard.addFeedItem();
  await yard.addFeedPlan(item, { contractId: contract.id });
  await yard.addRecord('feed-movements', {
    feedItemId: item.id,
    kind: 'delivery',
    date: item.stockDate,
    quantityKg: 88,
  });
  const phone = await openYardPhone(openPhone, yard.manager);
  await expect(phone.getButton(/Stable hub.*1 horse/)).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.advanceClock(3 * DAY_MS);
  await phone.restartApp();
  await phone.tapButton('Time to reorder 12% meal');
  await phone.tapButton(/Feed-room sheet/);
  await phone.selectOption('Evening');
  await phone.tapButton('Share');

  await expect
    .poll(phone.listShares)
    .toMatchObject([
      { message: expect.stringContaining('Storm: 12% meal 2 kg') },
    ]);
});
