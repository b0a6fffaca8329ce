-- A standard challenge has no title. Its id derives from its period, metric and
-- start date (shared/challenges.js), and it is stored with its first medal.
CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  -- SET NULL, so that deleting a group leaves its members their medals.
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  title text CHECK (title <> ''),
  period text NOT NULL CHECK (period IN ('weekly', 'monthly')),
  metric text NOT NULL CHECK (metric IN ('distance', 'rides', 'duration')),
  -- {bronze, silver, gold, platinum} in kilometres, rides or hours.
  thresholds jsonb NOT NULL,
  tier_required text NOT NULL DEFAULT 'free' CHECK (tier_required IN ('free', 'basic')),
  start_date date NOT NULL,
  starts_at timestamptz NOT NULL,
  -- Exclusive.
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (group_id IS NULL OR title IS NOT NULL)
);
CREATE INDEX challenges_group_id_index ON challenges (group_id, ends_at);

CREATE FUNCTION get_sync_scopes(challenge challenges) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['group:' || challenge.group_id]
$$;
CALL enable_sync('challenges');

-- A group takes part in a standard challenge every week or month until it withdraws.
CREATE TABLE challenge_entries (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  period text NOT NULL CHECK (period IN ('weekly', 'monthly')),
  metric text NOT NULL CHECK (metric IN ('distance', 'rides', 'duration')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT challenge_entries_unique UNIQUE (group_id, period, metric)
);

CREATE FUNCTION get_sync_scopes(entry challenge_entries) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['group:' || entry.group_id]
$$;
CALL enable_sync('challenge_entries');

CREATE TABLE medals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  level text NOT NULL CHECK (level IN ('bronze', 'silver', 'gold', 'platinum')),
  -- In the unit of the challenge's thresholds.
  total double precision NOT NULL CHECK (total > 0),
  -- The start of the ride that reached `level`.
  earned_at timestamptz NOT NULL,
  -- When the server last raised `level`.
  awarded_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, challenge_id)
);
CREATE INDEX medals_challenge_id_index ON medals (challenge_id);
CREATE INDEX medals_earned_at_index ON medals (user_id, earned_at);

CREATE FUNCTION get_sync_scopes(medal medals) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || medal.user_id]
$$;
CALL enable_sync('medals');
CALL resync_on_change('medals', 'challenge_id', 'challenges', 'title');
CALL resync_on_change('medals', 'challenge_id', 'challenges', 'thresholds');

-- Lifetime totals are summed from this index, without reading the wide ride rows.
CREATE INDEX rides_lifetime_totals_index ON rides (user_id)
  INCLUDE (distance_m, duration_s) WHERE source <> 'manual';
