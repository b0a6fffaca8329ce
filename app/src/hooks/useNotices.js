import { noticeType } from '@hoofspoor/shared/notices.js';
import { useAccountStore } from './account/useAccount.js';
import { usePagedRecords, useRecordCount } from './data/useRecords.js';

const UNREAD_QUERY = { index: 'unread' };

export const useNotices = () =>
  usePagedRecords(noticeType, { index: 'byDate', isDescending: true });

export const useUnreadNoticeCount = () =>
  useRecordCount(noticeType, UNREAD_QUERY);

export const useNoticeActions = () => {
  const store = useAccountStore();

  const markNoticeRead = notice =>
    store.runAction(noticeType, notice, 'read', {
      localFields: { isRead: true },
    });

  const markAllRead = async () => {
    for (const notice of await store.listRecords(noticeType, UNREAD_QUERY)) {
      await markNoticeRead(notice);
    }
  };

  const deleteReadNotices = async () => {
    const notices = await store.listRecords(noticeType);
    for (const notice of notices.filter(({ isRead }) => isRead)) {
      await store.deleteRecord(noticeType, notice);
    }
  };

  return { markNoticeRead, markAllRead, deleteReadNotices };
};
