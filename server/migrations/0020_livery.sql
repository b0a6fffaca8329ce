CREATE TABLE livery_clients (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  -- NULL until the client accepts an invitation.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL CHECK (name <> ''),
  email text CHECK (email = lower(btrim(email))),
  phone text,
  address text,
  vat_number text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (stable_id, id)
);
CREATE INDEX livery_clients_user_id_index ON livery_clients (user_id);
CREATE INDEX livery_clients_email_index ON livery_clients (email);

CREATE FUNCTION get_sync_scopes(client livery_clients) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || client.stable_id, 'client:' || client.id]
$$;
CALL enable_sync('livery_clients');
CALL resync_on_change('livery_clients', 'stable_id', 'stables', 'name');

-- An open offer to the account that has verified the client's e-mail address.
CREATE TABLE livery_invitations (
  id uuid PRIMARY KEY,
  client_id uuid NOT NULL REFERENCES livery_clients ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT livery_invitations_one_per_client UNIQUE (client_id)
);

CREATE FUNCTION get_sync_scopes(invitation livery_invitations) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || stable_id, 'livery-invitation:' || invitation.id]
  FROM livery_clients WHERE id = invitation.client_id
$$;
CALL enable_sync('livery_invitations');
-- On any update, because renaming the stable reaches the client as a resync.
CREATE TRIGGER resync_livery_invitations AFTER UPDATE ON livery_clients
  FOR EACH ROW EXECUTE FUNCTION resync_children('livery_invitations', 'client_id');

CREATE TABLE livery_contracts (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  client_id uuid NOT NULL,
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  -- A copy, because the contract outlives the yard's access to the horse.
  horse_name text NOT NULL CHECK (horse_name <> ''),
  -- True while the horses row is one that the yard created on the client's behalf.
  is_yard_profile boolean NOT NULL DEFAULT false,
  -- Who let the managers onto the horse's team. It counts only while that user owns the horse.
  consent_user_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('full', 'part', 'grass', 'diy')),
  monthly_fee_cents integer NOT NULL CHECK (monthly_fee_cents >= 0),
  -- [{type, monthlyFeeCents, lastMonth}]: what applied before type and monthly_fee_cents.
  previous_rates jsonb NOT NULL DEFAULT '[]',
  deposit_cents integer CHECK (deposit_cents >= 0),
  notice_days integer NOT NULL DEFAULT 30 CHECK (notice_days >= 0),
  terms text,
  -- Both dates are inclusive.
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  status text NOT NULL CHECK (status IN ('onboarding', 'active', 'ended')),
  vaccination_check text CHECK (vaccination_check IN ('up_to_date', 'outstanding')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (status <> 'ended' OR end_date IS NOT NULL),
  -- Deferred, so that deleting a stable may remove its clients before its contracts.
  CONSTRAINT livery_contracts_client FOREIGN KEY (stable_id, client_id)
    REFERENCES livery_clients (stable_id, id) DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT livery_contracts_no_overlap EXCLUDE USING gist (
    horse_id WITH =, stable_id WITH =, daterange(start_date, end_date, '[]') WITH &&
  ) WHERE (status <> 'onboarding')
);
CREATE INDEX livery_contracts_stable_id_index ON livery_contracts (stable_id, status);
CREATE INDEX livery_contracts_client_id_index ON livery_contracts (client_id);
CREATE INDEX livery_contracts_horse_id_index ON livery_contracts (horse_id);
CREATE INDEX livery_contracts_consent_user_id_index ON livery_contracts (consent_user_id);

CREATE FUNCTION get_sync_scopes(contract livery_contracts) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || contract.stable_id, 'client:' || contract.client_id]
$$;
CALL enable_sync('livery_contracts');
CALL resync_on_change('livery_contracts', 'client_id', 'livery_clients', 'name');
CALL resync_on_change('livery_contracts', 'horse_id', 'horses', 'owner_id');
CALL resync_on_change('livery_contracts', 'horse_id', 'horses', 'deleted_at');

-- Everyone who may see and book a yard's arenas. A user may have several rows.
CREATE VIEW yard_members AS
SELECT stable_id, user_id FROM stable_managers
UNION ALL
SELECT stables.id, group_members.user_id FROM stables JOIN group_members USING (group_id)
UNION ALL
SELECT client.stable_id, client.user_id FROM livery_clients client
WHERE client.user_id IS NOT NULL AND EXISTS (
  SELECT 1 FROM livery_contracts WHERE client_id = client.id AND status <> 'ended');

-- Owners and shares keep their role; the yard's managers are added beside them.
ALTER VIEW horse_team RENAME TO direct_horse_team;

CREATE VIEW horse_team AS
SELECT horse_id, user_id, role FROM direct_horse_team
UNION ALL
SELECT DISTINCT horses.id, manager.user_id, 'stable'::text
FROM livery_contracts contract
JOIN horses ON horses.id = contract.horse_id AND horses.owner_id = contract.consent_user_id
JOIN stable_managers manager ON manager.stable_id = contract.stable_id
WHERE contract.status <> 'ended' AND horses.deleted_at IS NULL AND NOT EXISTS (
  SELECT 1 FROM direct_horse_team direct
  WHERE direct.horse_id = horses.id AND direct.user_id = manager.user_id);
