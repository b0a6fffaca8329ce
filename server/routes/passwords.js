import {
  changePasswordSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
} from '@hoofspoor/shared/accounts.js';
import { parseInput } from '../errors.js';
import { deleteAccountCode } from '../queries/accountCodes.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { updatePasswordHash } from '../queries/users.js';
import { getMailLanguage } from '../services/accountCodeMessages.js';
import {
  redeemAccountCode,
  requestAccountCode,
  RESET_PASSWORD,
} from '../services/accountCodes.js';
import {
  ACCOUNT_RATE_LIMITS,
  clearSignInFailures,
  getNetworkKey,
} from '../services/accountRateLimits.js';
import { markEmailVerified } from '../services/emailVerification.js';
import { runWithConfirmedPassword } from '../services/passwordConfirmation.js';

/** Also ends the user's sessions and sockets, except `exceptSessionId`. */
const replacePassword = async (
  transaction,
  { userId, newPassword, exceptSessionId },
  { passwords, realtime },
) => {
  const passwordHash = await passwords.hashPassword(newPassword);
  await updatePasswordHash(transaction, userId, passwordHash);
  await deleteAccountCode(transaction, userId, RESET_PASSWORD);
  const sessionIds = await deleteUserSessions(
    transaction,
    userId,
    exceptSessionId,
  );
  transaction.afterCommit(() => realtime.disconnectSessions(sessionIds));
};

const registerPublicRoutes = (router, context) => {
  const { database, rateLimits, sessions } = context;

  const consumeResetAttempt = request =>
    rateLimits.consume(
      ACCOUNT_RATE_LIMITS.resetPerNetwork,
      getNetworkKey(request),
    );

  router.post('/api/password-reset-codes', async (request, response) => {
    const { email } = parseInput(requestPasswordResetSchema, request.body);
    await consumeResetAttempt(request);
    await requestAccountCode(
      database,
      { email, purpose: RESET_PASSWORD, language: getMailLanguage(request) },
      context,
    );
    response.status(204).end();
  });

  router.post('/api/password-resets', async (request, response) => {
    const { email, code, newPassword } = parseInput(
      resetPasswordSchema,
      request.body,
    );
    await consumeResetAttempt(request);
    const session = await redeemAccountCode(
      context,
      { email, purpose: RESET_PASSWORD, code },
      async (transaction, userId) => {
        await replacePassword(transaction, { userId, newPassword }, context);
        transaction.afterCommit(() =>
          clearSignInFailures(rateLimits, request, email),
        );
        // Receiving the code proves ownership of the address.
        const user = await markEmailVerified(transaction, userId, context);
        return { token: await sessions.issueToken(transaction, userId), user };
      },
    );
    response.status(201).json(session);
  });
};

const registerRoutes = (router, context) => {
  router.put('/api/account/password', async (request, response) => {
    const { user, sessionId } = request;
    const { currentPassword, newPassword } = parseInput(
      changePasswordSchema,
      request.body,
    );
    await runWithConfirmedPassword(
      context,
      { user, password: currentPassword, fieldName: 'currentPassword' },
      transaction =>
        replacePassword(
          transaction,
          { userId: user.id, newPassword, exceptSessionId: sessionId },
          context,
        ),
    );
    response.status(204).end();
  });
};

export const passwordsFeature = { registerPublicRoutes, registerRoutes };
