import { render, screen } from '@testing-library/react-native';
import { App } from '../../app/App.js';
import { createMemoryServices } from '../support/screens/memoryServices.js';

const SESSION = {
  token: 'test-token',
  user: {
    id: '3f0c1f0e-6f0b-4c57-9d57-2f5d7f1f6a01',
    email: 'rider@example.test',
    displayName: 'Test Rider',
    tier: 'free',
    isEmailVerified: true,
    photoKeys: [],
    createdAt: '2026-01-01T00:00:00.000Z',
  },
};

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
