CREATE TABLE notes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The note's subject. It grants the horse's team no access.
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  body text NOT NULL CHECK (body <> ''),
  shared_user_ids uuid[] NOT NULL DEFAULT '{}',
  shared_group_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notes_owner_id_index ON notes (owner_id);
CREATE INDEX notes_horse_id_index ON notes (horse_id);
CREATE INDEX notes_shared_user_ids_index ON notes USING gin (shared_user_ids);

CREATE FUNCTION get_sync_scopes(note notes) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(
    SELECT 'user:' || user_id FROM unnest(note.owner_id || note.shared_user_ids) user_id
    UNION ALL
    SELECT 'group:' || group_id FROM unnest(note.shared_group_ids) group_id)
$$;
CALL enable_sync('notes');
CALL resync_on_change('notes', 'owner_id', 'users', 'display_name');
CALL resync_on_change('notes', 'horse_id', 'horses', 'name');

-- A note carries its recipients' names.
CREATE FUNCTION resync_received_notes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notes SET revision = revision WHERE shared_user_ids @> ARRAY[NEW.id];
  RETURN NULL;
END $$;
CREATE TRIGGER resync_received_notes AFTER UPDATE OF display_name ON users
  FOR EACH ROW EXECUTE FUNCTION resync_received_notes();

-- Array elements cannot have foreign keys, so a trigger removes a deleted user's id.
-- Group ids follow the note's feed posts: see 0016_feed.sql.
CREATE FUNCTION unshare_notes_from_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notes SET shared_user_ids = array_remove(shared_user_ids, OLD.id)
  WHERE shared_user_ids @> ARRAY[OLD.id];
  RETURN NULL;
END $$;
CREATE TRIGGER unshare_notes AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION unshare_notes_from_user();
