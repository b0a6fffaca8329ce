import Crown from 'lucide-react-native/icons/crown';
import { HorseLimitBanner } from '../../components/plans/HorseLimitBanner.js';
import af from '../../i18n/af/plans.json';
import en from '../../i18n/en/plans.json';
import { receiptsModule } from '../../store/receipts.js';
import { ActiveHorsesScreen } from './ActiveHorsesScreen.js';
import { PaywallScreen } from './PaywallScreen.js';

export const plansFeature = {
  name: 'plans',
  translations: { en, af },
  storeModules: [receiptsModule],
  fullScreens: { Paywall: PaywallScreen, ActiveHorses: ActiveHorsesScreen },
  extensions: {
    'dashboard.alerts': [{ order: 80, Component: HorseLimitBanner }],
    'you.accountMenu': [
      { order: 10, icon: Crown, titleKey: 'plans:yourPlan', screen: 'Paywall' },
    ],
  },
};
