import { defineTable } from './syncedTable.js';

export const noticeTable = defineTable({
  name: 'notices',
  jsonFields: ['params', 'screenParams'],
});

/**
 * Returns one row per item of `notices`, in order: the recipient's verified `email`
 * or null, and the `noticeCount` that they have from the same actor after `since`.
 */
export const listNoticeRecipients = (database, notices, since) =>
  database.query(
    `SELECT users.email, (
       SELECT count(*) FROM notices
       WHERE user_id = notice.user_id AND created_at > $3
         AND actor_id IS NOT DISTINCT FROM notice.actor_id) AS notice_count
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY notice (user_id, actor_id, position)
     LEFT JOIN users ON users.id = notice.user_id AND users.email_verified_at IS NOT NULL
     ORDER BY notice.position`,
    [
      notices.map(notice => notice.userId),
      notices.map(notice => notice.actorId),
      since,
    ],
  );
