import af from '../../i18n/af/dashboard.json';
import en from '../../i18n/en/dashboard.json';
import { DashboardScreen } from './DashboardScreen.js';

export const dashboardFeature = {
  name: 'dashboard',
  translations: { en, af },
  screens: { Dashboard: DashboardScreen },
};
