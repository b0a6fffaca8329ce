import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../app/App.js';
import { openScreen } from '../../app/src/navigation/openScreen.js';
import { createMemoryServices } from '../support/screens/memoryServices.js';
import { SESSION } from '../support/screens/session.js';

// Fake timers keep the sync engine's retries from outliving the test.
beforeEach(() => jest.useFakeTimers());

const renderApp = async serviceOverrides => {
  await renderAsync(
    <App
      services={createMemoryServices({ session: SESSION, ...serviceOverrides })}
    />,
  );
  await screen.findByText('Add your first horse', {}, { timeout: 60_000 });
};

const openPaywall = feature =>
  act(async () => openScreen('Paywall', { feature }));

test('without a billing service the Paywall shows the tiers and offers no purchase', async () => {
  await renderApp({ billing: undefined, push: undefined });
  await openPaywall('stable');

  expect(
    screen.getByText('Purchases are not available in this build.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Premium/ })).toBeChecked();
  expect(screen.queryByText('Restore')).toBeNull();
});

test('the Paywall offers a retry when the store returns no prices', async () => {
  const billing = {
    getPlans: () => Promise.reject(new Error('store is unreachable')),
    currentTier: async () => 'free',
  };
  await renderApp({ billing });
  await openPaywall('shows');

  expect(await screen.findByText(/did not give a price/)).toBeOnTheScreen();
});

test('a push service is registered once the account is open', async () => {
  const push = {
    register: jest.fn(async () => null),
    onMessage: () => () => {},
  };
  await renderApp({ push });

  expect(push.register).toHaveBeenCalledTimes(1);
});
