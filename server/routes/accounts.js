import {
  correctEmailSchema,
  signUpSchema,
  verifyEmailSchema,
} from '@hoofspoor/shared/accounts.js';
import { ApiError, parseInput } from '../errors.js';
import { deleteExpiredRowsJob } from '../jobs/deleteExpiredRows.js';
import { deleteAccountCode } from '../queries/accountCodes.js';
import { insertUser, updateUnverifiedEmail } from '../queries/users.js';
import { getMailLanguage } from '../services/accountCodeMessages.js';
import {
  redeemAccountCode,
  requestAccountCode,
  RESET_PASSWORD,
  sendAccountCodeJob,
  VERIFY_EMAIL,
} from '../services/accountCodes.js';
import {
  ACCOUNT_RATE_LIMITS,
  getNetworkKey,
} from '../services/accountRateLimits.js';
import { markEmailVerified } from '../services/emailVerification.js';
import { runWithConfirmedPassword } from '../services/passwordConfirmation.js';

const createEmailTakenError = () =>
  new ApiError(409, 'email_taken', 'email already has an account.', {
    fields: { email: 'email_taken' },
  });

const buildCodeRequest = (request, { email }) => ({
  email,
  purpose: VERIFY_EMAIL,
  language: getMailLanguage(request),
});

/** Only an unverified address can change: shares and invoices refer to a verified one. */
const correctEmail = async (transaction, { request, email }, context) => {
  const user = await updateUnverifiedEmail(
    transaction,
    request.user.id,
    email,
    context.now(),
  );
  if (!user) {
    throw new ApiError(
      409,
      'email_already_verified',
      'A verified email cannot change.',
    );
  }
  await deleteAccountCode(transaction, user.id, VERIFY_EMAIL);
  await deleteAccountCode(transaction, user.id, RESET_PASSWORD);
  await requestAccountCode(
    transaction,
    buildCodeRequest(request, user),
    context,
  );
  return user;
};

const registerPublicRoutes = (router, context) => {
  const { database, now, passwords, rateLimits, sessions } = context;

  router.post('/api/accounts', async (request, response) => {
    const { email, displayName, password } = parseInput(
      signUpSchema,
      request.body,
    );
    await rateLimits.consume(
      ACCOUNT_RATE_LIMITS.signUpPerNetwork,
      getNetworkKey(request),
    );
    const passwordHash = await passwords.hashPassword(password);
    const session = await database.runTransaction(async transaction => {
      const account = { email, displayName, passwordHash };
      const user = await insertUser(transaction, account, now());
      if (!user) {
        throw createEmailTakenError();
      }
      await requestAccountCode(
        transaction,
        buildCodeRequest(request, user),
        context,
      );
      return { token: await sessions.issueToken(transaction, user.id), user };
    });
    response.status(201).json(session);
  });
};

const registerRoutes = (router, context) => {
  router.get('/api/account', (request, response) => {
    response.json({ user: request.user });
  });

  router.put('/api/account/email', async (request, response) => {
    const { email, password } = parseInput(correctEmailSchema, request.body);
    const user = await runWithConfirmedPassword(
      context,
      { user: request.user, password, fieldName: 'password' },
      transaction => correctEmail(transaction, { request, email }, context),
    );
    response.json({ user });
  });

  router.post('/api/email-verification-codes', async (request, response) => {
    const codeRequest = buildCodeRequest(request, request.user);
    await requestAccountCode(context.database, codeRequest, context);
    response.status(204).end();
  });

  router.post('/api/email-verifications', async (request, response) => {
    const { code } = parseInput(verifyEmailSchema, request.body);
    // A retry after a lost response succeeds although the code is spent.
    if (request.user.isEmailVerified) {
      response.json({ user: request.user });
      return;
    }
    const user = await redeemAccountCode(
      context,
      { email: request.user.email, purpose: VERIFY_EMAIL, code },
      (transaction, userId) => markEmailVerified(transaction, userId, context),
    );
    response.json({ user });
  });
};

export const accountsFeature = {
  registerPublicRoutes,
  registerRoutes,
  jobs: [sendAccountCodeJob, deleteExpiredRowsJob],
  constraintErrors: { users_email_key: 'email_in_use' },
};
