import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import { defineStableSource } from '../../hooks/stable/useStableAgenda.js';

export const yardEventsSource = defineStableSource({
  topics: [yardEventType],
  async loadItems({ store, stableId, firstDate, lastDate }) {
    const events = await store.listRecords(yardEventType, {
      index: 'byStable',
      prefix: [stableId],
      from: firstDate,
      to: lastDate,
    });
    return events.map(({ id, date, time, title }) => ({
      id,
      date,
      time,
      title,
      kind: 'note',
      screen: 'YardEvent',
      params: { eventId: id },
    }));
  },
});
