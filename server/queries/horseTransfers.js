import { defineTable } from './syncedTable.js';

export const horseTransferTable = defineTable({
  name: 'horse_transfers',
  select: `
    SELECT horse_transfers.*, horses.name AS horse_name, sender.display_name AS sender_name
    FROM horse_transfers
    JOIN horses ON horses.id = horse_transfers.horse_id
    JOIN users sender ON sender.id = horse_transfers.sender_id`,
});

/** Returns null if a concurrent request deleted the horse or changed its owner. */
export const updateHorseOwner = (
  transaction,
  { horseId, previousOwnerId, ownerId },
) =>
  transaction.queryOne(
    `UPDATE horses SET owner_id = $2, is_kept_active = false
     WHERE id = $1 AND owner_id = $3 AND deleted_at IS NULL RETURNING id`,
    [horseId, ownerId, previousOwnerId],
  );

/** Photos are deleted with their uploader, so the profile and health photos move to the new owner. */
export const reassignHorsePhotos = (
  transaction,
  { horseId, previousOwnerId, ownerId },
) =>
  transaction.query(
    `UPDATE photos SET uploader_id = $3
     WHERE uploader_id = $2 AND is_uploaded AND id IN (
       SELECT photo_id FROM photo_links JOIN sync_entries USING (record_type, record_id)
       WHERE scope = 'horse:' || $1::uuid AND NOT is_removed
         AND record_type IN ('horses', 'health-records'))`,
    [horseId, previousOwnerId, ownerId],
  );

export const deletePendingTransfer = (transaction, horseId) =>
  transaction.query(
    "DELETE FROM horse_transfers WHERE horse_id = $1 AND status = 'pending'",
    [horseId],
  );
