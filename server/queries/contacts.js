import { GROUP_PEER_IDS_QUERY } from './groups.js';
import { TEAMMATE_IDS_QUERY } from './horses.js';

/** Lists the people who are in a group or on a horse's team with `userId`. */
export const listContacts = (database, userId) =>
  database.query(
    `SELECT id, display_name FROM users
     WHERE id = ANY (ARRAY(${GROUP_PEER_IDS_QUERY} UNION ${TEAMMATE_IDS_QUERY}))
     ORDER BY lower(display_name), id`,
    [userId],
  );
