import { dequal } from 'dequal';
import { sumLines } from './amounts.js';
import { getMonth, getMonthPeriod } from './months.js';

const isWholeMonth = period =>
  dequal(period, getMonthPeriod(getMonth(period.firstDate)));

/** Splits invoice lines into livery, extras and lines that were typed by hand. */
export const summarizeLines = lines => {
  const liveryLines = lines.filter(({ source }) => source?.period);
  const extraLines = lines.filter(({ source }) => source?.extraId);
  return {
    horseCount: new Set(liveryLines.map(({ source }) => source.contractId))
      .size,
    isProrated: liveryLines.some(({ source }) => !isWholeMonth(source.period)),
    extraCount: extraLines.length,
    liveryCents: sumLines(liveryLines),
    extraCents: sumLines(extraLines),
    otherCents: sumLines(lines.filter(({ source }) => !source)),
  };
};
