import pg from 'pg';
import { ApiError } from '../errors.js';

const INVALID_INPUT = [400, 'invalid_input', 'A value is not acceptable.'];
const CONFLICT = [409, 'conflict', 'The request conflicts with stored data.'];

// Keyed by SQLSTATE or its class. The app retries every 5xx indefinitely, so
// an error that a retry cannot cure has to be a 4xx.
const SQL_STATE_ERRORS = {
  22: INVALID_INPUT, // data_exception
  23: CONFLICT, // integrity_constraint_violation
  23502: INVALID_INPUT, // not_null_violation
  23514: INVALID_INPUT, // check_violation
  54: INVALID_INPUT, // program_limit_exceeded
};

const convertDatabaseError = (error, constraintErrors) => {
  const code = constraintErrors[error.constraint];
  if (code) {
    return new ApiError(409, code, `Violates ${error.constraint}.`);
  }
  const errorArguments =
    SQL_STATE_ERRORS[error.code] ?? SQL_STATE_ERRORS[error.code.slice(0, 2)];
  return errorArguments ? new ApiError(...errorArguments) : null;
};

/** Converts the 4xx errors that Express and its middleware raise. */
const convertHttpError = ({ status }) => {
  if (status === 413) {
    return new ApiError(
      413,
      'payload_too_large',
      'The body exceeds the limit.',
    );
  }
  if (status === 404) {
    return new ApiError(404, 'not_found', 'The resource does not exist.');
  }
  return status >= 400 && status < 500
    ? new ApiError(status, 'invalid_input', 'The request is malformed.')
    : null;
};

export const createErrorHandler = ({ features, logger }) => {
  const constraintErrors = Object.assign(
    {},
    ...features.map(feature => feature.constraintErrors),
  );

  const convertError = error => {
    if (error instanceof ApiError) {
      return error;
    }
    return error instanceof pg.DatabaseError
      ? convertDatabaseError(error, constraintErrors)
      : convertHttpError(error);
  };

  return (error, request, response, _next) => {
    const apiError = convertError(error);
    if (!apiError) {
      logger.error({ err: error, requestId: request.id }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, fields, requiredTier, retryAfterS } =
      apiError ?? new ApiError(500, 'server_error', 'Internal server error.');
    if (retryAfterS) {
      response.set('Retry-After', String(retryAfterS));
    }
    response
      .status(status)
      .type('json')
      .json({ error: { code, message, fields, requiredTier } });
  };
};
