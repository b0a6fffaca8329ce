CREATE TABLE health_records (
  id uuid PRIMARY KEY,
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  -- Null once the author has deleted their account: the entry belongs to the horse.
  author_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL
    CHECK (kind IN ('vaccination', 'deworming', 'vet', 'farrier', 'dentist', 'physio')),
  disease text CHECK ((disease IS NOT NULL) = (kind = 'vaccination')),
  dose text CHECK ((dose IS NOT NULL) = (kind = 'vaccination')),
  date date NOT NULL,
  product text,
  practitioner text,
  notes text,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  next_due date CHECK (next_due > date),
  -- Only what a user chose is stored. Phones derive 'sent', and closure by a later record.
  reminder_state text NOT NULL DEFAULT 'scheduled'
    CHECK (reminder_state IN ('scheduled', 'done', 'dismissed')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX health_records_horse_id_index ON health_records (horse_id, date);
CREATE INDEX health_records_author_id_index ON health_records (author_id);

CREATE FUNCTION get_sync_scopes(entry health_records) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['horse:' || entry.horse_id]
$$;
CALL enable_sync('health_records');
CALL enable_photos('health_records');
CALL resync_on_change('health_records', 'author_id', 'users', 'display_name');
