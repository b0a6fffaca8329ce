import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './database.js';
import { features as allFeatures } from './features.js';
import { createLogger } from './logger.js';
import { runMigrations } from './migrate.js';
import { createJobs } from './services/jobs.js';
import { createMail, sendMailJob } from './services/mail.js';
import { createPasswords } from './services/passwords.js';
import { createRateLimits } from './services/rateLimits.js';
import { createRealtime } from './services/realtime.js';
import { createSessions } from './services/sessions.js';
import { createVisibleRecords } from './sync/visibleRecords.js';

const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const createContext = options => {
  const context = { ...options };
  context.database = createDatabase(context);
  context.records = createVisibleRecords(context);
  context.passwords = createPasswords(context);
  context.sessions = createSessions(context);
  context.rateLimits = createRateLimits(context);
  context.jobs = createJobs(context, [
    sendMailJob,
    ...context.features.flatMap(feature => feature.jobs ?? []),
  ]);
  context.mail = createMail(context);
  context.realtime = createRealtime(context);
  return context;
};

/** Stops listening and waits up to DRAIN_TIMEOUT_MS for requests in flight. */
const drainConnections = async (httpServer, realtime) => {
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await realtime.closeServer();
  clearInterval(idleCheck);
  clearTimeout(timeout);
};

const stopServer = async (httpServer, context) => {
  await drainConnections(httpServer, context.realtime);
  await context.jobs.stop();
  // First, because a transaction may still consume a rate limit or emit an event.
  await context.database.close();
  await Promise.all([context.rateLimits.close(), context.realtime.close()]);
};

const getServerUrl = httpServer => {
  const { address, family, port } = httpServer.address();
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
};

export const startServer = async ({
  config,
  purchaseVerifier = null,
  now = () => new Date(),
  logger = createLogger(config.logLevel),
  features = allFeatures,
}) => {
  await mkdir(config.mediaDirectory, { recursive: true });
  await access(config.mediaDirectory, constants.W_OK);
  await runMigrations({ config, logger });

  const context = createContext({
    config,
    purchaseVerifier,
    now,
    logger,
    features,
  });
  const app = createApp(context);
  // Above the 60 s idle timeout of common proxies, which otherwise reuse a
  // connection just as Node closes it.
  const httpServer = createServer({ keepAliveTimeout: 65_000 }, app);
  context.realtime.attach(httpServer);

  let stopPromise;
  const stop = () => (stopPromise ??= stopServer(httpServer, context));
  try {
    await context.jobs.start();
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: getServerUrl(httpServer), app, context, stop };
};
