import { toSastDate } from '@hoofspoor/shared/dates.js';
import { listOutdatedStableIds } from '../queries/feedStock.js';
import { postFeedUsage } from '../services/feedStock.js';

export const postFeedUsageJob = {
  name: 'post-feed-usage',
  cron: '0 5 * * *',
  async run(context) {
    const { database, now } = context;
    const today = toSastDate(now());
    for (const stableId of await listOutdatedStableIds(database, today)) {
      await database.runTransaction(transaction =>
        postFeedUsage(transaction, context, stableId),
      );
    }
  },
};
