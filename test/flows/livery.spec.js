import { getRelativeDate } from '../support/dates.js';
import { expect, test } from '../support/flows.js';
import { listRecords, postHorse } from '../support/records.js';
import { createYard } from '../support/yard.js';
import { openYardPhone } from '../support/yardFlows.js';

test('onboarding works offline, resumes after a restart and ends in an active contract', async ({
  server,
  openPhone,
}) => {
  const { manager, addFeedItem } = await createYard(server);
  await addFeedItem();
  const phone = await openYardPhone(openPhone, manager);
  const { page } = phone;
  await phone.tapButton(/Stable hub/);
  await phone.setAirplaneMode(true);
  await phone.selectHubTab('Livery');
  await expect(page.getByText('No livery horses yet')).toBeVisible();
  await phone.checkScreen('livery-empty');

  await phone.tapButton('Take in a horse');
  await phone.fillField('Client’s name', 'Zoë le Roux');
  await phone.fillField('VAT number', '123');
  await phone.tapButton('Next');
  await expect(page.getByText('A VAT number has 10 digits')).toBeVisible();
  await phone.checkScreen('onboarding-client');
  await phone.fillField('VAT number', '');
  await phone.tapButton('Next');
  await phone.fillField('Horse’s name', 'Môreson');
  await phone.selectOption('Mare');
  await phone.checkScreen('onboarding-horse');
  await phone.tapButton('Back');
  await expect(page.getByLabel('Client’s name')).toHaveValue('Zoë le Roux');
  await phone.tapButton('Next');
  await expect(page.getByLabel('Horse’s name')).toHaveValue('Môreson');
  await phone.tapButton('Next');

  await phone.tapButton(/Equine influenza/);
  await phone.selectOption('Booster');
  await phone.tapButton('Save');
  await expect(page.getByText('Last dose')).toBeVisible();
  await phone.selectOption('Outstanding');
  await phone.checkScreen('onboarding-vaccination');
  await phone.tapButton('Next');
  await expect(page.getByText('Plan the feed')).toBeVisible();
  await phone.restartApp();
  await phone.tapButton(/Stable hub/);
  await phone.selectHubTab('Livery');
  await phone.tapButton(/Môreson.*Onboarding/);
  await phone.tapButton('Finish onboarding');

  await phone.tapButton('Add to the plan');
  await phone.selectOption('12% meal');
  await phone.fillField('Amount per feed', '1.5');
  await phone.tapSheetButton('Save');
  await expect(page.getByText('1.5 kg a feed')).toBeVisible();
  await phone.checkScreen('onboarding-feed');
  await phone.tapButton('Next');
  await phone.selectOption('Grass livery');
  await phone.fillField('Monthly fee', '2 600');
  await phone.checkScreen('onboarding-contract');
  await phone.tapButton('Activate contract');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listRecords(manager, 'livery-contracts'))
    .toMatchObject([
      {
        status: 'active',
        clientName: 'Zoë le Roux',
        monthlyFeeCents: 2600_00,
        vaccinationCheck: 'outstanding',
        terms: expect.stringContaining('The horse lives out.'),
      },
    ]);
  await phone.checkScreen('livery-contract');
});

test('a manager edits a contract, shares its PDF and ends it', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  await yard.addContract(
    await yard.addClient({
      email: 'zoe.contract@example.test',
      phone: '082 555 0101',
    }),
  );
  const phone = await openYardPhone(openPhone, yard.manager);
  const { page } = phone;
  await phone.tapButton(/Stable hub/);
  await phone.selectHubTab('Livery');
  await phone.selectOption('Clients');
  await phone.tapButton(/Zoë le Roux/);
  await expect(page.getByText('Invited.')).toBeVisible();
  await phone.checkScreen('livery-client');

  await phone.tapButton(/Storm/);
  await phone.tapButton('Edit contract');
  await phone.fillField('Monthly fee', '6500');
  await phone.tapButton('Save');
  await phone.checkScreen('livery-contract-form');
  await phone.tapButton(/Applies from/);
  await phone.selectOption('The contract’s first day');
  await phone.tapButton('Save');
  await expect(page.getByText('R6,500')).toBeVisible();
  await phone.tapButton('Share as PDF');
  await expect
    .poll(phone.listShares)
    .toMatchObject([
      { filename: 'Livery contract Storm.pdf', mimeType: 'application/pdf' },
    ]);

  await phone.tapButton('End contract');
  await phone.pickDate('Last day', getRelativeDate(-1));
  await phone.checkScreen('livery-contract-end');
  await phone.tapSheetButton('End on this day');
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await expect
    .poll(() => listRecords(yard.manager, 'livery-contracts'))
    .toMatchObject([{ status: 'ended' }]);
});

test('a Free client accepts the link, then shares and withdraws their own horse', async ({
  server,
  openPhone,
}) => {
  const yard = await createYard(server);
  const user = await server.createUser();
  await postHorse(user, { name: 'Naledi' });
  const phone = await openYardPhone(openPhone, user);
  const { page } = phone;
  await phone.openTab('You');
  await phone.tapButton(/My yard/);
  await expect(page.getByText('No yard yet')).toBeVisible();
  await phone.checkScreen('my-yard-empty');

  const client = await yard.addClient({
    name: 'Lerato Mokoena',
    email: user.email,
  });
  const contract = await yard.addContract(client, { horseName: 'Naledi' });
  await yard.addFeedPlan(await yard.addFeedItem(), { contractId: contract.id });
  await expect(page.getByText('Kiepersol Stables invites you')).toBeVisible();
  await phone.checkScreen('my-yard-invitation');
  await phone.tapButton('Accept');
  await expect(page.getByText('2 kg a feed')).toBeVisible();
  await phone.checkScreen('my-yard');

  await phone.tapButton('Link my horse');
  await phone.checkScreen('my-yard-choose-horse');
  await phone.tapSheetButton('Naledi');
  await expect(page.getByText('Share Naledi with the yard?')).toBeVisible();
  await phone.checkScreen('my-yard-consent');
  await phone.confirmDialog('Agree and share');
  await expect
    .poll(() => listRecords(yard.manager, 'horses'))
    .toMatchObject([{ ownerId: user.id, role: 'stable' }]);

  await phone.openTab('Horses');
  await phone.tapButton(/Naledi/);
  await phone.tapButton(/Livery contract Naledi is shared/);
  await phone.tapButton('Stop sharing');
  await expect.poll(() => listRecords(yard.manager, 'horses')).toEqual([]);
  await phone.checkScreen('livery-contract-client');
});
