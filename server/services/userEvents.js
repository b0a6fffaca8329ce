/** Emits `event` to the phones of `userIds` once `transaction` commits. */
export const emitUserEvent = (
  transaction,
  { realtime },
  userIds,
  event,
  payload = {},
) => {
  if (userIds.length > 0) {
    transaction.afterCommit(() =>
      realtime.emitToUsers(userIds, event, payload),
    );
  }
};
