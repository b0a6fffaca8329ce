CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE lesson_slots (
  id uuid PRIMARY KEY,
  coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  series_id uuid,
  starts_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  -- Stored, because an exclusion constraint cannot use interval arithmetic on timestamptz.
  ends_at timestamptz NOT NULL CHECK (ends_at - starts_at = duration_min * interval '1 minute'),
  venue text NOT NULL CHECK (venue <> ''),
  capacity integer NOT NULL CHECK (capacity > 0),
  -- Maintained by update_booked_count.
  booked_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'completed', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT lesson_slots_within_capacity CHECK (booked_count <= capacity),
  -- The ranges are half-open, which allows back-to-back slots. DEFERRABLE checks
  -- at the end of a statement, so that one UPDATE can move a series by whole weeks.
  CONSTRAINT lesson_slots_no_overlap
    EXCLUDE USING gist (coach_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled') DEFERRABLE
);
CREATE INDEX lesson_slots_coach_id_index ON lesson_slots (coach_id, starts_at);

CREATE FUNCTION get_sync_scopes(slot lesson_slots) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || slot.coach_id]
$$;
CALL enable_sync('lesson_slots');

CREATE TABLE guest_pupils (
  id uuid PRIMARY KEY,
  coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  phone text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX guest_pupils_coach_id_index ON guest_pupils (coach_id);

CREATE FUNCTION get_sync_scopes(guest guest_pupils) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || guest.coach_id]
$$;
CALL enable_sync('guest_pupils');

CREATE TABLE lesson_bookings (
  id uuid PRIMARY KEY,
  slot_id uuid NOT NULL REFERENCES lesson_slots ON DELETE CASCADE,
  coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rider_id uuid REFERENCES users ON DELETE CASCADE CHECK (rider_id <> coach_id),
  guest_id uuid REFERENCES guest_pupils ON DELETE CASCADE,
  pupil_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(rider_id, guest_id)) STORED,
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  is_cancelled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(rider_id, guest_id) = 1)
);
CREATE UNIQUE INDEX lesson_bookings_one_per_pupil ON lesson_bookings (slot_id, pupil_id)
  WHERE NOT is_cancelled;
CREATE INDEX lesson_bookings_slot_id_index ON lesson_bookings (slot_id);
CREATE INDEX lesson_bookings_coach_id_index ON lesson_bookings (coach_id);
CREATE INDEX lesson_bookings_rider_id_index ON lesson_bookings (rider_id);
CREATE INDEX lesson_bookings_guest_id_index ON lesson_bookings (guest_id);
CREATE INDEX lesson_bookings_horse_id_index ON lesson_bookings (horse_id);

CREATE FUNCTION update_booked_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- OLD is null on INSERT and NEW is null on DELETE; both then count as 0.
  UPDATE lesson_slots
  SET booked_count = booked_count
    + (NEW.is_cancelled IS FALSE)::integer - (OLD.is_cancelled IS FALSE)::integer
  WHERE id = coalesce(NEW.slot_id, OLD.slot_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_booked_count AFTER INSERT OR DELETE OR UPDATE OF is_cancelled
  ON lesson_bookings FOR EACH ROW EXECUTE FUNCTION update_booked_count();

CREATE FUNCTION get_sync_scopes(booking lesson_bookings) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || booking.coach_id, 'user:' || booking.rider_id]
$$;
CALL enable_sync('lesson_bookings');
CALL resync_on_change('lesson_bookings', 'slot_id', 'lesson_slots', 'revision');
CALL resync_on_change('lesson_bookings', 'slot_id', 'lesson_slots', 'status');
CALL resync_on_change('lesson_bookings', 'coach_id', 'users', 'display_name');
CALL resync_on_change('lesson_bookings', 'rider_id', 'users', 'display_name');
CALL resync_on_change('lesson_bookings', 'guest_id', 'guest_pupils', 'name');
CALL resync_on_change('lesson_bookings', 'horse_id', 'horses', 'name');

CREATE TABLE lesson_reports (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES lesson_bookings ON DELETE CASCADE,
  summary text NOT NULL CHECK (summary <> ''),
  -- [{id, text, exerciseId}]
  homework jsonb NOT NULL DEFAULT '[]',
  done_task_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT lesson_reports_one_per_booking UNIQUE (booking_id)
);

CREATE FUNCTION get_sync_scopes(report lesson_reports) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT get_sync_scopes(booking) FROM lesson_bookings booking WHERE booking.id = report.booking_id
$$;
CALL enable_sync('lesson_reports');
