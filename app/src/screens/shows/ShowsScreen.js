import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HorseFilter } from '../../components/horses/HorseFilter.js';
import {
  EmptyState,
  ListHeading,
  ListRow,
  ListScreen,
  PillButton,
  Stack,
} from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { ShowEntryRow } from '../../components/shows/ShowEntryRow.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useShowEntries } from '../../hooks/training/useShows.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatMonth } from '../../utils/format.js';
import { getGroupHeading } from '../../utils/groupHeading.js';

export const ShowsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('shows');
  const [horseId, setHorseId] = useState(route.params?.horseId ?? null);
  const { isUnlocked } = useFeatureGate('shows');
  const { entries, isUpcoming, isLoading, loadMore } = useShowEntries(horseId);
  const refresh = useRefresh();
  const hasEntries = entries.length > 0;

  const addEntry = () =>
    navigation.navigate('ShowEntryForm', { initialValues: { horseId } });
  const getGroupTitle = entry =>
    isUpcoming(entry) ? t('upcoming') : formatMonth(entry.date);

  const header = isUnlocked ? (
    <ListRow
      isCard
      icon={ChartLine}
      title={t('analytics.title')}
      subtitle={t('analytics.subtitle')}
      onPress={() => navigation.navigate('ShowAnalytics', { horseId })}
    />
  ) : (
    <ReadOnlyBanner feature="shows" />
  );
  const emptyState = isUnlocked ? (
    <EmptyState
      icon={Trophy}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('add')}
      onAction={addEntry}
    />
  ) : (
    <LockedState
      feature="shows"
      title={t('lockedTitle')}
      message={t('empty.message')}
    />
  );

  return (
    <ListScreen
      title={t('title')}
      toolbar={
        isUnlocked || hasEntries || horseId ? (
          <HorseFilter value={horseId} onChange={setHorseId} />
        ) : null
      }
      header={hasEntries ? header : null}
      data={entries}
      renderItem={({ item, index }) => (
        <Stack gap="sm">
          <ListHeading title={getGroupHeading(entries, index, getGroupTitle)} />
          <ShowEntryRow isCard entry={item} />
        </Stack>
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={emptyState}
      footer={
        hasEntries && isUnlocked ? (
          <PillButton icon={Plus} label={t('add')} onPress={addEntry} />
        ) : null
      }
    />
  );
};
