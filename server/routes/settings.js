import { deleteAccountSchema } from '@hoofspoor/shared/accounts.js';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { parseInput } from '../errors.js';
import { listAccountFiles } from '../export/accountFiles.js';
import { writeZip } from '../export/writeZip.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { getNetworkKey } from '../services/accountRateLimits.js';
import { runWithConfirmedPassword } from '../services/passwordConfirmation.js';

export const EXPORT_RATE_LIMIT = { name: 'export', limit: 6, windowS: 3600 };

const registerRoutes = (router, context) => {
  const { config, now, rateLimits } = context;

  router.get('/api/support', (_request, response) => {
    response.json(config.support);
  });

  router.get('/api/account/export', async ({ user }, response) => {
    await rateLimits.consume(EXPORT_RATE_LIMIT, user.id);
    response.attachment(`hoofspoor-${toSastDate(now())}.zip`);
    try {
      await writeZip(listAccountFiles(context, user), response);
    } catch (error) {
      // A client that abandons the download is not a server error.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    }
  });

  // POST, because proxies may drop the body of a DELETE request.
  router.post('/api/account/deletion', async (request, response) => {
    const { user } = request;
    const { password } = parseInput(deleteAccountSchema, request.body);
    await runWithConfirmedPassword(
      context,
      { user, password, fieldName: 'password' },
      transaction =>
        deleteAccount(
          transaction,
          { user, networkKey: getNetworkKey(request) },
          context,
        ),
    );
    response.status(204).end();
  });
};

export const settingsFeature = { registerRoutes };
