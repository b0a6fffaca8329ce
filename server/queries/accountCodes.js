export const upsertAccountCode = (
  database,
  { userId, purpose, codeHash, expiresAt },
) =>
  database.query(
    `INSERT INTO account_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, purpose) DO UPDATE
     SET code_hash = $3, expires_at = $4, attempt_count = 0`,
    [userId, purpose, codeHash, expiresAt],
  );

/** Returns `{userId}`, or null unless an unexpired code has attempts left. */
export const incrementAttemptCount = (
  database,
  { email, purpose, maxAttemptCount, now },
) =>
  database.queryOne(
    `UPDATE account_codes SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1)
       AND purpose = $2 AND attempt_count < $3 AND expires_at > $4
     RETURNING user_id`,
    [email, purpose, maxAttemptCount, now],
  );

/** Returns null when `codeHash` does not match. */
export const deleteMatchingCode = (database, { userId, purpose, codeHash }) =>
  database.queryOne(
    `DELETE FROM account_codes
     WHERE user_id = $1 AND purpose = $2 AND code_hash = $3
     RETURNING user_id`,
    [userId, purpose, codeHash],
  );

export const deleteAccountCode = (database, userId, purpose) =>
  database.query(
    'DELETE FROM account_codes WHERE user_id = $1 AND purpose = $2',
    [userId, purpose],
  );

export const deleteExpiredAccountCodes = (database, now) =>
  database.query('DELETE FROM account_codes WHERE expires_at <= $1', [now]);
