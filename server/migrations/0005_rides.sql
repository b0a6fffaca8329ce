-- Saved rides only: recordings and drafts stay on the phone.
CREATE TABLE rides (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once the horse's owner has deleted their account.
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  source text NOT NULL CHECK (source IN ('recorded', 'imported', 'manual')),
  trail_id uuid,
  -- {startT, endT} in epoch milliseconds, or null for the whole track.
  trim jsonb,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL CHECK (ended_at >= started_at),
  duration_s integer NOT NULL CHECK (duration_s >= 0),
  distance_m double precision NOT NULL CHECK (distance_m >= 0),
  avg_speed_kmh double precision NOT NULL,
  max_speed_kmh double precision,
  elev_gain_m double precision,
  gait_seconds jsonb,
  gait_changes integer,
  -- A simplified preview: one encoded polyline per segment.
  route text[] NOT NULL DEFAULT '{}',
  -- Incremented when the track changes, so that phones download it again.
  track_version integer CHECK ((track_version IS NULL) = (source = 'manual')),
  is_lesson boolean NOT NULL DEFAULT false,
  notes text,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX rides_user_id_index ON rides (user_id, started_at);
CREATE INDEX rides_horse_id_index ON rides (horse_id, started_at);

CREATE TABLE ride_tracks (
  ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  -- The track as trimmed.
  data text NOT NULL,
  -- The whole track of a trimmed ride. Only its rider may read it.
  original_data text
);

CREATE FUNCTION get_sync_scopes(ride rides) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || ride.user_id, 'horse:' || ride.horse_id]
$$;
CALL enable_sync('rides');
CALL enable_photos('rides');
CALL resync_on_change('rides', 'user_id', 'users', 'display_name');
CALL resync_on_change('rides', 'horse_id', 'horses', 'deleted_at');
