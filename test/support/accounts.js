import { randomUUID } from 'node:crypto';
import { waitUntil } from './waitUntil.js';

export const createEmail = () => `${randomUUID()}@example.test`;

export const buildSignUp = overrides => ({
  email: createEmail(),
  password: 'correct horse battery',
  displayName: 'Thandi Nkosi',
  hasConsent: true,
  ...overrides,
});

const extractCode = message => message.text.match(/^\d{6}$/m)[0];

export const waitForCode = async (mailbox, to) =>
  extractCode(await mailbox.waitForMessage({ to }));

export const getDifferentCode = code =>
  code === '000000' ? '000001' : '000000';

/** Request options as a trusted proxy on loopback would send them. */
export const buildProxyOptions = clientIp => ({
  headers: { 'X-Forwarded-For': clientIp },
});

export const listJobs = (database, name) =>
  database.query('SELECT state, data FROM pgboss.job WHERE name = $1', [name]);

export const waitForEmptyQueue = (database, name) =>
  waitUntil(async () => (await listJobs(database, name)).length === 0);

/** Sends `count` requests at once and returns their statuses, ascending. */
export const collectStatuses = async (count, sendRequest) => {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map(response => response.status).sort();
};
