import { noticeType } from '@hoofspoor/shared/notices.js';
import { requireSameUser } from '../access/users.js';
import { noticeTable } from '../queries/notices.js';

const noticeResource = {
  type: noticeType,
  table: noticeTable,
  prepareDelete: ({ user, record }) => requireSameUser(user, record.userId),
  actions: {
    read: {
      run: ({ transaction, id }) =>
        noticeTable.updateRow(transaction, id, { isRead: true }),
    },
  },
};

export const noticesFeature = { resources: [noticeResource] };
