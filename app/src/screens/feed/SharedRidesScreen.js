import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { SharedRideRow } from '../../components/feed/SharedRideRow.js';
import { EmptyState, ListScreen } from '../../components/index.js';
import { useRidesSharedWithMe } from '../../hooks/groups/useSharedRides.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const SharedRidesScreen = () => {
  const { t } = useTranslation('feed');
  const { rides, isLoading, loadMore } = useRidesSharedWithMe();
  const refresh = useRefresh();
  return (
    <ListScreen
      title={t('sharedWithYou.title')}
      data={rides}
      renderItem={({ item }) => <SharedRideRow ride={item} />}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        <EmptyState
          icon={Route}
          title={t('sharedWithYou.emptyTitle')}
          message={t('sharedWithYou.emptyMessage')}
        />
      }
    />
  );
};
