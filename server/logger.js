import pino from 'pino';

// An allowlist: pg errors carry row values in `detail`, and body-parser
// errors carry the request body.
const serializeError = error => ({
  type: error.name,
  message: error.message,
  code: error.code,
  constraint: error.constraint,
  stack: error.stack,
});

export const createLogger = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
    },
    destination,
  );
