import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { simulateTrack } from '../../dev/simulation/simulateTrack.js';
import { expect } from './flows.js';
import { clickButton, confirmDialog } from './flows/controls.js';
import { postHorse, postRecord } from './records.js';

/** Creates a user who owns Storm and Pepper; `horseIds` is keyed by name. */
export const createRider = async (server, options) => {
  const user = await server.createUser(options);
  const storm = await postHorse(user, { name: 'Storm' });
  const pepper = await postHorse(user, { name: 'Pepper' });
  return { ...user, horseIds: { Storm: storm.id, Pepper: pepper.id } };
};

/** Saves a simulated ride on Storm through the API and returns its record. */
export const createRecordedRide = async (
  user,
  { durationS = 1800, startT = Date.now() - HOUR_MS, seed = 1, ...fields } = {},
) =>
  postRecord(user, 'rides', {
    horseId: user.horseIds.Storm,
    source: 'recorded',
    track: encodeTrack(simulateTrack({ seed, startT, durationS })),
    ...fields,
  });

export const listServerRides = async user =>
  (await user.api.get('/api/rides')).body.records;

export const startRecording = async phone => {
  await phone.openTab('Ride');
  await clickButton(phone.page, 'Record ride');
  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
};

export const finishRecording = async ({ page }) => {
  await clickButton(page, 'Finish');
  await confirmDialog(page, 'Finish ride');
};

/** Takes the options of `phone.simulateRide`, and ends on the Unsaved rides screen. */
export const recordRide = async (phone, options) => {
  await startRecording(phone);
  await phone.simulateRide(options);
  await finishRecording(phone);
  await expect(phone.page.getByTestId('ride-draft').first()).toBeVisible();
};

export const openNewestDraft = ({ page }) =>
  clickButton(page.getByTestId('ride-draft').first(), 'Save to a horse');

export const saveNewestDraft = async (phone, horseName) => {
  await openNewestDraft(phone);
  await phone.page.getByRole('radio', { name: horseName }).click();
  await clickButton(phone.page, 'Save ride');
  await expect(phone.page.getByRole('tablist')).toBeVisible();
};

export const openRideHistory = async phone => {
  await phone.openTab('Ride');
  await clickButton(phone.page, 'Ride history');
};

export const openNewestRide = async phone => {
  await phone.openTab('Ride');
  await phone.page.getByTestId('ride-row').first().click();
};
