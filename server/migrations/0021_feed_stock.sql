CREATE TABLE feed_items (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  pack_kind text NOT NULL CHECK (pack_kind IN ('bag', 'bale', 'tub')),
  pack_kg numeric(7, 3) NOT NULL CHECK (pack_kg > 0),
  pack_price_cents integer CHECK (pack_price_cents >= 0),
  reorder_pack_count numeric(8, 2) NOT NULL CHECK (reorder_pack_count >= 0),
  -- The stock after every movement, and after the usage of each day before stock_date.
  stock_kg numeric(15, 3) NOT NULL DEFAULT 0 CHECK (stock_kg >= 0),
  stock_date date NOT NULL,
  -- Starts true, so that a new item raises no alert before its first count.
  is_low boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (stable_id, id)
);

CREATE FUNCTION get_sync_scopes(item feed_items) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || item.stable_id]
$$;
CALL enable_sync('feed_items');

-- Append-only. A delivery adds quantity_kg; a stocktake sets the stock to it.
CREATE TABLE feed_movements (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL,
  feed_item_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('delivery', 'stocktake')),
  date date NOT NULL,
  quantity_kg numeric(12, 3) NOT NULL CHECK (quantity_kg >= 0),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT feed_movements_item FOREIGN KEY (stable_id, feed_item_id)
    REFERENCES feed_items (stable_id, id) ON DELETE CASCADE
);
CREATE INDEX feed_movements_feed_item_id_index ON feed_movements (feed_item_id, date);

CREATE FUNCTION get_sync_scopes(movement feed_movements) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || movement.stable_id]
$$;
CALL enable_sync('feed_movements');

-- What the plans used on each past day, so that editing a plan never rewrites history.
CREATE TABLE feed_usage (
  feed_item_id uuid NOT NULL REFERENCES feed_items ON DELETE CASCADE,
  date date NOT NULL,
  quantity_kg numeric(12, 3) NOT NULL,
  PRIMARY KEY (feed_item_id, date)
);

-- A livery horse's plan belongs to its contract, so it needs no access to the horse's profile.
CREATE TABLE feed_plans (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL,
  feed_item_id uuid NOT NULL,
  contract_id uuid REFERENCES livery_contracts ON DELETE CASCADE,
  horse_id uuid REFERENCES horses ON DELETE CASCADE,
  amount_per_feed_kg numeric(6, 3) NOT NULL CHECK (amount_per_feed_kg > 0),
  meals text[] NOT NULL
    CHECK (cardinality(meals) > 0 AND meals <@ '{morning,midday,evening,night}'),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(contract_id, horse_id) = 1),
  CONSTRAINT feed_plans_item FOREIGN KEY (stable_id, feed_item_id)
    REFERENCES feed_items (stable_id, id) ON DELETE CASCADE
);
CREATE INDEX feed_plans_feed_item_id_index ON feed_plans (feed_item_id);
CREATE INDEX feed_plans_contract_id_index ON feed_plans (contract_id);
CREATE INDEX feed_plans_horse_id_index ON feed_plans (horse_id);

CREATE FUNCTION get_sync_scopes(plan feed_plans) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY[
    'stable:' || plan.stable_id,
    (SELECT 'client:' || client_id FROM livery_contracts WHERE id = plan.contract_id)]
$$;
CALL enable_sync('feed_plans');
CALL resync_on_change('feed_plans', 'feed_item_id', 'feed_items', 'name');
CALL resync_on_change('feed_plans', 'horse_id', 'horses', 'name');
CALL resync_on_change('feed_plans', 'contract_id', 'livery_contracts', 'horse_name');
CALL resync_on_change('feed_plans', 'contract_id', 'livery_contracts', 'status');
CALL resync_on_change('feed_plans', 'contract_id', 'livery_contracts', 'start_date');
CALL resync_on_change('feed_plans', 'contract_id', 'livery_contracts', 'end_date');

CREATE FUNCTION delete_horse_feed_plans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feed_plans WHERE horse_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_horse_feed_plans AFTER UPDATE OF deleted_at, owner_id ON horses
FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL OR NEW.owner_id <> OLD.owner_id)
EXECUTE FUNCTION delete_horse_feed_plans();
