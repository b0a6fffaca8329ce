import { createAccount } from '../server/accounts.js';
import { createApiClient } from '../server/apiClient.js';

const DEMO_PASSWORD = 'karoo-canter';

/** One account for each tier. */
export const DEMO_LOGINS = [
  { tier: 'free', displayName: 'Lerato Mokoena', email: 'lerato@example.test' },
  {
    tier: 'basic',
    displayName: 'Annelie van der Merwe',
    email: 'annelie@example.test',
  },
  {
    tier: 'premium',
    displayName: 'Sipho Dlamini',
    email: 'sipho@example.test',
  },
  {
    tier: 'professional',
    displayName: 'Priya Naidoo',
    email: 'priya@example.test',
  },
].map(login => ({ ...login, password: DEMO_PASSWORD }));

/** Like `createApiClient`, but a 4xx or 5xx response rejects. */
const createStrictApiClient = (url, token) => {
  const api = createApiClient(url, token);
  const wrapMethod =
    method =>
    async (path, ...args) => {
      const response = await api[method](path, ...args);
      if (response.status >= 400) {
        throw new Error(
          `${method.toUpperCase()} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response;
    };
  return Object.fromEntries(
    Object.keys(api).map(method => [method, wrapMethod(method)]),
  );
};

/** Returns {id, email, displayName, token, user, api} keyed by tier. */
export const seedAccounts = async ({ url, context }) => {
  const accounts = {};
  for (const login of DEMO_LOGINS) {
    const { token, user } = await createAccount(context, {
      ...login,
      isEmailVerified: true,
    });
    const api = createStrictApiClient(url, token);
    accounts[login.tier] = { ...login, id: user.id, token, user, api };
  }
  return accounts;
};
