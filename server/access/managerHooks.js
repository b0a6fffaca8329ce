import { requireManagerRole, requireStableManager } from './stables.js';

/** The resource hooks of a record type with a `stableId` that only its managers write. */
export const managerHooks = {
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
