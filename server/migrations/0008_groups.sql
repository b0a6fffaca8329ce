CREATE TABLE groups (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (name <> ''),
  kind text NOT NULL CHECK (kind IN ('yard', 'friends', 'coaching')),
  invite_code text NOT NULL UNIQUE CHECK (invite_code ~ '^[A-Z0-9]{8}$'),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION get_sync_scopes(group_row groups) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['group:' || group_row.id]
$$;
CALL enable_sync('groups');

CREATE TABLE group_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_admin boolean NOT NULL DEFAULT false,
  -- Whether the member chose to appear on the group's challenge boards.
  is_on_board boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (group_id, user_id)
);
CREATE INDEX group_members_user_id_index ON group_members (user_id);

CREATE FUNCTION get_sync_scopes(member group_members) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['group:' || member.group_id]
$$;
CALL enable_sync('group_members');
CALL resync_on_change('group_members', 'user_id', 'users', 'display_name');

CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL CHECK (body <> ''),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX announcements_group_id_index ON announcements (group_id);
CREATE INDEX announcements_author_id_index ON announcements (author_id);

CREATE FUNCTION get_sync_scopes(announcement announcements) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['group:' || announcement.group_id]
$$;
CALL enable_sync('announcements');
CALL resync_on_change('announcements', 'author_id', 'users', 'display_name');
