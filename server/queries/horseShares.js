import { defineTable } from './syncedTable.js';

const REVOKE_SHARES =
  "UPDATE horse_shares SET status = 'revoked', email = NULL";

export const horseShareTable = {
  ...defineTable({
    name: 'horse_shares',
    // The whole team receives an accepted share, but only its two parties see the address.
    select: `
      SELECT horse_shares.id, horse_shares.revision, horse_shares.created_at,
        horse_shares.horse_id, horse_shares.sender_id, horse_shares.user_id,
        horse_shares.role, horse_shares.status,
        CASE WHEN horse_shares.status = 'pending'
          OR viewer.id IN (horse_shares.sender_id, horse_shares.user_id)
          THEN horse_shares.email END AS email,
        horses.name AS horse_name, sender.display_name AS sender_name,
        member.display_name
      FROM horse_shares
      CROSS JOIN viewer
      JOIN horses ON horses.id = horse_shares.horse_id
      JOIN users sender ON sender.id = horse_shares.sender_id
      LEFT JOIN users member ON member.id = horse_shares.user_id`,
  }),
  deleteRow: (transaction, id) =>
    transaction.query(`${REVOKE_SHARES} WHERE id = $1`, [id]),
};

export const revokeHorseShares = (transaction, horseId) =>
  transaction.query(
    `${REVOKE_SHARES} WHERE horse_id = $1 AND status <> 'revoked'`,
    [horseId],
  );
