import { cumsum, sum } from 'd3-array';

const VAT_PERCENT = 15;

/** Rounds halves away from zero, so that a credit mirrors the equal charge. */
const roundCents = cents =>
  cents < 0 ? 0 - Math.round(-cents) : Math.round(cents);

/** `quantity` has at most two decimals, so the product is exact in hundredths. */
export const getLineCents = ({ quantity, unitCents }) =>
  roundCents((Math.round(quantity * 100) * unitCents) / 100);

export const sumLines = lines => sum(lines, getLineCents);

export const sumAmounts = entries => sum(entries, entry => entry.amountCents);

/** A stable without a VAT number is not registered, and charges none. */
export const getVatPercent = stable => (stable.vatNumber ? VAT_PERCENT : 0);

/** The VAT contained in a VAT-inclusive total. */
export const getVatCents = (totalCents, vatPercent) =>
  roundCents((totalCents * vatPercent) / (100 + vatPercent));

/**
 * Splits `totalCents` in proportion to `weights`, whose sum must be positive.
 * Rounding the running total makes the shares add up to `totalCents` exactly.
 */
export const splitCents = (totalCents, weights) => {
  const totalWeight = sum(weights);
  const runningTotals = Array.from(cumsum([0, ...weights]), weight =>
    roundCents((totalCents * weight) / totalWeight),
  );
  return weights.map(
    (_, index) => runningTotals[index + 1] - runningTotals[index],
  );
};
