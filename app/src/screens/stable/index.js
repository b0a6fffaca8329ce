import { stableStaffType, stableType } from '@hoofspoor/shared/stables.js';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { OverviewTab } from '../../components/stable/OverviewTab.js';
import af from '../../i18n/af/stable.json';
import en from '../../i18n/en/stable.json';
import { i18n } from '../../i18n/i18n.js';
import { StableFormScreen } from './StableFormScreen.js';
import { StableScreen } from './StableScreen.js';
import { StableSettingsScreen } from './StableSettingsScreen.js';
import {
  liveryClientType,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';

export const stableFeature = {
  name: 'stable',
  translations: { en, af },
  recordTypes: [
    stableType,
    stableStaffType,
    liveryClientType,
    liveryContractType,
  ],
  screens: { Stable: StableScreen, StableSettings: StableSettingsScreen },
  fullScreens: { StableForm: StableFormScreen },
  extensions: {
    'you.workMenu': [
      {
        order: 10,
        icon: Warehouse,
        titleKey: 'stable:title',
        subtitleKey: 'stable:menuSubtitle',
        screen: 'Stable',
        feature: 'stable',
      },
    ],
    'stable.tabs': [
      {
        order: 0,
        key: 'overview',
        titleKey: 'stable:overview.tab',
        Component: OverviewTab,
      },
    ],
    'sync.descriptions': [
      {
        recordType: stableType,
        describeRecord: ({ name }) => i18n.t('stable:sync.stable', { name }),
      },
      {
        recordType: stableStaffType,
        describeRecord: ({ displayName }) =>
          i18n.t('stable:sync.manager', { name: displayName }),
      },
    ],
  },
};
