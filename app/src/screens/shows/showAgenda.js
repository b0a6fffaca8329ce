import { hasStarted, showEntryType } from '@hoofspoor/shared/shows/entries.js';
import { formatScore, getResultBadge } from '../../utils/showText.js';

const buildAgendaItem = (entry, today) => ({
  id: entry.id,
  kind: 'show',
  date: entry.date,
  horseId: entry.horseId,
  title: entry.showName,
  subtitle:
    entry.score === null
      ? entry.className
      : `${entry.className} · ${formatScore(entry)}`,
  badge: getResultBadge(entry, today),
  screen: 'ShowEntry',
  params: { entryId: entry.id },
});

const createAgendaSource = isIncluded => ({
  topics: [showEntryType],
  async loadItems({ store, today, firstDate, lastDate }) {
    const entries = await store.listRecords(showEntryType, {
      index: 'byDate',
      from: firstDate,
      to: lastDate,
    });
    return entries
      .filter(isIncluded)
      .map(entry => buildAgendaItem(entry, today));
  },
});

export const showAgendaSource = createAgendaSource(() => true);

export const showTimelineSource = createAgendaSource(hasStarted);
