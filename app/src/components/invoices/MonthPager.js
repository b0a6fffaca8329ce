import { shiftMonth } from '@hoofspoor/shared/books/months.js';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../utils/format.js';
import { PeriodPager } from '../index.js';

/** Steps through YYYY-MM months, up to and including `lastMonth`. */
export const MonthPager = ({ month, lastMonth, onChange, ...pagerProps }) => {
  const { t } = useTranslation('invoices');
  return (
    <PeriodPager
      title={formatMonth(month)}
      previousLabel={t('pager.previous')}
      nextLabel={t('pager.next')}
      onPrevious={() => onChange(shiftMonth(month, -1))}
      onNext={
        month < lastMonth ? () => onChange(shiftMonth(month, 1)) : undefined
      }
      {...pagerProps}
    />
  );
};
