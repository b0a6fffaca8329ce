import FileUp from 'lucide-react-native/icons/file-up';
import af from '../../i18n/af/gpx.json';
import en from '../../i18n/en/gpx.json';
import { ImportGpxScreen } from './ImportGpxScreen.js';

export const gpxFeature = {
  name: 'gpx',
  translations: { en, af },
  fullScreens: { ImportGpx: ImportGpxScreen },
  extensions: {
    'ride.menu': [
      {
        order: 40,
        icon: FileUp,
        titleKey: 'gpx:import.title',
        subtitleKey: 'gpx:import.subtitle',
        screen: 'ImportGpx',
      },
    ],
  },
};
