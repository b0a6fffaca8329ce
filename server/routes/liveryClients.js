import { liveryClientType } from '@hoofspoor/shared/livery.js';
import { requireManagerRole, requireStableManager } from '../access/stables.js';
import { CLIENT_SCOPES_QUERY, liveryClientTable } from '../queries/livery.js';

const clientResource = {
  type: liveryClientType,
  table: liveryClientTable,
  immutableFields: ['stableId'],

  async prepareCreate(request) {
    await requireStableManager(request, request.values.stableId);
  },

  async prepareUpdate(request) {
    await requireStableManager(request, request.record.stableId);
  },

  async prepareDelete(request) {
    await requireManagerRole(request, request.record.stableId);
  },
};

export const liveryClientsFeature = {
  resources: [clientResource],
  scopeQueries: [CLIENT_SCOPES_QUERY],
  constraintErrors: { livery_contracts_client: 'client_has_contracts' },
};
