import { addDaysToDate, getWeekStart } from '@hoofspoor/shared/dates.js';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { formatDateRange } from '../../utils/format.js';
import { PeriodPager, Stack, WeekdaySelector } from '../index.js';

/** A week strip with a pager; paging keeps the weekday of `date`. */
export const DayPicker = ({ date, onChange, dotsByDate }) => {
  const { t } = useTranslation('dashboard');
  const today = useSastToday();
  const weekStart = getWeekStart(date);
  return (
    <Stack gap="sm">
      <PeriodPager
        title={formatDateRange(weekStart, addDaysToDate(weekStart, 6))}
        previousLabel={t('showPreviousWeek')}
        nextLabel={t('showNextWeek')}
        onPrevious={() => onChange(addDaysToDate(date, -7))}
        onNext={() => onChange(addDaysToDate(date, 7))}
        onToday={
          weekStart === getWeekStart(today) ? undefined : () => onChange(today)
        }
      />
      <WeekdaySelector
        weekStart={weekStart}
        selectedDate={date}
        onSelect={onChange}
        dotsByDate={dotsByDate}
      />
    </Stack>
  );
};
