import { defineTable } from './syncedTable.js';

export const noticeTable = defineTable({
  name: 'notices',
  jsonFields: ['params', 'screenParams'],
});
