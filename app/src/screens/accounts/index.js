import { VerifyEmailBanner } from '../../components/accounts/VerifyEmailBanner.js';
import af from '../../i18n/af/accounts.json';
import en from '../../i18n/en/accounts.json';
import { ForgotPasswordScreen } from './ForgotPasswordScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';
import { SignUpScreen } from './SignUpScreen.js';
import { VerifyEmailScreen } from './VerifyEmailScreen.js';

export const accountsFeature = {
  name: 'accounts',
  translations: { en, af },
  signedOutScreens: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
  },
  fullScreens: { VerifyEmail: VerifyEmailScreen },
  extensions: {
    'dashboard.shortcuts': [{ order: 0, Component: VerifyEmailBanner }],
    'you.cards': [{ order: 0, Component: VerifyEmailBanner }],
  },
};
