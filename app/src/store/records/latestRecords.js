import { getKeyRange } from './recordKeys.js';

// A loose index scan: each step seeks the greatest key below the previous key's
// group, so the cost depends on the number of groups, not of records. A group's
// prefix ends at the first separator, char(9), after the lower bound ?1.
const LATEST_RECORDS_SQL = `
  WITH RECURSIVE latest (key) AS (
    SELECT MAX(key) FROM record_keys WHERE key >= ?1 AND key < ?2
    UNION ALL
    SELECT (
      SELECT MAX(key) FROM record_keys WHERE key >= ?1 AND key < substr(
        latest.key, 1, length(?1) + instr(substr(latest.key, length(?1) + 1), char(9))))
    FROM latest WHERE latest.key IS NOT NULL
  )
  SELECT MAX(id), COALESCE(local_data, server_data) AS data
  FROM latest CROSS JOIN record_keys USING (key) JOIN records USING (id, type)
  GROUP BY latest.key`;

/**
 * Groups the records in `index` by its first part, and returns the last record
 * of each group, with queued writes applied. The greatest id breaks a tie.
 */
export const listLatestRecords = async (database, recordType, index) => {
  const rows = await database.query(
    LATEST_RECORDS_SQL,
    getKeyRange(recordType, { index }),
  );
  return rows.map(row => JSON.parse(row.data));
};
