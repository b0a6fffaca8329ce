import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import {
  createOwnerAndMember,
  createSharedHorse,
  inviteToHorse,
} from '../support/horseShares.js';
import { postHorse } from '../support/records.js';
import { openHorseProfile } from '../support/sharingFlows.js';

test('the Horses tab leads to a waiting invitation', async ({
  server,
  openPhone,
}) => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  await inviteToHorse(owner, horse, member.email, 'co_owner');
  const { page, openTab } = await openPhone({ user: member });

  await openTab('Horses');
  await clickButton(page, 'A horse invitation is waiting');

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('on Free, Health is locked only on a horse whose owner lacks Basic', async ({
  server,
  openPhone,
}) => {
  const { member } = await createSharedHorse(server, 'co_owner');
  await postHorse(member, { name: 'Bles' });
  const phone = await openPhone({ user: member });
  const healthLink = phone.page.getByRole('button', { name: /^Health/ });

  await openHorseProfile(phone, 'Bles');
  await expect(healthLink).toHaveAccessibleName(/Locked/);

  await clickButton(phone.page, 'Back');
  await openHorseProfile(phone, 'Storm');
  await expect(healthLink).not.toHaveAccessibleName(/Locked/);
});

test('a ride added from a profile starts with that horse selected', async ({
  server,
  openPhone,
}) => {
  const { member } = await createSharedHorse(server, 'co_owner');
  await postHorse(member, { name: 'Bles' });
  const phone = await openPhone({ user: member });

  await openHorseProfile(phone, 'Storm');
  await clickButton(phone.page, 'Add a ride');

  await expect(phone.page.getByRole('radio', { name: 'Storm' })).toBeChecked();
});
