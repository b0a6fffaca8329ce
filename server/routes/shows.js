import { showEntryType } from '@hoofspoor/shared/shows/entries.js';
import { requireAssignableHorse } from '../access/horses.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { showEntryTable } from '../queries/shows.js';

const showEntryResource = {
  type: showEntryType,
  table: showEntryTable,

  async prepareCreate(request) {
    requireFeature(request.user, 'shows');
    await requireAssignableHorse(request, 'addRide');
    return { userId: request.user.id };
  },

  async prepareUpdate(request) {
    const { score, placing, starterCount } = request.values;
    requireFeature(request.user, 'shows');
    await requireAssignableHorse(request, 'addRide');
    // A change of result or discipline can clear these without naming them.
    return { score, placing, starterCount };
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.userId),
};

export const showsFeature = { resources: [showEntryResource] };
