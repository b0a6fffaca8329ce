import { OFF_ROUTE_M } from '@hoofspoor/shared/track/trailFollower.js';
import { trailType } from '@hoofspoor/shared/trails.js';
import Signpost from 'lucide-react-native/icons/signpost';
import { OffRouteStrip } from '../../components/trails/OffRouteStrip.js';
import { RideRouteActions } from '../../components/trails/RideRouteActions.js';
import { TrailProgressPanel } from '../../components/trails/TrailProgressPanel.js';
import af from '../../i18n/af/trails.json';
import en from '../../i18n/en/trails.json';
import { i18n } from '../../i18n/i18n.js';
import { OFF_ROUTE_SETTING } from '../../store/rides/offRouteAlarm.js';
import { createTrailGuideModule } from '../../store/rides/trailGuide.js';
import { TrailDetailScreen } from './TrailDetailScreen.js';
import { trailOverlay } from './trailOverlay.js';
import { TrailsScreen } from './TrailsScreen.js';

const buildNotification = () => ({
  channel: { id: 'off-route', name: i18n.t('trails:alert.setting') },
  title: i18n.t('trails:alert.title'),
  body: i18n.t('trails:alert.body', { metres: OFF_ROUTE_M }),
  data: { screen: 'Record' },
});

export const trailsFeature = {
  name: 'trails',
  translations: { en, af },
  recordTypes: [trailType],
  storeModules: [createTrailGuideModule({ buildNotification })],
  screens: { Trails: TrailsScreen, TrailDetail: TrailDetailScreen },
  extensions: {
    'ride.menu': [
      {
        order: 20,
        icon: Signpost,
        titleKey: 'trails:title',
        subtitleKey: 'trails:subtitle',
        screen: 'Trails',
        feature: 'trails',
      },
    ],
    'rideDetail.sections': [{ order: 90, Component: RideRouteActions }],
    'record.panels': [{ order: 10, Component: TrailProgressPanel }],
    'record.mapLines': [trailOverlay],
    'tabBar.strips': [{ order: -10, Component: OffRouteStrip }],
    'settings.notifications': [
      {
        order: 20,
        settingName: OFF_ROUTE_SETTING,
        titleKey: 'trails:alert.setting',
        subtitleKey: 'trails:alert.settingHint',
      },
    ],
    'sync.descriptions': [
      {
        recordType: trailType,
        hiddenFields: ['polyline'],
        describeRecord: trail => trail.name,
      },
    ],
  },
};
