import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HorseFilter } from '../../components/horses/HorseFilter.js';
import { EmptyState, ListScreen, PillButton } from '../../components/index.js';
import { LungeLogRow } from '../../components/lunge/LungeLogRow.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { usePagedRecords } from '../../hooks/data/useRecords.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { buildHorseQuery } from '../../utils/horseQuery.js';

export const LungeLogsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('lunge');
  const [horseId, setHorseId] = useState(route.params?.horseId ?? null);
  const { horsesById } = useHorses();
  const {
    records: logs,
    isLoading,
    loadMore,
  } = usePagedRecords(lungeLogType, {
    ...buildHorseQuery(horseId),
    isDescending: true,
  });
  const refresh = useRefresh();

  return (
    <ListScreen
      title={t('logs.title')}
      toolbar={<HorseFilter value={horseId} onChange={setHorseId} />}
      data={logs}
      renderItem={({ item }) => (
        <LungeLogRow
          isCard
          log={item}
          horseName={horsesById.get(item.horseId)?.name}
        />
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        <EmptyState
          icon={Timer}
          title={t('logs.emptyTitle')}
          message={t('logs.emptyMessage')}
        />
      }
      footer={
        <PillButton
          icon={Plus}
          label={t('logs.add')}
          onPress={() => navigation.navigate('LungeLogForm', { horseId })}
        />
      }
    />
  );
};
