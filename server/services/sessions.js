import { createSecretKey } from 'node:crypto';
import { index } from 'd3-array';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns/addDays';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import {
  insertSession,
  listActiveSessions,
  updateSessionExpiry,
} from '../queries/sessions.js';
import { findUser } from '../queries/users.js';

export const SESSION_LIFETIME_DAYS = 365;
const TOKEN_ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

/** A token only names a session row; the row decides whether it is valid. */
export const createSessions = ({ config, database, now }) => {
  // jsonwebtoken would otherwise derive a KeyObject on every call.
  const tokenKey = createSecretKey(config.tokenSecret, 'utf8');

  const getExpiry = () => addDays(now(), SESSION_LIFETIME_DAYS);

  // Only the signature check is cached; the session row is read on every request.
  const verifiedClaims = new LRUCache({
    max: MAX_CACHED_TOKEN_COUNT,
    memoMethod: token =>
      jwt.verify(token, tokenKey, { algorithms: [TOKEN_ALGORITHM] }),
  });

  const readClaims = token => {
    try {
      return verifiedClaims.memo(token);
    } catch {
      return {};
    }
  };

  // Requests that arrive in one turn of the event loop share a query.
  const sessionLoader = new DataLoader(
    async sessionIds => {
      const sessions = await listActiveSessions(database, sessionIds, now());
      const sessionsById = index(sessions, session => session.sessionId);
      return sessionIds.map(id => sessionsById.get(id) ?? null);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  const issueToken = async (transaction, userId) => {
    const { id } = await insertSession(transaction, userId, getExpiry());
    return jwt.sign({ sid: id, sub: userId }, tokenKey, {
      algorithm: TOKEN_ALGORITHM,
    });
  };

  /** Returns `{sessionId, user}` or null. Extends the session once a day. */
  const authenticateToken = async token => {
    const { sid } = readClaims(token);
    const session = sid && (await sessionLoader.load(sid));
    if (!session) {
      return null;
    }
    const { sessionId, expiresAt, ...user } = session;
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
