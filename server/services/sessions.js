import { createSecretKey } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import jwt from 'jsonwebtoken';
import {
  findActiveSession,
  insertSession,
  updateSessionExpiry,
} from '../queries/sessions.js';
import { findUser } from '../queries/users.js';

export const SESSION_LIFETIME_DAYS = 365;
const TOKEN_ALGORITHM = 'HS256';

/** A token only names a session row; the row decides whether it is valid. */
export const createSessions = ({ config, database, now }) => {
  // jsonwebtoken would otherwise derive a KeyObject on every call.
  const tokenKey = createSecretKey(config.tokenSecret, 'utf8');

  const getExpiry = () => addDays(now(), SESSION_LIFETIME_DAYS);

  const readClaims = token => {
    try {
      return jwt.verify(token, tokenKey, { algorithms: [TOKEN_ALGORITHM] });
    } catch {
      return {};
    }
  };

  const issueToken = async (transaction, userId) => {
    const { id } = await insertSession(transaction, userId, getExpiry());
    return jwt.sign({ sid: id, sub: userId }, tokenKey, {
      algorithm: TOKEN_ALGORITHM,
    });
  };

  /** Returns `{sessionId, user}` or null. Extends the session once a day. */
  const authenticateToken = async token => {
    const sessionId = readClaims(token).sid;
    const session =
      sessionId && (await findActiveSession(database, sessionId, now()));
    if (!session) {
      return null;
    }
    const { expiresAt, ...user } = session;
    const nextExpiry = getExpiry();
    if (addDays(expiresAt, 1) <= nextExpiry) {
      await updateSessionExpiry(database, sessionId, nextExpiry);
    }
    return { sessionId, user };
  };

  /** True if this server issued `token` to a user who no longer exists. */
  const isAccountDeleted = async token => {
    const userId = readClaims(token).sub;
    return Boolean(userId) && !(await findUser(database, userId, now()));
  };

  return { issueToken, authenticateToken, isAccountDeleted };
};
