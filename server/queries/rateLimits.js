// rate-limiter-flexible writes `expire` from the system clock, in epoch ms.
export const deleteExpiredRateLimits = database =>
  database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
