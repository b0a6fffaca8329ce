import {
  announcementType,
  groupMemberType,
  groupType,
} from '@hoofspoor/shared/groups.js';
import af from '../../i18n/af/groups.json';
import en from '../../i18n/en/groups.json';

export const groupsFeature = {
  name: 'groups',
  translations: { en, af },
  recordTypes: [groupType, groupMemberType, announcementType],
};
