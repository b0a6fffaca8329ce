import { defineRecordType } from './recordType.js';

export const noticeType = defineRecordType({
  name: 'notices',
  indexes: {
    byDate: notice => [notice.createdAt],
    unread: notice => (notice.isRead ? null : [notice.createdAt]),
  },
});
