import { noteType } from '@hoofspoor/shared/notes.js';
import { useDeferredValue, useMemo } from 'react';
import { buildHorseQuery } from '../../utils/horseQuery.js';
import { filterNotes } from '../../utils/noteFilters.js';
import { useCurrentUser } from '../account/useAccount.js';
import { usePagedRecords, useRecords } from '../data/useRecords.js';

/** Notes, newest first. All of them are loaded only while a search or filter is set. */
export const useNotes = ({ horseId, visibility, searchText }) => {
  const userId = useCurrentUser().id;
  const deferredSearchText = useDeferredValue(searchText);
  const isFiltered = visibility !== null || deferredSearchText !== '';
  const query = {
    ...buildHorseQuery(horseId),
    isDescending: true,
  };
  const page = usePagedRecords(noteType, query);
  const history = useRecords(noteType, { ...query, isEnabled: isFiltered });
  const matchingNotes = useMemo(
    () =>
      filterNotes(history.records, {
        userId,
        visibility,
        searchText: deferredSearchText,
      }),
    [history.records, userId, visibility, deferredSearchText],
  );

  if (isFiltered) {
    return { notes: matchingNotes, isLoading: history.isLoading, isFiltered };
  }
  const { records, isLoading, loadMore } = page;
  return { notes: records, isLoading, isFiltered, loadMore };
};
