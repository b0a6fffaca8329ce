import { defineTable } from './syncedTable.js';

export const liveryClientTable = defineTable({
  name: 'livery_clients',
  select: `
    SELECT livery_clients.*, stables.name AS stable_name
    FROM livery_clients JOIN stables ON stables.id = livery_clients.stable_id`,
});

export const liveryContractTable = defineTable({
  name: 'livery_contracts',
  select: `
    SELECT livery_contracts.*, client.name AS client_name, horses.id IS NOT NULL AS is_horse_shared
    FROM livery_contracts
    JOIN livery_clients client ON client.id = livery_contracts.client_id
    LEFT JOIN horses ON horses.id = livery_contracts.horse_id
      AND horses.owner_id = livery_contracts.consent_user_id AND horses.deleted_at IS NULL`,
});

/** Does not check access. */
export const findLiveryClient = (database, clientId) =>
  database.queryOne('SELECT * FROM livery_clients WHERE id = $1', [clientId]);

export const endExpiredContracts = (database, today) =>
  database.query(
    `UPDATE livery_contracts
     SET status = 'ended', consent_user_id = CASE WHEN is_yard_profile THEN consent_user_id END
     WHERE status = 'active' AND end_date < $1`,
    [today],
  );

export const CLIENT_SCOPES_QUERY =
  "SELECT 'client:' || id FROM livery_clients WHERE user_id = $1";
