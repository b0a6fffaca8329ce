import { findUser, setEmailVerified } from '../queries/users.js';

/** Runs the `onEmailVerified` hooks once per account and returns the user. */
export const markEmailVerified = async (transaction, userId, context) => {
  const user = await setEmailVerified(transaction, userId, context.now());
  if (!user) {
    return findUser(transaction, userId, context.now());
  }
  for (const feature of context.features) {
    await feature.onEmailVerified?.(transaction, user, context);
  }
  return user;
};
