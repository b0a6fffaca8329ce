import { createHmac, randomInt } from 'node:crypto';
import {
  ACCOUNT_CODE_LENGTH,
  ACCOUNT_CODE_LIFETIME_MINUTES,
} from '@hoofspoor/shared/accounts.js';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../errors.js';
import {
  deleteMatchingCode,
  incrementAttemptCount,
  upsertAccountCode,
} from '../queries/accountCodes.js';
import { findUserByEmail } from '../queries/users.js';
import { buildAccountCodeMessage } from './accountCodeMessages.js';
import { ACCOUNT_RATE_LIMITS } from './accountRateLimits.js';

export const VERIFY_EMAIL = 'verify_email';
export const RESET_PASSWORD = 'reset_password';
export const MAX_CODE_ATTEMPTS = 5;

const generateCode = () =>
  String(randomInt(10 ** ACCOUNT_CODE_LENGTH)).padStart(
    ACCOUNT_CODE_LENGTH,
    '0',
  );

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
// It covers `email`, so that a code cannot verify an address it was not sent to.
const hashCode = (config, { userId, email, purpose, code }) =>
  createHmac('sha256', config.tokenSecret)
    .update(`account-code:${userId}:${email}:${purpose}:${code}`)
    .digest('base64url');

const getCodeExpiry = issuedAt =>
  addMinutes(issuedAt, ACCOUNT_CODE_LIFETIME_MINUTES);

const createCodeError = () =>
  new ApiError(400, 'invalid_code', 'code is incorrect or has expired.', {
    fields: { code: 'invalid_code' },
  });

/**
 * The job generates the code, so that no table holds it in clear text. It
 * also looks up the account, so that a request does the same work whether or
 * not the address has one.
 */
export const sendAccountCodeJob = {
  name: 'send-account-code',
  run: async (context, { email, purpose, language, requestedAt }) => {
    const { config, database, mail, now } = context;
    const user = await findUserByEmail(database, email, now());
    const isStale = getCodeExpiry(requestedAt) <= now();
    if (
      !user ||
      isStale ||
      (purpose === VERIFY_EMAIL && user.isEmailVerified)
    ) {
      return;
    }
    const code = generateCode();
    await upsertAccountCode(database, {
      userId: user.id,
      purpose,
      codeHash: hashCode(config, { userId: user.id, email, purpose, code }),
      expiresAt: getCodeExpiry(now()),
    });
    await mail.send({
      to: email,
      ...buildAccountCodeMessage({ purpose, language, code }),
    });
  },
};

/** Mails a code that replaces any earlier one with the same purpose. */
export const requestAccountCode = async (
  transaction,
  { email, purpose, language },
  { jobs, now, rateLimits },
) => {
  await rateLimits.consume(
    ACCOUNT_RATE_LIMITS.codeRequestPerEmail,
    `${purpose} ${email}`,
  );
  await jobs.enqueue(transaction, sendAccountCodeJob.name, {
    email,
    purpose,
    language,
    requestedAt: now(),
  });
};

/**
 * Deletes the code and runs `operation(transaction, userId)` in one
 * transaction. Every kind of mismatch throws the same `invalid_code`.
 */
export const redeemAccountCode = async (
  { config, database, now, rateLimits },
  { email, purpose, code },
  operation,
) => {
  await rateLimits.consume(
    ACCOUNT_RATE_LIMITS.codeAttemptPerEmail,
    `${purpose} ${email}`,
  );
  // Outside the transaction, so that a failed attempt is not rolled back.
  const attempt = await incrementAttemptCount(database, {
    email,
    purpose,
    maxAttemptCount: MAX_CODE_ATTEMPTS,
    now: now(),
  });
  if (!attempt) {
    throw createCodeError();
  }
  const { userId } = attempt;
  const codeHash = hashCode(config, { userId, email, purpose, code });
  return database.runTransaction(async transaction => {
    if (
      !(await deleteMatchingCode(transaction, { userId, purpose, codeHash }))
    ) {
      throw createCodeError();
    }
    return operation(transaction, userId);
  });
};
