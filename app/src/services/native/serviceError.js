/** An adapter failure with a snake_case `code` that callers can branch on. */
export class ServiceError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}
