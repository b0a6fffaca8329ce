import { ApiError } from '../errors.js';
import { findCredentials, lockUserByCredentials } from '../queries/users.js';
import { ACCOUNT_RATE_LIMITS } from './accountRateLimits.js';

/**
 * Runs `operation(transaction)` if `password` is the signed-in user's current
 * one. Otherwise throws `wrong_password` at `fieldName`.
 */
export const runWithConfirmedPassword = async (
  { database, now, passwords, rateLimits },
  { user, password, fieldName },
  operation,
) => {
  const createPasswordError = () =>
    new ApiError(400, 'wrong_password', `${fieldName} is incorrect.`, {
      fields: { [fieldName]: 'wrong_password' },
    });

  await rateLimits.consume(ACCOUNT_RATE_LIMITS.passwordCheckPerUser, user.id);
  const credentials = await findCredentials(database, user.email);
  if (!(await passwords.verifyPassword(password, credentials?.passwordHash))) {
    throw createPasswordError();
  }
  return database.runTransaction(async transaction => {
    if (!(await lockUserByCredentials(transaction, credentials, now()))) {
      throw createPasswordError();
    }
    return operation(transaction);
  });
};
