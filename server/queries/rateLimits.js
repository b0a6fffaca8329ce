// rate-limiter-flexible writes `expire` from the system clock, in epoch ms.
export const deleteExpiredRateLimits = database =>
  database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);

// A stored key is '<rule name>:<hashed key>'.
export const deleteRateLimits = (database, hashedKeys) =>
  database.query(
    "DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY ($1)",
    [hashedKeys],
  );
