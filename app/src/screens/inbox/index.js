import { noticeType } from '@hoofspoor/shared/notices.js';
import { InboxButton } from '../../components/inbox/InboxButton.js';
import { NotificationOpener } from '../../components/notifications/NotificationOpener.js';
import { PushListener } from '../../components/notifications/PushListener.js';
import af from '../../i18n/af/inbox.json';
import en from '../../i18n/en/inbox.json';
import { inboxStoreModule } from '../../store/inbox.js';
import { InboxScreen } from './InboxScreen.js';

export const inboxFeature = {
  name: 'inbox',
  translations: { en, af },
  recordTypes: [noticeType],
  storeModules: [inboxStoreModule],
  screens: { Inbox: InboxScreen },
  extensions: {
    'app.background': [
      { Component: NotificationOpener },
      { Component: PushListener },
    ],
    'dashboard.actions': [{ order: 10, Component: InboxButton }],
  },
};
