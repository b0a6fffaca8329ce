import { isDeepStrictEqual } from 'node:util';
import { sumLines } from '@hoofspoor/shared/books/amounts.js';
import {
  buildIssueFields,
  getInvoiceFilename,
  invoiceType,
  sendInvoiceSchema,
} from '@hoofspoor/shared/books/invoices.js';
import {
  paymentSchema,
  reversalSchema,
} from '@hoofspoor/shared/books/payments.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  requireManagerRole,
  requireStableClient,
  requireStableManager,
} from '../access/stables.js';
import { ApiError } from '../errors.js';
import { mailInvoiceJob } from '../jobs/mailInvoice.js';
import { PDF_RATE_LIMIT, sendPdf } from '../pdf/document.js';
import { renderInvoicePdf } from '../pdf/invoice.js';
import { invoiceTable } from '../queries/invoices.js';
import { findLiveryClient } from '../queries/livery.js';
import { findStable } from '../queries/stables.js';
import {
  createInvoiceChangedError,
  sendInvoices,
} from '../services/invoiceIssuing.js';
import {
  announceInvoices,
  queueInvoiceMails,
} from '../services/invoiceNotices.js';
import {
  recordPayment,
  requireSentInvoice,
  reversePayment,
} from '../services/invoicePayments.js';
import { emitToManagers } from '../services/stableEvents.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

const RESEND_RATE_LIMIT = {
  name: 'invoice-resends',
  errorCode: 'resend_limit_reached',
  limit: 3,
  windowS: 24 * 60 * 60,
};

const requireDraft = ({ status }) => {
  if (status !== 'draft') {
    throw new ApiError(
      409,
      'invoice_frozen',
      'An issued invoice is immutable.',
    );
  }
};

/** Only the month-end run assigns a `source`; an edit may keep it or drop its line. */
const requireKnownSources = (lines, storedLines) => {
  const isSourceKnown = ({ source }) =>
    !source || storedLines.some(line => isDeepStrictEqual(line.source, source));
  if (!lines.every(isSourceKnown)) {
    throw createInvoiceChangedError();
  }
};

const sendInvoice = async request => {
  const { record, values } = request;
  const stable = await requireStableManager(request, record.stableId);
  await sendInvoices(request, stable, [{ ...values, id: record.id }]);
};

const voidInvoice = async request => {
  const { transaction, context, record: invoice } = request;
  await requireStableManager(request, invoice.stableId);
  if (invoice.status === 'void') {
    return;
  }
  requireSentInvoice(invoice);
  await invoiceTable.updateRow(transaction, invoice.id, {
    status: 'void',
    voidDate: toSastDate(context.now()),
  });
  const client = await findLiveryClient(transaction, invoice.clientId);
  await announceInvoices(request, 'invoice_voided', [{ invoice, client }]);
  await emitToManagers(transaction, context, invoice.stableId);
};

const resendInvoice = async request => {
  const { transaction, context, record: invoice } = request;
  await requireStableManager(request, invoice.stableId);
  requireSentInvoice(invoice);
  const { email } = await findLiveryClient(transaction, invoice.clientId);
  if (!email) {
    throw new ApiError(409, 'client_has_no_email', 'The client has no email.');
  }
  await context.rateLimits.consume(RESEND_RATE_LIMIT, invoice.id);
  await queueInvoiceMails(request, [invoice.id]);
};

const invoiceResource = {
  type: invoiceType,
  table: invoiceTable,
  immutableFields: ['stableId', 'clientId'],

  async prepareCreate(request) {
    const { stableId, clientId, lines } = request.values;
    await requireStableManager(request, stableId);
    await requireStableClient(request, stableId, clientId);
    requireKnownSources(lines, []);
    return { totalCents: sumLines(lines) };
  },

  async prepareUpdate(request) {
    const { record, values } = request;
    await requireStableManager(request, record.stableId);
    requireDraft(record);
    requireKnownSources(values.lines, record.lines);
    return { totalCents: sumLines(values.lines) };
  },

  async prepareDelete(request) {
    await requireManagerRole(request, request.record.stableId);
    requireDraft(request.record);
  },

  actions: {
    send: { schema: sendInvoiceSchema, run: sendInvoice },
    void: { run: voidInvoice },
    resend: { run: resendInvoice },
    'record-payment': { schema: paymentSchema, run: recordPayment },
    'reverse-payment': { schema: reversalSchema, run: reversePayment },
  },
};

/** Returns `draft` with the details that it would get if it were sent now. */
const previewDraft = async ({ database, now }, draft) => ({
  ...draft,
  ...buildIssueFields({
    draft,
    stable: await findStable(database, draft.stableId),
    client: await findLiveryClient(database, draft.clientId),
    today: toSastDate(now()),
  }),
});

export const invoicesFeature = {
  resources: [invoiceResource],
  jobs: [mailInvoiceJob],
  constraintErrors: {
    invoices_client: 'client_has_invoices',
    invoices_due_after_issue: 'due_date_passed',
    invoices_paid_only_if_sent: 'invoice_has_payments',
    invoices_total_not_negative: 'negative_total',
    invoice_charges_contract: 'contract_has_charges',
    invoice_charges_no_overlap: 'already_billed',
    invoice_charges_unique_extra: 'already_billed',
  },

  registerRoutes(router, context) {
    router.get('/api/invoices/:id/pdf', async ({ user, params }, response) => {
      const invoice = await context.records.requireRecord(
        context.database,
        user.id,
        invoiceTable,
        parseRecordId(params),
      );
      await context.rateLimits.consume(PDF_RATE_LIMIT, user.id);
      const content = await renderInvoicePdf(
        invoice.status === 'draft'
          ? await previewDraft(context, invoice)
          : invoice,
      );
      sendPdf(response, getInvoiceFilename(invoice), content);
    });
  },
};
