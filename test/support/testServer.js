import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAccount } from '../../dev/server/accounts.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { loadConfig } from '../../server/config.js';
import { features } from '../../server/features.js';
import { startServer } from '../../server/startServer.js';

const createTestUser = async (server, options = {}) => {
  const {
    email = `rider-${randomBytes(6).toString('hex')}@example.test`,
    password = 'correct horse battery',
    displayName = 'Test Rider',
  } = options;
  const { token, user } = await createAccount(server.context, {
    ...options,
    email,
    password,
    displayName,
  });
  const api = createApiClient(server.url, token);
  return { id: user.id, email, password, token, user, api };
};

/**
 * Starts the real server on a temporary database. `env` overrides settings,
 * `extraFeatures` are appended, and other options go to `startServer`.
 */
export const startTestServer = async ({
  env: envOverrides,
  extraFeatures = [],
  ...serverOptions
} = {}) => {
  const temporaryDatabase = await createTemporaryDatabase();
  const mailbox = await startMailCatcher();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoofspoor-media-'));
  const releaseResources = () =>
    Promise.all([
      mailbox.stop(),
      temporaryDatabase.drop(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);

  const env = {
    DATABASE_URL: temporaryDatabase.url,
    DATABASE_POOL_SIZE: '5',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Hoofspoor <no-reply@example.test>',
    SUPPORT_EMAIL: 'support@example.test',
    SUPPORT_PHONE: '011 555 0100',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'https://hoofspoor.example.test',
    PORT: '0',
    BCRYPT_COST: '4',
    LOG_LEVEL: 'error',
    ...envOverrides,
  };
  const server = await startServer({
    config: loadConfig(env),
    features: [...features, ...extraFeatures],
    ...serverOptions,
  }).catch(async error => {
    await releaseResources();
    throw error;
  });

  return {
    ...server,
    env,
    database: server.context.database,
    mailbox,
    anonymousApi: createApiClient(server.url),
    createApi: token => createApiClient(server.url, token),
    createUser: options => createTestUser(server, options),
    setTier: (user, tier) =>
      server.context.database.query(
        'UPDATE users SET tier = $2 WHERE id = $1',
        [user.id, tier],
      ),
    stop: async () => {
      await server.stop();
      await releaseResources();
    },
  };
};
