import {
  getMonth,
  listMonths,
  shiftMonth,
} from '@hoofspoor/shared/books/months.js';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { formatMonth } from '../../utils/format.js';
import { SelectField } from '../index.js';

const FUTURE_MONTH_COUNT = 3;
const MONTH_COUNT = 5;

/** Selects `firstMonth`: a month near today, or the month of `startDate` to correct a rate. */
export const RateMonthField = ({ startDate }) => {
  const { t } = useTranslation('livery');
  const startMonth = getMonth(startDate);
  const lastMonth = shiftMonth(getMonth(useSastToday()), FUTURE_MONTH_COUNT);
  const monthOptions = listMonths(lastMonth, MONTH_COUNT)
    .filter(month => month > startMonth)
    .map(month => ({ value: month, label: formatMonth(month) }));

  return (
    <SelectField
      name="firstMonth"
      label={t('rate.firstMonth')}
      hint={t('rate.firstMonthHint')}
      options={[
        ...monthOptions,
        {
          value: startMonth,
          label: t('rate.contractStart'),
          subtitle: t('rate.contractStartHint'),
        },
      ]}
    />
  );
};
