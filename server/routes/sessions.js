import { signInSchema } from '@hoofspoor/shared/accounts.js';
import { ApiError, parseInput } from '../errors.js';
import { deleteSession } from '../queries/sessions.js';
import { findCredentials, lockUserByCredentials } from '../queries/users.js';
import {
  consumeSignInAttempt,
  refundSignInAttempt,
} from '../services/accountRateLimits.js';

// 400, because the app reads 401 as "the session has ended".
const createCredentialsError = () =>
  new ApiError(400, 'invalid_credentials', 'email or password is incorrect.');

const registerPublicRoutes = (router, context) => {
  const { database, now, passwords, rateLimits, sessions } = context;

  router.post('/api/sessions', async (request, response) => {
    const { email, password } = parseInput(signInSchema, request.body);
    await consumeSignInAttempt(rateLimits, request, email);
    const credentials = await findCredentials(database, email);
    if (
      !(await passwords.verifyPassword(password, credentials?.passwordHash))
    ) {
      throw createCredentialsError();
    }
    await refundSignInAttempt(rateLimits, request, email);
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
  router.delete('/api/sessions/current', async (request, response) => {
    await deleteSession(database, request.sessionId);
    realtime.disconnectSessions([request.sessionId]);
    response.status(204).end();
  });
};

export const sessionsFeature = { registerPublicRoutes, registerRoutes };
