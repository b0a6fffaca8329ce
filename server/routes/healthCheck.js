import { ApiError } from '../errors.js';
import { pingDatabase } from '../queries/healthCheck.js';

const registerPublicRoutes = (router, { database, logger }) => {
  router.get('/api/health', async (_request, response) => {
    try {
      await pingDatabase(database);
    } catch (err) {
      logger.warn({ err }, 'health check failed');
      throw new ApiError(503, 'server_error', 'The database is unreachable.');
    }
    response.json({ status: 'ok' });
  });
};

export const healthCheckFeature = { registerPublicRoutes };
