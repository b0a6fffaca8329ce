import { computeTrailFigures, trailType } from '@hoofspoor/shared/trails.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { trailTable } from '../queries/trails.js';

const trailResource = {
  type: trailType,
  table: trailTable,
  immutableFields: ['polyline'],

  prepareCreate({ user, values }) {
    requireFeature(user, 'trails');
    return { ownerId: user.id, ...computeTrailFigures(values.polyline) };
  },

  prepareUpdate({ user, record }) {
    requireSameUser(user, record.ownerId);
    requireFeature(user, 'trails');
  },

  prepareDelete: ({ user, record }) => requireSameUser(user, record.ownerId),
};

export const trailsFeature = { resources: [trailResource] };
