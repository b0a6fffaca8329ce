import { expect } from './flows.js';
import { clickButton } from './flows/controls.js';

export const openHorseProfile = async ({ page, openTab }, horseName) => {
  await openTab('Horses');
  await clickButton(page, horseName);
  await expect(page.getByRole('heading', { name: horseName })).toBeVisible();
};

export const openInbox = async ({ page, openTab }) => {
  await openTab('Week');
  await clickButton(page, 'Inbox');
};

/** Opens the group of `createTestGroup`. */
export const openGroup = async phone => {
  await phone.openTab('Groups');
  await clickButton(phone.page, 'Sunday Outriders');
};
