import AsyncStorage from '@react-native-async-storage/async-storage';
import { findBestLanguageTag } from 'react-native-localize';
import { i18n, LANGUAGES } from './i18n.js';

const LANGUAGE_KEY = 'language';

export const getDeviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

/** Resolves with the user's choice, or null to follow the phone's language. */
export const readLanguageChoice = () => AsyncStorage.getItem(LANGUAGE_KEY);

export const restoreLanguage = async () =>
  i18n.changeLanguage((await readLanguageChoice()) ?? getDeviceLanguage());

export const saveLanguageChoice = async language => {
  await (language
    ? AsyncStorage.setItem(LANGUAGE_KEY, language)
    : AsyncStorage.removeItem(LANGUAGE_KEY));
  await restoreLanguage();
};
