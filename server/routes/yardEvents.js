import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import { managerHooks } from '../access/managerHooks.js';
import { yardEventTable } from '../queries/stables.js';

export const yardEventsFeature = {
  resources: [{ type: yardEventType, table: yardEventTable, ...managerHooks }],
};
