CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  password_hash text NOT NULL,
  display_name text NOT NULL CHECK (display_name <> ''),
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  tier text NOT NULL DEFAULT 'free'
    CHECK (tier IN ('free', 'basic', 'premium', 'professional')),
  -- NULL means that the tier does not lapse.
  tier_expires_at timestamptz,
  email_verified_at timestamptz,
  -- When the user confirmed being 18 or older, or having a guardian's consent.
  consented_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE account_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verify_email', 'reset_password')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- The layout that rate-limiter-flexible expects; expire is in epoch ms.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that Socket.IO's adapter expects, for events too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
