import { expect } from './flows.js';
import { clickButton } from './rideFlows.js';

export const confirmDialog = (page, name) =>
  clickButton(page.getByRole('alertdialog'), name);

export const openHorseProfile = async ({ page, openTab }, horseName) => {
  await openTab('Horses');
  await clickButton(page, horseName);
  await expect(page.getByRole('heading', { name: horseName })).toBeVisible();
};

export const openInbox = async ({ page, openTab }) => {
  await openTab('Week');
  await clickButton(page, 'Inbox');
};
