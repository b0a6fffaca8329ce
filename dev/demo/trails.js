import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { DEMO_TRAILS } from '../simulation/demoTrails.js';
import { createRecord } from './createRecord.js';

export const seedTrails = async ({ accounts }) => {
  for (const { tier, name, route } of DEMO_TRAILS) {
    await createRecord(accounts[tier], 'trails', {
      name,
      polyline: encodeTrailRoute(route),
    });
  }
};
