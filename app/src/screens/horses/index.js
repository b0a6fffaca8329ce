import { horseType } from '@hoofspoor/shared/horses.js';
import af from '../../i18n/af/horses.json';
import en from '../../i18n/en/horses.json';
import { i18n } from '../../i18n/i18n.js';
import { HorseFormScreen } from './HorseFormScreen.js';
import { HorseProfileScreen } from './HorseProfileScreen.js';
import { HorsesScreen } from './HorsesScreen.js';

export const horsesFeature = {
  name: 'horses',
  translations: { en, af },
  recordTypes: [horseType],
  screens: { Horses: HorsesScreen, HorseProfile: HorseProfileScreen },
  fullScreens: { HorseForm: HorseFormScreen },
  extensions: {
    'sync.descriptions': [
      {
        recordType: horseType,
        describeRecord: ({ name }) =>
          i18n.t('horses:syncDescription', { name }),
      },
    ],
  },
};
