-- A row is reserved when a record first lists the key; the file follows later.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_uploaded boolean NOT NULL DEFAULT false,
  -- Set by the clean-up job while no record lists the photo.
  unlinked_since timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX photos_uploader_id_index ON photos (uploader_id);

-- Whoever can see a linked record can see the photo.
CREATE TABLE photo_links (
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (photo_id, record_type, record_id)
);
CREATE INDEX photo_links_record_id_index ON photo_links (record_id);

CREATE FUNCTION link_photos() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_type text := replace(TG_TABLE_NAME, '_', '-');
BEGIN
  DELETE FROM photo_links WHERE record_id = OLD.id AND record_type = changed_type;
  INSERT INTO photo_links (photo_id, record_type, record_id)
  SELECT id, changed_type, NEW.id FROM photos WHERE id = ANY (NEW.photo_keys);
  RETURN NULL;
END $$;

-- For a synced table with a photo_keys uuid[] column.
CREATE PROCEDURE enable_photos(table_name text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER link_photos AFTER INSERT OR UPDATE OF photo_keys OR DELETE ON %I
       FOR EACH ROW EXECUTE FUNCTION link_photos()', table_name);
END $$;

CALL enable_photos('users');
