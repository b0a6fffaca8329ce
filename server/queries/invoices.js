import { defineTable } from './syncedTable.js';

const INVOICE_SELECT = `
  SELECT invoices.*, coalesce(invoices.buyer ->> 'name', client.name) AS client_name,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'amountCents', amount_cents, 'date', date, 'method', method,
       'reference', reference, 'reversedPaymentId', reversed_payment_id) ORDER BY created_at), '[]')
     FROM invoice_payments WHERE invoice_id = invoices.id) AS payments
  FROM invoices JOIN livery_clients client ON client.id = invoices.client_id`;

export const invoiceTable = defineTable({
  name: 'invoices',
  select: INVOICE_SELECT,
  jsonFields: ['lines', 'seller', 'buyer'],
});

/** Does not check access. */
export const findInvoice = (database, invoiceId) =>
  database.queryOne(`${INVOICE_SELECT} WHERE invoices.id = $1`, [invoiceId]);

// Both queries lock in id order, so that concurrent runs and sends do not deadlock.

export const lockInvoices = (transaction, stableId, invoiceIds) =>
  transaction.query(
    `${INVOICE_SELECT} WHERE invoices.stable_id = $1 AND invoices.id = ANY ($2)
     ORDER BY invoices.id FOR NO KEY UPDATE OF invoices`,
    [stableId, invoiceIds],
  );

export const lockMonthInvoices = (transaction, stableId, month) =>
  transaction.query(
    `${INVOICE_SELECT} WHERE invoices.stable_id = $1 AND billing_month = $2 AND status <> 'void'
     ORDER BY invoices.id FOR NO KEY UPDATE OF invoices`,
    [stableId, month],
  );

export const deleteEmptyDrafts = (transaction, stableId, month) =>
  transaction.query(
    `DELETE FROM invoices
     WHERE stable_id = $1 AND billing_month = $2 AND status = 'draft' AND lines = '[]'`,
    [stableId, month],
  );

export const findLastInvoiceNumber = async (transaction, stableId) => {
  const { lastNumber } = await transaction.queryOne(
    'SELECT coalesce(max(number), 0) AS last_number FROM invoices WHERE stable_id = $1',
    [stableId],
  );
  return lastNumber;
};

export const insertPayment = (transaction, invoiceId, payment) =>
  transaction.query(
    `INSERT INTO invoice_payments
       (id, invoice_id, amount_cents, date, method, reference, reversed_payment_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      payment.id,
      invoiceId,
      payment.amountCents,
      payment.date,
      payment.method,
      payment.reference,
      payment.reversedPaymentId,
    ],
  );

export const listIssuedInvoices = (database, stableId, period) =>
  database.query(
    `SELECT * FROM invoices WHERE stable_id = $1 AND issue_date BETWEEN $2 AND $3
     ORDER BY number`,
    [stableId, period.firstDate, period.lastDate],
  );

export const listPayments = (database, stableId, period) =>
  database.query(
    `SELECT payment.*, invoices.number, invoices.buyer
     FROM invoice_payments payment JOIN invoices ON invoices.id = payment.invoice_id
     WHERE invoices.stable_id = $1 AND payment.date BETWEEN $2 AND $3
     ORDER BY payment.date, payment.created_at`,
    [stableId, period.firstDate, period.lastDate],
  );

export const listStableContracts = (database, stableId) =>
  database.query(
    `SELECT id, client_id, horse_name, type, monthly_fee_cents, previous_rates,
       start_date, end_date, status
     FROM livery_contracts WHERE stable_id = $1 ORDER BY start_date`,
    [stableId],
  );

/** An invoice that was voided while its mail was being sent stays queued for the next job. */
export const finishInvoiceMail = (database, { id, status }, mailStatus) =>
  database.query(
    'UPDATE invoices SET mail_status = $3 WHERE id = $1 AND status = $2',
    [id, status, mailStatus],
  );
