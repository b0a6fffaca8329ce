import {
  announcementType,
  groupMemberType,
  groupType,
} from '@hoofspoor/shared/groups.js';
import { AnnouncementsTab } from '../../components/groups/AnnouncementsTab.js';
import { GroupsBackground } from '../../components/groups/GroupsBackground.js';
import { GroupsTabBadge } from '../../components/groups/GroupsTabBadge.js';
import af from '../../i18n/af/groups.json';
import en from '../../i18n/en/groups.json';
import { i18n } from '../../i18n/i18n.js';
import { GroupMembersScreen } from './GroupMembersScreen.js';
import { GroupScreen } from './GroupScreen.js';
import { GroupsScreen } from './GroupsScreen.js';

export const groupsFeature = {
  name: 'groups',
  translations: { en, af },
  recordTypes: [groupType, groupMemberType, announcementType],
  screens: {
    Groups: GroupsScreen,
    Group: GroupScreen,
    GroupMembers: GroupMembersScreen,
  },
  extensions: {
    'app.background': [{ Component: GroupsBackground }],
    'tabBar.badges.GroupsTab': [{ Component: GroupsTabBadge }],
    'group.tabs': [
      {
        order: 2,
        key: 'announcements',
        titleKey: 'groups:announcements.title',
        ListComponent: AnnouncementsTab,
      },
    ],
    'sync.descriptions': [
      {
        recordType: groupType,
        describeRecord: ({ name }) =>
          i18n.t('groups:syncDescriptions.group', { name }),
      },
      {
        recordType: groupMemberType,
        describeRecord: ({ displayName }) =>
          i18n.t('groups:syncDescriptions.member', { name: displayName }),
      },
      {
        recordType: announcementType,
        describeRecord: ({ body }) =>
          i18n.t('groups:syncDescriptions.announcement', { body }),
      },
    ],
  },
};
