import { expect, test } from '../support/flows.js';

const openLibrary = async ({ page, openTab }) => {
  await openTab('Ride');
  await page.getByRole('button', { name: /^Exercises/ }).click();
};

test('a Basic rider searches the library offline and reads its diagrams', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    user: await server.createUser({ tier: 'basic' }),
    isAirplaneMode: true,
  });
  const { page } = phone;
  const searchInput = page.getByPlaceholder('Search exercises');
  await openLibrary(phone);
  await page.getByRole('tab', { name: 'Poles' }).click();
  await expect(page.getByRole('button', { name: /^Walk poles/ })).toBeVisible();
  await phone.checkScreen('exercises');

  await searchInput.fill('piaffe');
  await expect(page.getByText('No exercise matches')).toBeVisible();
  await page.getByRole('button', { name: 'Show all exercises' }).click();

  for (const [title, distances, screenName] of [
    ['Progressive gymnastic line', '2.5 m, 5.5 m, 9.8 m', 'exercise-grid'],
    ['Trot fan', '1.3 m, 1.3 m, 1.3 m', 'exercise-fan'],
  ]) {
    await searchInput.fill(title.toUpperCase());
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('img', { name: distances })).toBeVisible();
    await phone.checkScreen(screenName);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('a Free rider sees the library locked', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.createUser() });
  await openLibrary(phone);
  await expect(phone.page.getByRole('button', { name: /Basic/ })).toBeVisible();
  await phone.checkScreen('exercises-locked');
});
