import { hasStarted, showEntryType } from '@hoofspoor/shared/shows/entries.js';
import { SCORE_RULES } from '@hoofspoor/shared/shows/scores.js';
import { buildHorseQuery } from '../utils/horseQuery.js';

const listAllTimeBests = async (store, horseId) => {
  const entryLists = await Promise.all(
    Object.keys(SCORE_RULES).map(discipline =>
      store.listRecords(showEntryType, {
        index: horseId ? 'byHorseScore' : 'byScore',
        prefix: horseId ? [horseId, discipline] : [discipline],
        limit: 1,
      }),
    ),
  );
  return entryLists.flat();
};

/** Reads one period and one row per best, so the cost does not grow with the history. */
export const loadShowAnalytics = async (
  store,
  { horseId, firstDate, lastDate },
) => {
  const query = buildHorseQuery(horseId);
  const [entries, earlierEntries, allTimeBests] = await Promise.all([
    store.listRecords(showEntryType, {
      ...query,
      from: firstDate,
      to: lastDate,
    }),
    store.listRecords(showEntryType, { ...query, before: firstDate, limit: 1 }),
    listAllTimeBests(store, horseId),
  ]);
  return {
    starts: entries.filter(hasStarted),
    hasEarlierEntries: earlierEntries.length > 0,
    allTimeBests,
  };
};
