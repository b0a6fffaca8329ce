CREATE TABLE trails (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  -- One encoded polyline per line, separated by spaces.
  polyline text NOT NULL,
  distance_m double precision NOT NULL CHECK (distance_m > 0),
  preview_route text[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX trails_owner_id_index ON trails (owner_id);

CREATE FUNCTION get_sync_scopes(trail trails) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || trail.owner_id]
$$;

CALL enable_sync('trails');
