import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { listNoticeRecipients, noticeTable } from '../queries/notices.js';
import { emitUserEvent } from './userEvents.js';

/** Further notices from one actor to one recipient reach the inbox only. */
export const MAX_MAILED_NOTICES_PER_DAY = 50;

// An unverified address gets no mail, because it may belong to someone else.
const mailNotices = async (transaction, context, notices) => {
  const recipients = await listNoticeRecipients(
    transaction,
    notices,
    new Date(context.now() - DAY_MS),
  );
  const messages = recipients.flatMap(({ email, noticeCount }, index) =>
    email && noticeCount < MAX_MAILED_NOTICES_PER_DAY
      ? [{ ...notices[index].mail, to: email }]
      : [],
  );
  await context.mail.enqueue(transaction, ...messages);
};

const buildNoticeRow = (notice, createdAt) => ({
  id: randomUUID(),
  userId: notice.userId,
  actorId: notice.actorId ?? null,
  kind: notice.kind,
  params: notice.params ?? {},
  screen: notice.screen ?? null,
  screenParams: notice.screenParams ?? {},
  isRead: notice.isRead ?? false,
  createdAt,
});

/**
 * Stores each of `notices` in the inbox of its `userId`, and sends its optional
 * `mail` (`{subject, text, attachments}`). The phone builds a notice's text from
 * `kind` and `params`, and opens `screen` on a tap.
 */
export const notifyUsers = async (transaction, context, notices) => {
  const noticesWithMail = notices.filter(notice => notice.mail);
  if (noticesWithMail.length > 0) {
    await mailNotices(transaction, context, noticesWithMail);
  }
  await noticeTable.insertRows(
    transaction,
    notices.map(notice => buildNoticeRow(notice, context.now())),
  );
  emitUserEvent(
    transaction,
    context,
    notices.map(notice => notice.userId),
    'inbox:new',
  );
};

export const notifyUser = (transaction, context, notice) =>
  notifyUsers(transaction, context, [notice]);
