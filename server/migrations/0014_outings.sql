CREATE TABLE outings (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once the horse's owner has deleted their account.
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  type text NOT NULL
    CHECK (type IN ('show_jumping', 'eventing', 'dressage', 'endurance', 'other')),
  date date NOT NULL,
  venue text NOT NULL,
  answers jsonb NOT NULL,
  score integer NOT NULL CHECK (score BETWEEN 0 AND 8),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX outings_user_id_index ON outings (user_id);
CREATE INDEX outings_horse_id_index ON outings (horse_id);

CREATE FUNCTION get_sync_scopes(outing outings) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || outing.user_id]
$$;
CALL enable_sync('outings');

-- A custom item has a label. A template item has a template_key, and gets its
-- row when it is first checked.
CREATE TABLE packing_items (
  id uuid PRIMARY KEY,
  outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('horse', 'rider', 'papers', 'travel')),
  template_key text,
  label text CHECK ((label IS NULL) <> (template_key IS NULL)),
  is_checked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (outing_id, template_key)
);

CREATE FUNCTION get_sync_scopes(item packing_items) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT get_sync_scopes(outings) FROM outings WHERE id = item.outing_id
$$;
CALL enable_sync('packing_items');
