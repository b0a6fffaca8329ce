import { initializeI18n, translateError } from '../../app/src/i18n/i18n.js';

const horses = {
  en: { errors: { horse_limit: 'The limit is {{value}}.' } },
  af: { errors: { horse_limit: 'Die perk is {{value}}.' } },
};

beforeAll(() => initializeI18n({ language: 'af', translations: { horses } }));

test('translateError finds a code and its argument in a feature namespace', () => {
  expect(translateError({ code: 'horse_limit:2' })).toBe('Die perk is 2.');
});

test.each(['no_such_code', new Error('failed'), undefined])(
  'translateError gives the generic message for %p',
  error => {
    expect(translateError(error)).toBe(
      'Iets het skeefgeloop. Probeer asseblief weer.',
    );
  },
);
