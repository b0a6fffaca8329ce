import { horseType } from '@hoofspoor/shared/horses.js';
import { NOTE_VISIBILITIES } from '@hoofspoor/shared/notes.js';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterChips,
  ListScreen,
  PillButton,
  SearchInput,
} from '../../components/index.js';
import { NoteCard } from '../../components/notes/NoteCard.js';
import { useNotes } from '../../hooks/notes/useNotes.js';
import { useRecord } from '../../hooks/data/useRecords.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const NotesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('notes');
  const horseId = route.params?.horseId;
  const [searchText, setSearchText] = useState('');
  const [visibility, setVisibility] = useState(null);
  const { record: horse } = useRecord(horseType, horseId);
  const { notes, isLoading, isFiltered, loadMore } = useNotes({
    horseId,
    visibility,
    searchText,
  });
  const refresh = useRefresh();
  const hasNotes = isFiltered || notes.length > 0;
  const addNote = () => navigation.navigate('NoteForm', { horseId });

  const toolbar = (
    <>
      <SearchInput
        value={searchText}
        onChange={setSearchText}
        placeholder={t('search')}
      />
      <FilterChips
        label={t('sharing.audience')}
        value={visibility}
        onChange={setVisibility}
        options={[
          { value: null, label: t('labels.all') },
          ...NOTE_VISIBILITIES.map(value => ({
            value,
            label: t(`visibilities.${value}`),
          })),
        ]}
      />
    </>
  );

  return (
    <ListScreen
      title={t('title')}
      subtitle={horse?.name}
      toolbar={hasNotes ? toolbar : null}
      data={notes}
      renderItem={({ item }) => (
        <NoteCard
          note={item}
          onPress={() => navigation.navigate('Note', { noteId: item.id })}
        />
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        isFiltered ? (
          <EmptyState
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          />
        ) : (
          <EmptyState
            icon={NotebookPen}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('add')}
            onAction={addNote}
          />
        )
      }
      footer={
        hasNotes ? (
          <PillButton icon={Plus} label={t('add')} onPress={addNote} />
        ) : null
      }
    />
  );
};
