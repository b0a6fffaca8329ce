import { followLinkType } from '@hoofspoor/shared/following.js';
import { FollowPanel } from '../../components/following/FollowPanel.js';
import af from '../../i18n/af/following.json';
import en from '../../i18n/en/following.json';
import { i18n } from '../../i18n/i18n.js';
import { followingModule } from '../../store/rides/following.js';

export const followingFeature = {
  name: 'following',
  translations: { en, af },
  storeModules: [followingModule],
  extensions: {
    'record.panels': [{ order: 20, Component: FollowPanel }],
    'sync.descriptions': [
      {
        recordType: followLinkType,
        describeRecord: () => i18n.t('following:title'),
      },
    ],
  },
};
