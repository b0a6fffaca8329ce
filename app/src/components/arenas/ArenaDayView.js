import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArenas, useDayBookings } from '../../hooks/stable/useArenas.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { EmptyState, PillButton } from '../index.js';
import { DayPicker } from '../stable/DayPicker.js';
import { ArenaCard } from './ArenaCard.js';
import { ArenaSheet } from './ArenaSheet.js';

export const ArenaDayView = ({ stable }) => {
  const { t } = useTranslation('arenas');
  const { guardAction } = useFeatureGate('stable');
  const [date, setDate] = useSelectedDate();
  const [sheet, setSheet] = useState(null);
  const { arenas, isLoading } = useArenas(stable.id);
  const { bookings } = useDayBookings(stable.id, date);
  const openSheet = guardAction(arena => setSheet({ arena }));
  const { isManager } = stable;
  const hasArenas = arenas.length > 0;

  return (
    <>
      {hasArenas ? <DayPicker date={date} onChange={setDate} /> : null}
      {arenas.map(arena => (
        <ArenaCard
          key={arena.id}
          arena={arena}
          date={date}
          bookings={bookings.filter(({ arenaId }) => arenaId === arena.id)}
          onEdit={isManager ? () => openSheet(arena) : undefined}
        />
      ))}
      {hasArenas && isManager ? (
        <PillButton
          variant="secondary"
          icon={Plus}
          label={t('arena.add')}
          onPress={() => openSheet(null)}
        />
      ) : null}
      {hasArenas || isLoading ? null : (
        <EmptyState
          icon={Fence}
          title={t('empty.title')}
          message={t(isManager ? 'empty.manager' : 'empty.member')}
          actionLabel={isManager ? t('arena.add') : undefined}
          onAction={isManager ? () => openSheet(null) : undefined}
        />
      )}
      {sheet ? (
        <ArenaSheet
          stableId={stable.id}
          arena={sheet.arena}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </>
  );
};
