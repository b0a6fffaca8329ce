import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';
import { DEV_DATA_DIRECTORY } from '../paths.js';
import { ensureDatabase, getDatabaseUrl } from './databases.js';
import { createLocalPurchaseVerifier } from './localPurchaseVerifier.js';
import { startMailCatcher } from './mailCatcher.js';

/** The secret is generated once, so that sessions survive a restart. */
const loadTokenSecret = () => {
  const secretPath = path.join(DEV_DATA_DIRECTORY, 'token-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DEV_DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
};

/** Starts the real server with a mail catcher and a local purchase verifier. */
export const startDevServer = async ({ port, publicUrl }) => {
  const mailbox = await startMailCatcher();
  const config = loadConfig({
    DATABASE_URL: getDatabaseUrl(),
    TOKEN_SECRET: loadTokenSecret(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Hoofspoor <no-reply@example.test>',
    SUPPORT_EMAIL: 'support@example.test',
    SUPPORT_PHONE: '011 555 0100',
    MEDIA_DIRECTORY: path.join(DEV_DATA_DIRECTORY, 'media'),
    PUBLIC_URL: publicUrl,
    HOST: process.env.API_HOST,
    PORT: port,
    BCRYPT_COST: 4,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  await ensureDatabase(config.databaseUrl);
  const server = await startServer({
    config,
    purchaseVerifier: createLocalPurchaseVerifier(),
  });
  return {
    ...server,
    mailbox,
    stop: async () => {
      await server.stop();
      await mailbox.stop();
    },
  };
};
