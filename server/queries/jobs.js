/** Blocks until no other instance is creating pg-boss's schema or queues. */
export const lockJobSetup = transaction =>
  transaction.query("SELECT pg_advisory_xact_lock(hashtext('job-setup'))");

/** Mail to an unverified address stays queued, because it may be someone else's. */
export const deleteUserJobs = async (transaction, user) => {
  for (const table of ['pgboss.job', 'pgboss.archive']) {
    await transaction.query(
      `DELETE FROM ${table}
       WHERE strpos(data::text, $1) > 0 OR data->>'email' = $2 OR (data->>'to' = $2 AND $3)`,
      [user.id, user.email, user.isEmailVerified],
    );
  }
};
