import { defineTable } from './syncedTable.js';

export const challengeTable = defineTable({
  name: 'challenges',
  jsonFields: ['thresholds'],
});

export const challengeEntryTable = defineTable({ name: 'challenge_entries' });

export const insertMissingChallenges = (transaction, challenges) =>
  transaction.query(
    `INSERT INTO challenges
       (id, period, metric, thresholds, tier_required, start_date, starts_at, ends_at)
     SELECT * FROM jsonb_to_recordset($1) AS challenge (
       id uuid, period text, metric text, thresholds jsonb, "tierRequired" text,
       "startDate" date, "startsAt" timestamptz, "endsAt" timestamptz)
     ORDER BY id
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(challenges)],
  );

/**
 * Returns the group challenges at any of `instants` that the user takes part in
 * or holds a medal for. The lock stops their deletion until the transaction ends.
 */
export const lockGroupChallenges = (transaction, userId, instants) =>
  transaction.query(
    `SELECT * FROM challenges WHERE id IN (
       SELECT challenges.id
       FROM unnest($2::timestamptz[]) instant
       JOIN group_members member ON member.user_id = $1
       JOIN challenges ON challenges.group_id = member.group_id
       WHERE starts_at <= instant AND ends_at > instant AND ends_at > member.created_at
       UNION
       SELECT challenges.id
       FROM unnest($2::timestamptz[]) instant
       JOIN medals ON medals.user_id = $1
         AND earned_at BETWEEN instant - interval '32 days' AND instant + interval '32 days'
       JOIN challenges ON challenges.id = medals.challenge_id
       WHERE starts_at <= instant AND ends_at > instant AND title IS NOT NULL
     ) FOR KEY SHARE`,
    [userId, instants],
  );

/** Whether the group has its own challenge, or an entry, for this metric and period. */
export const hasGroupChallenge = async (database, groupId, challenge) => {
  const row = await database.queryOne(
    `SELECT 1 FROM challenges
     WHERE group_id = $1 AND period = $2 AND metric = $3 AND ends_at = $4
     UNION
     SELECT 1 FROM challenge_entries
     WHERE group_id = $1 AND period = $2 AND metric = $3 AND created_at < $4`,
    [groupId, challenge.period, challenge.metric, challenge.endsAt],
  );
  return row !== null;
};

/** The groups on whose boards the user chose to appear. */
export const listBoardGroupIds = (database, userId) =>
  database.queryColumn(
    'SELECT group_id FROM group_members WHERE user_id = $1 AND is_on_board',
    [userId],
  );

/** Deletes the challenges of deleted groups that no medal refers to. */
export const deleteOrphanedChallenges = database =>
  database.query(
    `DELETE FROM challenges
     WHERE group_id IS NULL AND title IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM medals WHERE challenge_id = challenges.id)`,
  );
