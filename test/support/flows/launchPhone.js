import {
  DEVICE_STORAGE_KEY,
  INITIAL_DEVICE_STATE,
} from '../../../dev/preview/phone/deviceState.js';
import { LARGE_VIEWPORT } from './checkScreen.js';
import { createPhoneDriver } from './phoneDriver.js';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every failed request and every 4xx or 5xx response.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web has no native animation driver; a phone does.
  /`useNativeDriver` is not supported/,
];

const LOCATOR_METHODS = [
  'getByAltText',
  'getByLabel',
  'getByPlaceholder',
  'getByTestId',
  'getByText',
];

/** Screens behind the current one stay mounted, with `display: none`. */
const restrictLocatorsToVisible = page => {
  for (const method of LOCATOR_METHODS) {
    const createLocator = page[method].bind(page);
    page[method] = (...args) =>
      createLocator(...args).filter({ visible: true });
  }
};

const collectConsoleProblems = page => {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack || error.message));
  page.on('console', message => {
    const text = message.text();
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some(pattern =>
      pattern.test(text),
    );
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      problems.push(text);
    }
  });
  return problems;
};

const createDeviceState = ({
  user,
  permissions,
  route = null,
  startTime,
  isAirplaneMode = false,
  textScale = 1,
}) => ({
  keychainSecret: user
    ? JSON.stringify({ token: user.token, user: user.user })
    : null,
  permissions: { ...INITIAL_DEVICE_STATE.permissions, ...permissions },
  clockOffsetMs: startTime ? new Date(startTime) - Date.now() : 0,
  route,
  isAirplaneMode,
  textScale,
});

/** Opens the app in a new browser context, which has its own storage. */
export const launchPhone = async ({
  browser,
  previewUrl,
  viewport = LARGE_VIEWPORT,
  timezoneId = 'Africa/Johannesburg',
  locale = 'en-ZA',
  ...deviceOptions
}) => {
  const deviceEntry = {
    name: DEVICE_STORAGE_KEY,
    value: JSON.stringify({ state: createDeviceState(deviceOptions) }),
  };
  const context = await browser.newContext({
    viewport,
    timezoneId,
    locale,
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: [deviceEntry] }],
    },
  });
  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  restrictLocatorsToVisible(page);
  await page.goto(`${previewUrl}/phone.html?systemBars`);

  return {
    ...createPhoneDriver(page),
    /** Returns and clears the console errors and warnings logged so far. */
    takeConsoleProblems: () => consoleProblems.splice(0),
  };
};
