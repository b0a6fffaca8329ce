import { useTranslation } from 'react-i18next';
import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { formatDateRange } from '../../utils/format.js';
import { PeriodPager } from '../index.js';

/** Takes the other props of PeriodPager. */
export const WeekPager = ({ weekStart, ...pagerProps }) => {
  const { t } = useTranslation('dashboard');
  return (
    <PeriodPager
      title={formatDateRange(weekStart, addDaysToDate(weekStart, 6))}
      previousLabel={t('showPreviousWeek')}
      nextLabel={t('showNextWeek')}
      {...pagerProps}
    />
  );
};
