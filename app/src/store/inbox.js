import { noticeType } from '@hoofspoor/shared/notices.js';

export const inboxStoreModule = {
  name: 'inbox',
  writeHandlers: {
    // Marking a notice read is refused only if it was deleted, which needs no attention.
    [noticeType.name]: { buildRefusedStatements: () => [] },
  },
};
