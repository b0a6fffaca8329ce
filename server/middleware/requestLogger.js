import { randomUUID } from 'node:crypto';

/**
 * Logs the route pattern and never the URL, headers or body, which can hold
 * tokens, codes, positions and unguessable links.
 */
export const createRequestLogger =
  ({ logger }) =>
  (request, response, next) => {
    const startedAtMs = performance.now();
    request.id = randomUUID();
    response.set('X-Request-Id', request.id);
    response.once('close', () => {
      logger.info(
        {
          requestId: request.id,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startedAtMs),
          userId: request.user?.id,
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
