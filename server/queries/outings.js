import { defineTable } from './syncedTable.js';

export const outingTable = defineTable({
  name: 'outings',
  jsonFields: ['answers'],
});

export const packingItemTable = defineTable({ name: 'packing_items' });
