export const SESSION = {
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
