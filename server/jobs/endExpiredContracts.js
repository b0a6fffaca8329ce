import { toSastDate } from '@hoofspoor/shared/dates.js';
import { endExpiredContracts } from '../queries/livery.js';

export const endExpiredContractsJob = {
  name: 'end-expired-contracts',
  // Hourly, so that downtime at midnight does not extend a yard's access by a day.
  cron: '1 * * * *',
  run: ({ database, now }) => endExpiredContracts(database, toSastDate(now())),
};
