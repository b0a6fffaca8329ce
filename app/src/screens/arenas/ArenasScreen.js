import { stableType } from '@hoofspoor/shared/stables.js';
import { useTranslation } from 'react-i18next';
import { ArenaActions } from '../../components/arenas/ArenaActions.js';
import { ArenaDayView } from '../../components/arenas/ArenaDayView.js';
import { Screen } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const ArenasScreen = ({ route }) => {
  const { t } = useTranslation('arenas');
  const refresh = useRefresh();
  return (
    <RecordLoader recordType={stableType} id={route.params.stableId}>
      {stable => (
        <Screen
          title={t('title')}
          subtitle={stable.name}
          hasCompactTitle
          onRefresh={refresh}
          footer={<ArenaActions stable={stable} />}
        >
          <ArenaDayView stable={stable} />
        </Screen>
      )}
    </RecordLoader>
  );
};
