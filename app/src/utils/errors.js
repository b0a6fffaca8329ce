/** An expected failure. Callers branch on its snake_case `code` or translate it. */
export class CodedError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
  }
}

/** Thrown from a form's `onSubmit`, it shows the error `code` under `field`. */
export class FieldError extends Error {
  constructor(field, code) {
    super(`field "${field}" is invalid: ${code}`);
    this.name = 'FieldError';
    this.fields = { [field]: code };
  }
}
