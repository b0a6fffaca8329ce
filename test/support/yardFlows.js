import { confirmDialog } from './flows/controls.js';

/** Opens a phone for `user`, with shorthands for the controls that the yard's flows use. */
export const openYardPhone = async (openPhone, user, options) => {
  const phone = await openPhone({ user, ...options });
  const { page } = phone;
  return {
    ...phone,
    getButton: name => page.getByRole('button', { name }),
    tapButton: name => page.getByRole('button', { name, exact: true }).click(),
    tapSheetButton: name =>
      page
        .getByRole('dialog')
        .getByRole('button', { name, exact: true })
        .click(),
    confirmDialog: name => confirmDialog(page, name),
    selectOption: name => page.getByRole('radio', { name }).click(),
    selectHubTab: name => page.getByRole('tab', { name, exact: true }).click(),
    fillField: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).fill(text),
  };
};
