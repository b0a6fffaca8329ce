import { defineTable } from './syncedTable.js';

export const trailTable = defineTable({ name: 'trails' });
