CREATE TABLE horses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  sex text NOT NULL CHECK (sex IN ('mare', 'gelding', 'stallion')),
  breed text,
  colour text,
  birth_date date,
  -- Hands and inches: 15.3 is 63 inches.
  height_hands numeric(3, 1) CHECK (height_hands % 1 <= 0.3),
  sire text,
  dam text,
  passport_number text,
  microchip_number text,
  notes text,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  -- The owner's choice of which horses stay writable on the Free tier.
  is_kept_active boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz
);
CREATE INDEX horses_owner_id_index ON horses (owner_id);

CREATE FUNCTION get_sync_scopes(horse horses) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['horse:' || horse.id] WHERE horse.deleted_at IS NULL
$$;
CALL enable_sync('horses');
CALL enable_photos('horses');
CALL resync_on_change('horses', 'owner_id', 'users', 'display_name');
CALL resync_on_change('horses', 'owner_id', 'users', 'tier');
CALL resync_on_change('horses', 'owner_id', 'users', 'tier_expires_at');

-- One row for each person with access to a horse.
CREATE VIEW horse_team AS
SELECT id AS horse_id, owner_id AS user_id, 'owner'::text AS role
FROM horses WHERE deleted_at IS NULL;
