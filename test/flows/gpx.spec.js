import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { writeGpx } from '@hoofspoor/shared/gpx/writeGpx.js';
import { getTimedRoute } from '@hoofspoor/shared/track/profile.js';
import { DEMO_TRAILS } from '../../dev/simulation/demoTrails.js';
import { simulateTrack } from '../../dev/simulation/simulateTrack.js';
import { expect, test } from '../support/flows.js';
import { clickButton } from '../support/flows/controls.js';
import { listRecords } from '../support/records.js';
import {
  createRider,
  listServerRides,
  openNewestRide,
  saveNewestDraft,
} from '../support/rideFlows.js';

const openImport = async phone => {
  await phone.openTab('Ride');
  await clickButton(phone.page, 'Import GPX');
};

const chooseFile = (phone, name, content) =>
  phone.chooseDocument(
    phone.page.getByRole('button', { name: /^Choose (a|another) file/ }),
    {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    },
  );

const createWatchGpx = () => {
  const [points] = getTimedRoute(
    simulateTrack({
      seed: 4,
      startT: Date.now() - DAY_MS,
      durationS: 1800,
    }),
  );
  return writeGpx({
    name: 'Horseback riding',
    route: [points.map(({ t, lat, lng }) => ({ t, lat, lng }))],
  });
};

test("a watch's file becomes a ride, and its export is noticed as a duplicate", async ({
  server,
  openPhone,
}) => {
  const user = await createRider(server, { tier: 'basic' });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openImport(phone);
  await expect(page.getByText('Bring in a ride or a trail')).toBeVisible();
  await phone.checkScreen('import-empty');
  await chooseFile(phone, 'activity.gpx', createWatchGpx());
  await expect(page.getByTestId('ride-figures')).toContainText('30:00');
  await phone.checkScreen('import-ride');
  await clickButton(page, 'Import as a ride');
  await saveNewestDraft(phone, 'Pepper');
  await expect
    .poll(() => listServerRides(user))
    .toMatchObject([
      { source: 'imported', horseName: 'Pepper', durationS: 1800 },
    ]);

  await phone.restartApp();
  await openNewestRide(phone);
  await clickButton(page, 'Export GPX');
  await expect.poll(phone.listShares).toHaveLength(1);
  const [exported] = await phone.listShares();
  await clickButton(page, 'Analyse ride');
  await expect(page.getByText('No motion data')).toHaveCount(2);
  await page.getByText('No elevation data').scrollIntoViewIfNeeded();
  await phone.checkScreen('analysis-no-motion');

  await phone.restartApp();
  await openImport(phone);
  await chooseFile(phone, exported.filename, exported.buffer);
  await expect(page.getByText('You already have this ride')).toBeVisible();
  await phone.checkScreen('import-duplicate');
});

test("wrong files name their cause, and an organiser's route becomes a trail", async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({ tier: 'basic' });
  const phone = await openPhone({ user });
  const { page } = phone;
  await openImport(phone);
  await chooseFile(phone, 'empty.gpx', '');
  await expect(page.getByText('This file is empty.')).toBeVisible();
  await chooseFile(phone, 'course.kml', '<kml><Document/></kml>');
  await expect(page.getByText('This is a KML file.')).toBeVisible();
  await phone.checkScreen('import-error');

  const enduranceLeg = DEMO_TRAILS[2];
  await chooseFile(phone, 'leg1.gpx', writeGpx(enduranceLeg));
  await expect(page.getByText('This file can only be a trail')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Import as a ride' }),
  ).toHaveCount(0);
  await phone.checkScreen('import-trail');
  await clickButton(page, 'Save as a trail');
  await clickButton(page, 'Save trail');
  await expect(
    page.getByRole('button', { name: 'Follow trail' }),
  ).toBeVisible();
  await expect
    .poll(() => listRecords(user, 'trails'))
    .toMatchObject([{ name: enduranceLeg.name }]);
});
