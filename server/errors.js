export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message ?? code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = details.fields;
    this.requiredTier = details.requiredTier;
    this.retryAfterS = details.retryAfterS;
  }
}

export const createNotFoundError = () =>
  new ApiError(
    404,
    'not_found',
    'The record does not exist or is not visible.',
  );

/** Returns the parsed value, or throws 400 with the first code per field. */
export const parseInput = (schema, value) => {
  const result = schema.safeParse(value, { error: () => 'invalid_input' });
  if (result.success) {
    return result.data;
  }
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  throw new ApiError(400, 'invalid_input', 'The request has invalid fields.', {
    fields,
  });
};
