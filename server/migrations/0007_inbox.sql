CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- params may hold the actor's name, so the notice is deleted with that account.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  params jsonb NOT NULL DEFAULT '{}',
  screen text,
  screen_params jsonb NOT NULL DEFAULT '{}',
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notices_user_id_index ON notices (user_id, created_at);
CREATE INDEX notices_actor_id_index ON notices (actor_id);

CREATE FUNCTION get_sync_scopes(notice_row notices) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || notice_row.user_id]
$$;
CALL enable_sync('notices');
