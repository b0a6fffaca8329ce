import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, ListScreen } from '../../components/index.js';
import { RideFilters } from '../../components/rides/RideFilters.js';
import { RideSummaryRow } from '../../components/rides/RideSummaryRow.js';
import { useRecordingCommands } from '../../hooks/rides/useRecorder.js';
import { useFilteredRides } from '../../hooks/rides/useRides.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const NO_FILTER = {
  horseId: null,
  isLessonOnly: false,
  firstDate: null,
  lastDate: null,
};

const renderRide = ({ item }) => <RideSummaryRow ride={item} />;

export const RidesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('rides');
  const [filter, setFilter] = useState({
    ...NO_FILTER,
    horseId: route.params?.horseId ?? null,
  });
  const { records: rides, isLoading, loadMore } = useFilteredRides(filter);
  const { startRecording } = useRecordingCommands();
  const refresh = useRefresh();
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <ListScreen
      title={t('list.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('manual.action')}
          onPress={() => navigation.navigate('ManualRide')}
        />
      }
      toolbar={<RideFilters filter={filter} onChange={setFilter} />}
      data={rides}
      renderItem={renderRide}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        isFiltered ? (
          <EmptyState
            icon={SearchX}
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
            actionLabel={t('list.clearFilters')}
            onAction={() => setFilter(NO_FILTER)}
          />
        ) : (
          <EmptyState
            icon={Route}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('record.start')}
            onAction={startRecording}
          />
        )
      }
    />
  );
};
