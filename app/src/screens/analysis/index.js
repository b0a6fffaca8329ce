import af from '../../i18n/af/analysis.json';
import en from '../../i18n/en/analysis.json';
import { trackPrefetchModule } from '../../store/rides/trackPrefetch.js';
import { RideAnalysisScreen } from './RideAnalysisScreen.js';
import { TrimRideScreen } from './TrimRideScreen.js';

export const analysisFeature = {
  name: 'analysis',
  translations: { en, af },
  storeModules: [trackPrefetchModule],
  fullScreens: { RideAnalysis: RideAnalysisScreen, TrimRide: TrimRideScreen },
};
