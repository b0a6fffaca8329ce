import { USER_COLUMNS } from './users.js';

export const insertSession = (database, userId, expiresAt) =>
  database.queryOne(
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, expiresAt],
  );

export const listActiveSessions = (database, sessionIds, now) =>
  database.query(
    `SELECT sessions.id AS session_id, sessions.expires_at, ${USER_COLUMNS}
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ANY ($2) AND sessions.expires_at > $1`,
    [now, sessionIds],
  );

export const updateSessionExpiry = (database, sessionId, expiresAt) =>
  database.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);

export const deleteSession = (database, sessionId) =>
  database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);

/** Returns the ids of the deleted sessions. */
export const deleteUserSessions = (database, userId, exceptSessionId = null) =>
  database.queryColumn(
    `DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2
     RETURNING id`,
    [userId, exceptSessionId],
  );

export const deleteExpiredSessions = (database, now) =>
  database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
