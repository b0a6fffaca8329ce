import { useTranslation } from 'react-i18next';
import { useStableAgenda } from '../../hooks/stable/useStableAgenda.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { useSastToday } from '../../hooks/useToday.js';
import { AgendaList } from '../dashboard/AgendaList.js';
import { AppText, Section } from '../index.js';

export const TodaySection = ({ stable }) => {
  const { t } = useTranslation('stable');
  const today = useSastToday();
  const openCalendar = useOpenStableTab(stable.id, 'calendar');
  const { items, isLoading } = useStableAgenda(stable.id, today, today);
  return (
    <Section
      title={t('days.today')}
      actionLabel={t('calendar.open')}
      onAction={openCalendar}
    >
      <AgendaList items={items} />
      {items.length === 0 && !isLoading ? (
        <AppText tone="secondary">{t('overview.nothingToday')}</AppText>
      ) : null}
    </Section>
  );
};
