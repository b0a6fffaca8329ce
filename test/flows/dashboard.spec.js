import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { buildManualRide, createSharedHorse } from '../support/horseShares.js';
import { postRecord } from '../support/records.js';

test('the Dashboard leads an unverified user to verification', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ isEmailVerified: false });
  const { page } = await openPhone({ user });

  await clickButton(page, 'Verify your e-mail');

  await expect(page.getByLabel('6-digit code')).toBeVisible();
});

test('the week totals say when they include another rider', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createSharedHorse(server);
  await postRecord(member, 'rides', {
    ...buildManualRide(horse),
    startedAt: new Date().toISOString(),
  });

  const { page } = await openPhone({ user: owner });

  await expect(page.getByTestId('week-totals')).toContainText(
    'Includes 1 ride by someone else',
  );
});
