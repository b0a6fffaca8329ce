import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './errors.js';
import { createAuthentication } from './middleware/authentication.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';

const DEFAULT_BODY_LIMIT = '256kb';
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const parseJsonBody = express.json({ limit: DEFAULT_BODY_LIMIT });

/**
 * Adds the body parser per route, so that a request for a private route is
 * not parsed before it is authenticated.
 */
const createPublicRouter = app =>
  Object.fromEntries(
    HTTP_METHODS.map(method => [
      method,
      (path, ...handlers) => app[method](path, parseJsonBody, ...handlers),
    ]),
  );

// Headers are most of an empty sync response, so those that only concern
// HTML pages or retired browsers and plug-ins are left out.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

const disableCaching = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute = () => {
  throw new ApiError(404, 'not_found', 'The route does not exist.');
};

export const createApp = context => {
  const { config, features } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(createRequestLogger(context));
  app.use(setSecurityHeaders, compression(), disableCaching);

  const publicRouter = createPublicRouter(app);
  for (const feature of features) {
    feature.registerPublicRoutes?.(publicRouter, context);
  }

  // Every route registered below requires a session.
  app.use(createAuthentication(context));
  for (const feature of features) {
    for (const [path, limit] of Object.entries(feature.bodyLimits ?? {})) {
      app.use(path, express.json({ limit }));
    }
  }
  app.use(parseJsonBody);
  for (const feature of features) {
    feature.registerRoutes?.(app, context);
  }

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
};
