import { getMonth } from '@hoofspoor/shared/books/months.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  getContractStatus,
  linkHorseSchema,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';
import { requireHorsePermission } from '../access/horses.js';
import {
  requireManagerRole,
  requireStableClient,
  requireStableManager,
} from '../access/stables.js';
import { endExpiredContractsJob } from '../jobs/endExpiredContracts.js';
import { PDF_RATE_LIMIT, sendPdf } from '../pdf/document.js';
import { renderContractPdf } from '../pdf/liveryContract.js';
import { listContractPlans } from '../queries/feedStock.js';
import { findLiveryClient, liveryContractTable } from '../queries/livery.js';
import { findStable } from '../queries/stables.js';
import { postFeedUsage } from '../services/feedStock.js';
import { linkHorse, unlinkHorse } from '../services/horseConsent.js';
import { changeHorseOwner } from '../services/horseOwnership.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

/** Returns who consents to the managers' access to the new contract's horse, or null. */
const resolveConsentUserId = async (request, stable) => {
  const { transaction, user, values } = request;
  if (!values.horseId) {
    return null;
  }
  if (values.isYardProfile) {
    await requireHorsePermission(request, values.horseId, 'transfer');
    // The profile stays with the yard when the manager who created it leaves.
    await changeHorseOwner(transaction, {
      horseId: values.horseId,
      previousOwnerId: user.id,
      ownerId: stable.ownerId,
    });
    return stable.ownerId;
  }
  const horse = await requireHorsePermission(request, values.horseId, 'view');
  return horse.role === 'owner' ? user.id : null;
};

const contractResource = {
  type: liveryContractType,
  table: liveryContractTable,
  immutableFields: ['stableId', 'clientId', 'horseId', 'isYardProfile'],

  async prepareCreate(request) {
    const { context, values } = request;
    const stable = await requireStableManager(request, values.stableId);
    await requireStableClient(request, stable.id, values.clientId);
    return {
      status: getContractStatus(values, toSastDate(context.now())),
      consentUserId: await resolveConsentUserId(request, stable),
    };
  },

  async prepareUpdate(request) {
    const { transaction, context, record, values } = request;
    await requireStableManager(request, record.stableId);
    await postFeedUsage(transaction, context, record.stableId);
    // An activated contract never returns to onboarding.
    const requestedStatus =
      record.status === 'onboarding' ? values.status : 'active';
    const status = getContractStatus(
      { status: requestedStatus, endDate: values.endDate },
      toSastDate(context.now()),
    );
    // An owner's consent ends with the contract, so reopening it restores no access.
    const hasConsentEnded = status === 'ended' && !record.isYardProfile;
    return hasConsentEnded ? { status, consentUserId: null } : { status };
  },

  async prepareDelete(request) {
    const { transaction, context, record } = request;
    await requireManagerRole(request, record.stableId);
    await postFeedUsage(transaction, context, record.stableId);
  },

  actions: {
    'link-horse': { schema: linkHorseSchema, run: linkHorse },
    'unlink-horse': { run: unlinkHorse },
  },
};

export const liveryContractsFeature = {
  resources: [contractResource],
  jobs: [endExpiredContractsJob],
  constraintErrors: { livery_contracts_no_overlap: 'contract_overlap' },

  registerRoutes(router, { database, now, rateLimits, records }) {
    router.get('/api/livery-contracts/:id/pdf', async (request, response) => {
      const contract = await records.requireRecord(
        database,
        request.user.id,
        liveryContractTable,
        parseRecordId(request.params),
      );
      await rateLimits.consume(PDF_RATE_LIMIT, request.user.id);
      const content = await renderContractPdf({
        contract,
        stable: await findStable(database, contract.stableId),
        client: await findLiveryClient(database, contract.clientId),
        plans: await listContractPlans(database, contract.id),
        month: getMonth(toSastDate(now())),
      });
      sendPdf(response, 'Livery contract.pdf', content);
    });
  },
};
