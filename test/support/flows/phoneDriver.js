import sharp from 'sharp';
import { checkScreen } from './checkScreen.js';

const createPhotoFile = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: { width: 800, height: 600, channels: 3, background: '#8a5a36' },
  })
    .jpeg()
    .toBuffer(),
});

/** Runs in the page. */
const readDataUrl = async uri => {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise(resolve => reader.addEventListener('load', resolve));
  return reader.result;
};

/** Wraps `window.phoneControls` and the system dialogs of `page`. */
export const createPhoneDriver = page => {
  const callControl = (name, ...args) =>
    page.evaluate(call => window.phoneControls[call.name](...call.args), {
      name,
      args,
    });
  const readDeviceState = key =>
    page.evaluate(
      stateKey => window.phoneControls.deviceStore.getState()[stateKey],
      key,
    );
  const updateDeviceState = changes =>
    page.evaluate(
      state => window.phoneControls.deviceStore.setState(state),
      changes,
    );

  const pickValue = async (label, value) => {
    const field =
      typeof label === 'string'
        ? page
            .getByRole('button')
            .and(page.locator(`[aria-label^=${JSON.stringify(label)} i]`))
        : label;
    await field.click();
    const picker = page.getByTestId('date-time-picker');
    await picker.locator('input').fill(value);
    await picker.locator('[type=submit]').click();
    await picker.waitFor({ state: 'detached' });
  };

  const chooseFiles = async (trigger, files) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await chooser.setFiles(files);
  };

  const readShare = async ({ uri, ...share }) => {
    if (!uri) {
      return share;
    }
    const dataUrl = await page.evaluate(readDataUrl, uri);
    return { ...share, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
  };

  return {
    page,
    readDeviceState,
    checkScreen: name => checkScreen(page, name),
    restartApp: () => page.reload(),
    openTab: name =>
      page.getByRole('tablist').last().getByRole('tab', { name }).click(),
    setAirplaneMode: isEnabled => callControl('setAirplaneMode', isEnabled),
    setPermission: (name, status) => callControl('setPermission', name, status),
    setPurchaseOutcome: purchaseOutcome =>
      updateDeviceState({ purchaseOutcome }),
    setRoute: route => callControl('setRoute', route),
    advanceClock: durationMs => callControl('advanceClock', durationMs),
    simulateRide: async ({ minutes, gait = null, route, offsetM = 0 }) => {
      if (route) {
        await callControl('setRoute', route);
      }
      await updateDeviceState({ gait, routeOffsetM: offsetM });
      await callControl('fastForward', minutes * 60_000);
    },
    pickDate: pickValue,
    pickTime: pickValue,
    choosePhoto: async (trigger, files) =>
      chooseFiles(trigger, files ?? (await createPhotoFile())),
    chooseDocument: chooseFiles,
    listScheduledAlerts: async () =>
      (await readDeviceState('scheduledAlerts')).sort(
        (a, b) => a.fireAt - b.fireAt,
      ),
    listDisplayedAlerts: () => readDeviceState('displayedAlerts'),
    openAlert: id => callControl('openAlert', id),
    listShares: async () =>
      Promise.all((await readDeviceState('shares')).map(readShare)),
    listStoredFiles: () => callControl('listStoredFiles'),
    countTones: () => readDeviceState('toneCount'),
  };
};
