-- A row exists only while a rider is followed: ending the link deletes it.
CREATE TABLE follow_links (
  id uuid PRIMARY KEY,
  -- One link per signed-in phone, which ends with its session.
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  is_paused boolean NOT NULL DEFAULT false,
  distance_m double precision NOT NULL DEFAULT 0,
  -- One encoded polyline per segment.
  route text[] NOT NULL DEFAULT '{}',
  lat double precision,
  lng double precision,
  located_at timestamptz,
  -- How long the rider had been stationary at located_at.
  stationary_ms bigint,
  CHECK (num_nonnulls(lat, lng, located_at, stationary_ms) IN (0, 4))
);
