import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { closePool, createPool } from '../database.js';
import { ApiError } from '../errors.js';
import { deleteRateLimits } from '../queries/rateLimits.js';

/**
 * A rule is `{name, limit, windowS, errorCode?}`; all instances share its counters.
 * A rule on a queued write needs an `errorCode`, which is answered with 403:
 * phones retry a 429, and that would block the rest of their outbox.
 */
export const createRateLimits = ({ config, logger }) => {
  // A separate pool, so that a call inside a transaction cannot deadlock
  // waiting for a second connection from the main pool.
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, max: 2 });

  const createLimiter = ({ name, limit, windowS }) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limit,
      duration: windowS,
    });

  // Keys hold e-mail and IP addresses, which are not stored in clear text.
  const hashKey = key =>
    createHmac('sha256', config.tokenSecret)
      .update(`rate-limit:${key}`)
      .digest('base64url');

  const consume = async (rule, key, count = 1) => {
    try {
      await createLimiter(rule).consume(hashKey(key), count);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      if (rule.errorCode) {
        throw new ApiError(
          403,
          rule.errorCode,
          `Quota "${rule.name}" of ${rule.limit} requests is exceeded.`,
        );
      }
      throw new ApiError(429, 'rate_limited', 'Too many requests.', {
        retryAfterS: Math.ceil(rejection.msBeforeNext / 1000),
      });
    }
  };

  return {
    consume,
    refund: (rule, key) => createLimiter(rule).reward(hashKey(key)),
    reset: (rule, key) => createLimiter(rule).delete(hashKey(key)),
    /** Deletes the counters of `keys` under every rule. */
    deleteCounters: (transaction, keys) =>
      deleteRateLimits(transaction, keys.map(hashKey)),
    close: () => closePool(pool),
  };
};
