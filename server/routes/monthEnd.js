import { sendInvoicesSchema } from '@hoofspoor/shared/books/invoices.js';
import {
  getLastBillableMonth,
  monthEndSchema,
} from '@hoofspoor/shared/books/monthEnd.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { requireStableManager } from '../access/stables.js';
import { ApiError, parseInput } from '../errors.js';
import { sendInvoices } from '../services/invoiceIssuing.js';
import { runMonthEnd } from '../services/monthEnd.js';
import { emitToManagers } from '../services/stableEvents.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

const draftMonth = async ({ transaction, context, body }, stable) => {
  const { month } = parseInput(monthEndSchema, body);
  const lastMonth = getLastBillableMonth(toSastDate(context.now()));
  if (month > lastMonth) {
    throw new ApiError(
      409,
      'month_not_billable',
      `month is after ${lastMonth}.`,
    );
  }
  const changedCount = await runMonthEnd(transaction, stable.id, month);
  await emitToManagers(transaction, context, stable.id);
  return { changedCount };
};

const sendDrafts = async (request, stable) => {
  const { invoices } = parseInput(sendInvoicesSchema, request.body);
  return { sentCount: await sendInvoices(request, stable, invoices) };
};

export const monthEndFeature = {
  registerRoutes(router, context) {
    const handleAsManager =
      runOperation =>
      async ({ user, params, body }, response) => {
        const stableId = parseRecordId(params);
        const result = await context.database.runTransaction(
          async transaction => {
            const request = { transaction, context, user, body };
            const stable = await requireStableManager(request, stableId);
            return runOperation(request, stable);
          },
        );
        response.json(result);
      };

    router.post('/api/stables/:id/month-end', handleAsManager(draftMonth));
    router.post('/api/stables/:id/send-invoices', handleAsManager(sendDrafts));
  },
};
