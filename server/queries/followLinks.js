const IS_OWN_LINK =
  'id = $1 AND session_id IN (SELECT id FROM sessions WHERE user_id = $2)';

/** Replaces the session's previous link, if it has one. */
export const replaceFollowLink = async (
  transaction,
  { id, sessionId, tokenHash, expiresAt },
) => {
  await transaction.query('DELETE FROM follow_links WHERE session_id = $1', [
    sessionId,
  ]);
  await transaction.query(
    'INSERT INTO follow_links (id, session_id, token_hash, expires_at) VALUES ($1, $2, $3, $4)',
    [id, sessionId, tokenHash, expiresAt],
  );
};

/** Returns null if the link has ended. A null `position` keeps the stored one. */
export const updateFollowLink = (database, { id, userId, progress, now }) => {
  const { isPaused, distanceM, route, position } = progress;
  return database.queryOne(
    `UPDATE follow_links SET is_paused = $4, distance_m = $5, route = $6,
       lat = coalesce($7, lat), lng = coalesce($8, lng),
       located_at = coalesce($9, located_at), stationary_ms = coalesce($10, stationary_ms)
     WHERE ${IS_OWN_LINK} AND expires_at > $3 RETURNING id`,
    [
      id,
      userId,
      now,
      isPaused,
      distanceM,
      route,
      position?.lat,
      position?.lng,
      position && new Date(now - position.ageMs),
      position?.stationaryMs,
    ],
  );
};

export const deleteFollowLink = (database, id, userId) =>
  database.query(`DELETE FROM follow_links WHERE ${IS_OWN_LINK}`, [id, userId]);

export const findFollowLink = (database, tokenHash, now) =>
  database.queryOne(
    `SELECT follow_links.*, users.display_name AS rider_name
     FROM follow_links
     JOIN sessions ON sessions.id = follow_links.session_id
     JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND follow_links.expires_at > $2`,
    [tokenHash, now],
  );

export const deleteExpiredFollowLinks = (database, now) =>
  database.query('DELETE FROM follow_links WHERE expires_at <= $1', [now]);
