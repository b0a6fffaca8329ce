import { groupThousands, parseDecimal } from './numbers.js';

/** Formats integer cents as R1,000 or R1,000.50. */
export const formatRand = (cents, { alwaysShowCents = false } = {}) => {
  const sign = cents < 0 ? '-' : '';
  const rand = groupThousands(Math.floor(Math.abs(cents) / 100));
  const remainder = Math.abs(cents) % 100;
  return remainder === 0 && !alwaysShowCents
    ? `${sign}R${rand}`
    : `${sign}R${rand}.${String(remainder).padStart(2, '0')}`;
};

/** Parses a typed rand amount. Returns `{value}` in cents or `{errorCode}`. */
export const parseRand = text => {
  const amount = text.trim().replace(/^(-?)\s*(zar|r)\s*/i, '$1');
  const { value, errorCode } = parseDecimal(amount, { preferGrouping: true });
  if (errorCode) {
    return { errorCode: 'invalid_amount' };
  }
  // "1.500" may mean R1.50 or R1,500, and "0,125" has a fraction of a cent.
  if (/\.\d{3,}$/.test(amount) || Number(value.toFixed(2)) !== value) {
    return { errorCode: 'ambiguous_amount' };
  }
  return { value: Math.round(value * 100) };
};
