import { feedPostType, rideShareType } from '@hoofspoor/shared/feed.js';
import Route from 'lucide-react-native/icons/route';
import { FeedTab } from '../../components/feed/FeedTab.js';
import { NotePostContent } from '../../components/feed/NotePostContent.js';
import { RidePostContent } from '../../components/feed/RidePostContent.js';
import { RideSharingSection } from '../../components/feed/RideSharingSection.js';
import { SharedRidesSection } from '../../components/feed/SharedRidesSection.js';
import af from '../../i18n/af/feed.json';
import en from '../../i18n/en/feed.json';
import { i18n } from '../../i18n/i18n.js';
import { SharedRideScreen } from './SharedRideScreen.js';
import { SharedRidesScreen } from './SharedRidesScreen.js';
import { ShareToGroupsScreen } from './ShareToGroupsScreen.js';

export const feedFeature = {
  name: 'feed',
  translations: { en, af },
  recordTypes: [feedPostType, rideShareType],
  screens: { SharedRide: SharedRideScreen, SharedRides: SharedRidesScreen },
  fullScreens: { ShareToGroups: ShareToGroupsScreen },
  extensions: {
    'group.tabs': [
      { order: 1, key: 'feed', titleKey: 'feed:title', ListComponent: FeedTab },
    ],
    'groups.sections': [{ order: 90, Component: SharedRidesSection }],
    'feed.cards': [
      { kind: 'ride', Component: RidePostContent },
      { kind: 'note', Component: NotePostContent },
    ],
    'rideDetail.sections': [{ order: 90, Component: RideSharingSection }],
    'inbox.kinds': [
      {
        kind: 'ride_shared',
        icon: Route,
        describeNotice: ({ name }) => ({
          title: i18n.t('feed:notice', { name }),
        }),
      },
    ],
    'sync.descriptions': [
      {
        recordType: feedPostType,
        describeRecord: () => i18n.t('feed:syncDescriptions.post'),
      },
      {
        recordType: rideShareType,
        describeRecord: () => i18n.t('feed:syncDescriptions.rideShare'),
      },
    ],
  },
};
