-- A right to a tier, from a purchase or an operator's grant. users.tier and
-- users.tier_expires_at are derived from these rows.
CREATE TABLE entitlements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('basic', 'premium', 'professional')),
  -- The store's id for the subscription, stable across renewals. NULL for a grant.
  receipt_id text UNIQUE,
  receipt text CHECK ((receipt IS NULL) = (receipt_id IS NULL)),
  expires_at timestamptz CHECK (expires_at IS NOT NULL OR receipt IS NULL),
  -- When the renewal job next reads this row. NULL means never.
  next_check_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX entitlements_user_id_index ON entitlements (user_id);
CREATE INDEX entitlements_next_check_at_index ON entitlements (next_check_at);
CREATE UNIQUE INDEX entitlements_grant_index ON entitlements (user_id) WHERE receipt IS NULL;
