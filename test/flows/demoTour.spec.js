import { seedDemoData } from '../../dev/demo/index.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { openNewestRide, startRecording } from '../support/rideFlows.js';

// The extra worker fixture gives this file a worker, and so an empty database, of its own.
const demoTest = test.extend({
  accounts: [
    async ({ server }, provideFixture) =>
      provideFixture((await seedDemoData(server)).accounts),
    { scope: 'worker', timeout: 120_000 },
  ],
});

demoTest(
  'the demo rider has a week, a horse and an analysed ride',
  async ({ accounts, openPhone }) => {
    const phone = await openPhone({ user: accounts.basic });
    const { page } = phone;

    await expect(
      page.getByRole('checkbox', { name: /Karoo Storm/ }).locator('img'),
    ).toBeAttached();
    await phone.checkScreen('demo-week');
    await phone.openTab('Horses');
    await page.getByRole('button', { name: /Karoo Storm/ }).click();
    await expect(page.getByText('Care due')).toBeVisible();
    await phone.checkScreen('demo-horse');
    await openNewestRide(phone);
    await clickButton(page, 'Analyse ride');
    await expect(page.getByText(/transitions$/)).toBeVisible();
    await phone.checkScreen('demo-analysis');
  },
);

demoTest(
  'the demo rider can record a ride',
  async ({ accounts, openPhone }) => {
    const phone = await openPhone({ user: accounts.basic });

    await startRecording(phone);
    await phone.simulateRide({ minutes: 34 });

    await expect(phone.page.getByText(/^3[45]:\d\d$/)).toBeVisible();
    await phone.checkScreen('demo-record');
  },
);

demoTest('the demo yard has 40 horses', async ({ accounts, openPhone }) => {
  const phone = await openPhone({ user: accounts.premium });

  await phone.openTab('You');
  await phone.page.getByRole('button', { name: /^Stable hub/ }).click();

  await expect(phone.page.getByText('40 horses')).toBeVisible();
  await phone.checkScreen('demo-stable');
});
