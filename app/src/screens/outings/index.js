import { outingType } from '@hoofspoor/shared/outings.js';
import { packingItemType } from '@hoofspoor/shared/packing.js';
import Truck from 'lucide-react-native/icons/truck';
import af from '../../i18n/af/outings.json';
import en from '../../i18n/en/outings.json';
import { formatOutingType, formatPackingItem } from '../../utils/outingText.js';
import { outingAgendaSource } from './outingAgenda.js';
import { OutingFormScreen } from './OutingFormScreen.js';
import { OutingScreen } from './OutingScreen.js';
import { OutingsScreen } from './OutingsScreen.js';
import { PackingListScreen } from './PackingListScreen.js';

export const outingsFeature = {
  name: 'outings',
  translations: { en, af },
  recordTypes: [outingType, packingItemType],
  screens: {
    Outings: OutingsScreen,
    Outing: OutingScreen,
    PackingList: PackingListScreen,
  },
  fullScreens: { OutingForm: OutingFormScreen },
  extensions: {
    'dashboard.agenda': [outingAgendaSource],
    'you.ridingMenu': [
      {
        order: 20,
        icon: Truck,
        titleKey: 'outings:title',
        subtitleKey: 'outings:menuSubtitle',
        screen: 'Outings',
        feature: 'outings',
      },
    ],
    'sync.descriptions': [
      { recordType: outingType, describeRecord: formatOutingType },
      { recordType: packingItemType, describeRecord: formatPackingItem },
    ],
  },
};
