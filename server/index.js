import { ConfigError, loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const runServer = async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  // pg-boss's scheduler leaves some queries unawaited, and they reject when
  // the database connection drops.
  process.on('unhandledRejection', err =>
    logger.error({ err }, 'unhandled rejection'),
  );
  const server = await startServer({ config, logger });

  const shutDown = async signal => {
    logger.info({ signal }, 'server stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.stop();
    logger.info('server stopped');
  };
  process.on('SIGTERM', shutDown);
  process.on('SIGINT', shutDown);
  logger.info({ url: server.url }, 'server listening');
};

try {
  await runServer();
} catch (err) {
  if (err instanceof ConfigError) {
    console.error(err.message);
  } else {
    createLogger('error').fatal({ err }, 'server failed to start');
  }
  process.exitCode = 1;
}
