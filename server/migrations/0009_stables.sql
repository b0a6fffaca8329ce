CREATE TABLE stables (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid UNIQUE REFERENCES groups ON DELETE SET NULL,
  name text NOT NULL CHECK (name <> ''),
  address text NOT NULL,
  phone text,
  email text,
  -- NULL means that the yard is not registered for VAT.
  vat_number text,
  bank_name text,
  bank_account_name text,
  bank_account_number text,
  bank_branch_code text,
  payment_term_days integer NOT NULL DEFAULT 7 CHECK (payment_term_days >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT stables_one_per_owner UNIQUE (owner_id)
);

CREATE FUNCTION get_sync_scopes(yard stables) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['yard:' || yard.id]
$$;
CALL enable_sync('stables');
CALL resync_on_change('stables', 'owner_id', 'users', 'display_name');

-- Managers besides the owner. Being an admin of the yard group does not open the books.
CREATE TABLE stable_staff (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT stable_staff_unique_user UNIQUE (stable_id, user_id)
);
CREATE INDEX stable_staff_user_id_index ON stable_staff (user_id);

CREATE FUNCTION get_sync_scopes(staff stable_staff) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || staff.stable_id]
$$;
CALL enable_sync('stable_staff');
CALL resync_on_change('stable_staff', 'user_id', 'users', 'display_name');

CREATE VIEW stable_managers AS
SELECT id AS stable_id, owner_id AS user_id FROM stables
UNION ALL
SELECT stable_id, user_id FROM stable_staff;
