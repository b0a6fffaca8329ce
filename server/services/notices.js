import { randomUUID } from 'node:crypto';
import { noticeTable } from '../queries/notices.js';
import { findUser } from '../queries/users.js';

/**
 * Stores a notice in the inbox of `userId` and emits `inbox:new` after commit.
 * The phone builds its text from `kind` and `params`, and opens `screen` on a tap.
 * `mail` (`{subject, text, attachments}`) is sent only to a verified address,
 * because an unverified one may belong to someone else.
 */
export const notifyUser = async (
  transaction,
  context,
  {
    userId,
    kind,
    params = {},
    screen = null,
    screenParams = {},
    actorId = null,
    isRead = false,
    mail,
  },
) => {
  const id = randomUUID();
  await noticeTable.insertRow(transaction, {
    id,
    userId,
    actorId,
    kind,
    params,
    screen,
    screenParams,
    isRead,
    createdAt: context.now(),
  });
  transaction.afterCommit(() =>
    context.realtime.emitToUsers([userId], 'inbox:new', { noticeId: id }),
  );
  if (!mail) {
    return;
  }
  const recipient = await findUser(transaction, userId, context.now());
  if (recipient.isEmailVerified) {
    await context.mail.enqueue(transaction, { ...mail, to: recipient.email });
  }
};
