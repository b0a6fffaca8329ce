import { defineTable } from './syncedTable.js';

export const profileTable = defineTable({
  name: 'users',
  select:
    'SELECT users.id, users.revision, users.display_name, users.photo_keys FROM users',
});
