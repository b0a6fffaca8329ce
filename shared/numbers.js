const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED = /^-?\d{1,3}(\s\d{3})+([.,]\d+)?$/;
const COMMA_GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED = /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/**
 * Parses a typed number that may use a decimal comma or digit grouping.
 * Returns `{value}` or `{errorCode}`. "1,250" is 1250 or 1.25, so it is
 * ambiguous unless `preferGrouping` is set.
 */
export const parseDecimal = (text, { preferGrouping = false } = {}) => {
  const input = text.trim().replace('\u2212', '-');
  if (COMMA_GROUPED.test(input)) {
    return UNGROUPED.test(input) && !preferGrouping
      ? { errorCode: 'ambiguous_number' }
      : { value: Number(input.replace(/,/g, '')) };
  }
  if (POINT_GROUPED.test(input)) {
    return { value: Number(input.replace(/\./g, '').replace(',', '.')) };
  }
  if (UNGROUPED.test(input) || SPACE_GROUPED.test(input)) {
    return { value: Number(input.replace(/\s/g, '').replace(',', '.')) };
  }
  return { errorCode: 'invalid_number' };
};

export const groupThousands = integer =>
  String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
