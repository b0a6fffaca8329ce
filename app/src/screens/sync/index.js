import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { SyncNotices } from '../../components/sync/SyncNotices.js';
import { SyncProblemBanner } from '../../components/sync/SyncProblemBanner.js';
import { SyncStrip } from '../../components/sync/SyncStrip.js';
import af from '../../i18n/af/sync.json';
import en from '../../i18n/en/sync.json';
import { thumbnailPrefetchModule } from '../../store/sync/prefetch.js';
import { SyncScreen } from './SyncScreen.js';

export const syncFeature = {
  name: 'sync',
  translations: { en, af },
  storeModules: [thumbnailPrefetchModule],
  screens: { Sync: SyncScreen },
  extensions: {
    'app.background': [{ Component: SyncNotices }],
    'tabBar.strips': [{ order: 90, Component: SyncStrip }],
    'dashboard.alerts': [{ order: 20, Component: SyncProblemBanner }],
    'you.accountMenu': [
      { order: 20, icon: RefreshCw, titleKey: 'sync:title', screen: 'Sync' },
    ],
  },
};
