CREATE TABLE horse_shares (
  id uuid PRIMARY KEY,
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  -- The horse's owner. A transfer revokes every share.
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL until accepted, so that a pending row is the same with or without an account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text CHECK (email = lower(btrim(email))),
  role text NOT NULL CHECK (role IN ('co_owner', 'rider', 'stable')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (user_id <> sender_id),
  CHECK (status <> 'accepted' OR user_id IS NOT NULL),
  CHECK ((status = 'revoked') = (email IS NULL)),
  CONSTRAINT horse_shares_unique_email UNIQUE (horse_id, email)
);
CREATE UNIQUE INDEX horse_shares_unique_member ON horse_shares (horse_id, user_id)
  WHERE status = 'accepted';
CREATE INDEX horse_shares_sender_id_index ON horse_shares (sender_id);
CREATE INDEX horse_shares_user_id_index ON horse_shares (user_id);
CREATE INDEX horse_shares_email_index ON horse_shares (email) WHERE status = 'pending';

-- The scope 'invitation:<id>' belongs to the account that has verified the row's address.
CREATE FUNCTION get_sync_scopes(horse_share horse_shares) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT CASE horse_share.status
    WHEN 'pending' THEN ARRAY['user:' || horse_share.sender_id, 'invitation:' || horse_share.id]
    WHEN 'accepted' THEN ARRAY['user:' || horse_share.sender_id, 'horse:' || horse_share.horse_id]
  END
  FROM horses WHERE id = horse_share.horse_id AND deleted_at IS NULL
$$;
CALL enable_sync('horse_shares');
CALL resync_on_change('horse_shares', 'horse_id', 'horses', 'name');
CALL resync_on_change('horse_shares', 'horse_id', 'horses', 'deleted_at');
CALL resync_on_change('horse_shares', 'sender_id', 'users', 'display_name');
CALL resync_on_change('horse_shares', 'user_id', 'users', 'display_name');

-- The horse record carries each viewer's role. A yard manager keeps the horse,
-- with another role, when their own share starts or ends.
CREATE FUNCTION resync_shared_horse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE horses SET revision = revision WHERE id = NEW.horse_id;
  RETURN NULL;
END $$;
CREATE TRIGGER resync_shared_horse AFTER UPDATE OF role, status ON horse_shares
  FOR EACH ROW EXECUTE FUNCTION resync_shared_horse();

-- A declined or cancelled transfer is deleted. An accepted one stays, so that a
-- repeated request to accept it succeeds.
CREATE TABLE horse_transfers (
  id uuid PRIMARY KEY,
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The buyer: NULL until accepted.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL CHECK (email = lower(btrim(email))),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((status = 'pending') = (user_id IS NULL))
);
CREATE UNIQUE INDEX horse_transfers_one_pending ON horse_transfers (horse_id)
  WHERE status = 'pending';
CREATE INDEX horse_transfers_horse_id_index ON horse_transfers (horse_id);
CREATE INDEX horse_transfers_sender_id_index ON horse_transfers (sender_id);
CREATE INDEX horse_transfers_user_id_index ON horse_transfers (user_id);
CREATE INDEX horse_transfers_email_index ON horse_transfers (email) WHERE status = 'pending';

CREATE FUNCTION get_sync_scopes(transfer horse_transfers) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT CASE transfer.status
    WHEN 'pending' THEN ARRAY['user:' || transfer.sender_id, 'invitation:' || transfer.id]
    WHEN 'accepted' THEN ARRAY['user:' || transfer.sender_id, 'user:' || transfer.user_id]
  END
  FROM horses WHERE id = transfer.horse_id AND deleted_at IS NULL
$$;
CALL enable_sync('horse_transfers');
CALL resync_on_change('horse_transfers', 'horse_id', 'horses', 'name');
CALL resync_on_change('horse_transfers', 'horse_id', 'horses', 'deleted_at');
CALL resync_on_change('horse_transfers', 'sender_id', 'users', 'display_name');

-- Exactly one row for each person with access to a horse. A 'stable' share also
-- covers the managers of the stable that its holder owns.
CREATE OR REPLACE VIEW horse_team AS
SELECT id AS horse_id, owner_id AS user_id, 'owner'::text AS role
FROM horses WHERE deleted_at IS NULL
UNION ALL
SELECT horse_shares.horse_id, horse_shares.user_id, horse_shares.role
FROM horse_shares JOIN horses ON horses.id = horse_shares.horse_id
WHERE horse_shares.status = 'accepted' AND horses.deleted_at IS NULL
UNION ALL
SELECT DISTINCT horses.id, stable_staff.user_id, 'stable'::text
FROM horse_shares
JOIN horses ON horses.id = horse_shares.horse_id
JOIN stables ON stables.owner_id = horse_shares.user_id
JOIN stable_staff ON stable_staff.stable_id = stables.id
WHERE horse_shares.status = 'accepted' AND horse_shares.role = 'stable'
  AND horses.deleted_at IS NULL AND horses.owner_id <> stable_staff.user_id
  AND NOT EXISTS (
    SELECT 1 FROM horse_shares own_share
    WHERE own_share.horse_id = horses.id AND own_share.user_id = stable_staff.user_id
      AND own_share.status = 'accepted');
