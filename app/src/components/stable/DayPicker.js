import { addDaysToDate, getWeekStart } from '@hoofspoor/shared/dates.js';
import { useSastToday } from '../../hooks/useToday.js';
import { WeekPager } from '../dashboard/WeekPager.js';
import { Stack, WeekdaySelector } from '../index.js';

/** A week strip with a pager; paging keeps the weekday of `date`. */
export const DayPicker = ({ date, onChange, dotsByDate }) => {
  const today = useSastToday();
  const weekStart = getWeekStart(date);
  return (
    <Stack gap="sm">
      <WeekPager
        weekStart={weekStart}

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
