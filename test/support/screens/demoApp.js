import { fork } from 'node:child_process';
import { once } from 'node:events';
import { QueryClientProvider } from '@tanstack/react-query';
// The pure entry does not unmount after each test, so tests can share one sync.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import axios from 'axios';
import { App } from '../../../app/App.js';
import { AccountProvider } from '../../../app/src/contexts/AccountProvider.js';
import { navigationRef } from '../../../app/src/navigation/openScreen.js';
import { createMemoryServices } from './memoryServices.js';

const WAIT_OPTIONS = { timeout: 60_000 };
const LAYOUT = { x: 0, y: 0, width: 328, height: 236 };

let pendingRequestCount = 0;

/** Starts the real server with the demo data, and lets axios reach it. */
export const startDemoServer = async () => {
  const sendRequest = axios.getAdapter('fetch');
  axios.defaults.adapter = config => {
    pendingRequestCount++;
    return sendRequest(config).finally(() => pendingRequestCount--);
  };

  const child = fork(require.resolve('../demoServerProcess.js'));
  const exitPromise = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!child.connected) {
    throw new Error(`demo server exited with code ${child.exitCode}`);
  }
  const stop = () => {
    child.disconnect();
    return exitPromise;
  };
  return { ...message, stop };
};

/** Renders the whole app for the demo account of `tier`, and waits for its first sync. */
export const startDemoApp = async (server, tier) => {
  const services = createMemoryServices({
    session: server.sessions[tier],
    config: { apiUrl: server.url, appVersion: '1.0.0' },
  });
  render(<App services={services} />);
  const { store } = await waitFor(
    () => screen.UNSAFE_getByType(AccountProvider).props,
    WAIT_OPTIONS,
  );
  await act(async () => {
    services.connectivity.subscribe.emit(true);
    expect(await store.requestSync()).toBe(true);
  });
  const stop = async () => {
    const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
    screen.unmount();
    await store.close();
    // The cache's five-minute eviction timers would keep Jest running.
    client.clear();
  };
  return { services, store, stop };
};

export const listHostElements = () =>
  screen.UNSAFE_root.findAll(element => typeof element.type === 'string');

/** Waits until no request is pending and the element count is equal in two polls. */
const waitForIdle = () => {
  let elementCount = null;
  return waitFor(() => {
    const previousCount = elementCount;
    elementCount = pendingRequestCount > 0 ? null : listHostElements().length;
    expect(elementCount).not.toBeNull();
    expect(elementCount).toBe(previousCount);
  }, WAIT_OPTIONS);
};

// Charts and maps draw only after a layout event, which the test renderer never sends.
const waitForContent = async () => {
  await waitForIdle();
  await act(async () =>
    listHostElements().forEach(({ props }) =>
      props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist: () => {} }),
    ),
  );
  await waitForIdle();
};

/** Replaces the navigation state with the single screen `name`. */
export const showScreen = async (name, params) => {
  // If the previous screen threw, the error boundary has replaced the navigator.
  if (!navigationRef.isReady()) {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await waitForIdle();
  }
  await act(async () =>
    navigationRef.resetRoot({
      routes: [{ name: 'WeekTab', state: { routes: [{ name, params }] } }],
    }),
  );
  await waitForContent();
};

/** Lists the tabs inside the screen. Only those of the tab bar have an explicit label. */
export const listScreenTabs = () =>
  screen.queryAllByRole('tab').filter(tab => !tab.props.accessibilityLabel);

export const selectTab = async tab => {
  fireEvent.press(tab);
  await waitForContent();
};
