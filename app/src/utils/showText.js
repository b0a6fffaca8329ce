import { SCORE_DECIMAL_COUNT } from '@hoofspoor/shared/shows/scores.js';
import { i18n } from '../i18n/i18n.js';
import { formatDecimal } from './format.js';

export const formatScore = (
  { discipline, score },
  decimalCount = SCORE_DECIMAL_COUNT,
) =>
  i18n.t(`shows:scores.${discipline}.value`, {
    count: score,
    score: formatDecimal(score, decimalCount),
  });

const getEnglishOrdinalSuffix = number =>
  number % 100 >= 11 && number % 100 <= 13
    ? 'th'
    : ({ 1: 'st', 2: 'nd', 3: 'rd' }[number % 10] ?? 'th');

const getAfrikaansOrdinalSuffix = number =>
  [0, 1, 8].includes(number % 100) || number % 100 >= 20 ? 'ste' : 'de';

export const formatOrdinal = number =>
  `${number}${i18n.language === 'af' ? getAfrikaansOrdinalSuffix(number) : getEnglishOrdinalSuffix(number)}`;

export const formatEntryTitle = entry =>
  `${i18n.t(`shows:disciplines.${entry.discipline}`)} · ${entry.className}`;

/** Returns the placing or outcome as Badge props. */
export const getResultBadge = (entry, today) => {
  if (entry.placing !== null) {
    return {
      label: formatOrdinal(entry.placing),
      tone: entry.placing <= 3 ? 'success' : 'neutral',
    };
  }
  if (entry.result !== 'entered') {
    return {
      label: i18n.t(`shows:results.${entry.result}`),
      tone: entry.result === 'eliminated' ? 'danger' : 'neutral',
    };
  }
  return entry.date < today
    ? { label: i18n.t('shows:resultDue'), tone: 'warning' }
    : { label: i18n.t('shows:results.entered'), tone: 'accent' };
};
