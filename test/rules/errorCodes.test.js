import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { SCORE_RULES } from '@hoofspoor/shared/shows/scores.js';
import { listTranslationKeys } from '../support/translations.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

// server/queries raises no errors, and its literals name tables and columns.
const IGNORED_PATH = /^(node_modules|queries)\b/;
const API_ERROR_CODE = /new ApiError\([^,]+,\s+'(\w+)'/g;
// The lookbehind skips the kind of a notice.
const SNAKE_CASE_LITERAL = /(?<!kind: )['`]([a-z]+(?:_[a-z]+)+)['`:]/g;

/** The snake_case literals that users never see. */
const INTERNAL_LITERALS = [
  'horseback_riding',
  'rate_limits',
  'reset_password',
  'schema_migrations',
  'verify_email',
];

const readSources = directory =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => name.endsWith('.js') && !IGNORED_PATH.test(name))
    .map(name =>
      readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'),
    );

const sourceText = ['server', 'shared'].flatMap(readSources).join('\n');
const translationKeys = listTranslationKeys('en');

const listMatches = pattern =>
  [...new Set([...sourceText.matchAll(pattern)].map(match => match[1]))].sort();

const isUntranslated = code => !translationKeys.includes(`errors.${code}`);

test('every code passed to ApiError has a translation', () => {
  const codes = listMatches(API_ERROR_CODE);
  assert.ok(codes.includes('forbidden'));
  assert.deepEqual(codes.filter(isUntranslated), []);
});

test('every snake_case literal is a translated error code, a translated value or internal', () => {
  const keySegments = new Set(
    translationKeys.flatMap(key => key.replace(/_(one|other)$/, '').split('.')),
  );
  assert.deepEqual(
    listMatches(SNAKE_CASE_LITERAL).filter(
      literal => !keySegments.has(literal),
    ),
    INTERNAL_LITERALS,
  );
});

test("every discipline's score error has a translation", () => {
  const codes = Object.keys(SCORE_RULES).map(
    discipline => `invalid_${discipline}_score`,
  );
  assert.deepEqual(codes.filter(isUntranslated), []);
});
