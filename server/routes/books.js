import { expenseType } from '@hoofspoor/shared/books/expenses.js';
import {
  exportSchema,
  getExportFilename,
} from '@hoofspoor/shared/books/exports.js';
import { extraType } from '@hoofspoor/shared/books/extras.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { requireAssignableHorse } from '../access/horses.js';
import { managerHooks } from '../access/managerHooks.js';
import {
  requireManagerRole,
  requireStableContract,
  requireStableManager,
} from '../access/stables.js';
import { ApiError, parseInput } from '../errors.js';
import { buildBooksCsv } from '../export/booksCsv.js';
import { expenseTable } from '../queries/expenses.js';
import { extraTable } from '../queries/extras.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

/** Checks the role, the tier, and each id that the write sets. */
const prepareWrite = async request => {
  const { values, changes = values } = request;
  await requireStableManager(request, values.stableId);
  if (changes.contractId) {
    await requireStableContract(request, values.stableId, changes.contractId);
  }
  await requireAssignableHorse(request, 'view');
};

const requireUnbilled = ({ invoiceId }) => {
  if (invoiceId) {
    throw new ApiError(409, 'extra_billed', 'The extra is on an invoice.');
  }
};

const extraResource = {
  type: extraType,
  table: extraTable,
  immutableFields: ['stableId'],
  prepareCreate: prepareWrite,

  async prepareUpdate(request) {
    await prepareWrite(request);
    requireUnbilled(request.record);
  },

  async prepareDelete(request) {
    await requireManagerRole(request, request.record.stableId);
    requireUnbilled(request.record);
  },
};

const expenseResource = {
  type: expenseType,
  table: expenseTable,
  ...managerHooks,
  prepareCreate: prepareWrite,
  prepareUpdate: prepareWrite,
};

export const booksFeature = {
  resources: [extraResource, expenseResource],
  constraintErrors: { livery_extras_contract: 'contract_has_charges' },

  registerRoutes(router, context) {
    router.get('/api/stables/:id/csv', async (request, response) => {
      const { user, params, query } = request;
      const stableId = parseRecordId(params);
      await requireManagerRole({ context, user }, stableId);
      const { kind, ...period } = parseInput(exportSchema, query);
      const csv = await buildBooksCsv(context.database, {
        stableId,
        kind,
        period,
        today: toSastDate(context.now()),
      });
      response.attachment(getExportFilename({ kind, ...period })).send(csv);
    });
  },
};
