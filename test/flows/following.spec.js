import { expect, test } from '../support/flows.js';
import { checkScreen } from '../support/flows/checkScreen.js';
import { clickButton } from '../support/flows/controls.js';
import {
  createRider,
  finishRecording,
  startRecording,
} from '../support/rideFlows.js';

// One upload interval of the phone plus one refresh interval of the page, with margin.
const UPDATE_TIMEOUT = { timeout: 30_000 };

test('a follow link shows the ride in a browser until the ride is finished', async ({
  server,
  openPhone,
  browser,
  page: followerPage,
}) => {
  const rider = await createRider(server, {
    displayName: 'Annelie van der Merwe',
  });
  const phone = await openPhone({ user: rider });
  const { page } = phone;
  await startRecording(phone);
  await phone.simulateRide({ minutes: 15, gait: 'trot' });
  await clickButton(page, 'Follow my ride');
  await expect(page.getByText('Following needs signal')).toBeVisible();
  await phone.checkScreen('follow-sheet');
  await clickButton(page, 'Send a link');
  await expect.poll(phone.listShares).toHaveLength(1);
  await phone.checkScreen('follow-sheet-live');
  await clickButton(page.getByRole('dialog'), 'Close');

  const [{ message }] = await phone.listShares();
  const url = server.url + message.match(/\/follow\/\w+$/)[0];
  const requestedUrls = new Set();
  followerPage.on('request', request => requestedUrls.add(request.url()));
  // The page's content security policy would block the injected axe script.
  const checkFollowPage = async name => {
    const auditPage = await browser.newPage({ bypassCSP: true });
    await auditPage.goto(url);
    await checkScreen(auditPage, name);
    await auditPage.close();
  };
  await followerPage.goto(url);
  await expect(
    followerPage.getByText(/^-\d+\.\d{5}, \d+\.\d{5}$/),
  ).toBeVisible();
  await expect(followerPage.getByText(/\d+ s ago/)).toBeVisible();
  await expect(followerPage.locator('path.route')).toHaveAttribute(
    'd',
    /^M.+L/,
  );
  await checkFollowPage('follow-page');
  await followerPage
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await clickButton(followerPage, 'Copy coordinates');
  await expect
    .poll(() => followerPage.evaluate('navigator.clipboard.readText()'))
    .toMatch(/^-\d+\.\d{5}, \d+\.\d{5}$/);

  await phone.setAirplaneMode(true);
  await phone.simulateRide({ minutes: 6, gait: 'halt' });
  await expect(page.getByText('Sharing needs signal')).toBeVisible();
  await phone.checkScreen('follow-record-offline');
  await phone.setAirplaneMode(false);
  await expect(followerPage.getByText('Has not moved for')).toBeVisible(
    UPDATE_TIMEOUT,
  );
  await checkFollowPage('follow-page-stationary');

  await finishRecording(phone);
  await expect(page.getByTestId('ride-draft')).toContainText(/2\d min/);
  await expect(followerPage.getByText('This link has ended')).toBeVisible(
    UPDATE_TIMEOUT,
  );
  await checkFollowPage('follow-page-ended');
  expect([...requestedUrls]).toEqual([url]);
});
