import { i18n } from '../i18n/i18n.js';
import { formatDecimal, joinDetails } from './format.js';

export const formatKilograms = (kilograms, maxDigits = 3) =>
  `${formatDecimal(kilograms, maxDigits)} ${i18n.t('units.kg')}`;

/** Writes `kilograms` of `item` as, for example, "12.5 bags". */
export const formatPacks = (item, kilograms) => {
  const count = Math.round((kilograms / item.packKg) * 10) / 10;
  return i18n.t(`feedStock:packCounts.${item.packKind}`, {
    count,
    value: formatDecimal(count),
  });
};

export const describeDaysLeft = ({ stockKg, daysLeft }) => {
  if (stockKg === 0) {
    return i18n.t('feedStock:stock.out');
  }
  if (daysLeft === null) {
    return i18n.t('feedStock:stock.unused');
  }
  return i18n.t('feedStock:stock.daysLeft', { count: daysLeft });
};

export const describeMeals = meals =>
  joinDetails(meals.map(meal => i18n.t(`feedStock:meals.${meal}`)));
