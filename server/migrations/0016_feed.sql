CREATE TABLE feed_posts (
  id uuid PRIMARY KEY,
  -- Orders a feed and is its pagination cursor.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  group_id uuid NOT NULL,
  author_id uuid NOT NULL,
  ride_id uuid REFERENCES rides ON DELETE CASCADE,
  medal_id uuid REFERENCES medals ON DELETE CASCADE,
  note_id uuid REFERENCES notes ON DELETE CASCADE,
  message text,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Leaving a group deletes the member's posts in it.
  FOREIGN KEY (group_id, author_id)
    REFERENCES group_members (group_id, user_id) ON DELETE CASCADE,
  CHECK (num_nonnulls(ride_id, medal_id, note_id) = 1),
  UNIQUE (ride_id, group_id),
  UNIQUE (medal_id, group_id),
  UNIQUE (note_id, group_id)
);
CREATE INDEX feed_posts_page_index ON feed_posts (group_id, sequence);
CREATE INDEX feed_posts_author_id_index ON feed_posts (author_id, group_id);

-- Only the author syncs a post. Other members read the paged feed.
CREATE FUNCTION get_sync_scopes(post feed_posts) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || post.author_id]
$$;
CALL enable_sync('feed_posts');
CALL resync_on_change('feed_posts', 'ride_id', 'rides', 'revision');
CALL resync_on_change('feed_posts', 'medal_id', 'medals', 'revision');

-- A synced change makes a phone fetch its feeds again. This covers cascaded
-- changes that emit no event, and phones whose socket is disconnected.
CREATE FUNCTION resync_post_groups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET revision = revision WHERE id IN (SELECT group_id FROM changed_posts);
  RETURN NULL;
END $$;
CREATE TRIGGER resync_groups_on_insert AFTER INSERT ON feed_posts
  REFERENCING NEW TABLE AS changed_posts EXECUTE FUNCTION resync_post_groups();
CREATE TRIGGER resync_groups_on_update AFTER UPDATE ON feed_posts
  REFERENCING NEW TABLE AS changed_posts EXECUTE FUNCTION resync_post_groups();
CREATE TRIGGER resync_groups_on_delete AFTER DELETE ON feed_posts
  REFERENCING OLD TABLE AS changed_posts EXECUTE FUNCTION resync_post_groups();

-- The next two triggers keep a note's posts equal to its shared_group_ids.
CREATE FUNCTION update_note_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feed_posts WHERE note_id = NEW.id AND group_id <> ALL (NEW.shared_group_ids);
  INSERT INTO feed_posts (id, group_id, author_id, note_id)
  SELECT gen_random_uuid(), group_id, user_id, NEW.id FROM group_members
  WHERE user_id = NEW.owner_id AND group_id = ANY (NEW.shared_group_ids)
  ON CONFLICT (note_id, group_id) DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER update_note_posts AFTER INSERT OR UPDATE OF shared_group_ids ON notes
  FOR EACH ROW EXECUTE FUNCTION update_note_posts();

CREATE FUNCTION unshare_post_note() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notes SET shared_group_ids = array_remove(shared_group_ids, OLD.group_id)
  WHERE id = OLD.note_id AND OLD.group_id = ANY (shared_group_ids);
  RETURN NULL;
END $$;
CREATE TRIGGER unshare_post_note AFTER DELETE ON feed_posts
  FOR EACH ROW WHEN (OLD.note_id IS NOT NULL) EXECUTE FUNCTION unshare_post_note();

CREATE TABLE ride_shares (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  rider_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  message text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (rider_id <> recipient_id),
  UNIQUE (ride_id, recipient_id)
);
CREATE INDEX ride_shares_rider_id_index ON ride_shares (rider_id);
CREATE INDEX ride_shares_recipient_id_index ON ride_shares (recipient_id);

CREATE FUNCTION get_sync_scopes(share ride_shares) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || share.rider_id, 'user:' || share.recipient_id]
$$;
CALL enable_sync('ride_shares');
CALL resync_on_change('ride_shares', 'rider_id', 'users', 'display_name');
CALL resync_on_change('ride_shares', 'recipient_id', 'users', 'display_name');
CREATE TRIGGER resync_ride_shares AFTER UPDATE ON rides
  FOR EACH ROW EXECUTE FUNCTION resync_children('ride_shares', 'ride_id');

-- A received share carries the name of a horse that its recipient does not sync.
CREATE FUNCTION resync_horse_ride_shares() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ride_shares SET revision = revision
  WHERE ride_id IN (SELECT id FROM rides WHERE horse_id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER resync_horse_ride_shares AFTER UPDATE OF name ON horses
  FOR EACH ROW EXECUTE FUNCTION resync_horse_ride_shares();

CREATE FUNCTION delete_ride_share_notice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notices WHERE user_id = OLD.recipient_id AND kind = 'ride_shared'
    AND screen_params ->> 'rideId' = OLD.ride_id::text;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_notice AFTER DELETE ON ride_shares
  FOR EACH ROW EXECUTE FUNCTION delete_ride_share_notice();
