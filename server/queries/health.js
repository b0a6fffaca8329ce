import { defineTable } from './syncedTable.js';

export const healthRecordTable = defineTable({
  name: 'health_records',
  select: `
    SELECT health_records.*, author.display_name AS author_name
    FROM health_records
    LEFT JOIN users author ON author.id = health_records.author_id`,
});

/** Returns a horse's records, newest first. Does not check access. */
export const listHealthRecords = (database, horseId) =>
  database.query(
    `SELECT * FROM health_records WHERE horse_id = $1
     ORDER BY date DESC, created_at DESC, id DESC`,
    [horseId],
  );
