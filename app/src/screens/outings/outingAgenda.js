import { outingType } from '@hoofspoor/shared/outings.js';
import { getReadinessBadge } from '../../components/outings/readinessAppearance.js';
import { formatOutingType } from '../../utils/outingText.js';

export const outingAgendaSource = {
  topics: [outingType],
  async loadItems({ store, today, firstDate, lastDate }) {
    const outings = await store.listRecords(outingType, {
      index: 'byDate',
      from: firstDate,
      to: lastDate,
    });
    return outings.map(outing => ({
      id: outing.id,
      kind: 'outing',
      date: outing.date,
      horseId: outing.horseId,
      title: formatOutingType(outing),
      subtitle: outing.venue,
      badge: getReadinessBadge(outing.score),
      isDone: outing.date < today,
      screen: 'Outing',
      params: { outingId: outing.id },
    }));
  },
};
