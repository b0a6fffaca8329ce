import { showEntryType } from '@hoofspoor/shared/shows/entries.js';
import { requireHorsePermission } from '../access/horses.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { showEntryTable } from '../queries/shows.js';

const showEntryResource = {
  type: showEntryType,
  table: showEntryTable,

  async prepareCreate(request) {
    requireFeature(request.user, 'shows');
    await requireHorsePermission(request, request.values.horseId, 'addRide');
    return { userId: request.user.id };
  },

  async prepareUpdate(request) {
    const { horseId, score, placing, starterCount } = request.values;
    requireFeature(request.user, 'shows');
    if (horseId !== request.record.horseId) {
      await requireHorsePermission(request, horseId, 'addRide');
    }
    // A change of result or discipline can clear these without naming them.
    return { score, placing, starterCount };
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.userId),
};

export const showsFeature = { resources: [showEntryResource] };
