/** Blocks until no other instance is creating pg-boss's schema or queues. */
export const lockJobSetup = transaction =>
  transaction.query("SELECT pg_advisory_xact_lock(hashtext('job-setup'))");
