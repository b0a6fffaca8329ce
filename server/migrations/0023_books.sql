-- Foreign keys to clients and contracts refuse a delete. They are deferred, so
-- that deleting the whole stable still cascades.

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  client_id uuid NOT NULL,
  -- Paid and overdue are derived from paid_cents and due_date.
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'void')),
  -- YYYY-MM on an invoice of the month-end run.
  billing_month text,
  lines jsonb NOT NULL,
  note text,
  total_cents bigint NOT NULL,
  paid_cents bigint NOT NULL DEFAULT 0,
  due_date date,
  number integer CHECK (number > 0),
  issue_date date,
  vat_percent numeric,
  vat_cents bigint,
  -- Both parties' details as they were on issue_date.
  seller jsonb,
  buyer jsonb,
  void_date date,
  mail_status text CHECK (mail_status IN ('queued', 'sent', 'rejected')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (stable_id, number),
  CHECK ((status = 'draft') = (number IS NULL)),
  CHECK ((status = 'void') = (void_date IS NOT NULL)),
  CHECK (status = 'draft' OR num_nulls(issue_date, due_date, vat_percent, vat_cents, seller, buyer) = 0),
  CHECK (paid_cents = 0 OR paid_cents BETWEEN 0 AND total_cents),
  CONSTRAINT invoices_total_not_negative CHECK (status = 'draft' OR total_cents >= 0),
  CONSTRAINT invoices_due_after_issue CHECK (due_date >= issue_date),
  CONSTRAINT invoices_paid_only_if_sent CHECK (status = 'sent' OR paid_cents = 0),
  CONSTRAINT invoices_client FOREIGN KEY (stable_id, client_id)
    REFERENCES livery_clients (stable_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX invoices_client_id_index ON invoices (client_id);
CREATE INDEX invoices_billing_month_index ON invoices (stable_id, billing_month);
CREATE INDEX invoices_issue_date_index ON invoices (stable_id, issue_date);
CREATE UNIQUE INDEX invoices_one_draft_per_month ON invoices (client_id, billing_month)
  WHERE status = 'draft';

CREATE FUNCTION get_sync_scopes(invoice invoices) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY[
    'stable:' || invoice.stable_id,
    CASE WHEN invoice.status <> 'draft' THEN 'client:' || invoice.client_id END]
$$;
CALL enable_sync('invoices');
CALL resync_on_change('invoices', 'client_id', 'livery_clients', 'name');

CREATE FUNCTION refuse_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s row %s is immutable', TG_TABLE_NAME, OLD.id), CONSTRAINT = TG_NAME;
END $$;

CREATE TRIGGER invoices_frozen BEFORE UPDATE OF
  client_id, billing_month, lines, note, total_cents, due_date, number, issue_date,
  vat_percent, vat_cents, seller, buyer
ON invoices FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION refuse_update();

-- Append-only. Phones receive these rows as the `payments` of their invoice.
CREATE TABLE invoice_payments (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  date date NOT NULL,
  method text NOT NULL CHECK (method IN ('eft', 'cash', 'card', 'other')),
  reference text,
  reversed_payment_id uuid UNIQUE REFERENCES invoice_payments,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((amount_cents < 0) = (reversed_payment_id IS NOT NULL))
);
CREATE INDEX invoice_payments_invoice_id_index ON invoice_payments (invoice_id);

CREATE TRIGGER invoice_payments_frozen BEFORE UPDATE ON invoice_payments
FOR EACH ROW EXECUTE FUNCTION refuse_update();

CREATE FUNCTION apply_invoice_payment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE invoices SET paid_cents = paid_cents + NEW.amount_cents WHERE id = NEW.invoice_id;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_invoice_payment AFTER INSERT ON invoice_payments
FOR EACH ROW EXECUTE FUNCTION apply_invoice_payment();

CREATE TABLE livery_extras (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  contract_id uuid NOT NULL CONSTRAINT livery_extras_contract
    REFERENCES livery_contracts DEFERRABLE INITIALLY DEFERRED,
  invoice_id uuid REFERENCES invoices ON DELETE SET NULL,
  kind text NOT NULL
    CHECK (kind IN ('farrier', 'clipping', 'transport', 'vet', 'feed', 'schooling', 'other')),
  description text,
  quantity numeric(6, 2) NOT NULL CHECK (quantity > 0),
  unit_cents integer NOT NULL CHECK (unit_cents > 0),
  date date NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX livery_extras_stable_id_index ON livery_extras (stable_id, invoice_id);
CREATE INDEX livery_extras_contract_id_index ON livery_extras (contract_id);
CREATE INDEX livery_extras_invoice_id_index ON livery_extras (invoice_id);

CREATE FUNCTION get_sync_scopes(extra livery_extras) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || extra.stable_id]
$$;
CALL enable_sync('livery_extras');
CALL resync_on_change('livery_extras', 'contract_id', 'livery_contracts', 'horse_name');

-- One row per line with a `source` on an invoice that is not void. Its
-- constraints make it impossible to bill an extra or a day of livery twice.
CREATE TABLE invoice_charges (
  invoice_id uuid NOT NULL REFERENCES invoices ON DELETE CASCADE,
  line_number integer NOT NULL,
  contract_id uuid NOT NULL CONSTRAINT invoice_charges_contract
    REFERENCES livery_contracts DEFERRABLE INITIALLY DEFERRED,
  extra_id uuid REFERENCES livery_extras DEFERRABLE INITIALLY DEFERRED,
  period daterange,
  PRIMARY KEY (invoice_id, line_number),
  CHECK (num_nulls(extra_id, period) = 1),
  CONSTRAINT invoice_charges_unique_extra UNIQUE (extra_id),
  CONSTRAINT invoice_charges_no_overlap EXCLUDE USING gist (contract_id WITH =, period WITH &&)
);

CREATE FUNCTION record_invoice_charges() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM invoice_charges WHERE invoice_id = NEW.id;
  UPDATE livery_extras SET invoice_id = NULL WHERE invoice_id = NEW.id;

  INSERT INTO invoice_charges (invoice_id, line_number, contract_id, extra_id, period)
  SELECT NEW.id, line_number, (source ->> 'contractId')::uuid, (source ->> 'extraId')::uuid,
    CASE WHEN source ? 'period' THEN daterange(
      (source #>> '{period,firstDate}')::date, (source #>> '{period,lastDate}')::date, '[]') END
  FROM jsonb_array_elements(NEW.lines) WITH ORDINALITY AS entries (line, line_number),
    jsonb_extract_path(line, 'source') AS source
  WHERE NEW.status <> 'void' AND jsonb_typeof(source) = 'object';

  UPDATE livery_extras SET invoice_id = NEW.id
  WHERE id = ANY (ARRAY(SELECT extra_id FROM invoice_charges WHERE invoice_id = NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER record_invoice_charges AFTER INSERT OR UPDATE OF lines, void_date ON invoices
FOR EACH ROW EXECUTE FUNCTION record_invoice_charges();

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  stable_id uuid NOT NULL REFERENCES stables ON DELETE CASCADE,
  -- A livery horse is named by its contract, one of the yard's own by horse_id.
  contract_id uuid REFERENCES livery_contracts ON DELETE SET NULL,
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  category text NOT NULL CHECK (category IN (
    'feed', 'bedding', 'wages', 'farrier', 'vet', 'maintenance', 'utilities', 'rent',
    'transport', 'insurance', 'other')),
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  date date NOT NULL,
  description text,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (contract_id IS NULL OR horse_id IS NULL)
);
CREATE INDEX expenses_date_index ON expenses (stable_id, date);
CREATE INDEX expenses_contract_id_index ON expenses (contract_id);
CREATE INDEX expenses_horse_id_index ON expenses (horse_id);

CREATE FUNCTION get_sync_scopes(expense expenses) RETURNS text[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY['stable:' || expense.stable_id]
$$;
CALL enable_sync('expenses');
CALL enable_photos('expenses');
CALL resync_on_change('expenses', 'contract_id', 'livery_contracts', 'horse_name');
CALL resync_on_change('expenses', 'horse_id', 'horses', 'name');
