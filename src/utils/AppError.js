/**
 * A failure that the user must hear of. The locale key `errors.<code>` holds the user's text, and `details` fills
 * its placeholders. `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}
