import { ConfigError } from '../../server/config.js';

const DATABASE_URL_HINT =
  'set DATABASE_URL, for example postgres://user:password@localhost:5432/hoofspoor_dev';

// SQLSTATE: invalid authorization, invalid password, insufficient privilege.
const ACCESS_DENIED_CODES = ['28000', '28P01', '42501'];

/** Returns the message for a setup problem, or null for any other error. */
export const describeStartupError = error => {
  if (error instanceof ConfigError) {
    return error.message;
  }
  // A host with an IPv4 and an IPv6 address fails with an AggregateError.
  const { code, syscall, message } = error.errors?.[0] ?? error;
  if (syscall === 'connect' || syscall === 'getaddrinfo') {
    return `Cannot reach PostgreSQL (${message}). Start it, or ${DATABASE_URL_HINT}`;
  }
  // pg reports a missing password as a SASL error with no code.
  if (ACCESS_DENIED_CODES.includes(code) || message.startsWith('SASL')) {
    return `PostgreSQL refused access (${message}). Use a role that may create databases: ${DATABASE_URL_HINT}`;
  }
  if (message.includes('already in use')) {
    return `${message}. Stop the other process, or set API_PORT and PREVIEW_PORT.`;
  }
  return null;
};
