/** `code` is an error code that the app translates. */
export class GpxError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
