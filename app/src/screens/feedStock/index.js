import {
  feedItemType,
  feedMovementType,
  feedPlanType,
} from '@hoofspoor/shared/feedStock.js';
import Wheat from 'lucide-react-native/icons/wheat';
import { FeedStockTab } from '../../components/feedStock/FeedStockTab.js';
import { LowStockAlerts } from '../../components/feedStock/LowStockAlerts.js';
import { LowStockTile } from '../../components/feedStock/LowStockTile.js';
import af from '../../i18n/af/feedStock.json';
import en from '../../i18n/en/feedStock.json';
import { i18n } from '../../i18n/i18n.js';
import { FeedItemScreen } from './FeedItemScreen.js';
import { FeedPlanScreen } from './FeedPlanScreen.js';
import { FeedPlansScreen } from './FeedPlansScreen.js';
import { FeedRoomSheetScreen } from './FeedRoomSheetScreen.js';

export const feedStockFeature = {
  name: 'feedStock',
  translations: { en, af },
  recordTypes: [feedItemType, feedMovementType, feedPlanType],
  screens: {
    FeedItem: FeedItemScreen,
    FeedPlan: FeedPlanScreen,
    FeedPlans: FeedPlansScreen,
    FeedRoomSheet: FeedRoomSheetScreen,
  },
  extensions: {
    'stable.tabs': [
      {
        order: 10,
        key: 'feed',
        titleKey: 'feedStock:tab',
        Component: FeedStockTab,
      },
    ],
    'stable.overview': [{ order: 10, Component: LowStockTile }],
    'dashboard.alerts': [{ order: 60, Component: LowStockAlerts }],
    'inbox.kinds': [
      {
        kind: 'feed_low',
        icon: Wheat,
        describeNotice: ({ feedName }) => ({
          title: i18n.t('feedStock:low.alert', { names: feedName }),
          subtitle: i18n.t('feedStock:item.belowLevel'),
        }),
      },
    ],
    'sync.descriptions': [
      {
        recordType: feedItemType,
        describeRecord: ({ name }) => i18n.t('feedStock:sync.item', { name }),
      },
      {
        recordType: feedMovementType,
        describeRecord: ({ kind }) => i18n.t(`feedStock:${kind}.title`),
      },
      {
        recordType: feedPlanType,
        describeRecord: ({ horseName }) =>
          i18n.t('feedStock:sync.plan', { name: horseName }),
      },
    ],
  },
};
