import { signInSchema, signUpSchema } from '@hoofspoor/shared/accounts.js';
import { ApiError, parseInput } from '../errors.js';
import { deleteSession } from '../queries/sessions.js';
import {
  findCredentials,
  insertUser,
  lockUserByCredentials,
} from '../queries/users.js';

// 400, because the app reads 401 as "the session has ended".
const createCredentialsError = () =>
  new ApiError(400, 'invalid_credentials', 'email or password is incorrect.');

const registerPublicRoutes = (router, context) => {
  const { database, now, passwords, sessions } = context;

  router.post('/api/accounts', async (request, response) => {
    const { password, ...profile } = parseInput(signUpSchema, request.body);
    const passwordHash = await passwords.hashPassword(password);
    const session = await database.runTransaction(async transaction => {
      const account = { ...profile, passwordHash };
      const user = await insertUser(transaction, account, now());
      if (!user) {
        throw new ApiError(
          409,
          'email_taken',
          'email already has an account.',
          {
            fields: { email: 'email_taken' },
          },
        );
      }
      return { token: await sessions.issueToken(transaction, user.id), user };
    });
    response.status(201).json(session);
  });

  router.post('/api/sessions', async (request, response) => {
    const { email, password } = parseInput(signInSchema, request.body);
    const credentials = await findCredentials(database, email);
    if (
      !(await passwords.verifyPassword(password, credentials?.passwordHash))
    ) {
      throw createCredentialsError();
    }
    const session = await database.runTransaction(async transaction => {
      const user = await lockUserByCredentials(transaction, credentials, now());
      if (!user) {
        throw createCredentialsError();
      }
      return { token: await sessions.issueToken(transaction, user.id), user };
    });
    response.status(201).json(session);
  });
};

const registerRoutes = (router, { database, realtime }) => {
  router.get('/api/account', (request, response) => {
    response.json({ user: request.user });
  });

  router.delete('/api/sessions/current', async (request, response) => {
    await deleteSession(database, request.sessionId);
    realtime.disconnectSessions([request.sessionId]);
    response.status(204).end();
  });
};

export const accountsFeature = { registerPublicRoutes, registerRoutes };
