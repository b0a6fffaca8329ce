import { defineTable } from './syncedTable.js';

// The last column replaces lunge_logs.notes, so that only the author receives the notes.
export const lungeLogTable = defineTable({
  name: 'lunge_logs',
  select: `
    SELECT lunge_logs.*, author.display_name AS author_name,
      CASE WHEN author.id = viewer.id THEN lunge_logs.notes END AS notes
    FROM lunge_logs
    CROSS JOIN viewer
    JOIN users author ON author.id = lunge_logs.user_id`,
});
