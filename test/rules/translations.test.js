import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listFilenames,
  listTranslationKeys,
  readStrings,
} from '../support/translations.js';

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
  const errorKeys = listTranslationKeys('en').filter(key =>
    key.startsWith('errors.'),
  );

  assert.deepEqual(
    errorKeys.filter((key, index) => errorKeys.indexOf(key) !== index),
    [],
  );
});
