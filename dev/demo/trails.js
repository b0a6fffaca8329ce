import { randomUUID } from 'node:crypto';
import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { DEMO_TRAILS } from '../simulation/demoTrails.js';

export const seedTrails = async ({ accounts }) => {
  for (const { tier, name, route } of DEMO_TRAILS) {
    await accounts[tier].api.post('/api/trails', {
      id: randomUUID(),
      name,
      polyline: encodeTrailRoute(route),
    });
  }
};
