import { defineTable } from './syncedTable.js';

export const showEntryTable = defineTable({ name: 'show_entries' });
