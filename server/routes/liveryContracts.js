import { toSastDate } from '@hoofspoor/shared/dates.js';
import {
  getContractStatus,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';
import { requireHorsePermission } from '../access/horses.js';
import {
  requireManagerRole,
  requireStableClient,
  requireStableManager,
} from '../access/stables.js';
import { horseTable } from '../queries/horses.js';
import { endExpiredContracts, liveryContractTable } from '../queries/livery.js';

/** Returns who consents to the managers' access to the new contract's horse, or null. */
const resolveConsentUserId = async (request, stable) => {
  const { transaction, user, values } = request;
  if (!values.horseId) {
    return null;
  }
  if (values.isYardProfile) {
    await requireHorsePermission(request, values.horseId, 'transfer');
    // The profile stays with the yard when the manager who created it leaves.
    await horseTable.updateRow(transaction, values.horseId, {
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
    const { context, record, values } = request;
    await requireStableManager(request, record.stableId);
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
    await requireManagerRole(request, request.record.stableId);
  },
};

export const endExpiredContractsJob = {
  name: 'end-expired-contracts',
  cron: '1 0 * * *',
  run: ({ database, now }) => endExpiredContracts(database, toSastDate(now())),
};

export const liveryContractsFeature = {
  resources: [contractResource],
  jobs: [endExpiredContractsJob],
  constraintErrors: { livery_contracts_no_overlap: 'contract_overlap' },
};
