import { DEMO_LOGINS } from '../../dev/demo/accounts.js';
import { expect, test } from '../support/flows.js';

/** Runs in the page. */
const fetchHealthStatus = () =>
  fetch('/api/health').then(
    response => response.status,
    () => 'failed',
  );

test('airplane mode fails requests, also after a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ user: await server.createUser() });
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  expect(await phone.page.evaluate(fetchHealthStatus)).toBe('failed');

  await phone.setAirplaneMode(false);
  expect(await phone.page.evaluate(fetchHealthStatus)).toBe(200);
});

test('airplane mode closes an open socket', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.createUser() });
  await expect(phone.page.getByRole('tablist')).toBeVisible();
  const connectedSocket = new Promise(resolve =>
    phone.page.on('websocket', socket =>
      socket.once('framereceived', () => resolve(socket)),
    ),
  );
  await phone.restartApp();
  const socket = await connectedSocket;

  await phone.setAirplaneMode(true);
  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('a demo login in the control panel signs the app in', async ({
  server,
  page,
  previewUrl,
}) => {
  const [login] = DEMO_LOGINS;
  await server.createUser(login);
  await page.goto(previewUrl);
  await page.getByRole('button', { name: login.email }).click();

  const app = page.frameLocator('iframe');
  await app.getByRole('tab', { name: 'You' }).click();
  await expect(app.getByText(login.displayName)).toBeVisible();
});

test('the control panel shows caught mail', async ({
  server,
  page,
  previewUrl,
}) => {
  await page.goto(previewUrl);
  await server.context.mail.enqueue(server.database, {
    to: 'rider@example.test',
    subject: 'Preview mail',
    text: 'Message body',
  });
  await expect(page.getByText('Preview mail')).toBeVisible();
});

test('at phone width the app fills the page', async ({ page, previewUrl }) => {
  const viewport = { width: 390, height: 844 };
  await page.setViewportSize(viewport);
  await page.goto(previewUrl);
  expect(await page.locator('iframe').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...viewport,
  });
});
