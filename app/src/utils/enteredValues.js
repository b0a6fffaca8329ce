import { formatRand } from '@hoofspoor/shared/money.js';
import { validate as isUuid } from 'uuid';
import { formatDate, formatDateTime, formatDecimal } from './format.js';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+Z$/;

const formatText = text => {
  if (DATE_PATTERN.test(text)) {
    return formatDate(text);
  }
  return INSTANT_PATTERN.test(text) ? formatDateTime(text) : text;
};

const formatField = ([field, value]) => {
  if (typeof value === 'number') {
    return [
      field.endsWith('Cents') ? formatRand(value) : formatDecimal(value, 3),
    ];
  }
  if (typeof value === 'string') {
    return isUuid(value) ? [] : [formatText(value)];
  }
  return Object.entries(value ?? {}).flatMap(formatField);
};

// An enum field is one that accepts a lower-case word but not arbitrary text.
const isEnumValue = (fieldSchema, value) =>
  typeof value === 'string' &&
  /^[a-z_]+$/.test(value) &&
  !fieldSchema?.safeParse('Text').success;

/** Formats the text, dates and numbers in a request body, without ids and enum values. */
export const listEnteredValues = (
  body,
  { recordType, hiddenFields = [] } = {},
) =>
  Object.entries(body)
    .filter(([field]) => !hiddenFields.includes(field))
    .filter(
      ([field, value]) => !isEnumValue(recordType?.schema?.shape[field], value),
    )
    .flatMap(formatField);
