import { getKeyRange } from './recordKeys.js';

const VISIBLE_DATA = 'COALESCE(local_data, server_data) AS data';
const NO_LIMIT = -1;

/** Reads records as the user sees them: with queued writes applied. */
export const createRecordReader = database => ({
  async getRecord(recordType, id) {
    const [row] = await database.query(
      `SELECT ${VISIBLE_DATA} FROM records WHERE id = ? AND type = ?`,
      [id, recordType.name],
    );
    return row ? JSON.parse(row.data) : null;
  },

  async listRecords(
    recordType,
    { isDescending = false, limit = NO_LIMIT, ...range } = {},
  ) {
    const direction = isDescending ? 'DESC' : 'ASC';
    const rows = await database.query(
      `SELECT ${VISIBLE_DATA} FROM record_keys JOIN records USING (id, type)
       WHERE key >= ? AND key < ?
       ORDER BY key ${direction}, id ${direction} LIMIT ${Number(limit)}`,
      getKeyRange(recordType, range),
    );
    return rows.map(row => JSON.parse(row.data));
  },

  async countRecords(recordType, range = {}) {
    const [row] = await database.query(
      'SELECT COUNT(*) AS count FROM record_keys WHERE key >= ? AND key < ?',
      getKeyRange(recordType, range),
    );
    return row.count;
  },
});
