import af from '../../i18n/af/analysis.json';
import en from '../../i18n/en/analysis.json';
import { RideAnalysisScreen } from './RideAnalysisScreen.js';
import { TrimRideScreen } from './TrimRideScreen.js';

export const analysisFeature = {
  name: 'analysis',
  translations: { en, af },
  fullScreens: { RideAnalysis: RideAnalysisScreen, TrimRide: TrimRideScreen },
};
