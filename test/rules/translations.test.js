import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const I18N_DIRECTORY = path.join(import.meta.dirname, '../../app/src/i18n');

const flattenStrings = (value, prefix = '') =>
  typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenStrings(child, prefix ? `${prefix}.${key}` : key),
      );

const listFilenames = language =>
  readdirSync(path.join(I18N_DIRECTORY, language));

const readStrings = (language, filename) =>
  flattenStrings(
    JSON.parse(readFileSync(path.join(I18N_DIRECTORY, language, filename))),
  );

const readPlaceholdersByKey = (language, filename) =>
  Object.fromEntries(
    readStrings(language, filename).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );

test('both languages have the same namespaces', () => {
  assert.deepEqual(listFilenames('af'), listFilenames('en'));
});

for (const filename of listFilenames('en')) {
  test(`${filename} has the same keys and placeholders in both languages`, () => {
    assert.deepEqual(
      readPlaceholdersByKey('af', filename),
      readPlaceholdersByKey('en', filename),
    );
  });
}

test('no error code is translated in two namespaces', () => {
  const errorKeys = listFilenames('en')
    .flatMap(filename => readStrings('en', filename).map(([key]) => key))
    .filter(key => key.startsWith('errors.'));

  assert.deepEqual(
    errorKeys.filter((key, index) => errorKeys.indexOf(key) !== index),
    [],
  );
});
