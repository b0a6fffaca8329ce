/** Matches the whole `name`. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Matches `name` as a substring, as Playwright does by default. */
export const clickButton = (scope, name) =>
  scope.getByRole('button', { name }).click();

export const chooseOption = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();

export const confirmDialog = (page, name) =>
  clickButton(page.getByRole('alertdialog'), name);
