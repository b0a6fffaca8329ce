import { defineTable } from './syncedTable.js';

export const extraTable = defineTable({
  name: 'livery_extras',
  select: `
    SELECT livery_extras.*, contract.horse_name
    FROM livery_extras JOIN livery_contracts contract ON contract.id = livery_extras.contract_id`,
});

export const lockUnbilledExtras = (transaction, stableId) =>
  transaction.query(
    `SELECT * FROM livery_extras WHERE stable_id = $1 AND invoice_id IS NULL
     ORDER BY created_at FOR NO KEY UPDATE`,
    [stableId],
  );
