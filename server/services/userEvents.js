/** Emits `event` to the phones of `userIds` once `transaction` commits. */
export const emitUserEvent = (
  transaction,
  { realtime },
  userIds,
  event,
  payload = {},
) =>
  transaction.afterCommit(() => realtime.emitToUsers(userIds, event, payload));
