import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/App.js';
import { createMemoryServices } from '../support/screens/memoryServices.js';
import { SESSION } from '../support/screens/session.js';

// Fake timers keep the sync engine's retries from outliving the test.
beforeEach(() => jest.useFakeTimers());

test('a stored session opens the Dashboard without a network', async () => {
  render(<App services={createMemoryServices({ session: SESSION })} />);

  const button = await screen.findByRole(
    'button',
    { name: 'Add your first horse' },
    { timeout: 60_000 },
  );
  expect(button).toBeOnTheScreen();
});
