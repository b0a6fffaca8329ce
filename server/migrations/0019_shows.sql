CREATE TABLE show_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once the horse's owner has deleted their account.
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  discipline text NOT NULL
    CHECK (discipline IN ('dressage', 'show_jumping', 'eventing', 'endurance', 'other')),
  show_name text NOT NULL,
  date date NOT NULL,
  class_name text NOT NULL,
  result text NOT NULL
    CHECK (result IN ('entered', 'completed', 'eliminated', 'retired', 'withdrawn')),
  -- Per cent, faults, penalties or km/h, according to discipline.
  score double precision CHECK (score >= 0),
  -- PLACING is a reserved word in PostgreSQL.
  "placing" integer CHECK ("placing" >= 1),
  starter_count integer CHECK (starter_count >= "placing"),
  notes text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (result = 'completed' OR num_nonnulls(score, "placing", starter_count) = 0)
);
CREATE INDEX show_entries_user_id_index ON show_entries (user_id);
CREATE INDEX show_entries_horse_id_index ON show_entries (horse_id);

CREATE FUNCTION get_sync_scopes(entry show_entries) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || entry.user_id]
$$;
CALL enable_sync('show_entries');
