import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { i18n } from '../../i18n/i18n.js';
import { formatExactDuration } from '../../utils/lungeText.js';

const createAgendaSource = isIncluded => ({
  topics: [lungeLogType],
  async loadItems({ store, user, firstDate, lastDate }) {
    const logs = await store.listRecords(lungeLogType, {
      index: 'byDate',
      from: firstDate,
      to: lastDate,
    });
    return logs
      .filter(log => isIncluded(log, user))
      .map(log => ({
        id: log.id,
        kind: 'lunge',
        date: log.date,
        horseId: log.horseId,
        title: i18n.t('lunge:lunging'),
        subtitle: formatExactDuration(log.durationS),
        screen: 'LungeLog',
        params: { logId: log.id },
      }));
  },
});

export const lungeAgendaSource = createAgendaSource(() => true);

export const lungeTimelineSource = createAgendaSource(
  (log, user) => log.userId === user.id,
);
