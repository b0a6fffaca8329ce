import 'intl-pluralrules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import afCommon from './af/common.json';
import enCommon from './en/common.json';

export { i18n };

export const LANGUAGES = ['en', 'af'];

/** `translations` maps each namespace to its `{en, af}` resources. */
export const initializeI18n = ({ language = 'en', translations = {} } = {}) => {
  const namespaces = {
    common: { en: enCommon, af: afCommon },
    ...translations,
  };
  const collectResources = languageCode =>
    Object.fromEntries(
      Object.entries(namespaces).map(([name, resources]) => [
        name,
        resources[languageCode],
      ]),
    );

  return i18n.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, collectResources(code)]),
    ),
    ns: Object.keys(namespaces),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
};

/** Translates `code`, `code:argument` or an error that has such a `code`. */
export const translateError = codeOrError => {
  const [code, ...argumentParts] = String(
    codeOrError?.code ?? codeOrError,
  ).split(':');
  return i18n.t([`errors.${code}`, 'errors.unknown'], {
    ns: i18n.options.ns,
    value: argumentParts.join(':'),
  });
};
