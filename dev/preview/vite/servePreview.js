import { createLogger, createServer, mergeConfig, preview } from 'vite';
import { createViteConfig } from './config.js';
import { createGatewayPlugin } from './gatewayPlugin.js';

const HOST = '127.0.0.1';

// Airplane mode and "Kill app" reset proxied connections on purpose.
const CONNECTION_RESET_CODES = ['ECONNRESET', 'EPIPE'];

const createGatewayLogger = () => {
  const logger = createLogger('warn', { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!CONNECTION_RESET_CODES.includes(options?.error?.code)) {
      logError(message, options);
    }
  };
  return logger;
};

const createServerConfig = (mode, { apiUrl, mailbox, logins = [], port = 0 }) =>
  mergeConfig(createViteConfig(mode), {
    customLogger: createGatewayLogger(),
    plugins: [createGatewayPlugin({ apiUrl, mailbox, logins })],
    server: { host: HOST, port, strictPort: true },
    preview: { port },
  });

const describeServer = server => ({
  url: `http://${HOST}:${server.httpServer.address().port}`,
  stop: () => server.close(),
});

/** Serves the sources and reloads the page when one changes. */
export const servePreviewSources = async options => {
  const server = await createServer(createServerConfig('development', options));
  return describeServer(await server.listen());
};

/** Serves the output of `buildPreview`. */
export const servePreviewBuild = async options =>
  describeServer(await preview(createServerConfig('production', options)));
