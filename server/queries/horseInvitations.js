// `table` is horseShareTable or horseTransferTable.

export const buildInvitationScopesQuery = table => `
  SELECT 'invitation:' || invitation.id
  FROM users JOIN ${table.name} invitation USING (email)
  WHERE users.id = $1 AND users.email_verified_at IS NOT NULL
    AND invitation.status = 'pending'`;

/** Deletes the pending rows that are addressed to the verified e-mail of `userId`. */
export const deleteReceivedInvitations = (transaction, table, userId) =>
  transaction.query(
    `DELETE FROM ${table.name} WHERE status = 'pending' AND email = (
       SELECT email FROM users WHERE id = $1 AND email_verified_at IS NOT NULL)`,
    [userId],
  );
