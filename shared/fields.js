// zod builders shared by forms and routes. Each accepts typed text as well as
// its own output, and reports error codes that the app translates.
import { z } from 'zod';
import { DAY_MS, toSastDate } from './dates.js';
import { parseRand } from './money.js';
import { parseDecimal } from './numbers.js';

export const MAX_PHOTOS_PER_RECORD = 12;
export const MAX_NOTES_LENGTH = 10000;
const MAX_AMOUNT_CENTS = 10_000_000_00;

const isBlank = value =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && value.trim() === '');

const buildErrorParams = errorCode => ({
  error: issue => (isBlank(issue.input) ? 'required' : errorCode),
});

/** Runs `parseText` (returning `{value}` or `{errorCode}`) on string input. */
export const defineParsedField = (parseText, schema) =>
  z.preprocess((input, context) => {
    if (typeof input !== 'string' || isBlank(input)) {
      return input;
    }
    const { value, errorCode } = parseText(input);
    if (errorCode) {
      context.addIssue({ code: 'custom', message: errorCode });
      return z.NEVER;
    }
    return value;
  }, schema);

/** Maps a missing or blank value to null. */
export const defineOptionalField = schema =>
  z
    .preprocess(value => (isBlank(value) ? null : value), schema.nullable())
    .default(null);

export const defineTextField = maxLength =>
  z
    .string(buildErrorParams('invalid_text'))
    // PostgreSQL cannot store NUL in text.
    .overwrite(text => text.replaceAll('\0', '').trim())
    .min(1, 'required')
    .max(maxLength, `too_long:${maxLength}`);

export const defineNotesField = () =>
  defineOptionalField(defineTextField(MAX_NOTES_LENGTH));

export const defineEmailField = () =>
  defineTextField(254).toLowerCase().pipe(z.email('invalid_email'));

export const defineIdField = () =>
  z.uuid(buildErrorParams('invalid_choice')).toLowerCase();

export const defineEnumField = values =>
  z.enum(values, buildErrorParams('invalid_choice'));

export const defineBooleanField = (defaultValue = false) =>
  z.boolean('invalid_choice').default(defaultValue);

const isSupportedYear = text => text >= '1900' && text < '2200';

export const defineDateField = () =>
  z.iso
    .date(buildErrorParams('invalid_date'))
    .refine(isSupportedYear, 'invalid_date');

// One day of tolerance covers phones in time zones ahead of South Africa.
export const isPastDate = date => date <= toSastDate(Date.now() + DAY_MS);

export const definePastDateField = errorCode =>
  defineDateField().refine(isPastDate, errorCode);

export const defineMonthField = () =>
  z
    .string(buildErrorParams('invalid_date'))
    .regex(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/, 'invalid_date');

export const defineTimeField = () =>
  z.iso.time({ precision: -1, ...buildErrorParams('invalid_time') });

export const defineInstantField = () =>
  z.iso
    .datetime({ offset: true, ...buildErrorParams('invalid_date') })
    .refine(isSupportedYear, 'invalid_date')
    .transform(text => new Date(text).toISOString());

const defineBoundedNumber = ({ min, max }) =>
  z
    .number(buildErrorParams('invalid_number'))
    .min(min, `too_small:${min}`)
    .max(max, `too_large:${max}`);

/** `unitPattern` matches a suffix that users may type, such as /kg$/i. */
export const defineDecimalField = ({ min, max, unitPattern = '' }) =>
  defineParsedField(
    text => parseDecimal(text.trim().replace(unitPattern, '')),
    defineBoundedNumber({ min, max }),
  );

export const defineIntegerField = ({ min, max }) =>
  defineParsedField(
    text => parseDecimal(text, { preferGrouping: true }),
    defineBoundedNumber({ min, max }).int('not_integer'),
  );

/** A string is typed rand; a number is integer cents. Outputs cents. */
export const defineMoneyField = ({ allowNegative = false } = {}) =>
  defineParsedField(
    parseRand,
    z
      .int(buildErrorParams('invalid_amount'))
      .refine(cents => allowNegative || cents >= 0, 'negative_amount')
      .refine(cents => Math.abs(cents) <= MAX_AMOUNT_CENTS, 'amount_too_large'),
  );

/** Checks the length first, so that the items of an oversized list are never parsed. */
export const defineListField = (itemSchema, maxLength) =>
  z
    .array(z.unknown(), 'invalid_choice')
    .max(maxLength, `too_many:${maxLength}`)
    .pipe(z.array(itemSchema))
    .default([]);

export const defineIdListField = maxLength =>
  defineListField(defineIdField(), maxLength).transform(ids => [
    ...new Set(ids),
  ]);

export const definePhotoKeysField = (maxLength = MAX_PHOTOS_PER_RECORD) =>
  defineIdListField(maxLength);
