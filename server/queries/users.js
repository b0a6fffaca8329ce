/** SQL for the tier of the `users` row aliased `alias` at the instant `nowSql`. */
export const buildEffectiveTierSql = (alias, nowSql) =>
  `CASE WHEN ${alias}.tier_expires_at <= ${nowSql} THEN 'free' ELSE ${alias}.tier END`;

/** The API's `user` object. The query binds the current time as $1. */
export const USER_COLUMNS = `
  users.id, users.email, users.display_name,
  ${buildEffectiveTierSql('users', '$1')} AS tier,
  users.email_verified_at IS NOT NULL AS is_email_verified,
  users.photo_keys, users.created_at`;

/** Returns null when the e-mail address already has an account. */
export const insertUser = (database, account, now) =>
  database.queryOne(
    `INSERT INTO users (created_at, consented_at, email, display_name, password_hash)
     VALUES ($1, $1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [now, account.email, account.displayName, account.passwordHash],
  );

export const findUser = (database, userId, now) =>
  database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE id = $2`, [
    now,
    userId,
  ]);

export const findUserByEmail = (database, email, now) =>
  database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE email = $2`, [
    now,
    email,
  ]);

/** Returns null unless an account has verified `email`. */
export const findVerifiedUserId = async (database, email) => {
  const [userId = null] = await database.queryColumn(
    'SELECT id FROM users WHERE email = $1 AND email_verified_at IS NOT NULL',
    [email],
  );
  return userId;
};

export const findCredentials = (database, email) =>
  database.queryOne(
    'SELECT id AS user_id, password_hash FROM users WHERE email = $1',
    [email],
  );

/** Returns null if the password changed after `credentials` were read. */
export const lockUserByCredentials = (transaction, credentials, now) =>
  transaction.queryOne(
    `SELECT ${USER_COLUMNS} FROM users
     WHERE id = $2 AND password_hash = $3
     FOR NO KEY UPDATE`,
    [now, credentials.userId, credentials.passwordHash],
  );

export const updatePasswordHash = (database, userId, passwordHash) =>
  database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);

/** Returns null when the address was already verified. */
export const setEmailVerified = (database, userId, now) =>
  database.queryOne(
    `UPDATE users SET email_verified_at = $1
     WHERE id = $2 AND email_verified_at IS NULL
     RETURNING ${USER_COLUMNS}`,
    [now, userId],
  );

export const updateTier = (database, userId, { tier, expiresAt = null }) =>
  database.query(
    'UPDATE users SET tier = $2, tier_expires_at = $3 WHERE id = $1',
    [userId, tier, expiresAt],
  );

export const lockUser = (transaction, userId) =>
  transaction.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);

/** Returns null when the current address is verified. */
export const updateUnverifiedEmail = (database, userId, email, now) =>
  database.queryOne(
    `UPDATE users SET email = $3 WHERE id = $2 AND email_verified_at IS NULL
     RETURNING ${USER_COLUMNS}`,
    [now, userId, email],
  );

export const deleteUser = (transaction, userId) =>
  transaction.query('DELETE FROM users WHERE id = $1', [userId]);
