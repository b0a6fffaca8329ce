CREATE TABLE lunge_logs (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once the horse's owner has deleted their account.
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  date date NOT NULL,
  duration_s integer NOT NULL CHECK (duration_s BETWEEN 1 AND 3600),
  -- Null for a session that was logged without the timer.
  interval_s integer CHECK (interval_s BETWEEN 10 AND 600),
  notes text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX lunge_logs_user_id_index ON lunge_logs (user_id);
CREATE INDEX lunge_logs_horse_id_index ON lunge_logs (horse_id);

CREATE FUNCTION get_sync_scopes(lunge_log lunge_logs) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || lunge_log.user_id, 'horse:' || lunge_log.horse_id]
$$;
CALL enable_sync('lunge_logs');
CALL resync_on_change('lunge_logs', 'user_id', 'users', 'display_name');
