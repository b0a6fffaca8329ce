import {
  findUser,
  insertUser,
  updateTier,
} from '../../server/queries/users.js';
import { markEmailVerified } from '../../server/services/emailVerification.js';

/** Creates a signed-in account without mail or rate limits: `{token, user}`. */
export const createAccount = async (
  context,
  { email, password, displayName, tier = 'free', isEmailVerified = true },
) => {
  const { database, now, passwords, sessions } = context;
  const passwordHash = await passwords.hashPassword(password);
  return database.runTransaction(async transaction => {
    const account = { email, displayName, passwordHash };
    const user = await insertUser(transaction, account, now());
    if (!user) {
      throw new Error(`email "${email}" already has an account`);
    }
    await updateTier(transaction, user.id, { tier });
    if (isEmailVerified) {
      await markEmailVerified(transaction, user.id, context);
    }
    return {
      token: await sessions.issueToken(transaction, user.id),
      user: await findUser(transaction, user.id, now()),
    };
  });
};
