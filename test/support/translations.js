import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const I18N_DIRECTORY = path.join(import.meta.dirname, '../../app/src/i18n');

const flattenStrings = (value, prefix = '') =>
  typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenStrings(child, prefix ? `${prefix}.${key}` : key),
      );

export const listFilenames = language =>
  readdirSync(path.join(I18N_DIRECTORY, language));

export const readStrings = (language, filename) =>
  flattenStrings(
    JSON.parse(readFileSync(path.join(I18N_DIRECTORY, language, filename))),
  );

export const listTranslationKeys = language =>
  listFilenames(language).flatMap(filename =>
    readStrings(language, filename).map(([key]) => key),
  );
