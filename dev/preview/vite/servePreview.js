import { createLogger, mergeConfig, preview } from 'vite';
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

/** Serves the build in `outputDirectory`. Other options go to the gateway. */
export const servePreview = async ({
  outputDirectory,
  port = 0,
  ...gatewayOptions
}) => {
  const server = await preview(
    mergeConfig(createViteConfig(outputDirectory), {
      customLogger: createGatewayLogger(),
      plugins: [createGatewayPlugin(gatewayOptions)],
      preview: { host: HOST, port, strictPort: true },
    }),
  );
  return {
    url: `http://${HOST}:${server.httpServer.address().port}`,
    stop: () => server.close(),
  };
};
