import { defineTable } from './syncedTable.js';

export const liveryClientTable = defineTable({
  name: 'livery_clients',
  select: `
    SELECT livery_clients.*, stables.name AS stable_name
    FROM livery_clients JOIN stables ON stables.id = livery_clients.stable_id`,
});

const IS_INVITEE =
  'users.email = client.email AND users.email_verified_at IS NOT NULL';

export const liveryInvitationTable = defineTable({
  name: 'livery_invitations',
  select: `
    SELECT livery_invitations.*, client.stable_id, client.name AS client_name,
      stables.name AS stable_name,
      EXISTS (SELECT 1 FROM users WHERE users.id = viewer.id AND ${IS_INVITEE}) AS is_invitee
    FROM livery_invitations
    CROSS JOIN viewer
    JOIN livery_clients client ON client.id = livery_invitations.client_id
    JOIN stables ON stables.id = client.stable_id`,
});

export const liveryContractTable = defineTable({
  name: 'livery_contracts',
  jsonFields: ['previousRates'],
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

export const listStableClients = (database, stableId) =>
  database.query('SELECT * FROM livery_clients WHERE stable_id = $1', [
    stableId,
  ]);

/** Does not check access. */
export const findLiveryContract = (database, contractId) =>
  database.queryOne('SELECT * FROM livery_contracts WHERE id = $1', [
    contractId,
  ]);

export const deleteClientInvitation = (transaction, clientId) =>
  transaction.query('DELETE FROM livery_invitations WHERE client_id = $1', [
    clientId,
  ]);

/** Also withdraws the access to horses that the linked user had granted. */
export const unlinkClient = (transaction, client) =>
  transaction.query(
    `WITH unlinked AS (UPDATE livery_clients SET user_id = NULL WHERE id = $1)
     UPDATE livery_contracts SET consent_user_id = NULL
     WHERE client_id = $1 AND consent_user_id = $2`,
    [client.id, client.userId],
  );

export const anonymizeLinkedClients = (transaction, userId) =>
  transaction.query(
    `UPDATE livery_clients
     SET name = 'Former client', email = NULL, phone = NULL, address = NULL, vat_number = NULL
     WHERE user_id = $1`,
    [userId],
  );

export const endExpiredContracts = (database, today) =>
  database.query(
    `UPDATE livery_contracts
     SET status = 'ended', consent_user_id = CASE WHEN is_yard_profile THEN consent_user_id END
     WHERE status = 'active' AND end_date < $1`,
    [today],
  );

export const CLIENT_SCOPES_QUERY =
  "SELECT 'client:' || id FROM livery_clients WHERE user_id = $1";

export const INVITATION_SCOPES_QUERY = `
  SELECT 'livery-invitation:' || invitation.id
  FROM users
  JOIN livery_clients client ON ${IS_INVITEE}
  JOIN livery_invitations invitation ON invitation.client_id = client.id
  WHERE users.id = $1`;
