import { requireSameUser } from './users.js';

/** Returns the ride or medal `id` of `table`. Only the user that it belongs to may share it. */
export const requireShareableRecord = async (
  { transaction, context, user },
  table,
  id,
) => {
  // Serialises concurrent shares of one record.
  await table.lockRow(transaction, id);
  const record = await context.records.requireRecord(
    transaction,
    user.id,
    table,
    id,
  );
  requireSameUser(user, record.userId);
  return record;
};
