CREATE TABLE arenas (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  description text,
  -- HH:MM in South African time.
  opening_time text NOT NULL,
  closing_time text NOT NULL CHECK (closing_time > opening_time),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (stable_id, id)
);

CREATE FUNCTION get_sync_scopes(arena arenas) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['yard:' || arena.stable_id]
$$;
CALL enable_sync('arenas');

CREATE TABLE arena_bookings (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL,
  arena_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('booking', 'block')),
  -- A block belongs to the yard, so it has no user.
  user_id uuid REFERENCES users ON DELETE CASCADE CHECK ((user_id IS NULL) = (kind = 'block')),
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  note text,
  created_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (stable_id, arena_id) REFERENCES arenas (stable_id, id) ON DELETE CASCADE,
  -- The ranges are half-open, which allows back-to-back bookings.
  CONSTRAINT arena_bookings_no_overlap
    EXCLUDE USING gist (arena_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX arena_bookings_stable_id_index ON arena_bookings (stable_id, arena_id);
CREATE INDEX arena_bookings_user_id_index ON arena_bookings (user_id);
CREATE INDEX arena_bookings_horse_id_index ON arena_bookings (horse_id);

CREATE FUNCTION get_sync_scopes(booking arena_bookings) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['yard:' || booking.stable_id, 'user:' || booking.user_id]
$$;
CALL enable_sync('arena_bookings');
CALL resync_on_change('arena_bookings', 'arena_id', 'arenas', 'name');
CALL resync_on_change('arena_bookings', 'user_id', 'users', 'display_name');
CALL resync_on_change('arena_bookings', 'horse_id', 'horses', 'name');

CREATE TABLE yard_events (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  title text NOT NULL CHECK (title <> ''),
  date date NOT NULL,
  time text,
  notes text,
  is_visible_to_yard boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX yard_events_stable_id_index ON yard_events (stable_id);

CREATE FUNCTION get_sync_scopes(yard_event yard_events) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY[
    'stable:' || yard_event.stable_id,
    CASE WHEN yard_event.is_visible_to_yard THEN 'yard:' || yard_event.stable_id END]
$$;
CALL enable_sync('yard_events');
