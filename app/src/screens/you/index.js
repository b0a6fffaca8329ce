import { profileType } from '@hoofspoor/shared/profiles.js';
import af from '../../i18n/af/you.json';
import en from '../../i18n/en/you.json';
import { YouScreen } from './YouScreen.js';

export const youFeature = {
  name: 'you',
  translations: { en, af },
  recordTypes: [profileType],
  screens: { You: YouScreen },
};
