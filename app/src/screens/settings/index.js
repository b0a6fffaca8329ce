import { profileType } from '@hoofspoor/shared/profiles.js';
import Settings from 'lucide-react-native/icons/settings';
import { SupportPrefetcher } from '../../components/settings/SupportRows.js';
import af from '../../i18n/af/settings.json';
import en from '../../i18n/en/settings.json';
import { i18n } from '../../i18n/i18n.js';
import { ChangePasswordScreen } from './ChangePasswordScreen.js';
import { CorrectEmailScreen } from './CorrectEmailScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { ProfileFormScreen } from './ProfileFormScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsFeature = {
  name: 'settings',
  translations: { en, af },
  screens: { Settings: SettingsScreen, Privacy: PrivacyScreen },
  fullScreens: {
    Profile: ProfileFormScreen,
    ChangePassword: ChangePasswordScreen,
    CorrectEmail: CorrectEmailScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  signedOutScreens: { Privacy: PrivacyScreen },
  extensions: {
    'app.background': [{ Component: SupportPrefetcher }],
    'you.accountMenu': [
      {
        order: 90,
        icon: Settings,
        titleKey: 'settings:title',
        screen: 'Settings',
      },
    ],
    'sync.descriptions': [
      {
        recordType: profileType,
        describeRecord: () => i18n.t('settings:profile.title'),
      },
    ],
  },
};
