-- A scope, such as 'horse:<id>', names an audience. Each synced table defines
-- get_sync_scopes(row), and sync_entries holds the latest change to each record
-- in each scope. Removed entries stay as tombstones.
CREATE TABLE sync_entries (
  scope text NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  version bigint NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (scope, record_type, record_id)
);
CREATE INDEX sync_entries_version_index ON sync_entries (scope, version);
CREATE INDEX sync_entries_record_index ON sync_entries (record_id);

CREATE SEQUENCE sync_version;

-- Versions follow the clock in microseconds, so that changes made after a
-- restore from an older backup still exceed the cursors that phones hold.
CREATE FUNCTION get_next_sync_version() RETURNS bigint LANGUAGE sql AS $$
  SELECT setval('sync_version', greatest(
    nextval('sync_version'), (extract(epoch FROM clock_timestamp()) * 1000000)::bigint))
$$;

CREATE FUNCTION log_sync_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_type text := replace(TG_TABLE_NAME, '_', '-');
  changed_id uuid := coalesce(NEW.id, OLD.id);
  scopes text[];
BEGIN
  -- Taken at commit and held until it ends, so versions become visible in order.
  PERFORM pg_advisory_xact_lock(hashtext('sync_version'), 0);
  scopes := ARRAY(
    SELECT DISTINCT scope FROM unnest(load_sync_scopes(coalesce(NEW, OLD))) scope
    WHERE scope IS NOT NULL);

  INSERT INTO sync_entries (scope, record_type, record_id, version)
  SELECT scope, changed_type, changed_id, get_next_sync_version() FROM unnest(scopes) scope
  ON CONFLICT (scope, record_type, record_id)
  DO UPDATE SET version = excluded.version, is_removed = false;

  UPDATE sync_entries SET version = get_next_sync_version(), is_removed = true
  WHERE record_id = changed_id AND record_type = changed_type
    AND NOT is_removed AND scope <> ALL (scopes);
  RETURN NULL;
END $$;

-- Adds the columns for conflict resolution and starts logging changes.
CREATE PROCEDURE enable_sync(table_name text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'ALTER TABLE %I ADD revision integer NOT NULL DEFAULT 0,
       ADD field_edits jsonb NOT NULL DEFAULT ''{}''', table_name);
  -- Reads the row as it is at commit. One function per table, so that its plan is cached.
  EXECUTE format(
    'CREATE FUNCTION load_sync_scopes(changed %1$I) RETURNS text[] LANGUAGE plpgsql AS $body$
     BEGIN
       RETURN (SELECT get_sync_scopes(stored) FROM %1$I stored WHERE stored.id = changed.id);
     END $body$', table_name);
  EXECUTE format(
    'CREATE CONSTRAINT TRIGGER log_sync_change AFTER INSERT OR UPDATE OR DELETE ON %I
       DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_sync_change()', table_name);
END $$;

CREATE FUNCTION resync_children() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('UPDATE %I SET revision = revision WHERE %I = $1', TG_ARGV[0], TG_ARGV[1])
    USING NEW.id;
  RETURN NULL;
END $$;

-- Sends child records again when a parent column that their query joins changes.
CREATE PROCEDURE resync_on_change(
  child_table text, foreign_key text, parent_table text, parent_column text
) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER %1$I AFTER UPDATE OF %2$I ON %3$I FOR EACH ROW
       WHEN (OLD.%2$I IS DISTINCT FROM NEW.%2$I) EXECUTE FUNCTION resync_children(%4$L, %5$L)',
    concat_ws('_', 'resync', child_table, foreign_key, parent_column),
    parent_column, parent_table, child_table, foreign_key);
END $$;

CREATE FUNCTION get_sync_scopes(account users) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['user:' || account.id]
$$;
CALL enable_sync('users');
