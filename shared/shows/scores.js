import { z } from 'zod';
import { defineParsedField } from '../fields.js';
import { parseDecimal } from '../numbers.js';

export const SCORE_DECIMAL_COUNT = 3;

/** A discipline that is absent here has placings only. */
export const SCORE_RULES = {
  dressage: { isHigherBetter: true, min: 1, max: 100 },
  show_jumping: { isHigherBetter: false, min: 0, max: 200, isInteger: true },
  eventing: { isHigherBetter: false, min: 1, max: 500 },
  endurance: { isHigherBetter: true, min: 1, max: 40 },
};

const UNIT_PATTERN = /(%|km\/[hu]|faults?|foute?|pen(alties)?|strafpunte)$/i;
const RANK_UPPER_BOUND = 1000;
const RANK_KEY_LENGTH = 8;

// No score has a thousands separator, so the comma in "67,125" is a decimal one.
const parseScore = text =>
  parseDecimal(text.trim().replace(UNIT_PATTERN, '').replace(',', '.'));

export const defineScoreField = () =>
  defineParsedField(parseScore, z.number('invalid_number'));

export const hasScores = discipline =>
  Object.keys(SCORE_RULES).includes(discipline);

export const isPossibleScore = ({ discipline, score }) => {
  const { min, max, isInteger } = SCORE_RULES[discipline];
  return (
    score >= min && score <= max && (!isInteger || Number.isInteger(score))
  );
};

/** Returns text that sorts the better scores of one discipline first, and equal ones by placing. */
export const getScoreRankKey = ({ discipline, score, placing }) => {
  const rank = SCORE_RULES[discipline].isHigherBetter
    ? RANK_UPPER_BOUND - score
    : score;
  return [rank, placing ?? RANK_UPPER_BOUND]
    .map(value =>
      value.toFixed(SCORE_DECIMAL_COUNT).padStart(RANK_KEY_LENGTH, '0'),
    )
    .join(' ');
};
