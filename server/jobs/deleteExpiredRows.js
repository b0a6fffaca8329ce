import { deleteExpiredAccountCodes } from '../queries/accountCodes.js';
import { deleteExpiredRateLimits } from '../queries/rateLimits.js';
import { deleteExpiredSessions } from '../queries/sessions.js';

export const deleteExpiredRowsJob = {
  name: 'delete-expired-rows',
  cron: '17 * * * *',
  run: async ({ database, now }) => {
    await deleteExpiredAccountCodes(database, now());
    await deleteExpiredSessions(database, now());
    await deleteExpiredRateLimits(database);
  },
};
