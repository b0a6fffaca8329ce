import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { HorseRow } from '../../components/horses/HorseRow.js';
import {
  EmptyState,
  HorseIcon,
  ListScreen,
  PillButton,
  SearchInput,
} from '../../components/index.js';
import { useAddHorse, useHorses } from '../../hooks/horses/useHorses.js';
import {
  useIsFirstSyncRunning,
  useRefresh,
} from '../../hooks/sync/useSyncStatus.js';
import { matchesSearch } from '../../utils/search.js';

const MIN_SEARCHABLE_COUNT = 8;

export const HorsesScreen = ({ navigation }) => {
  const { t } = useTranslation('horses');
  const [searchText, setSearchText] = useState('');
  const { horses, isLoading } = useHorses();
  const addHorse = useAddHorse();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const refresh = useRefresh();
  const hasHorses = horses.length > 0;
  const hasSearch = horses.length >= MIN_SEARCHABLE_COUNT || searchText !== '';

  return (
    <ListScreen
      title={t('title')}
      toolbar={
        hasSearch ? (
          <SearchInput
            value={searchText}
            onChange={setSearchText}
            placeholder={t('search')}
          />
        ) : null
      }
      header={<ExtensionSlot slot="horses.alerts" />}
      data={horses.filter(horse => matchesSearch(horse.name, searchText))}
      renderItem={({ item }) => (
        <HorseRow
          horse={item}
          onPress={() =>
            navigation.navigate('HorseProfile', { horseId: item.id })
          }
        />
      )}
      isLoading={isLoading || (isFirstSyncRunning && !hasHorses)}
      onRefresh={refresh}
      emptyState={
        hasHorses ? (
          <EmptyState
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          />
        ) : (
          <EmptyState
            icon={HorseIcon}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('addFirst')}
            onAction={addHorse}
          />
        )
      }
      footer={
        hasHorses ? (
          <PillButton icon={Plus} label={t('add')} onPress={addHorse} />
        ) : null
      }
    />
  );
};
