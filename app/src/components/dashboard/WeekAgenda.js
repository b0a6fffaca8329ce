import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import { EmptyState, Section } from '../index.js';
import { AgendaList } from './AgendaList.js';

/** Lists today and later days before past ones. `onClearFilter` is set while filtered. */
export const WeekAgenda = ({ items, onClearFilter }) => {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const today = useToday();
  const pastItems = items.filter(item => item.date < today);
  const upcomingItems = items.filter(item => item.date >= today);
  const isSplit = pastItems.length > 0 && upcomingItems.length > 0;

  return (
    <>
      <Section
        title={t('agenda')}
        actionLabel={onClearFilter ? t('clearFilter') : undefined}
        onAction={onClearFilter}
      >
        <AgendaList items={isSplit ? upcomingItems : items} />
        {items.length === 0 ? (
          <EmptyState
            isCompact
            title={t('noItems.title')}
            message={t('noItems.message')}
            actionLabel={t('noItems.action')}
            onAction={() => navigation.navigate('RideTab')}
          />
        ) : null}
      </Section>
      {isSplit ? (
        <Section title={t('earlierAgenda')}>
          <AgendaList items={pastItems} />
        </Section>
      ) : null}
    </>
  );
};
