import { addDaysToDate, getWeekStart } from '@hoofspoor/shared/dates.js';
import { useTranslation } from 'react-i18next';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { useStableAgenda } from '../../hooks/stable/useStableAgenda.js';
import { groupColorsByDate } from '../../utils/agendaColors.js';
import { AgendaList } from '../dashboard/AgendaList.js';
import { EmptyState } from '../index.js';
import { DayPicker } from './DayPicker.js';

/** Lists the week from the selected day onwards. */
export const CalendarTab = ({ stable }) => {
  const { t } = useTranslation('stable');
  const [date, setDate] = useSelectedDate();
  const weekStart = getWeekStart(date);
  const { items, isLoading } = useStableAgenda(
    stable.id,
    weekStart,
    addDaysToDate(weekStart, 6),
  );
  const listedItems = items.filter(item => item.date >= date);

  return (
    <>
      <DayPicker
        date={date}
        onChange={setDate}
        dotsByDate={groupColorsByDate(items)}
      />
      <AgendaList items={listedItems} />
      {listedItems.length === 0 && !isLoading ? (
        <EmptyState
          isCompact
          title={t('calendar.emptyTitle')}
          message={t('calendar.emptyMessage')}
        />
      ) : null}
    </>
  );
};
