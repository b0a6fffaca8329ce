import { defineTable } from './syncedTable.js';
import { buildEffectiveTierSql } from './users.js';

// A medal record carries its challenge, which the viewer may no longer see.
export const medalTable = defineTable({
  name: 'medals',
  select: `
    SELECT medals.*, challenges.title, challenges.period, challenges.metric,
      challenges.thresholds, challenges.start_date
    FROM medals JOIN challenges ON challenges.id = medals.challenge_id`,
});

/** Serialises medal updates per user. Returns `{id, tier}` rows. */
export const lockRiders = (transaction, userIds, now) =>
  transaction.query(
    `SELECT id, ${buildEffectiveTierSql('users', '$2')} AS tier
     FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [userIds, now],
  );

export const listMedals = (database, userIds, challengeIds) =>
  database.query(
    `SELECT id, user_id, challenge_id, level, total, earned_at, awarded_at
     FROM medals WHERE user_id = ANY ($1) AND challenge_id = ANY ($2)`,
    [userIds, challengeIds],
  );

export const upsertMedals = (transaction, medals) =>
  transaction.query(
    `INSERT INTO medals (user_id, challenge_id, level, total, earned_at, awarded_at)
     SELECT * FROM jsonb_to_recordset($1) AS medal (
       "userId" uuid, "challengeId" uuid, level text, total double precision,
       "earnedAt" timestamptz, "awardedAt" timestamptz)
     ON CONFLICT (user_id, challenge_id) DO UPDATE
     SET level = excluded.level, total = excluded.total, earned_at = excluded.earned_at,
       awarded_at = excluded.awarded_at, revision = medals.revision + 1`,
    [JSON.stringify(medals)],
  );

export const deleteMedals = (transaction, ids) =>
  transaction.query('DELETE FROM medals WHERE id = ANY ($1)', [ids]);
